import Big from 'big.js';

import { assertValidInput } from '../cutting/assert-valid-input';
import { DEFAULT_MIN_OFFCUT_MM, type CutBar, type CuttingInput, type StockSupply } from '../model/cutting';
import type { DecimalString } from '../model/item';
import { minimiseOffcutUse, minimiseCost } from './minimise-cost';
import { getSolutionCost, sumByIndex, type Pattern, type Problem } from './problem';
import { reduceScrap } from './reduce-scrap';
import { reduceSetups } from './reduce-setups';

export interface OptimiserStock extends StockSupply {
  /** The price of one bar. Unless every new bar has a price above zero, a bar costs its length. */
  price?: DecimalString;
  /** An offcut costs nothing and needs no end trim. */
  isOffcut?: boolean;
}

export interface OptimiserInput extends CuttingInput {
  stock: OptimiserStock[];
  /** A shorter leftover is scrap. The default is `DEFAULT_MIN_OFFCUT_MM`. */
  minOffcutMm?: number;
  /** Receives the share of the work limit used so far. */
  onProgress?: (fraction: number) => void;
}

interface OptimisedBar extends CutBar {
  /** The bar's index in the input's `stock`. */
  stockIndex: number;
}

export interface OptimisedPlan {
  /** Identical bars are adjacent. */
  bars: OptimisedBar[];
  /** In money when the bars have prices, and otherwise in millimetres of new bars. */
  cost: DecimalString;
  /** No plan costs less. */
  lowerBound: DecimalString;
  isOptimal: boolean;
}

/** With one bar length a gap is a whole bar; with several it is usually a fraction that no plan can close. */
const MAX_NODE_COUNT = { singleStock: 4000, mixedStock: 300 };

function buildProblem({ parts, stock, kerfMm, endTrimMm = 0 }: OptimiserInput, isPriced: boolean): Problem {
  const demandBySize = new Map<number, number>();
  for (const { lengthMm, count } of parts) {
    if (count > 0) demandBySize.set(lengthMm + kerfMm, count + (demandBySize.get(lengthMm + kerfMm) ?? 0));
  }
  const sizes = [...demandBySize.keys()].sort((first, second) => second - first);
  return {
    sizes,
    demands: sizes.map((size) => demandBySize.get(size) ?? 0),
    supplies: stock.map(({ count }) => count ?? Infinity),
    stocks: stock.map(({ lengthMm, price = '0', isOffcut }) =>
      isOffcut
        ? { capacity: lengthMm + kerfMm, cost: 0 }
        : {
            capacity: Math.max(1, lengthMm - 2 * endTrimMm + kerfMm),
            cost: isPriced ? new Big(price).times(100).round().toNumber() : lengthMm,
          },
    ),
  };
}

/**
 * Plans the cutting of one profile for the lowest cost, then the fewest saw set-ups, then the least scrap.
 * Throws a RangeError when a part exceeds every bar, or when no plan fits the limited stock.
 */
export function optimiseCuts(input: OptimiserInput): OptimisedPlan {
  assertValidInput(input);
  const { stock, kerfMm, minOffcutMm = DEFAULT_MIN_OFFCUT_MM, onProgress } = input;
  const isPriced = stock.every(({ price = '0', isOffcut }) => isOffcut || new Big(price).gt(0));
  const problem = buildProblem(input, isPriced);
  const { sizes, stocks } = problem;
  const [longestSize] = sizes;
  if (longestSize !== undefined && stocks.every(({ capacity }) => capacity < longestSize)) {
    throw new RangeError(
      `Part exceeds stock bar: lengthMm ${longestSize - kerfMm}, endTrimMm ${input.endTrimMm ?? 0}`,
    );
  }

  const maxNodeCount = stock.length === 1 ? MAX_NODE_COUNT.singleStock : MAX_NODE_COUNT.mixedStock;
  const { solution: cheapestSolution, lowerBound } = minimiseCost(problem, { maxNodeCount, onProgress });
  if (cheapestSolution === null)
    throw new RangeError('Insufficient stock: the counts in stock do not cover parts');

  function getOffcutMm({ stockIndex, pieces }: Pattern): number {
    return Math.max(0, (stocks[stockIndex]?.capacity ?? 0) - sumByIndex(sizes, pieces) - kerfMm);
  }
  function getScrapMm(pattern: Pattern): number {
    const offcutMm = getOffcutMm(pattern);
    return offcutMm < minOffcutMm ? offcutMm : 0;
  }
  function formatCost(cost: number): DecimalString {
    return isPriced ? new Big(cost).div(100).toFixed(2) : String(cost);
  }

  const solution = reduceScrap(
    problem,
    reduceSetups(problem, minimiseOffcutUse(problem, cheapestSolution)),
    getScrapMm,
  );
  solution.sort(
    (first, second) =>
      first.stockIndex - second.stockIndex ||
      (first.pieces[0] ?? 0) - (second.pieces[0] ?? 0) ||
      second.barCount - first.barCount,
  );
  const bars = solution.flatMap((use) =>
    Array.from({ length: use.barCount }, () => ({
      stockIndex: use.stockIndex,
      stockMm: stock[use.stockIndex]?.lengthMm ?? 0,
      cutsMm: use.pieces.map((sizeIndex) => (sizes[sizeIndex] ?? 0) - kerfMm),
      offcutMm: getOffcutMm(use),
    })),
  );
  const cost = getSolutionCost(problem, solution);
  return { bars, cost: formatCost(cost), lowerBound: formatCost(lowerBound), isOptimal: cost <= lowerBound };
}
