import type { DecimalString } from '@pergola/engine';
import Big from 'big.js';

import type { BarGroup } from './bar-group';

/** Totals over every profile. Waste is the share of the bars' length that does not become parts. */
export function summarizeBars(groups: BarGroup[]): {
  barCount: number;
  cutCount: number;
  wastePct: DecimalString;
} {
  const bars = groups.flatMap((group) => group.bars);
  const cutsMm = bars.flatMap((bar) => bar.cutsMm);
  const stockMm = bars.reduce((sum, bar) => sum + bar.stockMm, 0);
  const wasteMm = cutsMm.reduce((rest, cutMm) => rest - cutMm, stockMm);
  const wastePct = new Big(wasteMm).times(100).div(stockMm || 1);
  return { barCount: bars.length, cutCount: cutsMm.length, wastePct: wastePct.toFixed(1, Big.roundHalfUp) };
}
