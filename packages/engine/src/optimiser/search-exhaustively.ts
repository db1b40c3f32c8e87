import { getMaterialBound, roundUpCost } from './bounds';
import {
  getSolutionCost,
  subtractUses,
  sumByIndex,
  type Problem,
  type Residual,
  type Solution,
  type WorkBudget,
} from './problem';
import type { SearchState } from './search-by-diving';
import { visitPatterns } from './visit-patterns';

const MAX_STEPS = 500_000;
const MAX_PIECE_COUNT = 40;

/** Tries every way to fill each bar. On a small job this finishes, which proves its result optimal. */
export function searchExhaustively(problem: Problem, initialState: SearchState): SearchState {
  const { sizes, stocks } = problem;
  if (problem.demands.reduce((sum, demand) => sum + demand, 0) > MAX_PIECE_COUNT) return initialState;
  const budget: WorkBudget = { remainingSteps: MAX_STEPS };
  const lowestCostByResidual = new Map<string, number>();
  let bestSolution = initialState.solution;
  let bestCost = getSolutionCost(problem, bestSolution);

  function fillNextBar(fixedUses: Solution, fixedCost: number, residual: Residual): void {
    budget.remainingSteps -= stocks.length + sizes.length;
    if (fixedCost + roundUpCost(problem, getMaterialBound(problem, residual)) >= bestCost) return;
    const residualKey = `${residual.demands.join()}/${residual.supplies.join()}`;
    if (fixedCost >= (lowestCostByResidual.get(residualKey) ?? Infinity)) return;
    lowestCostByResidual.set(residualKey, fixedCost);

    const longestIndex = residual.demands.findIndex((demand) => demand > 0);
    if (longestIndex === -1) {
      [bestSolution, bestCost] = [fixedUses, fixedCost];
      return;
    }

    const maxCounts = residual.demands.map((demand, index) => (index === longestIndex ? demand - 1 : demand));
    for (const [stockIndex, { capacity, cost }] of stocks.entries()) {
      const maxTotalSize = capacity - (sizes[longestIndex] ?? 0);
      if (maxTotalSize < 0 || residual.supplies[stockIndex] === 0) continue;
      visitPatterns({ sizes, maxCounts, minTotalSize: 0, maxTotalSize }, budget, (pieces) => {
        const use = { stockIndex, pieces: [longestIndex, ...pieces], barCount: 1 };
        const nextResidual = subtractUses(residual, [use]);
        const slack = maxTotalSize - sumByIndex(sizes, pieces);
        // A bar with room for another piece is never better than the same bar with that piece.
        const isFull = sizes.every((size, index) => size > slack || nextResidual.demands[index] === 0);
        if (isFull) fillNextBar([...fixedUses, use], fixedCost + cost, nextResidual);
        return bestCost <= initialState.lowerBound;
      });
    }
  }

  fillNextBar([], 0, problem);
  return {
    solution: bestSolution,
    lowerBound: budget.remainingSteps > 0 ? bestCost : initialState.lowerBound,
  };
}
