import { sumByIndex, type Pattern, type WorkBudget } from './problem';

/** A column of the linear programme. Its coefficient in a row is `sign` times the row's count in `rows`. */
export interface Column {
  rows: number[];
  sign: 1 | -1;
  cost: number;
  /** Null for a slack column. */
  pattern: Pattern | null;
}

interface BasisRow {
  /** Null for an artificial column, whose high cost drives it out of the basis. */
  column: Column | null;
  value: number;
  /** This row of the basis matrix's inverse. */
  inverse: Float64Array;
  /** This row's entry of the entering column, during a pivot. */
  direction: number;
}

/** Real columns cost at most 1. */
const ARTIFICIAL_COST = 100;
const PIVOT_TOLERANCE = 1e-7;
const ZERO_TOLERANCE = 1e-12;

function addScaled(target: Float64Array, source: Float64Array, factor: number): void {
  for (let index = 0, length = target.length; index < length; index++) {
    target[index] = (target[index] as number) + factor * (source[index] as number);
  }
}

/** The state of the revised simplex method, with an explicit inverse. */
export class SimplexBasis {
  readonly rows: BasisRow[];
  readonly duals: Float64Array;
  private readonly budget: WorkBudget;

  constructor(rowCount: number, budget: WorkBudget) {
    this.budget = budget;
    this.duals = new Float64Array(rowCount);
    this.rows = Array.from({ length: rowCount }, (_, index) => {
      const inverse = new Float64Array(rowCount);
      inverse[index] = 1;
      return { column: null, value: 0, inverse, direction: 0 };
    });
  }

  /**
   * Reuses the basis for another right-hand side. A column that is no longer allowed becomes artificial,
   * and one whose value would be negative is negated and becomes artificial, so the basis stays feasible.
   */
  restart(rightHandSide: number[], isAllowed: (column: Column) => boolean): void {
    for (const row of this.rows) {
      let value = 0;
      for (let index = 0; index < rightHandSide.length; index++) {
        value += (row.inverse[index] as number) * (rightHandSide[index] as number);
      }
      if (value < 0) addScaled(row.inverse, row.inverse, -2);
      if (value < 0 || (row.column !== null && !isAllowed(row.column))) row.column = null;
      row.value = Math.abs(value);
    }
    this.duals.fill(0);
    for (const row of this.rows) addScaled(this.duals, row.inverse, row.column?.cost ?? ARTIFICIAL_COST);
    this.budget.remainingSteps -= 2 * this.rows.length ** 2;
  }

  getObjective(): number {
    return this.rows.reduce((sum, { column, value }) => sum + value * (column?.cost ?? ARTIFICIAL_COST), 0);
  }

  /** Brings a column with a negative reduced cost into the basis. Returns false when rounding errors prevent it. */
  pivot(column: Column, reducedCost: number): boolean {
    let leavingRow: BasisRow | null = null;
    let enteringValue = Infinity;
    for (const row of this.rows) {
      row.direction = column.sign * sumByIndex(row.inverse, column.rows);
      if (row.direction > PIVOT_TOLERANCE && row.value / row.direction < enteringValue) {
        enteringValue = row.value / row.direction;
        leavingRow = row;
      }
    }
    if (leavingRow === null) return false;

    const { inverse, direction } = leavingRow;
    for (let index = 0; index < inverse.length; index++)
      inverse[index] = (inverse[index] as number) / direction;
    for (const row of this.rows) {
      if (row === leavingRow || Math.abs(row.direction) < ZERO_TOLERANCE) continue;
      addScaled(row.inverse, inverse, -row.direction);
      row.value = Math.max(0, row.value - row.direction * enteringValue);
      this.budget.remainingSteps -= inverse.length;
    }
    addScaled(this.duals, inverse, reducedCost);
    leavingRow.column = column;
    leavingRow.value = enteringValue;
    this.budget.remainingSteps -= inverse.length * (column.rows.length + 2);
    return true;
  }
}
