import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { divideHalfUp, divideUp } from './fixed-point';

const integer = fc.oneof(fc.maxSafeInteger(), fc.integer(), fc.integer({ min: -20, max: 20 }));

test.each([
  { divide: divideHalfUp, roundingMode: Big.roundHalfUp, operand: integer },
  { divide: divideUp, roundingMode: Big.roundUp, operand: integer.map(Math.abs) },
])('$divide.name agrees with big.js', ({ divide, roundingMode, operand }) => {
  fc.assert(
    fc.property(operand, operand.filter(Boolean), (dividend, divisor) => {
      const expected = new Big(dividend).div(divisor).round(0, roundingMode);

      expect(expected.eq(divide(dividend, divisor))).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
