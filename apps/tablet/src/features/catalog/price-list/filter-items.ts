import { CATEGORIES, type Category, type PricedItem } from '@pergola/engine';
import { foldSearchText } from '@pergola/locale';

export type ItemFilter = Category | 'all' | 'retired';

// Folding is the slow part of a search, so each item is folded once.
const searchTextByItem = new WeakMap<PricedItem, string>();

function getSearchText(item: PricedItem): string {
  let searchText = searchTextByItem.get(item);
  if (searchText === undefined) {
    searchText = foldSearchText(`${item.code} ${item.nameHe} ${item.nameEn}`);
    searchTextByItem.set(item, searchText);
  }
  return searchText;
}

/** The matching items by category. Retired items appear under their own filter, and in search results. */
export function filterItems(items: PricedItem[], filter: ItemFilter, query: string): PricedItem[] {
  const words = foldSearchText(query).split(' ').filter(Boolean);
  const matches = items
    .filter((item) => (filter === 'retired' ? item.isRetired : !item.isRetired || words.length > 0))
    .filter((item) => filter === 'all' || filter === 'retired' || item.category === filter)
    .filter((item) => words.every((word) => getSearchText(item).includes(word)));
  return CATEGORIES.flatMap((category) => matches.filter((item) => item.category === category));
}
