import {
  BULK_TARGETS,
  DECIMAL_SEPARATORS,
  IMPORT_FIELDS,
  ITEM_LIMITS,
  MAX_IMPORT_ROWS,
  PRICE_BASES,
  PRICE_KINDS,
  type AluminiumPriceChange,
  type BulkChange,
  type ImportOptions,
  type PercentageChange,
} from '@pergola/domain/catalog';
import {
  CATALOG_SETTING_LIMITS,
  CATEGORIES,
  SECTION_SHAPES,
  STOCK_LENGTH_LIMITS,
  UNITS,
  type Section,
} from '@pergola/engine/model';
import Joi from 'joi';

import * as s from '../schema';

const MAX_SECTION_WIDTH_MM = 3000;
const MAX_SECTION_HEIGHT_MM = 500;

export function createRangeSchema({ min, max }: { min: number; max: number }): s.Schema<number> {
  return s.integer(min, max);
}

export const nameFields = {
  code: s.nonBlankText(ITEM_LIMITS.codeLength),
  nameHe: s.nonBlankText(ITEM_LIMITS.nameLength),
  nameEn: s.nonBlankText(ITEM_LIMITS.nameLength),
};

export const priceSchema = s.decimal({ max: ITEM_LIMITS.maxUnitPrice });
const stockLengthSchema = createRangeSchema(STOCK_LENGTH_LIMITS);

const sectionSchema = s.record<Section>({
  shape: s.oneOf(SECTION_SHAPES),
  widthMm: s.integer(1, MAX_SECTION_WIDTH_MM),
  heightMm: s.integer(1, MAX_SECTION_HEIGHT_MM),
  wallThicknessMm: s.decimal({ min: 0.1, max: 100 }),
  webWidthMm: s.nullable(s.integer(1, MAX_SECTION_WIDTH_MM)),
});

export const pricedItemFields = {
  ...nameFields,
  category: s.oneOf(CATEGORIES),
  unit: s.oneOf(UNITS),
  stockLengthMm: s.nullable(stockLengthSchema),
  otherStockLengthsMm: s.array(stockLengthSchema, ITEM_LIMITS.otherStockLengthCount),
  section: s.nullable(sectionSchema),
  unitWeightKg: s.nullable(s.decimal({ min: 0.001, max: ITEM_LIMITS.maxUnitWeightKg, decimalPlaces: 3 })),
  unitPrice: priceSchema,
  isRetired: s.boolean(),
};

export const costedItemFields = { ...pricedItemFields, unitCost: s.nullable(priceSchema) };

export const importedItemsSchema = s.array(
  s.object({
    ...nameFields,
    category: costedItemFields.category,
    unit: costedItemFields.unit,
    stockLengthMm: costedItemFields.stockLengthMm,
    unitPrice: priceSchema,
    otherStockLengthsMm: s.optional(costedItemFields.otherStockLengthsMm),
    unitWeightKg: s.optional(costedItemFields.unitWeightKg),
    unitCost: s.optional(priceSchema),
  }),
  MAX_IMPORT_ROWS,
);

export const importOptionsSchema = s.record<ImportOptions>({
  sheetIndex: s.optional(s.integer(0, 1000)),
  columns: s
    .optional(s.text(1000))
    .description(
      `Each column's field, joined by commas; empty to ignore it. Fields: ${IMPORT_FIELDS.join(', ')}`,
    ),
  priceKind: s.optional(s.oneOf(PRICE_KINDS)),
  priceBasis: s.optional(s.oneOf(PRICE_BASES)),
  includesVat: s.optional(s.boolean()),
  decimalSeparator: s.optional(s.oneOf(DECIMAL_SEPARATORS)),
});

export const markupPctSchema = s.decimal({ max: 1000 });

export const percentageChangeSchema = s.record<PercentageChange>({
  kind: s.oneOf(['percentage']),
  category: s.nullable(s.oneOf(CATEGORIES)),
  target: s.oneOf(BULK_TARGETS),
  changePct: s.decimal({ min: -90, max: 500 }),
});

export const aluminiumPriceChangeSchema = s.record<AluminiumPriceChange>({
  kind: s.oneOf(['aluminium-price']),
  costPerKg: s.decimal({ min: 0.01, max: 10_000 }),
  markupPct: markupPctSchema,
});

export const bulkChangeSchema = s.fromJoi<BulkChange>(
  Joi.alternatives(percentageChangeSchema.optional(), aluminiumPriceChangeSchema.optional()),
);

export const catalogSettingsFields = {
  endTrimMm: createRangeSchema(CATALOG_SETTING_LIMITS.endTrimMm),
  permitMaxAreaM2: createRangeSchema(CATALOG_SETTING_LIMITS.permitMaxAreaM2),
  permitMinOpenPct: createRangeSchema(CATALOG_SETTING_LIMITS.permitMinOpenPct),
};
