import { searchKnapsack, solveKnapsack, type Knapsack } from './knapsack';
import {
  getMaxBarCount,
  getPatternKey,
  sumByIndex,
  type Pattern,
  type PatternUse,
  type Problem,
  type Residual,
  type WorkBudget,
} from './problem';
import { SimplexBasis, type Column } from './simplex-basis';

export interface FractionalSolution {
  /** A proven lower bound on the cost, or 0 when there is no proof. */
  lowerBound: number;
  /** Patterns with fractional bar counts. */
  uses: PatternUse[];
}

const COST_TOLERANCE = 1e-8;
const QUICK_SEARCH_STEPS = 3000;
const POOL_COLUMNS_PER_ROW = 30;

/** Distinct tiny offsets on the right-hand side keep the simplex method from cycling. */
function getPerturbation(rowIndex: number): number {
  return 1e-7 * (1 + ((rowIndex * 0.618034) % 1));
}

function removeSurplusPieces({ stockIndex, pieces }: Pattern, demands: number[]): Pattern {
  return {
    stockIndex,
    pieces: pieces.filter(
      (sizeIndex, position) => position - pieces.indexOf(sizeIndex) < (demands[sizeIndex] ?? 0),
    ),
  };
}

/**
 * Gilmore and Gomory's column generation. The programme has a row per size (cut at least the demand) and
 * a row per stock (use at most the supply). Successive calls share one basis and one pool of columns.
 */
export class LinearRelaxation {
  private readonly problem: Problem;
  private readonly budget: WorkBudget;
  private readonly basis: SimplexBasis;
  private readonly costScale: number;
  private readonly slackColumns: Column[];
  private readonly pool = new Map<string, Column>();

  constructor(problem: Problem, initialPatterns: Pattern[], budget: WorkBudget) {
    const { sizes, stocks } = problem;
    this.problem = problem;
    this.budget = budget;
    this.basis = new SimplexBasis(sizes.length + stocks.length, budget);
    this.costScale = Math.max(1, ...stocks.map(({ cost }) => cost));
    this.slackColumns = this.basis.rows.map((_, index) => ({
      rows: [index],
      sign: index < sizes.length ? -1 : 1,
      cost: 0,
      pattern: null,
    }));
    for (const pattern of initialPatterns) this.addColumn(pattern);
  }

  /** Once the cost is within `targetCost`, the expensive proof of optimality is skipped. */
  solve(residual: Residual, targetCost: number): FractionalSolution {
    const { basis } = this;
    const pieceCount = residual.demands.reduce((sum, demand) => sum + demand, 0);
    const limits = [
      ...residual.demands,
      ...residual.supplies.map((supply) => Math.min(supply, pieceCount + 1)),
    ];
    const isAllowed = ({ pattern }: Column): boolean =>
      pattern === null || getMaxBarCount(pattern, residual) > 0;

    for (const { column } of basis.rows) {
      if (column?.pattern) this.addColumn(removeSurplusPieces(column.pattern, residual.demands));
    }
    basis.restart(
      limits.map((limit, index) => limit + (this.slackColumns[index]?.sign ?? 0) * getPerturbation(index)),
      isAllowed,
    );

    const isOptimal = this.pivotToOptimum(
      [...this.slackColumns, ...this.pool.values()].filter(isAllowed),
      residual,
      targetCost,
    );
    const dualValue = limits.reduce((sum, limit, index) => sum + limit * (basis.duals[index] ?? 0), 0);
    return {
      lowerBound: isOptimal ? dualValue * this.costScale : 0,
      uses: basis.rows.flatMap(({ column, value }) =>
        column?.pattern?.pieces.length && value > 1e-4 ? [{ ...column.pattern, barCount: value }] : [],
      ),
    };
  }

  /** Returns whether the optimum was proven. */
  private pivotToOptimum(columns: Column[], residual: Residual, targetCost: number): boolean {
    while (this.budget.remainingSteps > 0) {
      const column = this.findBestColumn(columns);
      if (column === null) {
        const isExact = this.basis.getObjective() * this.costScale > targetCost;
        const patterns = this.generatePatterns(residual, isExact);
        if (patterns.length === 0) return isExact;
        columns.push(...patterns.map((pattern) => this.addColumn(pattern)));
      } else if (!this.basis.pivot(column, this.getReducedCost(column))) {
        return false;
      }
    }
    return false;
  }

  /** The pool drops its least recently added column when it is full. */
  private addColumn({ stockIndex, pieces }: Pattern): Column {
    const { sizes, stocks } = this.problem;
    const pattern = { stockIndex, pieces };
    const cost = (stocks[stockIndex]?.cost ?? 0) / this.costScale;
    const column: Column = { rows: [...pieces, sizes.length + stockIndex], sign: 1, cost, pattern };
    const key = getPatternKey(pattern);
    this.pool.delete(key);
    this.pool.set(key, column);
    if (this.pool.size > POOL_COLUMNS_PER_ROW * this.basis.rows.length)
      this.pool.delete(this.pool.keys().next().value ?? '');
    return column;
  }

  private getReducedCost(column: Column): number {
    return column.cost - column.sign * sumByIndex(this.basis.duals, column.rows);
  }

  private findBestColumn(columns: Column[]): Column | null {
    let bestColumn: Column | null = null;
    let bestReducedCost = -COST_TOLERANCE;
    for (const column of columns) {
      const reducedCost = this.getReducedCost(column);
      if (reducedCost < bestReducedCost) {
        bestReducedCost = reducedCost;
        bestColumn = column;
      }
    }
    this.budget.remainingSteps -= 10 * columns.length;
    return bestColumn;
  }

  /** Patterns whose pieces are worth more at the dual prices than their bar costs. */
  private generatePatterns({ demands, supplies }: Residual, isExact: boolean): Pattern[] {
    const { sizes, stocks } = this.problem;
    const { duals } = this.basis;
    const patterns: Pattern[] = [];
    const unfinishedSearches: { stockIndex: number; knapsack: Knapsack }[] = [];
    for (const [stockIndex, { capacity, cost }] of stocks.entries()) {
      if (supplies[stockIndex] === 0) continue;
      const minValue = cost / this.costScale - (duals[sizes.length + stockIndex] ?? 0) + 2 * COST_TOLERANCE;
      const knapsack = { sizes, values: duals, maxCounts: demands, capacity, minValue };
      const { pieces, isComplete } = searchKnapsack(knapsack, QUICK_SEARCH_STEPS, this.budget);
      if (pieces !== null) patterns.push({ stockIndex, pieces });
      if (!isComplete) unfinishedSearches.push({ stockIndex, knapsack });
    }
    if (patterns.length > 0 || !isExact) return patterns;
    for (const { stockIndex, knapsack } of unfinishedSearches) {
      const choices = solveKnapsack(knapsack, this.budget);
      if (choices.length > 0) return choices.map((pieces) => ({ stockIndex, pieces }));
    }
    return [];
  }
}
