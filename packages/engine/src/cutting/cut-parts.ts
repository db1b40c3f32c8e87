import type { Part } from '../model/assembly';
import type { CutGroup } from '../model/cut-list';
import { KERF_MM } from '../model/cutting';
import { calculateWastePct } from './calculate-waste';
import { packFirstFit } from './first-fit-decreasing';

/** Packs parts that all fit a bar of `stockMm`, and labels each cut with its part's mark. */
export function cutParts(
  parts: Part[],
  stockMm: number,
  endTrimMm: number,
): Pick<CutGroup, 'bars' | 'wastePct'> {
  const bars = packFirstFit({ parts, stock: [{ lengthMm: stockMm }], kerfMm: KERF_MM, endTrimMm });
  const boughtMm = bars.length * stockMm;
  const usedMm = parts.reduce((sum, part) => sum + part.lengthMm * part.count, 0);
  return { bars, wastePct: calculateWastePct(boughtMm, usedMm) };
}
