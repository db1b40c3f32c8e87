import { getConvexInnerRange } from '../geometry/corners';
import type { Micrometres } from '../geometry/fixed-point';
import {
  getOverlap,
  getPointAt,
  getRange,
  getSideLength,
  getSideRange,
  getSize,
  type Polygon,
  type Range,
} from '../geometry/polygon';
import { intersectRanges } from '../geometry/ranges';
import { createSquareStrip, type Strip } from '../geometry/strip';

export interface FittedAngle {
  strip: Strip;
  yRange: Range;
}

/** An angle along every side of the bay on which slats within `slatRange` can end. */
export function fitAngles(
  bay: Polygon,
  slatRange: Range,
  width: Micrometres,
  clearance: Micrometres,
): FittedAngle[] {
  const widths = bay.map((side) => (getOverlap(getSideRange(side, 'y'), slatRange) > 0 ? width : 0));
  const angles: FittedAngle[] = [];
  bay.forEach((side, index) => {
    if (widths[index] === 0) return;
    const inner = getConvexInnerRange(bay, index, widths);
    const range = {
      min: Math.max(inner.min, 0) + clearance / 2,
      max: Math.min(inner.max, getSideLength(side)) - clearance / 2,
    };
    if (getSize(range) < width) return;
    const yRange = getRange([
      getPointAt(side, range.min, width / 2).y,
      getPointAt(side, range.max, width / 2).y,
    ]);
    angles.push({ strip: createSquareStrip(side, width, range), yRange });
  });
  return angles;
}

/** The y range in which a slat's centre line crosses an angle at both ends. */
export function getBearingRange(angles: FittedAngle[]): Range {
  const left = { min: Infinity, max: -Infinity };
  const right = { min: Infinity, max: -Infinity };
  for (const { strip, yRange } of angles) {
    const range = strip.line.direction.y < 0 ? left : right;
    range.min = Math.min(range.min, yRange.min);
    range.max = Math.max(range.max, yRange.max);
  }
  return intersectRanges(left, right);
}
