import type { CatalogItem } from '../model/item';

const indexByItemList = new WeakMap<CatalogItem[], Map<string, CatalogItem>>();

/** Constant time after the first call with the same `items` array. */
export function findItem<Item extends CatalogItem>(items: Item[], itemId: string): Item | undefined {
  let index = indexByItemList.get(items);
  if (index === undefined) {
    index = new Map();
    for (const item of items) index.set(item.id, item);
    indexByItemList.set(items, index);
  }
  return index.get(itemId) as Item | undefined;
}
