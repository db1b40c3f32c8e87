import { STOCK_LENGTH_LIMITS, type CatalogItem } from '@pergola/engine';

import { getMaterialKey, getOffcutMm } from './materials';
import type { BarPlan, Material } from './saw-bar';

export const RACK_LENGTH_LIMITS = { min: 50, max: STOCK_LENGTH_LIMITS.max };
export const MAX_RACK_COUNT = 9999;

/** Identical offcuts or whole bars. */
export interface RackStock extends Material {
  lengthMm: number;
  isOffcut: boolean;
  count: number;
}

export interface RackItem extends RackStock, Pick<CatalogItem, 'code' | 'nameHe' | 'nameEn'> {
  id: string;
  /** How many of `count` are held by batches and recuts that are not finished. */
  reservedCount: number;
}

export interface Rack {
  items: RackItem[];
  /** A shorter leftover is scrap. */
  minOffcutMm: number;
}

export function getAvailableCount({ count, reservedCount }: RackItem): number {
  return Math.max(0, count - reservedCount);
}

/** `rack` without the reservations that `bars` hold. */
export function releaseReservations(rack: Rack, bars: BarPlan[]): Rack {
  const rackBars = bars.filter((bar) => bar.rackItemId !== null);
  const items = rack.items.map((item) => ({
    ...item,
    reservedCount: item.reservedCount - rackBars.filter((bar) => bar.rackItemId === item.id).length,
  }));
  return { ...rack, items };
}

/** An offcut's ends are already clean. */
export function getRackTrimMm({ isOffcut }: RackStock, endTrimMm: number): number {
  return isOffcut ? 0 : endTrimMm;
}

export function getUsableLengthMm(item: RackStock, endTrimMm: number): number {
  return item.lengthMm - 2 * getRackTrimMm(item, endTrimMm);
}

/** The unreserved items from which `part` can be cut, shortest first. */
export function listFittingRackItems(
  items: RackItem[],
  part: Material & { lengthMm: number },
  endTrimMm: number,
): RackItem[] {
  return items
    .filter((item) => getMaterialKey(item) === getMaterialKey(part))
    .filter((item) => getAvailableCount(item) > 0 && getUsableLengthMm(item, endTrimMm) >= part.lengthMm)
    .sort((first, second) => first.lengthMm - second.lengthMm);
}

/** One entry for each bar whose leftover is long enough to keep. */
export function listKeptOffcuts(bars: BarPlan[], minOffcutMm: number): RackStock[] {
  return bars
    .map((bar) => ({
      itemId: bar.itemId,
      coating: bar.coating,
      lengthMm: getOffcutMm(bar),
      isOffcut: true,
      count: 1,
    }))
    .filter(({ lengthMm }) => lengthMm >= minOffcutMm);
}
