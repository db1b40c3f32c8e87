// Geometry is decimal fixed-point arithmetic on integers. Products stay below 2^53, so they are exact, and
// every quotient and root has an explicit rounding mode.
import Big from 'big.js';

/** A whole number of micrometres. Inside the engine, a length without a unit suffix has this unit. */
export type Micrometres = number;
/** A ratio multiplied by `RATIO_ONE`. */
export type Ratio = number;

export const MM: Micrometres = 1000;
/** Large enough for 0.2 µm over 12 m, and small enough for a product of two ratios to be exact. */
export const RATIO_ONE: Ratio = 50_000_000;
export const PERCENT: Ratio = RATIO_ONE / 100;

const BigRoundedDown = Object.assign(Big(), { DP: 0, RM: Big.roundDown });
const BigRoundedHalfUp = Object.assign(Big(), { DP: 0, RM: Big.roundHalfUp });

export function divideDown(dividend: number, divisor: number): number {
  return dividend % divisor === 0 ? dividend / divisor : new BigRoundedDown(dividend).div(divisor).toNumber();
}

/** The count of pieces of `divisor` that cover `dividend`. Removing the remainder makes the division exact. */
export function divideUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder > 0 ? 1 : 0);
}

export function getSquareRoot(value: number): number {
  return new BigRoundedHalfUp(value).sqrt().toNumber();
}

/**
 * Exactly what big.js gives when it rounds half-up to a whole number. Removing the remainder first makes the
 * division exact; big.js is too slow here, because a skewed roof rescales thousands of coordinates.
 */
export function divideHalfUp(dividend: number, divisor: number): number {
  if (divisor < 0) return divideHalfUp(-dividend, -divisor);
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  if (2 * remainder >= divisor) return quotient + 1;
  return 2 * remainder <= -divisor ? quotient - 1 : quotient;
}

/** The root of a positive `square` within 1, by Newton's method from `upperBound`. For coordinates only. */
export function estimateSquareRoot(square: number, upperBound: number): number {
  let estimate = upperBound;
  for (;;) {
    const next = divideHalfUp(estimate + divideHalfUp(square, estimate), 2);
    if (next >= estimate) return estimate;
    estimate = next;
  }
}

export function getRatio(numerator: number, denominator: number): Ratio {
  return divideHalfUp(numerator * RATIO_ONE, denominator);
}

/** Converts a product with a `Ratio` back to the other factor's unit. */
export function removeRatioScale(product: number): number {
  return product === 0 ? 0 : divideHalfUp(product, RATIO_ONE);
}

export function floorToMm(length: Micrometres): number {
  return (length - (length % MM)) / MM;
}

export function roundToMm(length: Micrometres): number {
  return divideHalfUp(length, MM);
}
