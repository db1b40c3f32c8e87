import type { ImportProblem, RowValues } from '@pergola/domain/catalog';
import type { Category } from '@pergola/engine';

import { parseNumber } from './parse-number';
import { readRow, type RowFormat } from './read-row';
import { getCellText, type Cell } from './table';
import { findCategory, isTotalLabel } from './vocabulary';

export interface NumberedRow {
  rowNumber: number;
  cells: Cell[];
}

export interface ReadRow {
  rowNumber: number;
  values: RowValues;
}

export interface RowResults {
  rows: ReadRow[];
  problems: ImportProblem[];
}

const CODE_PATTERN = /^[A-Z\d./_-]+$/;
const UNSPLIT_ROW_PATTERN = /\t|[;|,]\S/;

/** A lone phrase is a section title or a note. A lone code, or a row that was not split, is a fault. */
function isNote(cells: Cell[]): boolean {
  const text = String(cells[0]).trim();
  return cells.length === 1 && !CODE_PATTERN.test(text) && !UNSPLIT_ROW_PATTERN.test(text);
}

function isTotalRow([label, ...amounts]: Cell[]): boolean {
  return isTotalLabel(getCellText(label)) && amounts.every((cell) => 'value' in parseNumber(cell, 'point'));
}

export function readDataRows(dataRows: NumberedRow[], format: RowFormat): RowResults {
  const results: RowResults = { rows: [], problems: [] };
  let sectionCategory: Category | undefined;
  for (const { rowNumber, cells } of dataRows) {
    const filledCells = cells.filter((cell) => String(cell ?? '').trim() !== '');
    if (isTotalRow(filledCells)) continue;
    if (isNote(filledCells)) {
      sectionCategory = findCategory(getCellText(filledCells[0]));
      continue;
    }
    const result = readRow(cells, format);
    if ('problem' in result) results.problems.push({ ...result.problem, rowNumber });
    else results.rows.push({ rowNumber, values: { category: sectionCategory, ...result.values } });
  }
  return results;
}
