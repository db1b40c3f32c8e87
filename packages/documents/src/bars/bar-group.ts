import { SQUARE_ENDS, type CutGroup, type MarkedBar, type Part } from '@pergola/engine';

/** Bars of one profile and coating: a project's `CutGroup`, or a group of a workshop batch. */
export type BarGroup = Pick<
  CutGroup,
  'key' | 'itemCode' | 'nameHe' | 'nameEn' | 'coating' | 'endTrimMm' | 'bars' | 'wastePct'
>;

export type EndAngles = Part['endAnglesDeg'];
export type EndAnglesByMark = ReadonlyMap<string, EndAngles>;

/** Consecutive identical cuts on a bar. */
export interface CutRun {
  mark: string;
  lengthMm: number;
  endAnglesDeg: EndAngles;
  count: number;
}

/** Marks are unique only within a project, so a batch must prefix them, in its bars and its parts alike. */
export function indexEndAngles(parts: Pick<Part, 'mark' | 'endAnglesDeg'>[]): EndAnglesByMark {
  return new Map(parts.map((part) => [part.mark, part.endAnglesDeg]));
}

export function listCutRuns(bar: MarkedBar, endAnglesByMark: EndAnglesByMark): CutRun[] {
  const runs: CutRun[] = [];
  bar.cutsMm.forEach((lengthMm, index) => {
    const mark = bar.marks[index] ?? '';
    const lastRun = runs.at(-1);
    if (lastRun?.mark === mark && lastRun.lengthMm === lengthMm) lastRun.count += 1;
    else runs.push({ mark, lengthMm, endAnglesDeg: endAnglesByMark.get(mark) ?? SQUARE_ENDS, count: 1 });
  });
  return runs;
}

export function getLongestStockMm(groups: BarGroup[]): number {
  return groups
    .flatMap((group) => group.bars)
    .reduce((longestMm, bar) => Math.max(longestMm, bar.stockMm), 0);
}
