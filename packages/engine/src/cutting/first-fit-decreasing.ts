import type { MarkedBar } from '../model/cut-list';
import type { CutDemand, CuttingInput, CuttingPlan } from '../model/cutting';
import { assertValidInput } from './assert-valid-input';

interface MarkedInput extends CuttingInput {
  parts: (CutDemand & { mark: string })[];
}

interface Supply {
  lengthMm: number;
  remainingCount: number;
}

/** Counted stock, such as offcuts on the rack, comes before unlimited stock; shorter before longer. */
function listSupplies({ stock }: CuttingInput): Supply[] {
  return [...stock]
    .sort(
      (first, second) =>
        Number(first.count === undefined) - Number(second.count === undefined) ||
        first.lengthMm - second.lengthMm,
    )
    .map(({ lengthMm, count }) => ({ lengthMm, remainingCount: count ?? Infinity }));
}

function openBar(supplies: Supply[], lengthMm: number, endTrimMm: number): MarkedBar {
  const supply = supplies.find(
    (candidate) => candidate.remainingCount > 0 && candidate.lengthMm - 2 * endTrimMm >= lengthMm,
  );
  if (supply === undefined) {
    if (supplies.some((candidate) => candidate.lengthMm - 2 * endTrimMm >= lengthMm)) {
      throw new RangeError(`Insufficient stock: no bar is left for lengthMm ${lengthMm}`);
    }
    throw new RangeError(
      `Part exceeds stock bar: no bar holds lengthMm ${lengthMm} with an end trim of ${endTrimMm}`,
    );
  }
  supply.remainingCount--;
  const cutsMm: number[] = [];
  const marks: string[] = [];
  return { stockMm: supply.lengthMm, cutsMm, offcutMm: supply.lengthMm - 2 * endTrimMm, marks };
}

/** Puts each piece on the first bar with room for it. `parts` must be sorted, longest first. */
export function packFirstFit(input: MarkedInput): MarkedBar[] {
  const { parts, kerfMm, endTrimMm = 0 } = input;
  const supplies = listSupplies(input);
  const bars: MarkedBar[] = [];
  // No bar before barIndex has more room than maxSkippedMm, so the search for a longer piece resumes there.
  let barIndex = 0;
  let maxSkippedMm = 0;

  for (const { lengthMm, count, mark } of parts) {
    if (lengthMm <= maxSkippedMm) {
      barIndex = 0;
      maxSkippedMm = 0;
    }
    let remainingCount = count;
    while (remainingCount > 0) {
      const bar = (bars[barIndex] ??= openBar(supplies, lengthMm, endTrimMm));
      const { cutsMm, marks } = bar;
      let roomMm = bar.offcutMm;
      for (; remainingCount > 0 && lengthMm <= roomMm; remainingCount--) {
        cutsMm.push(lengthMm);
        marks.push(mark);
        roomMm -= lengthMm + kerfMm;
      }
      bar.offcutMm = roomMm > 0 ? roomMm : 0;
      if (remainingCount > 0) {
        if (roomMm > maxSkippedMm) maxSkippedMm = roomMm;
        barIndex++;
      }
    }
  }
  return bars;
}

/**
 * Puts each piece, longest first, on the first bar with room for it. A piece that reaches the end of its bar
 * needs no kerf.
 *
 * @throws RangeError when a length or count is invalid, or a piece fits no available bar.
 */
export function firstFitDecreasing(input: CuttingInput): CuttingPlan {
  assertValidInput(input);
  const parts = input.parts
    .map(({ lengthMm, count }) => ({ lengthMm, count, mark: '' }))
    .sort((first, second) => second.lengthMm - first.lengthMm);
  return { bars: packFirstFit({ ...input, parts }).map(({ marks, ...bar }) => bar) };
}
