import { isCuttable } from '@pergola/domain/catalog';
import { listSeriesItemIds, type CatalogItem, type Series } from '@pergola/engine';
import { getLocalizedName, isolateLtr } from '@pergola/locale';
import { useMemo } from 'react';

import { useLanguage, type ChoiceOption } from '../../../ui';

export type ItemOptions = Record<'profiles' | 'sheets' | 'hardware' | 'finishes', ChoiceOption<string>[]>;

/** The items that a series can choose from. A retired item is listed only while the series uses it. */
export function useItemOptions(items: CatalogItem[], series: Series): ItemOptions {
  const language = useLanguage();
  return useMemo(() => {
    const usedItemIds = new Set(listSeriesItemIds(series));
    const hardwareItemIds = new Set(series.hardware.map((rule) => rule.itemId));
    const finishItemIds = Object.values(series.finishItemIds);
    function listOptions(isSuitable: (item: CatalogItem) => boolean): ChoiceOption<string>[] {
      return items
        .filter((item) => (!item.isRetired || usedItemIds.has(item.id)) && isSuitable(item))
        .map((item) => ({
          value: item.id,
          label: getLocalizedName(item, language),
          description: isolateLtr(item.code),
        }));
    }
    return {
      profiles: listOptions((item) => isCuttable(item) && item.section?.shape !== 'sheet'),
      sheets: listOptions((item) => isCuttable(item) && item.section?.shape === 'sheet'),
      hardware: listOptions((item) => item.section === null || hardwareItemIds.has(item.id)),
      finishes: listOptions((item) => item.category === 'finishes' || finishItemIds.includes(item.id)),
    };
  }, [items, series, language]);
}
