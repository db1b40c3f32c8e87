import {
  ITEM_LIMITS,
  type DecimalSeparator,
  type ImportField,
  type ImportProblem,
  type ImportProblemCode,
  type PriceBasis,
  type RowValues,
} from '@pergola/domain/catalog';
import { STOCK_LENGTH_LIMITS } from '@pergola/engine';
import { parseLength } from '@pergola/locale';
import Big from 'big.js';

import { isPriceField } from './map-columns';
import { namesOtherCurrency, parseNumber } from './parse-number';
import { getCellText, type Cell } from './table';
import { findCategory, findUnit } from './vocabulary';

/** What holds for every row of a file. */
export interface RowFormat {
  fields: (ImportField | null)[];
  /** With the header row's empty trailing cells, which `fields` omits. */
  headerCellCount: number;
  currency: string;
  decimalSeparator: DecimalSeparator | undefined;
  /** The unit that the bar length's heading names. */
  lengthUnit: string | undefined;
  priceBasis: PriceBasis;
  /** The VAT to remove from amounts; null when they are before VAT. */
  includedVatPct: string | null;
}

export type RowProblem = Omit<ImportProblem, 'rowNumber'>;
type CellResult = Partial<RowValues> | ImportProblemCode;
type CellReader = (text: string, cell: Cell | undefined, format: RowFormat) => CellResult;

const PLACEHOLDER = /^([-–—]+|n\/?a|null|none)$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const SPLIT_PRICE = /^\D*\d+,\d{1,3}(\.\d+)?$/;
const BARE_NUMBER = /^[\d.,]+$/;
const MAX_BARE_METRES = 20;
const MIN_BARE_MILLIMETRES = 1000;

/** Null for a length of zero, which means that the item is not cut from bars. */
function readBarLength(cellText: string, headingUnit: string | undefined): number | null | ImportProblemCode {
  const parsedNumber = parseNumber(cellText, undefined);
  const text = 'value' in parsedNumber ? new Big(parsedNumber.value).toFixed() : cellText;
  if (text === '0') return null;

  let unit = BARE_NUMBER.test(text) ? (headingUnit ?? '') : '';
  if (headingUnit === undefined && /^\d+$/.test(text)) {
    if (Number(text) <= MAX_BARE_METRES) unit = 'm';
    else if (Number(text) < MIN_BARE_MILLIMETRES) return 'ambiguous-length';
  }
  // In millimetres, the point of "6.000" can only group thousands.
  const parsed = parseLength(text.replace(/\.(?=\d{3}(?!\d))/, ',') + unit);
  if ('error' in parsed) return 'invalid-value';
  const { lengthMm } = parsed;
  const isInRange = lengthMm >= STOCK_LENGTH_LIMITS.min && lengthMm <= STOCK_LENGTH_LIMITS.max;
  return isInRange ? lengthMm : 'invalid-value';
}

function createAmountReader(field: 'unitPrice' | 'unitCost'): CellReader {
  return (text, cell, { currency, decimalSeparator, includedVatPct }) => {
    if (namesOtherCurrency(text, currency)) return 'other-currency';
    const parsed = parseNumber(cell, decimalSeparator);
    if ('error' in parsed) return parsed.error === 'ambiguous' ? 'ambiguous-number' : 'invalid-value';
    if (includedVatPct === null) return { [field]: parsed.value };
    return { [field]: new Big(parsed.value).times(100).div(new Big(includedVatPct).plus(100)).toFixed() };
  };
}

const CELL_READERS: Record<ImportField, CellReader> = {
  code: (code, cell) => (cell instanceof Date || SCIENTIFIC_NOTATION.test(code) ? 'altered-code' : { code }),
  nameHe: (nameHe) => ({ nameHe }),
  nameEn: (nameEn) => ({ nameEn }),
  category(text) {
    const category = findCategory(text);
    // A supplier's own categories are no fault: the preview asks for the category of a new item.
    return category === undefined ? {} : { category };
  },
  unit(text) {
    const unit = findUnit(text);
    if (unit === undefined) return 'invalid-value';
    return unit === 'bar' ? { unit: 'm', priceBasis: 'bar' } : { unit };
  },
  stockLengthMm(text, _cell, { lengthUnit }) {
    const result = readBarLength(text, lengthUnit);
    return typeof result === 'number' ? { stockLengthMm: result } : (result ?? {});
  },
  otherStockLengthsMm(text, _cell, { lengthUnit }) {
    const lengths = text.split(/ ?[/;|] ?|, /).map((part) => readBarLength(part, lengthUnit));
    if (lengths.length > ITEM_LIMITS.otherStockLengthCount) return 'invalid-value';
    return lengths.every((length) => typeof length === 'number')
      ? { otherStockLengthsMm: lengths }
      : 'invalid-value';
  },
  unitWeightKg(text, cell) {
    // "1,632" is a decimal on any spreadsheet: no unit of an item weighs tonnes.
    const parsed = parseNumber(cell, text.includes(',') ? 'comma' : 'point');
    if ('error' in parsed || Number(parsed.value) > ITEM_LIMITS.maxUnitWeightKg) return 'invalid-value';
    const weight = new Big(parsed.value).round(3, Big.roundHalfUp);
    return weight.eq(0) ? {} : { unitWeightKg: weight.toFixed() };
  },
  unitPrice: createAmountReader('unitPrice'),
  unitCost: createAmountReader('unitCost'),
};

/** An unquoted "1,234.50" splits into two cells, and its first half alone is a valid price. */
function findOverflowText(cells: Cell[], { fields, headerCellCount }: RowFormat): string | undefined {
  if (cells.length <= fields.length) return undefined;
  const texts = cells.map(getCellText);
  const splitPrice = fields
    .flatMap((field, index) => (isPriceField(field) ? `${texts[index]},${texts[index + 1]}` : []))
    .find((text) => cells.length > headerCellCount && SPLIT_PRICE.test(text));
  return splitPrice ?? texts.slice(fields.length).find(Boolean);
}

export function readRow(cells: Cell[], format: RowFormat): { values: RowValues } | { problem: RowProblem } {
  const { fields, priceBasis } = format;
  const extraText = findOverflowText(cells, format);
  if (extraText !== undefined) return { problem: { code: 'extra-cells', field: null, value: extraText } };

  const values: RowValues = { code: '', priceBasis };
  for (const [index, field] of fields.entries()) {
    if (field === null) continue;
    const text = getCellText(cells[index]);
    if (text === '' || (field !== 'code' && PLACEHOLDER.test(text))) continue;

    const maxLength = field === 'code' ? ITEM_LIMITS.codeLength : ITEM_LIMITS.nameLength;
    if (text.length > maxLength)
      return { problem: { code: 'value-too-long', field, value: String(maxLength) } };
    const result = CELL_READERS[field](text, cells[index], format);
    if (typeof result === 'string') return { problem: { code: result, field, value: text } };
    Object.assign(values, result);
  }

  if (values.code === '') return { problem: { code: 'missing-value', field: 'code', value: '' } };
  if (values.unitPrice === undefined && values.unitCost === undefined) {
    const field = fields.includes('unitPrice') ? 'unitPrice' : 'unitCost';
    return { problem: { code: 'missing-value', field, value: values.code } };
  }
  return { values };
}
