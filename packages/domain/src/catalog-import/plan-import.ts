import {
  IMPORT_FIELDS,
  type ImportedItem,
  type ImportField,
  type ImportPreview,
  type ImportRow,
} from '../catalog';
import { resolveRow, type ResolvedRow, type RowAnswers } from './resolve-row';

export interface ImportAnswers {
  forAllRows: RowAnswers;
  byCode: ReadonlyMap<string, RowAnswers>;
}

export type PlannedRow = ImportRow & ResolvedRow;

export interface ImportPlan {
  rows: PlannedRow[];
  /** What applying the import stores. */
  items: ImportedItem[];
  /** Rows that are unreadable or still incomplete. */
  skippedRowCount: number;
}

export function planImport(preview: ImportPreview, answers: ImportAnswers): ImportPlan {
  const rows = preview.rows.flatMap((row, index): PlannedRow[] => {
    const item = preview.items[index];
    if (item === undefined) return [];
    if (row.values === undefined) return [{ ...row, item, missingFields: [] }];
    const rowAnswers = { ...answers.forAllRows, ...answers.byCode.get(item.code) };
    return [{ ...row, ...resolveRow(row.values, row.previous, rowAnswers) }];
  });
  const completeRows = rows.filter(({ missingFields }) => missingFields.length === 0);
  return {
    rows,
    items: completeRows.filter(({ status }) => status !== 'unchanged').map(({ item }) => item),
    skippedRowCount: preview.unreadableRowCount + rows.length - completeRows.length,
  };
}

/** The fields to ask for: those that the file lacks, given the unit that the user chose. */
export function listAskedFields(rows: ImportRow[], { unit }: RowAnswers): ImportField[] {
  const fields = new Set(
    rows.flatMap(({ values, previous }) =>
      values ? resolveRow(values, previous, { unit }).missingFields : [],
    ),
  );
  return IMPORT_FIELDS.filter((field) => fields.has(field));
}
