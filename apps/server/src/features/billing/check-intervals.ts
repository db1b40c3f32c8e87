import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export const ACTIVE_CHECK_INTERVAL_MS = 6 * millisecondsInHour;
/** For a subscription that gives no access now, and that the store may resume at any time. */
export const SUSPENDED_CHECK_INTERVAL_MS = millisecondsInHour;
/** Apple reuses an ended subscription's id when its account subscribes again. */
export const ENDED_CHECK_INTERVAL_MS = millisecondsInDay;
