import { getDirection } from '@pergola/locale';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

import type { Sheet, SheetColumn } from './sheet';

const MAX_COLUMN_WIDTH = 60;
/** In characters; leaves room for the filter button and thousands separators. */
const COLUMN_PADDING = 4;

function createCell<Row>(column: SheetColumn<Row>, row: Row): Cell {
  const value = column.getValue(row);
  if (value === null || value === undefined) return null;
  switch (column.type) {
    case 'text':
      return { type: String, value: String(value), format: '@' };
    case 'number':
      return { type: Number, value: Number(value) };
    case 'money':
      return { type: Number, value: Number(value), format: '#,##0.00' };
    case 'date':
      return { type: Date, value: new Date(value), format: 'dd/mm/yyyy' };
  }
}

function getColumnWidth<Row>(column: SheetColumn<Row>, rows: Row[]): number {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(column.getValue(row) ?? '').length),
    column.heading.length,
  );
  return Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

export function writeXlsx<Row>({ language, columns, rows }: Sheet<Row>): Promise<Uint8Array> {
  const header = columns.map((column): Cell => ({ type: String, value: column.heading, fontWeight: 'bold' }));
  return writeXlsxFile([header, ...rows.map((row) => columns.map((column) => createCell(column, row)))], {
    columns: columns.map((column) => ({ width: getColumnWidth(column, rows) })),
    rightToLeft: getDirection(language) === 'rtl',
    stickyRowsCount: 1,
    autoFilter: { from: { row: 1, column: 1 }, to: { row: rows.length + 1, column: columns.length } },
  }).toBuffer();
}
