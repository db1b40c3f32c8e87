import { divideHalfUp } from '../geometry/fixed-point';
import type { DecimalString } from '../model/item';

/** The share of `stockMm` that does not become parts, to one decimal place. */
export function calculateWastePct(stockMm: number, usedMm: number): DecimalString {
  const wastePerMille = stockMm === 0 ? 0 : divideHalfUp((stockMm - usedMm) * 1000, stockMm);
  return (wastePerMille / 10).toFixed(1);
}
