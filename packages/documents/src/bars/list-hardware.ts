import type { BoqQuantity } from '@pergola/engine';
import Big from 'big.js';

/** The hardware to pick, with each item's quantities summed over pergolas and extras. Free lines stay apart. */
export function listHardware(quantities: BoqQuantity[]): BoqQuantity[] {
  const totalsByItem = new Map<string, BoqQuantity>();
  for (const quantity of quantities.filter(({ explanation }) => explanation.kind === 'hardware')) {
    const key = quantity.itemId ?? quantity.key;
    const qty = new Big(quantity.qty).plus(totalsByItem.get(key)?.qty ?? 0).toFixed();
    totalsByItem.set(key, { ...quantity, qty });
  }
  return [...totalsByItem.values()];
}
