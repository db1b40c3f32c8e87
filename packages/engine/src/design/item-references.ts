import type { Design } from '../model/design';
import type { Series } from '../model/series';

function listDistinctIds(ids: (string | null)[]): string[] {
  return [...new Set(ids)].filter((id) => id !== null);
}

export function listSeriesItemIds(series: Series): string[] {
  return listDistinctIds([
    ...Object.values(series.profiles),
    ...series.slatItemIds,
    ...series.sheetItemIds,
    ...series.hardware.map((rule) => rule.itemId),
    ...Object.values(series.finishItemIds),
  ]);
}

/** The items that the design names itself, apart from those of its series. */
export function listDesignItemIds(design: Design): string[] {
  return listDistinctIds([...design.slatPattern, design.sheetItemId]);
}
