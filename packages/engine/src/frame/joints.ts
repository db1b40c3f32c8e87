import { divideUp, MM, roundToMm, type Micrometres } from '../geometry/fixed-point';
import { getSize, type Range } from '../geometry/polygon';
import { divideRange, getMidpoint } from '../geometry/ranges';
import { getLongRange, splitStrip, type Strip } from '../geometry/strip';
import type { SeriesRules } from '../model/series';
import type { Beam } from './lay-out-frame';

/** Whether the range, rounded to millimetres, is longer than `maxLength`. */
export function exceedsLength(range: Range, maxLength: Micrometres): boolean {
  return range.max - range.min >= maxLength + MM / 2;
}

/** The fewest equal pieces no longer than `maxLength`, for a strip that is carried all along. */
export function splitEvenly(strip: Strip, maxLength: Micrometres): Strip[] {
  const range = getLongRange(strip);
  if (!exceedsLength(range, maxLength)) return [strip];
  const pieces = divideRange({ min: 0, max: getSize(range) }, divideUp(getSize(range), maxLength));
  return splitStrip(
    strip,
    pieces.slice(1).map((piece) => range.min + roundToMm(piece.min) * MM),
  );
}

function chooseJoints(range: Range, supports: Micrometres[], maxLength: Micrometres): Micrometres[] {
  if (!exceedsLength(range, maxLength)) return [];
  const candidates = supports.filter((support) => support > range.min && support < range.max);
  if (candidates.length === 0) return [];

  const midpoint = getMidpoint(range);
  const joint = candidates.reduce((best, support) =>
    Math.abs(support - midpoint) < Math.abs(best - midpoint) ? support : best,
  );
  return [
    ...chooseJoints({ min: range.min, max: joint }, candidates, maxLength),
    joint,
    ...chooseJoints({ min: joint, max: range.max }, candidates, maxLength),
  ];
}

/** Halves the strip over `supports` until each piece fits `maxLength` or has no support left under it. */
export function splitOverSupports(strip: Strip, supports: Micrometres[], maxLength: Micrometres): Strip[] {
  return splitStrip(strip, chooseJoints(getLongRange(strip), supports, maxLength));
}

/** A post near a beam's end takes no joint, because the piece beyond it would have nothing under it. */
export function splitBeam(beam: Beam, postOffsets: Micrometres[], rules: SeriesRules): Strip[] {
  if (beam.isWall) return splitEvenly(beam.strip, beam.profile.maxLength);
  const margin = rules.maxCantileverMm * MM;
  const supports = postOffsets.filter((offset) => offset > margin && offset < beam.length - margin);
  return splitOverSupports(beam.strip, supports, beam.profile.maxLength);
}
