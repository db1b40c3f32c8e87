import { quoteTotals, type DecimalString } from '@pergola/engine';
import Big from 'big.js';

import { MAX_DISCOUNT_DECIMAL_PLACES } from '../quote-settings';

interface FinalPriceInput {
  subtotal: DecimalString;
  vatPct: DecimalString;
  /** With VAT; not negative. */
  finalPrice: DecimalString;
}

const CENT = '0.01';

/** The largest amount before VAT whose total does not exceed `finalPrice`. */
function findAmountBeforeVat({ vatPct, finalPrice }: FinalPriceInput): Big {
  function getTotal(amount: Big): Big {
    return new Big(quoteTotals({ lineTotals: [amount.toFixed(2)], discountPct: '0', vatPct }).total);
  }
  let amount = new Big(finalPrice).times(100).div(new Big(vatPct).plus(100)).round(2, Big.roundUp);
  while (getTotal(amount).gt(finalPrice)) amount = amount.minus(CENT);
  return amount;
}

/**
 * The shortest discount that gives `finalPrice`. Rounded VAT skips some totals, in which case it gives the
 * nearest one below. A `finalPrice` above the undiscounted total gives "0".
 */
export function findDiscountForFinalPrice(input: FinalPriceInput): DecimalString {
  const { subtotal, vatPct } = input;
  const afterDiscount = findAmountBeforeVat(input);
  if (afterDiscount.gte(subtotal)) return '0';

  const exactPct = new Big(subtotal).minus(afterDiscount).times(100).div(subtotal);
  for (let decimalPlaces = 0; decimalPlaces < MAX_DISCOUNT_DECIMAL_PLACES; decimalPlaces++) {
    const discountPct = exactPct.round(decimalPlaces).toFixed();
    const totals = quoteTotals({ lineTotals: [subtotal], discountPct, vatPct });
    if (afterDiscount.eq(totals.afterDiscount)) return discountPct;
  }
  return exactPct.round(MAX_DISCOUNT_DECIMAL_PLACES).toFixed();
}
