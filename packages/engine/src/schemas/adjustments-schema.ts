import Joi from 'joi';

import { UNITS } from '../model/item';
import type {
  FreeLine,
  LineOverride,
  OverriddenValue,
  PricingAdjustments,
  RateOverride,
  ServiceLine,
} from '../model/pricing';
import { createDecimalSchema, createObjectSchema, idSchema, qtySchema, unitPriceSchema } from './values';

const MAX_LINE_COUNT = 500;
const replacedSchema = createDecimalSchema(15, 4);

function createListSchema(entry: Joi.Schema, uniqueKey: string): Joi.ArraySchema {
  return Joi.array().items(entry).max(MAX_LINE_COUNT).unique(uniqueKey);
}

function createOverriddenValueSchema(value: Joi.Schema): Joi.Schema {
  return createObjectSchema<OverriddenValue>({ value, replaced: replacedSchema }).allow(null);
}

const service = createObjectSchema<ServiceLine>({ id: idSchema, itemId: idSchema, qty: qtySchema });

const freeLine = createObjectSchema<FreeLine>({
  id: idSchema,
  name: Joi.string().max(200),
  unit: Joi.valid(...UNITS),
  qty: qtySchema,
  unitPrice: unitPriceSchema,
});

const lineOverride = createObjectSchema<LineOverride>({
  lineKey: Joi.string().max(200),
  qty: createOverriddenValueSchema(qtySchema),
  unitPrice: createOverriddenValueSchema(unitPriceSchema),
});

const rateOverride = createObjectSchema<RateOverride>({
  designId: idSchema,
  ratePerM2: unitPriceSchema,
  replaced: replacedSchema.allow(null),
});

export const adjustmentsSchema = createObjectSchema<PricingAdjustments>({
  services: createListSchema(service, 'id'),
  freeLines: createListSchema(freeLine, 'id'),
  lineOverrides: createListSchema(lineOverride, 'lineKey'),
  rateOverrides: createListSchema(rateOverride, 'designId'),
});
