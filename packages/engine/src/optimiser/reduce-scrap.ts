import { sortPieces } from './knapsack';
import {
  countPieces,
  getTotalSize,
  mergeIdenticalPatterns,
  type Pattern,
  type PatternUse,
  type Problem,
  type Solution,
  type WorkBudget,
} from './problem';
import { visitPatterns } from './visit-patterns';

const MAX_STEPS_PER_PAIR = 300;
const MAX_PAIR_COUNT = 5000;

/** Redistributes the pieces of two equally repeated patterns, so that less of what is left over is scrap. */
function repackPair(
  { sizes, stocks }: Problem,
  first: PatternUse,
  second: PatternUse,
  getScrap: (pattern: Pattern) => number,
): [PatternUse, PatternUse] {
  let bestPair: [PatternUse, PatternUse] = [first, second];
  let leastScrap = getScrap(first) + getScrap(second);
  if (leastScrap === 0) return bestPair;

  const maxCounts = countPieces(
    sizes.length,
    bestPair.map((use) => ({ ...use, barCount: 1 })),
  );
  const maxTotalSize = stocks[first.stockIndex]?.capacity ?? 0;
  const minTotalSize = getTotalSize(sizes, maxCounts) - (stocks[second.stockIndex]?.capacity ?? 0);
  const budget: WorkBudget = { remainingSteps: sizes.length + MAX_STEPS_PER_PAIR };
  const allPieces = sortPieces([...first.pieces, ...second.pieces]);

  visitPatterns({ sizes, maxCounts, minTotalSize, maxTotalSize }, budget, (pieces) => {
    const otherPieces = allPieces.slice();
    for (const sizeIndex of pieces) otherPieces.splice(otherPieces.indexOf(sizeIndex), 1);
    const pair: [PatternUse, PatternUse] = [
      { ...first, pieces },
      { ...second, pieces: otherPieces },
    ];
    const scrap = getScrap(pair[0]) + getScrap(pair[1]);
    if (scrap < leastScrap) [bestPair, leastScrap] = [pair, scrap];
    return leastScrap === 0;
  });
  return bestPair;
}

/** Gathers short leftovers into offcuts worth keeping, with no more bars or patterns. */
export function reduceScrap(
  problem: Problem,
  initialSolution: Solution,
  getScrap: (pattern: Pattern) => number,
): Solution {
  const solution = [...initialSolution];
  let pairCount = 0;
  for (let firstIndex = 0; firstIndex < solution.length && pairCount < MAX_PAIR_COUNT; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < solution.length; secondIndex++) {
      const first = solution[firstIndex] as PatternUse;
      const second = solution[secondIndex] as PatternUse;
      if (first.barCount !== second.barCount) continue;
      pairCount++;
      [solution[firstIndex], solution[secondIndex]] = repackPair(problem, first, second, getScrap);
    }
  }
  return mergeIdenticalPatterns(solution);
}
