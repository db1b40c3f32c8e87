import { getCellText, MAX_COLUMN_COUNT, type Cell } from './table';
import { recogniseHeading } from './vocabulary';

/** Titles, addresses and notes may precede the header row. */
export const HEADER_SEARCH_ROWS = 50;
const MIN_FIELD_COUNT = 2;

function countFields(row: Cell[]): number {
  const fields = row
    .slice(0, MAX_COLUMN_COUNT)
    .flatMap((cell) => recogniseHeading(getCellText(cell))?.field ?? []);
  return new Set(fields).size;
}

/** The index of the first row with the most recognised headings, or null when no row has enough. */
export function findHeaderRow(rows: Cell[][]): number | null {
  const fieldCounts = rows.slice(0, HEADER_SEARCH_ROWS).map(countFields);
  const maxFieldCount = Math.max(...fieldCounts);
  return maxFieldCount < MIN_FIELD_COUNT ? null : fieldCounts.indexOf(maxFieldCount);
}
