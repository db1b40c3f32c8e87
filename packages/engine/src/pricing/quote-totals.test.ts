import { expect, test } from 'vitest';

import { quoteTotals } from './quote-totals';

test.each([
  [
    '10000',
    {
      subtotal: '10000.00',
      discount: '1000.00',
      afterDiscount: '9000.00',
      vat: '1620.00',
      total: '10620.00',
    },
  ],
  ['1000.03', { afterDiscount: '900.03', vat: '162.01', total: '1062.04' }],
  ['1000.05', { afterDiscount: '900.05', discount: '100.00' }],
])('a subtotal of %s with a tenth off and VAT of 18 gives %j', (lineTotal, expected) => {
  expect(quoteTotals({ lineTotals: [lineTotal], discountPct: '10', vatPct: '18' })).toMatchObject(expected);
});

test('a full discount leaves a total of 0.00', () => {
  expect(quoteTotals({ lineTotals: ['144.495'], discountPct: '100', vatPct: '18' })).toMatchObject({
    subtotal: '144.50',
    total: '0.00',
  });
});

test('each line is rounded before the lines are added', () => {
  expect(quoteTotals({ lineTotals: ['0.005', '0.005'], discountPct: '0', vatPct: '0' }).total).toBe('0.02');
});

test('amounts beyond the precision of a float stay exact', () => {
  const lineTotals = ['9007199254740993.01', '0.01'];

  expect(quoteTotals({ lineTotals, discountPct: '0', vatPct: '0' }).total).toBe('9007199254740993.02');
});

test.each([
  [{ lineTotals: ['1', '1,234'] }, /lineTotals\[1\] .* got "1,234"/],
  [{ lineTotals: ['1e999999999'] }, /lineTotals\[0\]/],
  [{ discountPct: '' }, /discountPct must be a decimal/],
  [{ discountPct: '100.01' }, /discountPct must be from 0 to 100/],
  [{ discountPct: '-5' }, /discountPct must be from 0 to 100/],
  [{ vatPct: '31' }, /vatPct must be from 0 to 30/],
])('%j is refused', (input, message) => {
  expect(() => quoteTotals({ lineTotals: ['1'], discountPct: '0', vatPct: '18', ...input })).toThrow(message);
});
