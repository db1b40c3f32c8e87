import Big from 'big.js';

import { getPurchaseKey, PURCHASE_KINDS, setLineQuantity, type PurchaseLine } from './purchase-list';

const ORDER_STATUSES = ['missing', 'surplus', 'ordered'] as const;

/** What was ordered for a batch, compared with what it needs now. */
export interface PurchaseOrder {
  /** The list when it was last marked as ordered. */
  ordered: PurchaseLine[];
  /** Needed beyond `ordered`. */
  missing: PurchaseLine[];
  /** The part of `ordered` that is no longer needed. */
  surplus: PurchaseLine[];
}

export interface PurchaseList {
  /** All that the batch needs, ordered or not. */
  items: PurchaseLine[];
  /** Null until the list is marked as ordered. */
  order: PurchaseOrder | null;
  /** Changes whenever `items` or `order` does. */
  contentHash: string;
}

export interface PurchaseSection {
  name: PurchaseLine['kind'] | keyof PurchaseOrder;
  lines: PurchaseLine[];
}

/** The quantities by which `lines` exceed `otherLines`. */
function subtractLines(lines: PurchaseLine[], otherLines: PurchaseLine[]): PurchaseLine[] {
  const otherQtyByKey = new Map(otherLines.map((line) => [getPurchaseKey(line), line.qty]));
  return lines.flatMap((line) => {
    const qty = new Big(line.qty).minus(otherQtyByKey.get(getPurchaseKey(line)) ?? 0);
    return qty.gt(0) ? setLineQuantity(line, qty) : [];
  });
}

export function comparePurchases(ordered: PurchaseLine[], needed: PurchaseLine[]): PurchaseOrder {
  return { ordered, missing: subtractLines(needed, ordered), surplus: subtractLines(ordered, needed) };
}

export function isOrderOutdated(order: PurchaseOrder | null): boolean {
  return order !== null && order.missing.length + order.surplus.length > 0;
}

export function listSurplusBars(order: PurchaseOrder | null): (PurchaseLine & { lengthMm: number })[] {
  return (order?.surplus ?? []).flatMap(({ lengthMm, ...line }) =>
    line.kind === 'bars' && lengthMm !== undefined ? { ...line, lengthMm } : [],
  );
}

/** The sections that have lines: by kind until the list is ordered, and by order status from then on. */
export function listPurchaseSections({ items, order }: PurchaseList): PurchaseSection[] {
  const sections: PurchaseSection[] = order
    ? ORDER_STATUSES.map((name) => ({ name, lines: order[name] }))
    : PURCHASE_KINDS.map((name) => ({ name, lines: items.filter((line) => line.kind === name) }));
  return sections.filter(({ lines }) => lines.length > 0);
}
