import type { WorkBudget } from './problem';

interface PatternRange {
  sizes: number[];
  maxCounts: number[];
  minTotalSize: number;
  maxTotalSize: number;
}

/**
 * Calls `visit` with every choice of pieces whose total size is in the range, longest pieces first, until
 * `visit` returns true or the budget ends. Returns whether `visit` returned true.
 */
export function visitPatterns(
  { sizes, maxCounts, minTotalSize, maxTotalSize }: PatternRange,
  budget: WorkBudget,
  visit: (pieces: number[]) => boolean,
): boolean {
  const sizeIndexes: number[] = [];
  let availableSize = 0;
  for (let sizeIndex = 0; sizeIndex < sizes.length; sizeIndex++) {
    if (maxCounts[sizeIndex] === 0) continue;
    sizeIndexes.push(sizeIndex);
    availableSize += (maxCounts[sizeIndex] ?? 0) * (sizes[sizeIndex] ?? 0);
  }
  budget.remainingSteps -= sizes.length;
  const pieces: number[] = [];

  function chooseCount(position: number, totalSize: number, remainingSize: number): boolean {
    if (budget.remainingSteps-- <= 0 || totalSize + remainingSize < minTotalSize) return false;
    const sizeIndex = sizeIndexes[position];
    if (sizeIndex === undefined) return visit(pieces.slice());

    const size = sizes[sizeIndex] ?? 0;
    const maxCount = maxCounts[sizeIndex] ?? 0;
    const fittingCount = Math.min(maxCount, Math.floor((maxTotalSize - totalSize) / size));
    for (let count = 0; count < fittingCount; count++) pieces.push(sizeIndex);
    for (let count = fittingCount; count >= 0; count--) {
      if (chooseCount(position + 1, totalSize + count * size, remainingSize - maxCount * size)) return true;
      if (count > 0) pieces.pop();
    }
    return false;
  }

  return chooseCount(0, 0, availableSize);
}
