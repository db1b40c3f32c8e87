import Big from 'big.js';

import { isolateLtr } from './bidi';

// Intl.NumberFormat output differs between Hermes, browsers and Node, and takes floats.
const CURRENCY_SYMBOLS: Record<string, string> = { ILS: '₪', USD: '$', EUR: '€', GBP: '£' };

function groupThousands(plainDecimal: string): string {
  return plainDecimal.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1234.50" → "1,234.5" */
export function formatDecimal(value: string | number, maxDecimalPlaces = 3): string {
  return groupThousands(new Big(value).round(maxDecimalPlaces, Big.roundHalfUp).toFixed());
}

/** "7.125" → "7.13%" */
export function formatPct(pct: string): string {
  return `${formatDecimal(pct, 2)}%`;
}

export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`;
}

/** "10620" and "ILS" → "₪10,620.00" */
export function formatMoney(amount: string, currency: string, decimalPlaces = 2): string {
  const value = new Big(amount);
  const text =
    getCurrencySymbol(currency) + groupThousands(value.abs().toFixed(decimalPlaces, Big.roundHalfUp));
  return value.lt(0) ? isolateLtr(`−${text}`) : text;
}

/** Keeps the further decimal places that a unit price may have: "0.125" → "₪0.125". */
export function formatUnitPrice(amount: string, currency: string): string {
  return formatMoney(amount, currency, Math.max(2, countDecimalPlaces(amount)));
}

/** Trailing zeros do not count. */
function countDecimalPlaces(value: string): number {
  return new Big(value).toFixed().split('.')[1]?.length ?? 0;
}

/** 4000 and 3000 → "4000 × 3000", in that order in either language. */
export function formatSize(...dimensions: (number | string)[]): string {
  return isolateLtr(dimensions.join(' × '));
}
