import { expect, test } from 'vitest';

import { calculateValidity } from '.';

test('a quote valid until 21 January in Jerusalem expires at 22:00 UTC that day', () => {
  expect(calculateValidity(new Date('2027-01-07T10:00:00Z'), 14, 'Asia/Jerusalem')).toEqual({
    issuedOn: '2027-01-07',
    validUntil: '2027-01-21',
    expiresAt: '2027-01-21T22:00:00.000Z',
  });
});

test("the issue date is the company's, not UTC's", () => {
  expect(calculateValidity(new Date('2027-01-07T22:30:00Z'), 14, 'Asia/Jerusalem').issuedOn).toBe(
    '2027-01-08',
  );
});

test('expiry follows a change to summer time', () => {
  const { expiresAt } = calculateValidity(new Date('2027-03-20T10:00:00Z'), 14, 'Asia/Jerusalem');
  expect(expiresAt).toBe('2027-04-03T21:00:00.000Z');
});
