import type { CatalogItem, Series } from '@pergola/engine';

/** Whether parts can be cut from `item`, and so whether a series may name it for a role. */
export function isCuttable(item: CatalogItem): boolean {
  return item.section !== null && item.unit !== 'kg';
}

/** The items that a series cuts parts from. */
export function listProfileItemIds({ profiles, slatItemIds, sheetItemIds }: Series): string[] {
  return [...Object.values(profiles).filter((itemId) => itemId !== null), ...slatItemIds, ...sheetItemIds];
}
