import { floorToMm, type Micrometres } from './fixed-point';
import type { Line, Range } from './polygon';

/** A straight cut across a strip: its offsets on the strip's line and on the opposite face. */
export interface Cut {
  near: Micrometres;
  far: Micrometres;
}

/** The plan of a straight piece, which lies between insets 0 and `width` from `line`. */
export interface Strip {
  line: Line;
  width: Micrometres;
  start: Cut;
  end: Cut;
}

export function createSquareCut(offset: Micrometres): Cut {
  return { near: offset, far: offset };
}

export function createSquareStrip(line: Line, width: Micrometres, range: Range): Strip {
  return { line, width, start: createSquareCut(range.min), end: createSquareCut(range.max) };
}

/** The offsets from long point to long point. */
export function getLongRange({ start, end }: Strip): Range {
  return {
    min: start.near < start.far ? start.near : start.far,
    max: end.near > end.far ? end.near : end.far,
  };
}

/** The offsets from short point to short point, between which the strip has its full width. */
export function getShortRange({ start, end }: Strip): Range {
  return {
    min: start.near > start.far ? start.near : start.far,
    max: end.near < end.far ? end.near : end.far,
  };
}

/** The long-point length, rounded down so that the piece fits. */
export function getFittingLengthMm(strip: Strip): number {
  const { min, max } = getLongRange(strip);
  return floorToMm(max - min);
}

/** Cuts the strip square at each of the ascending `offsets`. */
export function splitStrip(strip: Strip, offsets: Micrometres[]): Strip[] {
  if (offsets.length === 0) return [strip];
  const cuts = offsets.map(createSquareCut);
  return [strip.start, ...cuts].map((start, index) => ({ ...strip, start, end: cuts[index] ?? strip.end }));
}
