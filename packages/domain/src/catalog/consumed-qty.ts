import type { BoqLine, DecimalString } from '@pergola/engine';
import Big from 'big.js';

/** Billing less than the calculated quantity does not reduce what the workshop consumes. */
export function getConsumedQty({ qty, override }: BoqLine): DecimalString {
  return override !== null && new Big(override.calculatedQty).gt(qty) ? override.calculatedQty : qty;
}
