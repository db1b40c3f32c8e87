import { quoteTotals } from '@pergola/engine';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findDiscountForFinalPrice } from './discount';

function getTotalForFinalPrice(subtotal: string, vatPct: string, finalPrice: string) {
  const discountPct = findDiscountForFinalPrice({ subtotal, vatPct, finalPrice });
  return quoteTotals({ lineTotals: [subtotal], discountPct, vatPct }).total;
}

test('a final price of 14000 on a subtotal of 13000 is reached exactly', () => {
  expect(getTotalForFinalPrice('13000', '18', '14000')).toBe('14000.00');
});

test('a final price that rounded VAT skips gives the nearest total below', () => {
  expect(getTotalForFinalPrice('13000', '18', '15000')).toBe('14999.99');
});

test.each([
  ['10620', '10'],
  ['0', '100'],
  ['20000', '0'],
])('a final price of %s on a subtotal of 10000 is a discount of %s%%', (finalPrice, expected) => {
  expect(findDiscountForFinalPrice({ subtotal: '10000', vatPct: '18', finalPrice })).toBe(expected);
});

test('every total that some discount gives can be typed as the final price', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), fc.nat(10_000), fc.nat(30), (cents, basisPoints, vat) => {
      const subtotal = new Big(cents).div(100).toFixed(2);
      const discountPct = new Big(basisPoints).div(100).toFixed();
      const { total } = quoteTotals({ lineTotals: [subtotal], discountPct, vatPct: String(vat) });
      expect(getTotalForFinalPrice(subtotal, String(vat), total)).toBe(total);
    }),
  );
});
