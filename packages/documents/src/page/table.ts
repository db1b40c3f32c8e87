import { createRule, layOutColumns, padBlock, stackBlocks, type Block } from './blocks';
import { CONTENT_WIDTH } from './styles';
import { CAPTION, layOutText, type TextOptions } from './text';

const COLUMN_GAP = 10;
export const ROW_PADDING = { x: 8, y: 4 };
const ROW_WIDTH = CONTENT_WIDTH - 2 * ROW_PADDING.x;

export interface TableColumn extends Pick<TextOptions, 'align' | 'style'> {
  heading: string;
  /** In CSS pixels. Columns without a width share what is left. */
  width?: number;
}

/** A `note` is printed in small type under the text. */
export type TableCell = string | { text: string; note: string };

/** The cells of a row, or the title of the rows that follow. */
export type TableRow = TableCell[] | { groupTitle: string };

export interface Table {
  columns: TableColumn[];
  rows: TableRow[];
}

type SizedColumn = TableColumn & { width: number };

function sizeColumns(columns: TableColumn[]): SizedColumn[] {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, COLUMN_GAP * (columns.length - 1));
  const flexibleCount = columns.filter(({ width }) => width === undefined).length;
  return columns.map((column) => ({
    ...column,
    width: column.width ?? (ROW_WIDTH - fixedWidth) / flexibleCount,
  }));
}

function layOutCells(columns: SizedColumn[], cells: TableCell[], overrides?: TextOptions): Block[] {
  return layOutColumns(
    columns.map((column, index) => {
      const cell = cells[index] ?? '';
      const { text, note } = typeof cell === 'string' ? { text: cell, note: '' } : cell;
      const blocks = [
        ...layOutText(text, { ...column, ...overrides }),
        ...layOutText(note, { ...column, ...CAPTION }),
      ];
      return { width: column.width, blocks };
    }),
  );
}

function layOutRow(columns: SizedColumn[], row: TableRow): Block[] {
  if ('groupTitle' in row) {
    const title = stackBlocks(layOutText(row.groupTitle, { style: 'label', width: ROW_WIDTH }));
    return [{ ...padBlock(title, ROW_PADDING, 'tint'), isKeptWithNext: true }];
  }
  const slices = layOutCells(columns, row).map((slice) => padBlock(slice, ROW_PADDING));
  return [...slices.slice(0, -1), stackBlocks([...slices.slice(-1), createRule()])];
}

/** A ruled table whose headings repeat on every page that it reaches. */
export function layOutTable(table: Table): Block[] {
  const columns = sizeColumns(table.columns);
  const headings = columns.map((column) => column.heading);
  const headingRow = stackBlocks(layOutCells(columns, headings, { style: 'label', color: 'muted' }));
  const header = stackBlocks([padBlock(headingRow, ROW_PADDING), createRule('ink')]);
  return [
    { ...header, isKeptWithNext: true },
    ...table.rows
      .flatMap((row) => layOutRow(columns, row))
      .map((block) => ({ ...block, repeatedHeader: header })),
  ];
}
