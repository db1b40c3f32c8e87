import type { CatalogItem, Series, Unit } from '@pergola/engine';

/** Whether parts can be cut from `item`, and so whether a series may name it for a role. */
export function isCuttable(item: CatalogItem): boolean {
  return item.section !== null;
}

/** The unit that `unitWeightKg` is for. A profile's weight is per metre, however it is sold. */
export function getWeightUnit({ unit, section }: Pick<CatalogItem, 'unit' | 'section'>): Unit {
  return section === null || unit === 'm2' ? unit : 'm';
}

/** The items that a series cuts parts from. */
export function listProfileItemIds({ profiles, slatItemIds, sheetItemIds }: Series): string[] {
  return [...Object.values(profiles).filter((itemId) => itemId !== null), ...slatItemIds, ...sheetItemIds];
}
