import {
  MAX_IMPORT_ROWS,
  type ImportColumn,
  type ImportOptions,
  type ImportProblem,
  type PriceBasis,
} from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';

import { findHeaderRow } from './find-header-row';
import { isPriceField, mapColumns, type ColumnMapping } from './map-columns';
import { detectDecimalSeparator, namesOtherCurrency } from './parse-number';
import { readDataRows, type NumberedRow, type RowResults } from './read-data-rows';
import type { RowFormat } from './read-row';
import { assertColumnCount, getCellText, type Cell, type Table } from './table';
import { findLengthUnit, getPriceBasis, mentionsIncludedVat } from './vocabulary';

export interface ReadOptions extends ImportOptions {
  currency: string;
  defaultVatPct: string;
}

export interface TableContents extends RowResults {
  columns: ImportColumn[];
  priceBasis: PriceBasis;
}

interface SplitTable {
  headings: string[];
  headerCellCount: number;
  dataRows: NumberedRow[];
}

function countColumns(cells: Cell[]): number {
  let columnCount = cells.length;
  while (columnCount > 0 && getCellText(cells[columnCount - 1]) === '') columnCount -= 1;
  return columnCount;
}

/** Without a header row, the headings are empty and every row is data. */
function splitHeader({ rows }: Table): SplitTable {
  const headerIndex = findHeaderRow(rows) ?? -1;
  const header = rows[headerIndex];
  const dataRows = rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }, index) => index > headerIndex && countColumns(cells) > 0);
  if (dataRows.length > MAX_IMPORT_ROWS)
    throw new ProblemError('import-too-many-rows', { limit: MAX_IMPORT_ROWS });

  const columnCount = header
    ? countColumns(header)
    : dataRows.reduce((count, { cells }) => Math.max(count, countColumns(cells)), 0);
  assertColumnCount(columnCount);
  const headings = Array.from({ length: columnCount }, (_value, index) => getCellText(header?.[index]));
  return {
    headings,
    headerCellCount: header?.length ?? Infinity,
    // A printed list repeats its header row on every page.
    dataRows: dataRows.filter(({ cells }) =>
      headings.some((text, index) => text !== getCellText(cells[index])),
    ),
  };
}

/** The problems that prevent any row from being read. */
function listHeaderProblems({ columns, problems }: ColumnMapping, options: ReadOptions): ImportProblem[] {
  const priceColumns = columns.filter(({ field }) => isPriceField(field));
  const headerProblems = problems.filter(({ field }) => field === 'code' || isPriceField(field));
  if (headerProblems.length > 0) return headerProblems;

  if (!columns.some(({ field }) => field === 'code')) {
    headerProblems.push({ code: 'missing-column', rowNumber: null, field: 'code', value: '' });
  }
  if (priceColumns.length === 0) {
    headerProblems.push({ code: 'missing-column', rowNumber: null, field: 'unitPrice', value: '' });
  }
  const priceTerms = priceColumns.map(
    ({ heading }) => `${getPriceBasis(heading)} ${mentionsIncludedVat(heading)}`,
  );
  if (new Set(priceTerms).size > 1) {
    const value = priceColumns.map(({ heading }) => heading).join(', ');
    return [{ code: 'mixed-price-terms', rowNumber: null, field: null, value }];
  }
  for (const { field, heading } of priceColumns) {
    if (namesOtherCurrency(heading, options.currency)) {
      headerProblems.push({ code: 'other-currency', rowNumber: null, field, value: heading });
    }
    if (options.includesVat === undefined && mentionsIncludedVat(heading)) {
      headerProblems.push({ code: 'vat-included', rowNumber: null, field, value: heading });
    }
  }
  return headerProblems;
}

function createRowFormat(
  columns: ImportColumn[],
  { dataRows, headerCellCount }: SplitTable,
  options: ReadOptions,
): RowFormat {
  const numberCells = columns.flatMap(({ field }, index) =>
    isPriceField(field) || field === 'unitWeightKg' ? dataRows.map(({ cells }) => cells[index]) : [],
  );
  const priceHeading = columns.find(({ field }) => isPriceField(field))?.heading ?? '';
  return {
    fields: columns.map(({ field }) => field),
    headerCellCount,
    currency: options.currency,
    decimalSeparator: options.decimalSeparator ?? detectDecimalSeparator(numberCells),
    lengthUnit: findLengthUnit(columns.find(({ field }) => field === 'stockLengthMm')?.heading ?? ''),
    priceBasis: options.priceBasis ?? getPriceBasis(priceHeading),
    includedVatPct: options.includesVat ? options.defaultVatPct : null,
  };
}

export function readTable(table: Table, options: ReadOptions): TableContents {
  const splitTable = splitHeader(table);
  const { headings, dataRows } = splitTable;
  const mapping = mapColumns(
    headings,
    dataRows.map(({ cells }) => cells),
    options,
  );
  const format = createRowFormat(mapping.columns, splitTable, options);
  const emptyContents = { columns: mapping.columns, priceBasis: format.priceBasis, rows: [] };
  if (dataRows.length === 0) {
    return { ...emptyContents, problems: [{ code: 'no-rows', rowNumber: null, field: null, value: '' }] };
  }
  const headerProblems = listHeaderProblems(mapping, options);
  if (headerProblems.length > 0) return { ...emptyContents, problems: headerProblems };

  const { rows, problems } = readDataRows(dataRows, format);
  return { ...emptyContents, rows, problems: [...mapping.problems, ...problems] };
}
