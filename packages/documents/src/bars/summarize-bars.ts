import { calculateWastePct, type DecimalString } from '@pergola/engine';

import type { BarGroup } from './bar-group';

/** Totals over every profile. */
export function summarizeBars(groups: BarGroup[]): {
  barCount: number;
  cutCount: number;
  wastePct: DecimalString;
} {
  const bars = groups.flatMap((group) => group.bars);
  const cutsMm = bars.flatMap((bar) => bar.cutsMm);
  const stockMm = bars.reduce((sum, bar) => sum + bar.stockMm, 0);
  const usedMm = cutsMm.reduce((sum, cutMm) => sum + cutMm, 0);
  return { barCount: bars.length, cutCount: cutsMm.length, wastePct: calculateWastePct(stockMm, usedMm) };
}
