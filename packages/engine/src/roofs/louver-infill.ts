import type { BuildContext } from '../assembly/build-context';
import { getProfile, setProfileWidth } from '../assembly/profiles';
import { clipPolygon } from '../geometry/convex';
import { divideUp, floorToMm, MM } from '../geometry/fixed-point';
import { getExtent, getSize, type Polygon, type Range } from '../geometry/polygon';
import { divideRange, subtractRanges } from '../geometry/ranges';

/** The module's gutter catches what falls through a narrower opening. */
const MIN_INFILL_SIZE = 20 * MM;

function needsInfill(area: Polygon): boolean {
  return Math.min(getSize(getExtent(area, 'x')), getSize(getExtent(area, 'y'))) >= MIN_INFILL_SIZE;
}

/** Closes a skewed module outside `bladeRanges` with fixed plates, flush with the frame. */
export function addInfill(context: BuildContext, module: Polygon, bladeRanges: Range[]): void {
  const areas = subtractRanges(getExtent(module, 'y'), bladeRanges)
    .map((yRange) => clipPolygon(module, 'y', yRange))
    .filter(needsInfill);
  for (const area of areas) {
    const profile = getProfile(context, 'infill');
    const underside = { z: context.frame.top - profile.height, slope: 0 };
    const extent = getExtent(area, 'x');
    for (const xRange of divideRange(extent, divideUp(getSize(extent), profile.width))) {
      const plate = clipPolygon(area, 'x', xRange);
      if (!needsInfill(plate)) continue;
      const lengthMm = floorToMm(getSize(getExtent(plate, 'y')));
      context.collector.addPanel(setProfileWidth(profile, getSize(xRange)), plate, underside, lengthMm);
    }
  }
}
