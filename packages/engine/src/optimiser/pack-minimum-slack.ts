import { searchKnapsack } from './knapsack';
import {
  getMaxBarCount,
  subtractUses,
  sumByIndex,
  type Pattern,
  type Problem,
  type Residual,
  type Solution,
  type WorkBudget,
} from './problem';

const MAX_STEPS_PER_BAR = 1000;

/** The pattern that holds a piece of `sizeIndex` at the lowest cost per length used, then with the least slack. */
function findTightestPattern(
  { sizes, stocks }: Problem,
  residual: Residual,
  sizeIndex: number,
  budget: WorkBudget,
): Pattern | null {
  const maxCounts = residual.demands.map((demand, index) => (index === sizeIndex ? demand - 1 : demand));
  let best: { pattern: Pattern; unitCost: number; slack: number } | null = null;
  for (const [stockIndex, stock] of stocks.entries()) {
    const capacity = stock.capacity - (sizes[sizeIndex] ?? 0);
    if (capacity < 0 || residual.supplies[stockIndex] === 0) continue;
    const filling = searchKnapsack(
      { sizes, values: sizes, maxCounts, capacity, minValue: 0 },
      MAX_STEPS_PER_BAR,
      budget,
    );
    const pieces = [sizeIndex, ...(filling.pieces ?? [])];
    const usedSize = sumByIndex(sizes, pieces);
    const unitCost = stock.cost / usedSize;
    const slack = stock.capacity - usedSize;
    if (best === null || (unitCost - best.unitCost || slack - best.slack) < 0)
      best = { pattern: { stockIndex, pieces }, unitCost, slack };
  }
  return best?.pattern ?? null;
}

/** Fills a bar around the longest remaining piece, and repeats that bar. Returns null when the stock runs out. */
export function packMinimumSlack(
  problem: Problem,
  initialResidual: Residual,
  budget: WorkBudget,
): Solution | null {
  const solution: Solution = [];
  let residual = initialResidual;
  for (let sizeIndex = 0; sizeIndex < problem.sizes.length; sizeIndex++) {
    while (residual.demands[sizeIndex] !== 0) {
      const pattern = findTightestPattern(problem, residual, sizeIndex, budget);
      if (pattern === null) return null;
      const use = { ...pattern, barCount: getMaxBarCount(pattern, residual) };
      solution.push(use);
      residual = subtractUses(residual, [use]);
    }
  }
  return solution;
}
