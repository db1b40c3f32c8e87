import type { ImportPreview, ImportProblem } from '@pergola/domain/catalog';
import { describeImportProblem } from '@pergola/domain/catalog-import';
import { ProblemError } from '@pergola/domain/problems';

import { compareRows } from './compare-rows';
import { findHeaderRow } from './find-header-row';
import { readDelimitedText } from './read-delimited-text';
import { readTable, type ReadOptions } from './read-table';
import { readWorkbook } from './read-workbook';
import { indexStoredItems, type PriceListSnapshot } from './stored-items';
import type { Table } from './table';

export interface PreviewInput {
  file: Uint8Array;
  options: ReadOptions;
  snapshot: PriceListSnapshot;
}

const ZIP_SIGNATURE = 'PK\x03\x04';
const MAX_LISTED_PROBLEMS = 1000;
const MAX_QUOTED_LENGTH = 200;

async function readTables(file: Uint8Array): Promise<Table[]> {
  const bytes = Buffer.from(file);
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  return isWorkbook ? readWorkbook(bytes) : [readDelimitedText(bytes)];
}

/** By default, the first sheet that has a header row. */
function selectTable(tables: Table[], sheetIndex?: number): { table: Table; problems: ImportProblem[] } {
  const itemTables = tables.filter(({ rows }) => findHeaderRow(rows) !== null);
  const table = sheetIndex === undefined ? (itemTables[0] ?? tables[0]) : tables[sheetIndex];
  if (table === undefined) {
    throw new ProblemError('invalid-request', {
      reason: `The file has no sheet at sheetIndex ${sheetIndex ?? 0}`,
    });
  }
  const otherNames = itemTables.filter((candidate) => candidate !== table).map(({ name }) => name);
  if (otherNames.length === 0) return { table, problems: [] };
  return {
    table,
    problems: [{ code: 'other-sheets', rowNumber: null, field: null, value: otherNames.join(', ') }],
  };
}

function addMessage(problem: ImportProblem): ImportProblem & { message: string } {
  const shortProblem = { ...problem, value: problem.value.slice(0, MAX_QUOTED_LENGTH) };
  return { ...shortProblem, message: describeImportProblem(shortProblem, 'en') };
}

export async function previewImport({ file, options, snapshot }: PreviewInput): Promise<ImportPreview> {
  const tables = await readTables(file);
  const selection = selectTable(tables, options.sheetIndex);
  const contents = readTable(selection.table, options);
  const comparison = compareRows(contents.rows, indexStoredItems(snapshot));
  const problems = [...selection.problems, ...contents.problems, ...comparison.problems].sort(
    (first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0),
  );
  return {
    items: comparison.items,
    problems: problems.slice(0, MAX_LISTED_PROBLEMS).map(addMessage),
    rows: comparison.rows,
    unreadableRowCount: problems.filter(({ rowNumber }) => rowNumber !== null).length,
    revision: snapshot.revision,
    sheetNames: tables.map(({ name }) => name),
    sheetIndex: tables.indexOf(selection.table),
    columns: contents.columns,
    priceBasis: contents.priceBasis,
  };
}
