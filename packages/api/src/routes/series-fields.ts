import {
  CUT_ALLOWANCE_LIMITS,
  FINISH_SURCHARGES,
  HARDWARE_BASES,
  PROFILE_ROLES,
  ROOF_TYPES,
  SERIES_RULE_GROUPS,
  SERIES_RULE_LIMITS,
  type HardwareRule,
  type RoofRate,
} from '@pergola/engine/model';

import * as s from '../schema';
import { priceSchema, createRangeSchema, nameFields } from './catalog-schemas';

const MAX_LIST_LENGTH = 50;
const MAX_HARDWARE_RULE_COUNT = 200;

function createFields<Key extends string, Field>(
  keys: readonly Key[],
  createField: (key: Key) => Field,
): Record<Key, Field> {
  return Object.fromEntries(keys.map((key) => [key, createField(key)])) as Record<Key, Field>;
}

export const seriesFields = {
  ...nameFields,
  isRetired: s.boolean(),
  profiles: s.object(createFields(PROFILE_ROLES, () => s.nullable(s.uuid()))),
  slatItemIds: s.array(s.uuid(), MAX_LIST_LENGTH),
  sheetItemIds: s.array(s.uuid(), MAX_LIST_LENGTH),
  cutAllowancesMm: s.partial(createFields(PROFILE_ROLES, () => createRangeSchema(CUT_ALLOWANCE_LIMITS))),
  rules: s.object(
    createFields(Object.values(SERIES_RULE_GROUPS).flat(), (key) =>
      createRangeSchema(SERIES_RULE_LIMITS[key]),
    ),
  ),
  hardware: s.array(
    s.record<HardwareRule>({
      itemId: s.uuid(),
      qty: s.decimal({ min: 0.001, max: 1000, decimalPlaces: 3 }),
      per: s.oneOf(HARDWARE_BASES),
    }),
    MAX_HARDWARE_RULE_COUNT,
  ),
  standardColorCodes: s.array(s.nonBlankText(40), MAX_LIST_LENGTH),
  finishItemIds: s.object(createFields(FINISH_SURCHARGES, () => s.nullable(s.uuid()))),
  rates: s.object(
    createFields(ROOF_TYPES, () =>
      s.nullable(s.record<RoofRate>({ ratePerM2: priceSchema, minimum: priceSchema })),
    ),
  ),
};
