import Big from 'big.js';

import type { CatalogItem } from '../model/item';
import type { BoqQuantity } from '../model/pricing';

type Usage = Pick<BoqQuantity, 'key' | 'designId' | 'scope' | 'coating' | 'explanation'>;

/** A `qty` that is a number must be whole. */
export function createItemQuantity(item: CatalogItem, qty: Big.BigSource, usage: Usage): BoqQuantity {
  return {
    key: usage.key,
    designId: usage.designId,
    scope: usage.scope,
    itemId: item.id,
    itemCode: item.code,
    nameHe: item.nameHe,
    nameEn: item.nameEn,
    category: item.category,
    unit: item.unit,
    coating: usage.coating,
    qty: typeof qty === 'number' ? String(qty) : new Big(qty).round(3, Big.roundHalfUp).toFixed(),
    explanation: usage.explanation,
  };
}
