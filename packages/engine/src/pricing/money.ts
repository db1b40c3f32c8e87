import Big from 'big.js';

export function roundMoney(amount: Big): Big {
  return amount.round(2, Big.roundHalfUp);
}

export function sumDecimals(values: Big.BigSource[]): Big {
  return values.reduce<Big>((sum, value) => sum.plus(value), new Big(0));
}
