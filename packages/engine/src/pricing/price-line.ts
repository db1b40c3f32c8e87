import Big from 'big.js';

import type { DecimalString } from '../model/item';
import type { BoqLine, BoqQuantity, LineOverride, OverriddenValue } from '../model/pricing';

/** Two decimal places, or more if the price has more, so that "52.2" and "52.2000" give the same line. */
function formatUnitPrice(price: Big): DecimalString {
  return price.round(2).eq(price) ? price.toFixed(2) : price.toFixed();
}

export function priceLine(quantity: BoqQuantity, unitPrice: Big.BigSource): BoqLine {
  const price = new Big(unitPrice);
  const lineTotal = price.times(quantity.qty).toFixed(2, Big.roundHalfUp);
  return { ...quantity, unitPrice: formatUnitPrice(price), lineTotal, override: null };
}

function hasChanged(overridden: OverriddenValue | null, calculated: DecimalString): boolean {
  return overridden !== null && !new Big(overridden.replaced).eq(calculated);
}

export function applyOverride(line: BoqLine, { qty, unitPrice }: LineOverride): BoqLine {
  return {
    ...priceLine({ ...line, qty: qty?.value ?? line.qty }, unitPrice?.value ?? line.unitPrice),
    override: {
      calculatedQty: line.qty,
      calculatedUnitPrice: line.unitPrice,
      isStale: hasChanged(qty, line.qty) || hasChanged(unitPrice, line.unitPrice),
    },
  };
}
