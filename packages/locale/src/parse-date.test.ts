import { expect, test } from 'vitest';

import { parseCalendarDate } from './parse-date';

test.each(['8/1/27', '08.01.2027', '8-1-2027', ' 2027-01-08 '])('reads %s as 8 January 2027', (text) => {
  expect(parseCalendarDate(text)).toBe('2027-01-08');
});

test.each(['31/2/2027', '1/13/2027', '8/1', '8/1/202'])('refuses %s', (text) => {
  expect(parseCalendarDate(text)).toBeNull();
});
