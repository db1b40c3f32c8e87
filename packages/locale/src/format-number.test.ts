import { expect, test } from 'vitest';

import { formatDecimal, formatMoney, formatUnitPrice } from './format-number';

test('money has a symbol, grouped thousands and two decimal places', () => {
  expect(formatMoney('1010620', 'ILS')).toBe('₪1,010,620.00');
});

test('a negative amount keeps its sign on the left in Hebrew text', () => {
  expect(formatMoney('-100', 'ILS')).toBe('\u2066−₪100.00\u2069');
});

test('digits after the decimal point are not grouped', () => {
  expect(formatDecimal('1234.5678', 4)).toBe('1,234.5678');
});

test.each([
  ['0.125', '₪0.125'],
  ['1200.5000', '₪1,200.50'],
])('formats the unit price %s as %s', (amount, expected) => {
  expect(formatUnitPrice(amount, 'ILS')).toBe(expected);
});
