import { getMaterialBound, roundUpCost } from './bounds';
import { buildFirstFitSolution } from './pack-first-fit';
import { packMinimumSlack } from './pack-minimum-slack';
import { countPieces, getSolutionCost, type Problem, type Solution } from './problem';
import { searchByDiving, type DivingOptions, type SearchState } from './search-by-diving';
import { searchExhaustively } from './search-exhaustively';

const FREE_STOCK_MAX_NODE_COUNT = 50;

/** Tries a greedy, a diving and an exhaustive search in turn, until the cost meets the lower bound. */
export function minimiseCost(problem: Problem, options: DivingOptions): SearchState {
  const greedySolution = packMinimumSlack(problem, problem, { remainingSteps: Infinity });
  const firstFitSolution = buildFirstFitSolution(problem);
  const isFirstFitCheaper =
    getSolutionCost(problem, firstFitSolution) < getSolutionCost(problem, greedySolution);
  let state: SearchState = {
    solution: isFirstFitCheaper ? firstFitSolution : greedySolution,
    lowerBound: roundUpCost(problem, getMaterialBound(problem, problem)),
  };
  if (getSolutionCost(problem, state.solution) > state.lowerBound)
    state = searchByDiving(problem, state, options);
  if (getSolutionCost(problem, state.solution) > state.lowerBound) state = searchExhaustively(problem, state);
  return state;
}

/** Offcuts cost nothing, so the search is indifferent to wasting them. This recuts their pieces from the least length. */
export function minimiseOffcutUse(problem: Problem, solution: Solution): Solution {
  const isFree = (stockIndex: number): boolean => problem.stocks[stockIndex]?.cost === 0;
  const freeUses = solution.filter((use) => isFree(use.stockIndex));
  const freeStockProblem: Problem = {
    sizes: problem.sizes,
    demands: countPieces(problem.sizes.length, freeUses),
    stocks: problem.stocks.map(({ capacity }) => ({ capacity, cost: capacity })),
    supplies: problem.supplies.map((supply, stockIndex) => (isFree(stockIndex) ? supply : 0)),
  };
  const recutUses = minimiseCost(freeStockProblem, { maxNodeCount: FREE_STOCK_MAX_NODE_COUNT }).solution;
  if (
    recutUses === null ||
    getSolutionCost(freeStockProblem, recutUses) >= getSolutionCost(freeStockProblem, freeUses)
  )
    return solution;
  return [...solution.filter((use) => !isFree(use.stockIndex)), ...recutUses];
}
