import { expect, test } from 'vitest';

import { parseDecimal } from './parse-decimal';

test.each([
  ['12,5', '12.5'],
  ['12.5', '12.5'],
  ['1,234.50', '1234.5'],
  ['1.234,50', '1234.5'],
  ['14,000', '14000'],
  ['\u200f₪ 90', '90'],
  ['18%', '18'],
  ['.5', '0.5'],
  ['12.', '12'],
])('reads the amount %s as %s', (text, expected) => {
  expect(parseDecimal(text, 2)).toEqual({ value: expected });
});

test.each(['abc', '1e3', '1,2,3', '14.000', '0,125', '-'])('refuses the amount %s', (text) => {
  expect(parseDecimal(text, 2)).toEqual({ error: 'invalid' });
});

test('flags 1,234 where three decimal places are allowed', () => {
  expect(parseDecimal('1,234', 3)).toEqual({ error: 'ambiguous' });
});
