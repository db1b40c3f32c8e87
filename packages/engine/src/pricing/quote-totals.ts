import Big from 'big.js';

import type { DecimalString } from '../model/item';
import type { QuoteTotals } from '../model/pricing';
import { roundMoney, sumDecimals } from './money';

interface QuoteTotalsInput {
  lineTotals: DecimalString[];
  discountPct: DecimalString;
  vatPct: DecimalString;
}

/** Rounds at each line, after the discount and at VAT. The rest are sums, so a printed quote adds up. */
export function quoteTotals({ lineTotals, discountPct, vatPct }: QuoteTotalsInput): QuoteTotals {
  const subtotal = sumDecimals(lineTotals.map((lineTotal) => roundMoney(new Big(lineTotal))));
  const afterDiscount = roundMoney(subtotal.times(new Big(100).minus(discountPct)).times('0.01'));
  const vat = roundMoney(afterDiscount.times(vatPct).times('0.01'));
  return {
    subtotal: subtotal.toFixed(2),
    discount: subtotal.minus(afterDiscount).toFixed(2),
    afterDiscount: afterDiscount.toFixed(2),
    vat: vat.toFixed(2),
    total: afterDiscount.plus(vat).toFixed(2),
  };
}
