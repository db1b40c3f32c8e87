import type { BoqQuantity } from '@pergola/engine';
import Big from 'big.js';

/** The hardware to pick, with each item's quantities summed over pergolas and extras. */
export function listHardware(quantities: BoqQuantity[]): BoqQuantity[] {
  const totalsByItem = new Map<string | null, BoqQuantity>();
  for (const quantity of quantities.filter(({ explanation }) => explanation.kind === 'hardware')) {
    const qty = new Big(quantity.qty).plus(totalsByItem.get(quantity.itemId)?.qty ?? 0).toFixed();
    totalsByItem.set(quantity.itemId, { ...quantity, qty });
  }
  return [...totalsByItem.values()];
}
