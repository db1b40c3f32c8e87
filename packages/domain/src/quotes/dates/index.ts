import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

interface Validity {
  issuedOn: string;
  validUntil: string;
  expiresAt: string;
}

/** The YYYY-MM-DD date of `instant` in `timeZone`. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: 'date' });
}

/** A quote is valid to the end of the day, in `timeZone`, that comes `validDays` after its issue. */
export function calculateValidity(issuedAt: Date, validDays: number, timeZone: string): Validity {
  const lastValidDay = addDays(new TZDate(issuedAt, timeZone), validDays);
  return {
    issuedOn: getCalendarDate(issuedAt, timeZone),
    validUntil: getCalendarDate(lastValidDay, timeZone),
    expiresAt: new Date(startOfDay(addDays(lastValidDay, 1)).getTime()).toISOString(),
  };
}
