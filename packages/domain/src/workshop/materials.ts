import { convertAmount, findItem, KERF_MM, type CatalogItem, type Part, type Unit } from '@pergola/engine';
import Big from 'big.js';

import type { BarPlan, Material } from './saw-bar';

export function getMaterialKey({ itemId, coating }: Material): string {
  return `${itemId}:${coating?.finish}:${coating?.colorCode}`;
}

export function getItem(items: CatalogItem[], itemId: string): CatalogItem {
  const item = findItem(items, itemId);
  if (item === undefined) throw new Error(`items has no entry for itemId ${itemId}`);
  return item;
}

export function getOffcutMm({ stockMm, endTrimMm, pieces }: BarPlan): number {
  const usedMm = pieces.reduce((sum, piece) => sum + piece.lengthMm + KERF_MM, 2 * endTrimMm);
  return Math.max(0, stockMm - usedMm);
}

/** The width by which a sheet or a zip screen is ordered; undefined for any other part. */
export function getPanelWidthMm({ role, section }: Part): number | undefined {
  return role === 'sheet' || role === 'zip-screen' ? section.widthMm : undefined;
}

/** The quantity, in `unit`, of one piece of `item` for each of `lengthsMm`. An unlisted weight counts as zero. */
export function measureLengths(
  item: CatalogItem,
  lengthsMm: number[],
  unit: Unit,
  widthMm = item.section?.widthMm ?? 0,
): Big {
  if (unit === 'kg' && item.unitWeightKg === null) return new Big(0);
  const lengthMm = lengthsMm.reduce((sum, pieceMm) => sum + pieceMm, 0);
  return convertAmount({ count: lengthsMm.length, lengthMm, areaMm2: lengthMm * widthMm }, item, unit);
}
