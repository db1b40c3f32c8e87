import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';

import { getCalendarDate } from '../../quotes/dates';

/** The YYYY-MM-DD date that is `workingDayCount` working days after `acceptedAt`. Holidays are not skipped. */
export function calculateDueDate(acceptedAt: string, workingDayCount: number, timeZone: string): string {
  // Israel's week runs from Sunday to Thursday, one day earlier than the week that date-fns counts.
  const weekOffsetDays = timeZone === 'Asia/Jerusalem' ? 1 : 0;
  const shiftedStart = addDays(new TZDate(acceptedAt, timeZone), weekOffsetDays);
  return getCalendarDate(addDays(addBusinessDays(shiftedStart, workingDayCount), -weekOffsetDays), timeZone);
}
