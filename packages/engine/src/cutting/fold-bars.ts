import type { FoldedBar } from '../model/cut-list';
import type { CutBar } from '../model/cutting';

/** Groups bars with the same stock length, cuts, offcut and marks, in order of first appearance. */
export function foldBars<Bar extends CutBar & { marks?: string[] }>(bars: Bar[]): FoldedBar<Bar>[] {
  const foldedByKey = new Map<string, FoldedBar<Bar>>();
  for (const bar of bars) {
    const key = JSON.stringify([bar.stockMm, bar.cutsMm, bar.offcutMm, bar.marks]);
    const folded = foldedByKey.get(key);
    if (folded) folded.count++;
    else foldedByKey.set(key, { bar, count: 1 });
  }
  return [...foldedByKey.values()];
}
