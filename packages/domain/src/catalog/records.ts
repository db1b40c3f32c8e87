import type { AssembledProject, Calculation, DecimalString, PricedItem } from '@pergola/engine';

export const MAX_ITEM_COUNT = 100_000;
export const MAX_SERIES_COUNT = 100;

export const ITEM_LIMITS = {
  codeLength: 60,
  nameLength: 200,
  otherStockLengthCount: 8,
  maxUnitWeightKg: 9999,
  maxUnitPrice: 9_999_999,
};

/** `revision` is an opaque id that changes with every change to a company's price list. */
export type WithRevision<Value> = Value & { revision: string };

/** Only members with `boq.pricelist` may receive a cost. */
export interface ItemCost {
  itemId: string;
  unitCost: DecimalString;
}

export interface CostedItem extends PricedItem {
  unitCost: DecimalString | null;
}

/** Codes are compared without regard to case. */
export function getCodeKey(code: string): string {
  return code.toLowerCase();
}

export function isPriced(result: AssembledProject): result is Calculation {
  return 'lines' in result;
}

export function indexCosts(costs: ItemCost[]): Map<string, DecimalString> {
  return new Map(costs.map((cost) => [cost.itemId, cost.unitCost]));
}

export function attachCosts(items: PricedItem[], costs: ItemCost[]): CostedItem[] {
  const costByItemId = indexCosts(costs);
  return items.map((item) => ({ ...item, unitCost: costByItemId.get(item.id) ?? null }));
}
