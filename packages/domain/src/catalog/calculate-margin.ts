import type { BoqLine, DecimalString } from '@pergola/engine';
import Big from 'big.js';

import { getConsumedQty } from './consumed-qty';
import { indexCosts, type ItemCost } from './records';

export interface Margin {
  cost: DecimalString;
  margin: DecimalString;
  marginPct: DecimalString | null;
  /** Lines that `cost` omits because they have no known cost. */
  uncostedLineCount: number;
}

/** The margin as a share of `revenue`; null when `revenue` is zero. */
export function calculateMarginPct(revenue: DecimalString, cost: DecimalString): DecimalString | null {
  if (new Big(revenue).eq(0)) return null;
  return new Big(revenue).minus(cost).times(100).div(revenue).toFixed(1, Big.roundHalfUp);
}

/** `revenue` is the price after discount and before VAT. Labour has no cost in the price list. */
export function calculateMargin(lines: BoqLine[], costs: ItemCost[], revenue: DecimalString): Margin {
  const costByItemId = indexCosts(costs);
  let totalCost = new Big(0);
  let uncostedLineCount = 0;
  for (const line of lines) {
    if (line.scope === 'fabrication') continue;
    const unitCost = line.itemId === null ? undefined : costByItemId.get(line.itemId);
    if (unitCost === undefined) uncostedLineCount += 1;
    else totalCost = totalCost.plus(new Big(unitCost).times(getConsumedQty(line)).round(2, Big.roundHalfUp));
  }
  const cost = totalCost.toFixed(2);
  return {
    cost,
    margin: new Big(revenue).minus(cost).toFixed(2),
    marginPct: calculateMarginPct(revenue, cost),
    uncostedLineCount,
  };
}
