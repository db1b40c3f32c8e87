import type { Category, DecimalString, Unit } from '@pergola/engine';

/** Applies to the file, and to a workbook's unpacked contents. */
export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const IMPORT_FIELDS = [
  'code',
  'nameHe',
  'nameEn',
  'category',
  'unit',
  'stockLengthMm',
  'otherStockLengthsMm',
  'unitWeightKg',
  'unitPrice',
  'unitCost',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const PRICE_KINDS = ['selling', 'cost'] as const;
export type PriceKind = (typeof PRICE_KINDS)[number];

/** What a price in the file buys. It applies to items that are sold by the metre. */
export const PRICE_BASES = ['unit', 'kg', 'bar'] as const;
export type PriceBasis = (typeof PRICE_BASES)[number];

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** An omitted option is taken from the file's own headings and numbers. */
export interface ImportOptions {
  sheetIndex?: number;
  /** The field of each column, joined by commas. An empty entry ignores its column. */
  columns?: string;
  priceKind?: PriceKind;
  priceBasis?: PriceBasis;
  includesVat?: boolean;
  decimalSeparator?: DecimalSeparator;
}

/** The values that one row states, with its amounts as yet unconverted. */
export interface RowValues {
  code: string;
  nameHe?: string;
  nameEn?: string;
  category?: Category;
  unit?: Unit;
  stockLengthMm?: number;
  otherStockLengthsMm?: number[];
  unitWeightKg?: DecimalString;
  unitPrice?: DecimalString;
  unitCost?: DecimalString;
  priceBasis: PriceBasis;
}

/**
 * An item as the import leaves it. The optional fields are present when the row states them.
 * Apart from `stockLengthMm`, a null marks a value that the user must still give.
 */
export interface ImportedItem {
  code: string;
  nameHe: string | null;
  nameEn: string | null;
  category: Category | null;
  unit: Unit | null;
  stockLengthMm: number | null;
  unitPrice: DecimalString | null;
  otherStockLengthsMm?: number[];
  unitWeightKg?: DecimalString | null;
  unitCost?: DecimalString | null;
}

export interface ImportRow {
  /** As the spreadsheet shows it, from 1. */
  rowNumber: number;
  status: 'new' | 'changed' | 'unchanged' | 'incomplete';
  /** The stored item, for a changed or incomplete row that has one. */
  previous?: ImportedItem;
  /** For an incomplete row, which is resolved again with the user's answers. */
  values?: RowValues;
}

export type ImportProblemCode =
  | 'no-rows'
  | 'missing-column'
  | 'ambiguous-column'
  | 'vat-included'
  | 'mixed-price-terms'
  | 'other-currency'
  | 'other-sheets'
  | 'incomplete-rows'
  | 'extra-cells'
  | 'missing-value'
  | 'invalid-value'
  | 'value-too-long'
  | 'ambiguous-number'
  | 'ambiguous-length'
  | 'duplicate-code'
  | 'altered-code'
  | 'unit-in-use';

/** A problem with a row leaves that row out of `ImportPreview.items`. */
export interface ImportProblem {
  code: ImportProblemCode;
  /** Null for a problem with the file as a whole. */
  rowNumber: number | null;
  field: ImportField | null;
  value: string;
}

export interface ImportColumn {
  heading: string;
  sample: string;
  field: ImportField | null;
}

export interface ImportPreview {
  /** The revision of the price list that the file was compared with. */
  revision: string;
  items: ImportedItem[];
  /** `rows[i]` describes `items[i]`. */
  rows: ImportRow[];
  /** The file's problems, then those of the first unreadable rows, each with an English `message`. */
  problems: (ImportProblem & { message: string })[];
  unreadableRowCount: number;
  sheetNames: string[];
  sheetIndex: number;
  columns: ImportColumn[];
  priceBasis: PriceBasis;
}
