import type { PriceList } from '../model/catalog';
import type { DecimalString } from '../model/item';
import { STARTER_ITEMS, type StarterItemCode } from './items';
import { createStarterSeries } from './series';

const ITEM_CODES = Object.keys(STARTER_ITEMS) as StarterItemCode[];

/** The cost per unit of each starter item, by code. */
export const STARTER_COSTS: Record<string, DecimalString> = Object.fromEntries(
  ITEM_CODES.map((code) => [code, STARTER_ITEMS[code].unitCost]),
);

/** The items, series and settings that a new company starts from, and then edits. */
export function createStarterPriceList(createId: () => string): PriceList {
  const itemIds = Object.fromEntries(ITEM_CODES.map((code) => [code, createId()])) as Record<
    StarterItemCode,
    string
  >;
  return {
    items: ITEM_CODES.map((code) => {
      const { unitCost, ...item } = STARTER_ITEMS[code];
      return { id: itemIds[code], code, ...item };
    }),
    series: createStarterSeries(createId, (code) => itemIds[code]),
    settings: { endTrimMm: 0, permitMaxAreaM2: 50, permitMinOpenPct: 40 },
  };
}
