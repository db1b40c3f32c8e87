/**
 * The cutting problem in bin-packing form. A size is a piece's length plus one kerf, and a capacity is a
 * bar's usable length plus one kerf, so pieces fit exactly when their sizes sum to at most the capacity.
 */
export interface Problem extends Residual {
  /** One per distinct length, longest first. */
  sizes: number[];
  stocks: { capacity: number; cost: number }[];
}

/** What is still to be cut, and what is left to cut it from. */
export interface Residual {
  /** Pieces needed, by size index. */
  demands: number[];
  /** Bars available, by stock index; Infinity when unlimited. */
  supplies: number[];
}

/** One way to cut one bar: a saw set-up. */
export interface Pattern {
  stockIndex: number;
  /** A size index per piece, in ascending order. */
  pieces: number[];
}

export interface PatternUse extends Pattern {
  barCount: number;
}

export type Solution = PatternUse[];

/** Counts inner-loop steps. Searches stop on this and never on the clock, so their results are repeatable. */
export interface WorkBudget {
  remainingSteps: number;
}

export function getSolutionCost({ stocks }: Problem, solution: Solution | null): number {
  if (solution === null) return Infinity;
  return solution.reduce((cost, use) => cost + use.barCount * (stocks[use.stockIndex]?.cost ?? 0), 0);
}

export function sumByIndex(values: ArrayLike<number>, indexes: number[]): number {
  let sum = 0;
  for (let position = 0; position < indexes.length; position++) sum += values[indexes[position] ?? 0] ?? 0;
  return sum;
}

export function getTotalSize(sizes: number[], demands: number[]): number {
  return demands.reduce((sum, demand, index) => sum + demand * (sizes[index] ?? 0), 0);
}

export function getPatternKey({ stockIndex, pieces }: Pattern): string {
  return `${stockIndex}:${pieces.join()}`;
}

/** How many bars can be cut to `pattern` without exceeding a demand or the supply. */
export function getMaxBarCount({ stockIndex, pieces }: Pattern, { demands, supplies }: Residual): number {
  let barCount = supplies[stockIndex] ?? 0;
  let runLength = 0;
  for (let position = 0; position < pieces.length; position++) {
    const sizeIndex = pieces[position] ?? 0;
    runLength = position > 0 && pieces[position - 1] === sizeIndex ? runLength + 1 : 1;
    barCount = Math.min(barCount, Math.floor((demands[sizeIndex] ?? 0) / runLength));
  }
  return barCount;
}

export function subtractUses(residual: Residual, uses: Solution): Residual {
  const demands = residual.demands.slice();
  const supplies = residual.supplies.slice();
  for (const { stockIndex, pieces, barCount } of uses) {
    supplies[stockIndex] = (supplies[stockIndex] ?? 0) - barCount;
    for (const sizeIndex of pieces) demands[sizeIndex] = (demands[sizeIndex] ?? 0) - barCount;
  }
  return { demands, supplies };
}

export function countPieces(sizeCount: number, uses: Solution): number[] {
  const counts = new Array<number>(sizeCount).fill(0);
  for (const { pieces, barCount } of uses) {
    for (const sizeIndex of pieces) counts[sizeIndex] = (counts[sizeIndex] ?? 0) + barCount;
  }
  return counts;
}

export function mergeIdenticalPatterns(solution: Solution): Solution {
  const usesByKey = new Map<string, PatternUse>();
  for (const use of solution) {
    const key = getPatternKey(use);
    usesByKey.set(key, { ...use, barCount: use.barCount + (usesByKey.get(key)?.barCount ?? 0) });
  }
  return [...usesByKey.values()].filter(({ pieces }) => pieces.length > 0);
}
