import type { CatalogItem, Category, DecimalString } from '@pergola/engine';
import Big from 'big.js';

import type { CostedItem } from './records';

export const BULK_TARGETS = ['selling', 'cost', 'both'] as const;
export type BulkTarget = (typeof BULK_TARGETS)[number];

export interface PercentageChange {
  kind: 'percentage';
  /** Null for every category. */
  category: Category | null;
  target: BulkTarget;
  /** Negative for a reduction. */
  changePct: DecimalString;
}

export interface AluminiumPriceChange {
  kind: 'aluminium-price';
  costPerKg: DecimalString;
  markupPct: DecimalString;
}

export type BulkChange = PercentageChange | AluminiumPriceChange;

export interface ItemChange {
  before: CostedItem;
  after: CostedItem;
}

export function addPercentage(amount: Big.BigSource, percentage: DecimalString): DecimalString {
  return new Big(percentage).plus(100).times(amount).times('0.01').toFixed(2, Big.roundHalfUp);
}

export function isAluminiumProfile(item: CatalogItem): boolean {
  return item.category === 'profiles' && item.section?.shape !== 'sheet';
}

function applyPercentage(item: CostedItem, { category, target, changePct }: PercentageChange): CostedItem {
  if (category !== null && item.category !== category) return item;
  const { unitPrice, unitCost } = item;
  return {
    ...item,
    unitPrice: target === 'cost' ? unitPrice : addPercentage(unitPrice, changePct),
    unitCost: target === 'selling' || unitCost === null ? unitCost : addPercentage(unitCost, changePct),
  };
}

function applyAluminiumPrice(item: CostedItem, { costPerKg, markupPct }: AluminiumPriceChange): CostedItem {
  if (!isAluminiumProfile(item) || item.unitWeightKg === null) return item;
  const cost = new Big(costPerKg).times(item.unitWeightKg);
  if (cost.eq(0)) return item;
  return { ...item, unitCost: cost.toFixed(2, Big.roundHalfUp), unitPrice: addPercentage(cost, markupPct) };
}

/** The items whose price or cost `change` alters. The app previews this list and the server stores it. */
export function listBulkChanges(items: CostedItem[], change: BulkChange): ItemChange[] {
  return items
    .map((before) => ({
      before,
      after:
        change.kind === 'percentage' ? applyPercentage(before, change) : applyAluminiumPrice(before, change),
    }))
    .filter(
      ({ before, after }) => before.unitPrice !== after.unitPrice || before.unitCost !== after.unitCost,
    );
}
