import { createStripFitter } from '../geometry/convex';
import type { Micrometres } from '../geometry/fixed-point';
import { getCyclic, getSize, type Polygon, type Range } from '../geometry/polygon';
import { createSquareCut, getShortRange, type Cut, type Strip } from '../geometry/strip';

/** `count` evenly spaced positions in y for pieces that run along x. */
export interface RowSeries {
  firstY: Micrometres;
  width: Micrometres;
  pitch: Micrometres;
  count: number;
}

/** `count` identical pieces in consecutive rows of a series. */
export interface RowRun {
  strip: Strip;
  count: number;
}

interface RowLimits {
  yRange: Range;
  clearance: Micrometres;
  /** The least length between a piece's short points. */
  minLength: Micrometres;
  /** An end whose long and short points are closer or further apart than this is cut square. */
  mitreRunRange?: Range;
}

const ANY_RUN: Range = { min: 0, max: Infinity };

/** Moves `cut` by `inset` into the piece, which lies on its side `sign`. A square cut is at the short point. */
function finishCut({ near, far }: Cut, sign: 1 | -1, inset: Micrometres, mitreRunRange: Range): Cut {
  const run = near < far ? far - near : near - far;
  const shift = sign * inset;
  if (run >= mitreRunRange.min && run <= mitreRunRange.max) return { near: near + shift, far: far + shift };
  return createSquareCut((sign * near > sign * far ? near : far) + shift);
}

/** The y range in which the polygon's left and right sides both run along y. */
function getParallelRange(polygon: Polygon): Range {
  const left = polygon.find(({ direction }) => direction.x === 0 && direction.y < 0);
  const right = polygon.find(({ direction }) => direction.x === 0 && direction.y > 0);
  if (!left || !right) return { min: 0, max: 0 };
  return { min: Math.max(left.end.y, right.start.y), max: Math.min(left.start.y, right.end.y) };
}

/** Fits a piece across the convex polygon in each row that has room for one. */
export function fitRows(
  polygon: Polygon,
  rows: RowSeries,
  { yRange, clearance, minLength, mitreRunRange = ANY_RUN }: RowLimits,
): RowRun[] {
  const { firstY, width, pitch, count } = rows;
  const parallel = getParallelRange(polygon);
  const lastY = Math.min(firstY + (count - 1) * pitch, yRange.max - width);
  const lastParallelY = Math.min(lastY, parallel.max - width);
  const fitStrip = createStripFitter(polygon, 'y');
  const runs: RowRun[] = [];
  for (let y = firstY; y <= lastY; y += pitch) {
    if (y < yRange.min) continue;
    const strip = fitStrip(y, y + width);
    strip.start = finishCut(strip.start, 1, clearance / 2, mitreRunRange);
    strip.end = finishCut(strip.end, -1, clearance / 2, mitreRunRange);
    let runCount = 1;
    if (y >= parallel.min) {
      for (; y + pitch <= lastParallelY; y += pitch) runCount++;
    }
    if (getSize(getShortRange(strip)) >= minLength) runs.push({ strip, count: runCount });
  }
  return runs;
}

/** The y range from the first piece to the last. `runs` must not be empty. */
export function getCoveredRange({ pitch, width }: RowSeries, runs: RowRun[]): Range {
  const last = getCyclic(runs, -1);
  return {
    min: getCyclic(runs, 0).strip.line.start.y,
    max: last.strip.line.start.y + (last.count - 1) * pitch + width,
  };
}
