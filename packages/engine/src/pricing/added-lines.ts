import { findItem } from '../assembly/find-item';
import type { PriceList } from '../model/catalog';
import type { BoqLine, BoqQuantity, FreeLine, ServiceLine } from '../model/pricing';
import { createItemQuantity } from '../quantities/item-quantity';
import { priceLine } from './price-line';

const MANUAL_USAGE = { designId: null, coating: null, explanation: { kind: 'manual' } } as const;

/** Null when the price list lacks the service's item. */
export function priceService({ id, itemId, qty }: ServiceLine, priceList: PriceList): BoqLine | null {
  const item = findItem(priceList.items, itemId);
  if (item === undefined) return null;
  return priceLine(
    createItemQuantity(item, qty, { ...MANUAL_USAGE, key: id, scope: 'service' }),
    item.unitPrice,
  );
}

export function priceFreeLine({ id, name, unit, qty, unitPrice }: FreeLine): BoqLine {
  const quantity: BoqQuantity = {
    ...MANUAL_USAGE,
    key: id,
    scope: 'free',
    itemId: null,
    itemCode: null,
    nameHe: name,
    nameEn: name,
    category: 'services',
    unit,
    qty,
  };
  return priceLine(quantity, unitPrice);
}
