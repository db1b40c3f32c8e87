import {
  countPieces,
  getTotalSize,
  mergeIdenticalPatterns,
  subtractUses,
  type Problem,
  type Solution,
  type WorkBudget,
} from './problem';
import { visitPatterns } from './visit-patterns';

const STEPS_PER_PATTERN_PAIR = 250;
const MAX_STEPS = 1_500_000;
const MAX_GROUP_SIZE = 5;

/** Cuts the pieces of `group` from as many bars of the same stock, in fewer patterns. Returns null if it cannot. */
function recombineGroup(problem: Problem, group: Solution, budget: WorkBudget): Solution | null {
  const { sizes, stocks, supplies } = problem;
  const stockIndex = group[0]?.stockIndex ?? 0;
  const capacity = stocks[stockIndex]?.capacity ?? 0;
  const uses: Solution = [];

  function choosePattern(demands: number[], remainingBarCount: number, patternCount: number): boolean {
    if (remainingBarCount === 0) return true;
    const slack = remainingBarCount * capacity - getTotalSize(sizes, demands);
    // The most repeated pattern is chosen first, and it has at least an equal share of the bars.
    for (let barCount = remainingBarCount; barCount * patternCount >= remainingBarCount; barCount--) {
      budget.remainingSteps -= 4;
      const isLast = barCount === remainingBarCount;
      if (isLast && demands.some((demand) => demand % barCount !== 0)) continue;
      const maxCounts = demands.map((demand) => Math.floor(demand / barCount));
      const range = {
        sizes,
        maxCounts,
        minTotalSize: capacity - Math.floor(slack / barCount),
        maxTotalSize: capacity,
      };
      const isSolved = visitPatterns(range, budget, (pieces) => {
        budget.remainingSteps -= sizes.length;
        const use = { stockIndex, pieces, barCount };
        const isValid = choosePattern(
          subtractUses({ demands, supplies }, [use]).demands,
          remainingBarCount - barCount,
          patternCount - 1,
        );
        if (isValid) uses.push(use);
        return isValid;
      });
      if (isSolved || budget.remainingSteps <= 0) return isSolved;
    }
    return false;
  }

  budget.remainingSteps -= sizes.length;
  const barCount = group.reduce((sum, use) => sum + use.barCount, 0);
  return choosePattern(countPieces(sizes.length, group), barCount, group.length - 1) ? uses : null;
}

/** Replaces the first group of `groupSize` patterns that can be cut in fewer. */
function replaceGroup(
  problem: Problem,
  solution: Solution,
  groupSize: number,
  budget: WorkBudget,
): Solution | null {
  function extendGroup(group: Solution, endIndex: number): Solution | null {
    if (group.length === groupSize) {
      const replacement = recombineGroup(problem, group, budget);
      return replacement && [...solution.filter((use) => !group.includes(use)), ...replacement];
    }
    for (const [index, use] of solution.slice(0, endIndex).entries()) {
      if (budget.remainingSteps-- <= 0) return null;
      if (use.stockIndex !== (group[0] ?? use).stockIndex) continue;
      const result = extendGroup([...group, use], index);
      if (result !== null) return result;
    }
    return null;
  }
  return extendGroup([], solution.length);
}

/** Lowers the number of distinct patterns, using the same bars. */
export function reduceSetups(problem: Problem, initialSolution: Solution): Solution {
  let solution = mergeIdenticalPatterns(initialSolution);
  const budget = { remainingSteps: Math.min(MAX_STEPS, STEPS_PER_PATTERN_PAIR * solution.length ** 2) };
  for (let groupSize = 2; groupSize <= MAX_GROUP_SIZE;) {
    // Rarely repeated patterns recombine most easily.
    solution.sort((first, second) => first.barCount - second.barCount);
    const reducedSolution = replaceGroup(problem, solution, groupSize, budget);
    if (reducedSolution === null) groupSize++;
    else solution = mergeIdenticalPatterns(reducedSolution);
  }
  return solution;
}
