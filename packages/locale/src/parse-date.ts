import { isExists } from 'date-fns/isExists';

import { stripBidiMarks } from './bidi';

/** Reads a typed date, day first ("8/1/27", "08.01.2027") or ISO. Returns YYYY-MM-DD, or null. */
export function parseCalendarDate(text: string): string | null {
  const match = /^(\d{1,4})[./\- ](\d{1,2})[./\- ](\d{1,4})$/.exec(stripBidiMarks(text).trim());
  if (match === null) return null;
  const [, first = '', month = '', last = ''] = match;
  const [typedYear, day] = first.length === 4 ? [first, last] : [last, first];
  const year = typedYear.length === 2 ? `20${typedYear}` : typedYear;
  if (year.length !== 4 || !isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}
