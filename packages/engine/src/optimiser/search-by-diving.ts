import { roundUpCost } from './bounds';
import { LinearRelaxation, type FractionalSolution } from './linear-relaxation';
import { packMinimumSlack } from './pack-minimum-slack';
import {
  getMaxBarCount,
  getPatternKey,
  getSolutionCost,
  subtractUses,
  type PatternUse,
  type Problem,
  type Residual,
  type Solution,
  type WorkBudget,
} from './problem';

/** The cheapest solution so far (null before the first), and a cost that no solution can undercut. */
export interface SearchState {
  solution: Solution | null;
  lowerBound: number;
}

export interface DivingOptions {
  maxNodeCount: number;
  onProgress?: (fraction: number) => void;
}

const MAX_STEPS = 8e9;
const MAX_DISCREPANCIES = 4;

/** The basis inverse grows with the square of this; a larger job keeps its greedy solution. */
const MAX_ROW_COUNT = 1000;

/** The whole bars of a fractional solution. */
function takeWholeBars(uses: PatternUse[], initialResidual: Residual): Solution {
  const wholeUses: Solution = [];
  let residual = initialResidual;
  for (const use of uses) {
    const wholeUse = {
      ...use,
      barCount: Math.min(Math.floor(use.barCount + 1e-4), getMaxBarCount(use, residual)),
    };
    if (wholeUse.barCount === 0) continue;
    wholeUses.push(wholeUse);
    residual = subtractUses(residual, [wholeUse]);
  }
  return wholeUses;
}

/** The bars to fix next, most promising first. */
function listBranches(
  { uses }: FractionalSolution,
  residual: Residual,
  excludedKeys: string[],
  discrepancies: number,
): Solution[] {
  const candidates = uses
    .filter((use) => !excludedKeys.includes(getPatternKey(use)))
    .sort((first, second) => second.barCount - first.barCount);
  // A search that may deviate leaves some bars of each pattern unfixed, to deviate with.
  const wholeUses = takeWholeBars(
    candidates.map((use) => ({ ...use, barCount: Math.max(0, use.barCount - discrepancies) })),
    residual,
  );
  return wholeUses.length > 0
    ? [wholeUses]
    : candidates.slice(0, discrepancies + 1).map((use) => [{ ...use, barCount: 1 }]);
}

/**
 * Solves the linear relaxation, fixes the bars that it favours, and solves the rest again, until every piece
 * is cut. While a gap to the lower bound remains, it dives again with more deviations from the favourite.
 */
export function searchByDiving(
  problem: Problem,
  initialState: SearchState,
  { maxNodeCount, onProgress }: DivingOptions,
): SearchState {
  if (problem.sizes.length + problem.stocks.length > MAX_ROW_COUNT) return initialState;
  const budget: WorkBudget = { remainingSteps: MAX_STEPS };
  const relaxation = new LinearRelaxation(problem, initialState.solution ?? [], budget);
  const root = relaxation.solve(problem, initialState.lowerBound);
  const lowerBound = Math.max(initialState.lowerBound, roundUpCost(problem, root.lowerBound));
  let bestSolution = initialState.solution;
  let bestCost = getSolutionCost(problem, bestSolution);
  let nodeCount = 0;

  function getProgress(): number {
    return bestCost <= lowerBound
      ? 1
      : Math.min(1, Math.max(nodeCount / maxNodeCount, 1 - budget.remainingSteps / MAX_STEPS));
  }

  function completeGreedily(fixedUses: Solution, residual: Residual): void {
    const remainingUses = packMinimumSlack(problem, residual, budget);
    const solution = remainingUses && [...fixedUses, ...remainingUses];
    const cost = getSolutionCost(problem, solution);
    if (cost < bestCost) [bestSolution, bestCost] = [solution, cost];
  }

  function exploreNode(
    fixedUses: Solution,
    residual: Residual,
    fractional: FractionalSolution,
    parentExcludedKeys: string[],
    discrepancies: number,
  ): void {
    const nodeBound = roundUpCost(problem, getSolutionCost(problem, fixedUses) + fractional.lowerBound);
    const excludedKeys = [...parentExcludedKeys];
    for (const [branchIndex, branch] of listBranches(
      fractional,
      residual,
      excludedKeys,
      discrepancies,
    ).entries()) {
      if (nodeBound >= bestCost) return;
      const childUses = [...fixedUses, ...branch];
      const childResidual = subtractUses(residual, branch);
      completeGreedily(childUses, childResidual);
      nodeCount++;
      onProgress?.(getProgress());
      if (getProgress() === 1) return;
      exploreNode(
        childUses,
        childResidual,
        relaxation.solve(childResidual, lowerBound - getSolutionCost(problem, childUses)),
        excludedKeys,
        discrepancies - branchIndex,
      );
      excludedKeys.push(...branch.map(getPatternKey));
    }
  }

  let discrepancies = 0;
  do {
    exploreNode([], problem, root, [], discrepancies++);
  } while (discrepancies <= MAX_DISCREPANCIES && getProgress() < 1);
  return { solution: bestSolution, lowerBound };
}
