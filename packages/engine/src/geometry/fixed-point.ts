// Geometry is integer arithmetic. Products stay below 2^53, so they are exact, and every division or root
// goes through big.js with an explicit rounding mode.
import Big from 'big.js';

/** A whole number of micrometres. Inside the engine, a length without a unit suffix has this unit. */
export type Micrometres = number;
/** A ratio multiplied by `RATIO_ONE`. */
export type Ratio = number;

export const MM: Micrometres = 1000;
/** Large enough for 0.2 µm over 12 m, and small enough for a product of two ratios to be exact. */
export const RATIO_ONE: Ratio = 50_000_000;
export const PERCENT: Ratio = RATIO_ONE / 100;

function createIntegerConstructor(roundingMode: Big.RoundingMode): Big.BigConstructor {
  return Object.assign(Big(), { DP: 0, RM: roundingMode });
}

const BigRoundedDown = createIntegerConstructor(Big.roundDown);
const BigRoundedUp = createIntegerConstructor(Big.roundUp);
const BigRoundedHalfUp = createIntegerConstructor(Big.roundHalfUp);

function divide(Integer: Big.BigConstructor, dividend: number, divisor: number): number {
  return dividend % divisor === 0 ? dividend / divisor : new Integer(dividend).div(divisor).toNumber();
}

export function divideDown(dividend: number, divisor: number): number {
  return divide(BigRoundedDown, dividend, divisor);
}

export function divideUp(dividend: number, divisor: number): number {
  return divide(BigRoundedUp, dividend, divisor);
}

export function divideHalfUp(dividend: number, divisor: number): number {
  return divide(BigRoundedHalfUp, dividend, divisor);
}

export function getSquareRoot(value: number): number {
  return new BigRoundedHalfUp(value).sqrt().toNumber();
}

export function getRatio(numerator: number, denominator: number): Ratio {
  return divideHalfUp(numerator * RATIO_ONE, denominator);
}

/** floor(value / unit), computed exactly by removing the remainder first. */
function countWholeUnits(value: number, unit: number): number {
  const remainder = value % unit;
  return (value - remainder) / unit - (remainder < 0 ? 1 : 0);
}

/** Converts a product with a `Ratio` back to the other factor's unit, rounding half-up. */
export function removeRatioScale(product: number): number {
  return countWholeUnits(product + RATIO_ONE / 2, RATIO_ONE);
}

export function floorToMm(length: Micrometres): number {
  return countWholeUnits(length, MM);
}

export function roundToMm(length: Micrometres): number {
  return countWholeUnits(length + MM / 2, MM);
}
