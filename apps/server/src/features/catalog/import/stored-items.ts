import { getCodeKey, type CostedItem, type ImportedItem } from '@pergola/domain/catalog';

/** The stored price list, in a form that is cheap to send to a worker thread. */
export interface PriceListSnapshot {
  revision: string;
  /** `CostedItem[]` */
  itemsJson: string;
  seriesItemIds: string[];
}

export interface StoredItems {
  count: number;
  findByCode(code: string): CostedItem | undefined;
  /** Whether `code` is unknown but equals a stored code without its leading zeros. */
  lacksLeadingZeros(code: string): boolean;
  /** A series counts its items in their units, so another unit would change its quantities' meaning. */
  changesUnitInUse(item: Pick<ImportedItem, 'code' | 'unit'>): boolean;
}

export function indexStoredItems(snapshot: PriceListSnapshot): StoredItems {
  const items: CostedItem[] = JSON.parse(snapshot.itemsJson);
  const itemByCode = new Map(items.map((item) => [getCodeKey(item.code), item]));
  const unpaddedCodes = new Set(items.flatMap(({ code }) => /^0+(\d+)$/.exec(code)?.[1] ?? []));
  const seriesItemIds = new Set(snapshot.seriesItemIds);
  const findByCode: StoredItems['findByCode'] = (code) => itemByCode.get(getCodeKey(code));
  return {
    count: items.length,
    findByCode,
    lacksLeadingZeros: (code) => unpaddedCodes.has(code) && !itemByCode.has(code),
    changesUnitInUse({ code, unit }) {
      const previous = findByCode(code);
      return previous !== undefined && previous.unit !== unit && seriesItemIds.has(previous.id);
    },
  };
}
