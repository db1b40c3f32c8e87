import type { BuildContext } from '../assembly/build-context';
import { getProfile, type DesignContext, type Profile } from '../assembly/profiles';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { clipPolygon, getRowRange } from '../geometry/convex';
import { getConvexInnerRange } from '../geometry/corners';
import { MM, type Micrometres } from '../geometry/fixed-point';
import {
  getCyclic,
  getExtent,
  getOverlap,
  getSideLength,
  getSize,
  type Polygon,
  type Range,
} from '../geometry/polygon';
import { subtractRanges } from '../geometry/ranges';
import { createSquareStrip, type Strip } from '../geometry/strip';
import type { Cassette } from '../model/assembly';
import { groupCassettes, type FilledBay } from './cassettes';
import type { DividedField } from './dividers';
import { fitRows, type RowRun } from './rows';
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

/** An angle goes along every side of the bay on which slats end, which is every side within `slatRange`. */
function fitAngles(bay: Polygon, slatRange: Range, angle: Profile, clearance: Micrometres): Strip[] {
  const widths = bay.map(({ start, end }) => {
    const yRange = { min: Math.min(start.y, end.y), max: Math.max(start.y, end.y) };
    return getOverlap(yRange, slatRange) > 0 ? angle.width : 0;
  });
  return bay.flatMap((side, index) => {
    if (widths[index] === 0) return [];
    const { min, max } = getConvexInnerRange(bay, index, widths);
    const range = {
      min: Math.max(min, 0) + clearance / 2,
      max: Math.min(max, getSideLength(side)) - clearance / 2,
    };
    return getSize(range) >= angle.width ? [createSquareStrip(side, angle.width, range)] : [];
  });
}

function getCoveredRange(fitted: { rows: SlatRows; runs: RowRun[] }[]): Range {
  const range = { min: Infinity, max: -Infinity };
  for (const { rows, runs } of fitted) {
    const last = getCyclic(runs, -1);
    range.min = Math.min(range.min, getCyclic(runs, 0).strip.line.start.y);
    range.max = Math.max(range.max, last.strip.line.start.y + (last.count - 1) * rows.pitch + rows.width);
  }
  return range;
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
    const limits = { yRange: getRowRange(polygon, minRise), clearance, minLength: 3 * angle.width };
    const fitted = rowSeries
      .map((rows) => ({ rows, runs: fitRows(polygon, rows, limits) }))
      .filter(({ runs }) => runs.length > 0);
    if (fitted.length === 0) return;

    const angles = fitAngles(polygon, getCoveredRange(fitted), angle, spacing.angleClearance).map(
      (strip) => ({
        part: collector.addStrip(angle, strip, slatBottom - angle.height),
        strip,
      }),
    );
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
