import Big from 'big.js';

import type { DecimalString } from '../model/item';
import type { BoqLine, BoqQuantity, LineOverride, OverriddenValue } from '../model/pricing';
import { parseListedDecimal } from './money';

/** Two decimal places, or more if the price has more, so that "52.2" and "52.2000" give the same line. */
function normalizeUnitPrice(unitPrice: DecimalString): DecimalString {
  if (unitPrice.charAt(unitPrice.length - 3) === '.') return unitPrice;
  const price = new Big(unitPrice);
  return price.round(2).eq(price) ? price.toFixed(2) : price.toFixed();
}

export function priceLine(quantity: BoqQuantity, unitPrice: DecimalString): BoqLine {
  return {
    key: quantity.key,
    designId: quantity.designId,
    scope: quantity.scope,
    itemId: quantity.itemId,
    itemCode: quantity.itemCode,
    nameHe: quantity.nameHe,
    nameEn: quantity.nameEn,
    category: quantity.category,
    unit: quantity.unit,
    coating: quantity.coating,
    qty: quantity.qty,
    explanation: quantity.explanation,
    unitPrice: normalizeUnitPrice(unitPrice),
    lineTotal: parseListedDecimal(unitPrice).times(quantity.qty).toFixed(2, Big.roundHalfUp),
    override: null,
  };
}

function hasChanged(overridden: OverriddenValue | null, calculated: DecimalString): boolean {
  return overridden !== null && !new Big(overridden.replaced).eq(calculated);
}

export function applyOverride(line: BoqLine, { qty, unitPrice }: LineOverride): BoqLine {
  return {
    ...priceLine({ ...line, qty: qty?.value ?? line.qty }, unitPrice?.value ?? line.unitPrice),
    override: {
      ...line.override,
      calculatedQty: line.qty,
      calculatedUnitPrice: line.unitPrice,
      isStale: line.override?.isStale || hasChanged(qty, line.qty) || hasChanged(unitPrice, line.unitPrice),
    },
  };
}
