import type { CatalogItem, Category, DecimalString } from '@pergola/engine';
import Big from 'big.js';

import type { CostedItem } from './records';

export const BULK_TARGETS = ['selling', 'cost', 'both'] as const;
type BulkTarget = (typeof BULK_TARGETS)[number];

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

/** The kilograms of aluminium in one unit of a profile; null for other items, or when it is unknown. */
export function getAluminiumKg({ category, unit, unitWeightKg }: CatalogItem): DecimalString | null {
  if (category !== 'profiles') return null;
  if (unit === 'kg') return '1';
  return unit === 'm' ? unitWeightKg : null;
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
  const aluminiumKg = getAluminiumKg(item);
  if (aluminiumKg === null) return item;
  const cost = new Big(costPerKg).times(aluminiumKg);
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
