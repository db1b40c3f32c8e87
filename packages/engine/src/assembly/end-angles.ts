import type { Micrometres } from '../geometry/fixed-point';
import type { Strip } from '../geometry/strip';
import { SQUARE_ENDS, type Part } from '../model/assembly';
import type { Section } from '../model/item';

const TENTHS_PER_RADIAN = 1800 / Math.PI;

/** Rounding to a tenth of a degree hides the last-digit differences between engines' `atan2`. */
function getTenthsOfDegree(run: Micrometres, width: Micrometres): number {
  return run === 0 ? 0 : Math.round(Math.atan2(run, width) * TENTHS_PER_RADIAN);
}

/** A symmetric section can be turned over, so its larger angle is listed first and is never negative. */
export function getEndAngles({ start, end, width }: Strip, section: Section): Part['endAnglesDeg'] {
  if (start.near === start.far && end.near === end.far) return SQUARE_ENDS;
  const startTenths = getTenthsOfDegree(start.far - start.near, width);
  const endTenths = getTenthsOfDegree(end.near - end.far, width);

  const isSymmetric = section.shape === 'box' || section.shape === 'double-t';
  const isReversed = isSymmetric && Math.abs(endTenths) > Math.abs(startTenths);
  const first = isReversed ? endTenths : startTenths;
  const second = isReversed ? startTenths : endTenths;
  const sign = isSymmetric && first < 0 ? -1 : 1;
  return [String((sign * first) / 10), String((sign * second) / 10)];
}
