import { getTotalSize, type Problem, type Residual } from './problem';

const RELATIVE_TOLERANCE = 2e-7;

function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Rounds a fractional lower bound up to a cost that whole bars can have. */
export function roundUpCost({ stocks }: Problem, bound: number): number {
  const costStep = stocks.reduce((divisor, { cost }) => getGreatestCommonDivisor(divisor, cost), 0) || 1;
  return Math.max(0, Math.ceil((bound / costStep) * (1 - RELATIVE_TOLERANCE) - 1e-6)) * costStep;
}

/** The cost if bars could be bought in fractions and filled with no waste; Infinity when the stock is too short. */
export function getMaterialBound({ sizes, stocks }: Problem, { demands, supplies }: Residual): number {
  const cheapestFirst = stocks
    .map(({ capacity, cost }, index) => ({
      unitCost: cost / capacity,
      totalCapacity: capacity * (supplies[index] ?? 0),
    }))
    .sort((first, second) => first.unitCost - second.unitCost);
  let remainingSize = getTotalSize(sizes, demands);
  let bound = 0;
  for (const { unitCost, totalCapacity } of cheapestFirst) {
    const usedSize = Math.min(remainingSize, totalCapacity);
    bound += usedSize * unitCost;
    remainingSize -= usedSize;
  }
  return remainingSize > 0 ? Infinity : bound;
}
