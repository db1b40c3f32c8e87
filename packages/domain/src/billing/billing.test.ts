import { expect, test } from 'vitest';

import type { Entitlement } from '../accounts';
import { getAccessLevel } from './access-level';
import { calculateYearlySavingPct } from './products';

const ENTITLEMENT: Entitlement = {
  companyId: 'c1',
  active: true,
  plan: 'monthly',
  trial: false,
  expiresAt: '2027-03-01T12:00:00.000Z',
  willRenew: false,
  source: 'apple',
};

test.for([
  { active: true, willRenew: false, now: '2027-03-01T11:59:59Z', expected: 'full' },
  { active: true, willRenew: false, now: '2027-03-01T12:00:00Z', expected: 'read-only' },
  { active: true, willRenew: false, now: '2027-03-04T11:59:59Z', expected: 'read-only' },
  { active: true, willRenew: false, now: '2027-03-04T12:00:00Z', expected: 'none' },
  { active: true, willRenew: true, now: '2027-03-04T11:59:59Z', expected: 'full' },
  { active: true, willRenew: true, now: '2027-03-04T12:00:00Z', expected: 'none' },
  { active: false, willRenew: true, now: '2027-03-01T12:00:01Z', expected: 'read-only' },
  { active: false, willRenew: true, now: '2027-02-01T12:00:00Z', expected: 'read-only' },
])(
  'access is $expected at $now when active is $active and willRenew is $willRenew',
  ({ now, expected, ...fields }) => {
    expect(getAccessLevel({ ...ENTITLEMENT, ...fields }, new Date(now))).toBe(expected);
  },
);

test('a company that never subscribed has no access', () => {
  expect(getAccessLevel(null, new Date())).toBe('none');
});

test('the yearly saving rounds down', () => {
  expect(calculateYearlySavingPct(100, 1000)).toBe(16);
});

test('a yearly plan that costs more than twelve months saves nothing', () => {
  expect(calculateYearlySavingPct(100, 1300)).toBe(0);
});
