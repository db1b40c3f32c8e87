import Big from 'big.js';

export function roundMoney(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

export function sumDecimals(values: Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}

const MAX_LISTED_DECIMAL_COUNT = 1000;
const listedDecimals = new Map<string, Big>();

/** Parses a price or a weight of a price list. These repeat in every recalculation. */
export function parseListedDecimal(value: string): Big {
  let decimal = listedDecimals.get(value);
  if (decimal === undefined) {
    if (listedDecimals.size >= MAX_LISTED_DECIMAL_COUNT) listedDecimals.clear();
    decimal = new Big(value);
    listedDecimals.set(value, decimal);
  }
  return decimal;
}
