import Papa from 'papaparse';

import { escapeFormula } from './formula-escape';
import type { Sheet, SheetColumn } from './sheet';

function formatCell<Row>(column: SheetColumn<Row>, row: Row): string {
  const text = String(column.getValue(row) ?? '');
  return column.type === 'text' ? escapeFormula(text) : text;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function writeCsv<Row>({ columns, rows }: Sheet<Row>): Uint8Array {
  const text = Papa.unparse([
    columns.map((column) => escapeFormula(column.heading)),
    ...rows.map((row) => columns.map((column) => formatCell(column, row))),
  ]);
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}
