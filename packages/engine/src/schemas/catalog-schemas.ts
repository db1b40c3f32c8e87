import Joi from 'joi';

import type { Limits } from '../design/limits';
import type { CatalogSettings } from '../model/catalog';
import { ROOF_TYPES } from '../model/design';
import {
  CATEGORIES,
  SECTION_SHAPES,
  UNITS,
  type CatalogItem,
  type PricedItem,
  type Section,
} from '../model/item';
import {
  FINISH_SURCHARGES,
  HARDWARE_BASES,
  PROFILE_ROLES,
  type HardwareRule,
  type PricedSeries,
  type RoofRate,
  type Series,
} from '../model/series';
import {
  CATALOG_SETTING_LIMITS,
  CUT_ALLOWANCE_LIMITS,
  SERIES_RULE_LIMITS,
  STOCK_LENGTH_LIMITS,
} from './catalog-limits';
import {
  colorCodeSchema,
  createDecimalSchema,
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  mapKeysToSchemas,
  qtySchema,
  unitPriceSchema,
} from './values';

function createLimitedSchema({ min, max }: Limits): Joi.NumberSchema {
  return createIntegerSchema(min, max);
}

function mapLimitsToSchemas<Key extends string>(limits: Record<Key, Limits>): Record<Key, Joi.Schema> {
  return mapKeysToSchemas(Object.keys(limits) as Key[], (key) => createLimitedSchema(limits[key]));
}

const optionalId = idSchema.allow(null);
const idList = Joi.array().items(idSchema).max(50);
const cutAllowance = createLimitedSchema(CUT_ALLOWANCE_LIMITS);

const identityFields = {
  id: idSchema,
  code: createTextSchema(60),
  nameHe: createTextSchema(200),
  nameEn: createTextSchema(200),
  isRetired: Joi.boolean(),
};

const itemFields = {
  ...identityFields,
  category: Joi.valid(...CATEGORIES),
  unit: Joi.valid(...UNITS),
  stockLengthMm: createLimitedSchema(STOCK_LENGTH_LIMITS).allow(null),
  otherStockLengthsMm: Joi.array().items(createLimitedSchema(STOCK_LENGTH_LIMITS)).max(10),
  section: createObjectSchema<Section>({
    shape: Joi.valid(...SECTION_SHAPES),
    widthMm: createIntegerSchema(1, 3000),
    heightMm: createIntegerSchema(1, 500),
    wallThicknessMm: createDecimalSchema(2, 2),
    webWidthMm: createIntegerSchema(1, 500).allow(null),
  }).allow(null),
  unitWeightKg: createDecimalSchema(4, 4).allow(null),
};

const seriesFields = {
  ...identityFields,
  profiles: createObjectSchema(mapKeysToSchemas(PROFILE_ROLES, () => optionalId)),
  slatItemIds: idList,
  sheetItemIds: idList,
  cutAllowancesMm: Joi.object(mapKeysToSchemas(PROFILE_ROLES, () => cutAllowance)),
  rules: createObjectSchema(mapLimitsToSchemas(SERIES_RULE_LIMITS)),
  hardware: Joi.array()
    .items(
      createObjectSchema<HardwareRule>({
        itemId: idSchema,
        qty: qtySchema,
        per: Joi.valid(...HARDWARE_BASES),
      }),
    )
    .max(200),
  standardColorCodes: Joi.array().items(colorCodeSchema).max(250),
  finishItemIds: createObjectSchema(mapKeysToSchemas(FINISH_SURCHARGES, () => optionalId)),
};

const roofRate = createObjectSchema<RoofRate>({ ratePerM2: unitPriceSchema, minimum: unitPriceSchema });

export const catalogItemSchema = createObjectSchema<CatalogItem>(itemFields);
export const pricedItemSchema = createObjectSchema<PricedItem>({ ...itemFields, unitPrice: unitPriceSchema });
export const seriesSchema = createObjectSchema<Series>(seriesFields);
export const pricedSeriesSchema = createObjectSchema<PricedSeries>({
  ...seriesFields,
  rates: createObjectSchema(mapKeysToSchemas(ROOF_TYPES, () => roofRate.allow(null))),
});
export const catalogSettingsSchema = createObjectSchema<CatalogSettings>(
  mapLimitsToSchemas(CATALOG_SETTING_LIMITS),
);
