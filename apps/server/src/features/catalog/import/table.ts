import { ProblemError } from '@pergola/domain/problems';
import Big from 'big.js';

import { cleanText } from '../clean-text';

export const MAX_COLUMN_COUNT = 200;

/** Only a workbook has cells that are not strings. */
export type Cell = string | number | boolean | Date | null;

export interface Table {
  /** Empty for a text file. */
  name: string;
  /** Index i is row i + 1 of the spreadsheet. */
  rows: Cell[][];
}

/** The digits that Excel keeps. Further ones are noise from binary floating point. */
const SIGNIFICANT_DIGITS = 15;

export function getCellText(cell: Cell | undefined): string {
  if (typeof cell === 'string') return cleanText(cell);
  if (typeof cell === 'number' && Number.isFinite(cell))
    return new Big(cell).prec(SIGNIFICANT_DIGITS).toFixed();
  if (cell instanceof Date) return String(cell.toJSON()).slice(0, 10);
  return String(cell ?? '');
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new ProblemError('import-too-many-columns', { limit: MAX_COLUMN_COUNT });
  }
}
