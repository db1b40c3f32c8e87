import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { divideHalfUp } from './fixed-point';

test('divideHalfUp agrees with big.js for every pair of safe integers', () => {
  const integer = fc.oneof(fc.maxSafeInteger(), fc.integer(), fc.integer({ min: -20, max: 20 }));
  fc.assert(
    fc.property(integer, integer.filter(Boolean), (dividend, divisor) => {
      const expected = new Big(dividend).div(divisor).round(0, Big.roundHalfUp);

      expect(expected.eq(divideHalfUp(dividend, divisor))).toBe(true);
    }),
    { numRuns: 1000 },
  );
});
