import Big from 'big.js';

import type { BasisCount, BuildContext } from '../assembly/build-context';
import { getSeriesItem } from '../assembly/profiles';
import type { PartScope } from '../model/assembly';
import type { DecimalString } from '../model/item';
import type { BoqQuantity, QuantityExplanation } from '../model/pricing';
import type { HardwareBasis } from '../model/series';
import { createItemQuantity } from './item-quantity';

/** A number is a whole count, whose sums and products are exact without big.js. */
type Count = BasisCount['count'];

interface HardwareTotal {
  scope: PartScope;
  itemId: string;
  qty: Count;
  terms: Extract<QuantityExplanation, { kind: 'hardware' }>['terms'];
}

function addCounts(first: Count, second: Count): Count {
  return typeof first === 'number' && typeof second === 'number'
    ? first + second
    : new Big(first).plus(second).toFixed();
}

function multiplyCount(count: Count, factor: DecimalString): Count {
  return typeof count === 'number' && Number.isInteger(Number(factor))
    ? count * Number(factor)
    : new Big(count).times(factor).toFixed();
}

/** Each basis is counted in only one scope of a design. */
function sumByBasis(basisCounts: BasisCount[]): Map<HardwareBasis, BasisCount> {
  const totals = new Map<HardwareBasis, BasisCount>();
  for (const entry of basisCounts) {
    const { scope, basis, count } = entry;
    if (count === 0) continue;
    const total = totals.get(basis);
    totals.set(basis, total ? { scope, basis, count: addCounts(total.count, count) } : entry);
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
    const qty = multiplyCount(count, ruleQty);
    const term = { qty: ruleQty, per, basisCount: String(count) };
    const total = totals.find((other) => other.itemId === itemId && other.scope === scope);
    if (total === undefined) {
      totals.push({ scope, itemId, qty, terms: [term] });
    } else {
      total.qty = addCounts(total.qty, qty);
      total.terms.push(term);
    }
  }

  return totals.map(({ scope, itemId, qty, terms }) => {
    const item = getSeriesItem(context, itemId);
    const isCounted = item.unit === 'pc' || item.unit === 'set';
    return createItemQuantity(
      item,
      isCounted && typeof qty !== 'number' ? new Big(qty).round(0, Big.roundUp) : qty,
      {
        key: `${design.id}:${scope}:${itemId}:hardware`,
        designId: design.id,
        scope,
        coating: null,
        explanation: { kind: 'hardware', terms },
      },
    );
  });
}
