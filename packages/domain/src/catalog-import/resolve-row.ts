import type { DecimalString } from '@pergola/engine';
import Big from 'big.js';

import {
  addPercentage,
  IMPORT_FIELDS,
  type ImportedItem,
  type ImportField,
  type RowValues,
} from '../catalog';

export interface ResolvedRow {
  item: ImportedItem;
  /** What the user must give before the item can be stored. */
  missingFields: ImportField[];
}

/** The user's values for what a row lacks. `markupPct` derives a missing selling price from the cost. */
export type RowAnswers = Partial<Omit<RowValues, 'code' | 'priceBasis'>> & { markupPct?: DecimalString };

const REQUIRED_FIELDS = ['nameHe', 'category', 'unit'] as const;

/** Merges a row into the stored item, if there is one, and converts its amounts to prices per unit. */
export function resolveRow(
  values: RowValues,
  previous?: ImportedItem,
  answers: RowAnswers = {},
): ResolvedRow {
  const unit = values.unit ?? previous?.unit ?? answers.unit ?? null;
  const priceBasis = unit === 'm' ? values.priceBasis : 'unit';
  const stockLengthMm =
    values.stockLengthMm ?? previous?.stockLengthMm ?? (priceBasis === 'bar' ? answers.stockLengthMm : null);
  const unitWeightKg = values.unitWeightKg ?? previous?.unitWeightKg ?? answers.unitWeightKg;

  function convertAmount(amount: DecimalString): DecimalString | null {
    if (priceBasis === 'unit') return new Big(amount).toFixed(2, Big.roundHalfUp);
    if (priceBasis === 'kg') {
      return unitWeightKg ? new Big(amount).times(unitWeightKg).toFixed(2, Big.roundHalfUp) : null;
    }
    return stockLengthMm ? new Big(amount).times(1000).div(stockLengthMm).toFixed(2, Big.roundHalfUp) : null;
  }

  function getUnitPrice(unitCost: DecimalString | null): DecimalString | null {
    if (values.unitPrice !== undefined) return convertAmount(values.unitPrice);
    if (previous !== undefined) return previous.unitPrice;
    if (answers.unitPrice !== undefined) return new Big(answers.unitPrice).toFixed(2);
    return unitCost !== null && answers.markupPct !== undefined
      ? addPercentage(unitCost, answers.markupPct)
      : null;
  }

  const unitCost = values.unitCost === undefined ? null : convertAmount(values.unitCost);
  // A new item with one name has it in both languages.
  const onlyName = values.nameHe ?? values.nameEn ?? answers.nameHe ?? null;
  const item: ImportedItem = {
    code: previous?.code ?? values.code,
    nameHe: values.nameHe ?? previous?.nameHe ?? onlyName,
    nameEn: values.nameEn ?? previous?.nameEn ?? onlyName,
    category: values.category ?? previous?.category ?? answers.category ?? null,
    unit,
    stockLengthMm: stockLengthMm ?? null,
    unitPrice: getUnitPrice(unitCost),
  };
  if (values.otherStockLengthsMm !== undefined) item.otherStockLengthsMm = values.otherStockLengthsMm;
  if ((values.unitWeightKg ?? answers.unitWeightKg) !== undefined) item.unitWeightKg = unitWeightKg;
  if (unitCost !== null) item.unitCost = unitCost;

  const missingFields: ImportField[] = REQUIRED_FIELDS.filter((field) => item[field] === null);
  if (priceBasis === 'kg' && !unitWeightKg) missingFields.push('unitWeightKg');
  else if (priceBasis === 'bar' && !stockLengthMm) missingFields.push('stockLengthMm');
  else if (item.unitPrice === null) missingFields.push('unitPrice');
  return { item, missingFields };
}

function isEqualValue(field: ImportField, first: unknown, second: unknown): boolean {
  // A weight may be stored with trailing zeros.
  return field === 'unitWeightKg' ? Number(first) === Number(second) : String(first) === String(second);
}

export function listChangedItemFields(item: ImportedItem, previous: ImportedItem): ImportField[] {
  return IMPORT_FIELDS.filter(
    (field) => item[field] !== undefined && !isEqualValue(field, item[field], previous[field]),
  );
}
