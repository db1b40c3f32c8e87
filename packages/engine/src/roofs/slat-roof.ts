import type { BuildContext } from '../assembly/build-context';
import { getProfile, type DesignContext } from '../assembly/profiles';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { clipPolygon, getRowRange } from '../geometry/convex';
import { MM } from '../geometry/fixed-point';
import { getCyclic, getExtent, getOverlap, type Polygon } from '../geometry/polygon';
import { intersectRanges, subtractRanges } from '../geometry/ranges';
import type { Cassette } from '../model/assembly';
import { fitAngles, getBearingRange } from './angles';
import { groupCassettes, type FilledBay } from './cassettes';
import type { DividedField } from './dividers';
import { fitRows, getCoveredRange } from './rows';
import { getMitreRunRange } from './slat-ends';
import { layOutSlatRows, type SlatRows, type SlatSpacing } from './slat-rows';

export function getSlatSpacing(context: DesignContext): SlatSpacing {
  const { design, series } = context;
  const itemIds = design.slatPattern.length === 0 ? [null] : design.slatPattern;
  return {
    pattern: itemIds.map((itemId) => getProfile(context, 'slat', 'structure', itemId)),
    gap: (design.slatGapMm ?? series.rules.defaultSlatGapMm) * MM,
    angleClearance: series.rules.angleClearanceMm * MM,
  };
}

/** Fills every bay with a cassette: slats that lie on angles, flush with the top of the frame. */
export function addSlatRoof(context: BuildContext, fields: DividedField[]): Cassette[] {
  const { series, frame, collector, basisCounts } = context;
  const spacing = getSlatSpacing(context);
  const angle = getProfile(context, 'angle');
  const slatBottom = frame.top - Math.max(...spacing.pattern.map((profile) => profile.height));
  const minRise = 2 * Math.max(...spacing.pattern.map((profile) => profile.width));
  const clearance = series.rules.slatClearanceMm * MM;
  const bays: FilledBay[] = [];
  let slatCount = 0;

  function fillBay(polygon: Polygon, rowSeries: SlatRows[]): void {
    const rowRange = getRowRange(polygon, minRise);
    const possibleAngles = fitAngles(polygon, rowRange, angle.width, spacing.angleClearance);
    const bearing = getBearingRange(possibleAngles);
    const fitted = rowSeries
      .map((rows) => {
        const yRange = intersectRanges(rowRange, {
          min: bearing.min - rows.width / 2,
          max: bearing.max + rows.width / 2,
        });
        const mitreRunRange = getMitreRunRange(rows.profile, series.rules);
        return {
          rows,
          runs: fitRows(polygon, rows, { yRange, clearance, minLength: 3 * angle.width, mitreRunRange }),
        };
      })
      .filter(({ runs }) => runs.length > 0);
    if (fitted.length === 0) return;

    const coveredRanges = fitted.map(({ rows, runs }) => getCoveredRange(rows, runs));
    const angles = possibleAngles
      .filter(({ yRange }) => coveredRanges.some((covered) => getOverlap(yRange, covered) > 0))
      .map(({ strip }) => ({ part: collector.addStrip(angle, strip, slatBottom - angle.height), strip }));
    const slats: FilledBay['slats'] = [];
    for (const { rows, runs } of fitted) {
      for (const { strip, count } of runs) {
        const part = collector.addStrip(rows.profile, strip, slatBottom, { count, stepY: rows.pitch });
        slats.push({ part, strip, count, pitch: rows.pitch });
        slatCount += count;
      }
    }
    bays.push({ polygon, slats, angles });
  }

  const rowsByField = layOutSlatRows(
    fields.map(({ polygon }) => getExtent(polygon, 'y')),
    spacing,
  );
  fields.forEach(({ polygon, dividers }, fieldIndex) => {
    const bayRanges = subtractRanges(
      getExtent(polygon, 'x'),
      dividers.map((divider) => divider.xRange),
    );
    for (const xRange of bayRanges)
      fillBay(clipPolygon(polygon, 'x', xRange), getCyclic(rowsByField, fieldIndex));
  });
  if (slatCount === 0) throw new UnbuildableDesignError({ code: 'part-too-short', role: 'slat' });

  basisCounts.push({ scope: 'structure', basis: 'slat', count: slatCount });
  return groupCassettes(bays, spacing.gap / MM, collector.markPrefix, frame.orientation);
}
