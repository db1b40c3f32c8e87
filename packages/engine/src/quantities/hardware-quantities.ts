import Big from 'big.js';

import type { BasisCount, BuildContext } from '../assembly/build-context';
import { getSeriesItem } from '../assembly/profiles';
import type { PartScope } from '../model/assembly';
import type { BoqQuantity, QuantityExplanation } from '../model/pricing';
import type { HardwareBasis } from '../model/series';
import { parseListedDecimal } from '../pricing/money';
import { createItemQuantity } from './item-quantity';

interface HardwareTotal {
  scope: PartScope;
  itemId: string;
  qty: Big;
  terms: Extract<QuantityExplanation, { kind: 'hardware' }>['terms'];
}

/** Each basis is counted in only one scope of a design. */
function sumByBasis(basisCounts: BasisCount[]): Map<HardwareBasis, { scope: PartScope; count: Big }> {
  const totals = new Map<HardwareBasis, { scope: PartScope; count: Big }>();
  for (const { scope, basis, count } of basisCounts) {
    if (count !== 0)
      totals.set(basis, { scope, count: totals.get(basis)?.count.plus(count) ?? new Big(count) });
  }
  return totals;
}

/** One line for each item and scope. Pieces and sets round up to a whole number. */
export function listHardwareQuantities(context: BuildContext): BoqQuantity[] {
  const { design, series, basisCounts } = context;
  const countsByBasis = sumByBasis(basisCounts);
  const totals: HardwareTotal[] = [];
  for (const { itemId, qty: ruleQty, per } of series.hardware) {
    const counted = countsByBasis.get(per);
    if (counted === undefined) continue;
    const { scope, count } = counted;
    const qty = ruleQty === '1' ? count : count.times(parseListedDecimal(ruleQty));
    const term = { qty: ruleQty, per, basisCount: count.toFixed() };
    const total = totals.find((other) => other.itemId === itemId && other.scope === scope);
    if (total === undefined) {
      totals.push({ scope, itemId, qty, terms: [term] });
    } else {
      total.qty = total.qty.plus(qty);
      total.terms.push(term);
    }
  }

  return totals.map(({ scope, itemId, qty, terms }) => {
    const item = getSeriesItem(context, itemId);
    const isCounted = item.unit === 'pc' || item.unit === 'set';
    return createItemQuantity(item, isCounted ? qty.round(0, Big.roundUp) : qty, {
      key: `${design.id}:${scope}:${itemId}:hardware`,
      designId: design.id,
      scope,
      coating: null,
      explanation: { kind: 'hardware', terms },
    });
  });
}
