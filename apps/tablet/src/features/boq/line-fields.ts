import { s } from '@pergola/api';

// These stay within what the engine's `adjustmentsSchema` stores.
export const QTY_FIELD = s.decimal({ max: 999_999, decimalPlaces: 3 });
export const PRICE_FIELD = s.decimal({ max: 9_999_999, decimalPlaces: 4 });
export const DESCRIPTION_FIELD = s.nonBlankText(200);

/** Two, unless the stored price has more. With two, a typed "1,200" is not ambiguous. */
export function getPriceDecimalPlaces(storedPrice: string): number {
  return Math.max(2, storedPrice.split('.')[1]?.length ?? 0);
}
