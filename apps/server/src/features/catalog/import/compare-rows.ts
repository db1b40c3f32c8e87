import {
  getCodeKey,
  ITEM_LIMITS,
  type CostedItem,
  type ImportedItem,
  type ImportProblem,
  type ImportRow,
  type RowValues,
} from '@pergola/domain/catalog';
import { listChangedItemFields, resolveRow } from '@pergola/domain/catalog-import';

import type { RowProblem } from './read-row';
import type { ReadRow } from './read-data-rows';
import type { StoredItems } from './stored-items';

interface Comparison {
  items: ImportedItem[];
  rows: ImportRow[];
  problems: ImportProblem[];
}

/** An identical repeat is dropped. Rows that disagree are all refused, since any of them may be the right one. */
function removeDuplicates(rows: ReadRow[]): { uniqueRows: ReadRow[]; problems: ImportProblem[] } {
  const firstRowByCode = new Map<string, ReadRow>();
  const conflictingCodes = new Set<string>();
  for (const row of rows) {
    const key = getCodeKey(row.values.code);
    const firstRow = firstRowByCode.get(key);
    if (firstRow === undefined) firstRowByCode.set(key, row);
    else if (JSON.stringify(firstRow.values) !== JSON.stringify(row.values)) conflictingCodes.add(key);
  }
  for (const key of conflictingCodes) firstRowByCode.delete(key);
  return {
    uniqueRows: [...firstRowByCode.values()],
    problems: rows
      .filter(({ values }) => conflictingCodes.has(getCodeKey(values.code)))
      .map(({ rowNumber, values }) => ({
        code: 'duplicate-code',
        rowNumber,
        field: 'code',
        value: values.code,
      })),
  };
}

/** A supplier lists by the kilogram a profile that the workshop bills by the metre. */
function keepMetreUnit(values: RowValues, previous: CostedItem | undefined): RowValues {
  return values.unit === 'kg' && previous?.unit === 'm' ? { ...values, unit: 'm', priceBasis: 'kg' } : values;
}

/** Refuses an amount that is too large to store, or so small that it would be stored as zero. */
function findAmountProblem(values: RowValues, item: ImportedItem): RowProblem | undefined {
  for (const field of ['unitPrice', 'unitCost'] as const) {
    const value = values[field];
    const isRoundedToZero = item[field] === '0.00' && Number(value) > 0;
    if (value !== undefined && (isRoundedToZero || Number(item[field]) > ITEM_LIMITS.maxUnitPrice)) {
      return { code: 'invalid-value', field, value };
    }
  }
  return undefined;
}

function findItemProblem(values: RowValues, item: ImportedItem, stored: StoredItems): RowProblem | undefined {
  if (stored.lacksLeadingZeros(item.code)) return { code: 'altered-code', field: 'code', value: item.code };
  if (stored.changesUnitInUse(item)) return { code: 'unit-in-use', field: 'unit', value: item.code };
  return findAmountProblem(values, item);
}

export function compareRows(readRows: ReadRow[], stored: StoredItems): Comparison {
  const { uniqueRows, problems } = removeDuplicates(readRows);
  const items: ImportedItem[] = [];
  const rows: ImportRow[] = [];
  const reportedMissingFields = new Set<string>();

  for (const { rowNumber, values: statedValues } of uniqueRows) {
    const previous = stored.findByCode(statedValues.code);
    const values = keepMetreUnit(statedValues, previous);
    const { item, missingFields } = resolveRow(values, previous);
    const problem = findItemProblem(values, item, stored);
    if (problem !== undefined) {
      problems.push({ ...problem, rowNumber });
      continue;
    }

    items.push(item);
    if (missingFields.length > 0) rows.push({ rowNumber, status: 'incomplete', values, previous });
    else if (previous === undefined) rows.push({ rowNumber, status: 'new' });
    else if (listChangedItemFields(item, previous).length === 0)
      rows.push({ rowNumber, status: 'unchanged' });
    else rows.push({ rowNumber, status: 'changed', previous });

    for (const field of missingFields.filter((candidate) => !reportedMissingFields.has(candidate))) {
      reportedMissingFields.add(field);
      problems.push({ code: 'incomplete-rows', rowNumber: null, field, value: String(rowNumber) });
    }
  }
  return { items, rows, problems };
}
