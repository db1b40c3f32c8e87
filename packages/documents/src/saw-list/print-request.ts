import type { SawBar } from '@pergola/domain/workshop';

/** 40 full sheets. A week's batch has thousands of labels, and one PDF of them all would time out. */
export const LABELS_PER_FILE = 960;

export interface PrintRequest {
  document: 'list' | 'labels';
  /** Selects one of `listLabelRanges`. The default is 0. */
  labelFileIndex?: number;
}

/** The numbers, from 1, of the first and last label in each PDF. */
export function listLabelRanges(bars: SawBar[]): { first: number; last: number }[] {
  const labelCount = bars.flatMap((bar) => bar.pieces).filter((piece) => !piece.isScrap).length;
  return Array.from({ length: Math.ceil(labelCount / LABELS_PER_FILE) }, (_, fileIndex) => ({
    first: fileIndex * LABELS_PER_FILE + 1,
    last: Math.min(labelCount, (fileIndex + 1) * LABELS_PER_FILE),
  }));
}
