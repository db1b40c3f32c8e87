import type { BuildContext } from '../assembly/build-context';
import { getProfile } from '../assembly/profiles';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { fitStrip } from '../geometry/convex';
import { divideUp, MM } from '../geometry/fixed-point';
import { getExtent, getSize, type Polygon, type Range } from '../geometry/polygon';
import { divideRange, getGaps } from '../geometry/ranges';
import { getShortRange, type Strip } from '../geometry/strip';

interface Divider {
  xRange: Range;
  strip: Strip;
}

export interface DividedField {
  polygon: Polygon;
  dividers: Divider[];
}

/** Dividers are spaced over a whole zone, so they line up across its cross beams. */
export function addDividers(context: BuildContext): DividedField[] {
  const { series, frame, roof, collector, basisCounts } = context;
  const profile = getProfile(context, 'divider');
  return roof.fields.map(({ polygon, zone }) => {
    const bayCount = divideUp(zone.outsideWidth, series.rules.maxBayMm * MM);
    const bays = divideRange(getExtent(zone.polygon, 'x'), bayCount, profile.width);
    if (bays.some((bay) => getSize(bay) <= 0)) {
      throw new UnbuildableDesignError({ code: 'part-too-short', role: 'slat' });
    }

    const extent = getExtent(polygon, 'x');
    const dividers = getGaps(bays)
      .filter((xRange) => xRange.min > extent.min && xRange.max < extent.max)
      .map((xRange) => ({ xRange, strip: fitStrip(polygon, 'x', xRange) }))
      // In the tip of a skewed field there is no room for a divider's two brackets.
      .filter(({ strip }) => getSize(getShortRange(strip)) >= 2 * profile.width);
    for (const { strip } of dividers) collector.addStrip(profile, strip, frame.top - profile.height);
    basisCounts.push({ scope: 'structure', basis: 'divider', count: dividers.length });
    return { polygon, dividers };
  });
}
