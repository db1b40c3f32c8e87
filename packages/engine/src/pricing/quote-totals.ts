import Big from 'big.js';

import type { DecimalString } from '../model/item';
import { MAX_DISCOUNT_PCT, MAX_VAT_PCT, type QuoteTotals } from '../model/pricing';
import { roundMoney, sumDecimals } from './money';

interface QuoteTotalsInput {
  lineTotals: DecimalString[];
  discountPct: DecimalString;
  vatPct: DecimalString;
}

/** No exponent is allowed, because big.js would write out every digit of 1e999999999. */
const DECIMAL_PATTERN = /^-?(\d{1,40}(\.\d{0,40})?|\.\d{1,40})$/;

function parseDecimalArgument(name: string, value: DecimalString): Big {
  if (!DECIMAL_PATTERN.test(value))
    throw new RangeError(`${name} must be a decimal string such as "12.50", got "${value}"`);
  return new Big(value);
}

function parsePercentage(name: string, value: DecimalString, max: number): Big {
  const percentage = parseDecimalArgument(name, value);
  if (percentage.lt(0) || percentage.gt(max))
    throw new RangeError(`${name} must be from 0 to ${max}, got ${value}`);
  return percentage.times('0.01');
}

/**
 * Rounds at each line, after the discount and at VAT. The rest are sums, so a printed quote adds up.
 *
 * @throws RangeError when a value is not a decimal, or a percentage is outside its limits.
 */
export function quoteTotals({ lineTotals, discountPct, vatPct }: QuoteTotalsInput): QuoteTotals {
  const subtotal = sumDecimals(
    lineTotals.map((lineTotal, index) => roundMoney(parseDecimalArgument(`lineTotals[${index}]`, lineTotal))),
  );
  const afterDiscount = roundMoney(
    subtotal.minus(subtotal.times(parsePercentage('discountPct', discountPct, MAX_DISCOUNT_PCT))),
  );
  const vat = roundMoney(afterDiscount.times(parsePercentage('vatPct', vatPct, MAX_VAT_PCT)));
  return {
    subtotal: subtotal.toFixed(2),
    discount: subtotal.minus(afterDiscount).toFixed(2),
    afterDiscount: afterDiscount.toFixed(2),
    vat: vat.toFixed(2),
    total: afterDiscount.plus(vat).toFixed(2),
  };
}
