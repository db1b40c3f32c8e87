import type { BuildContext } from '../assembly/build-context';
import type { Surface } from '../assembly/part-collector';
import { getProfile, type Profile } from '../assembly/profiles';
import { UnbuildableDesignError } from '../assembly/unbuildable-design-error';
import { splitEvenly } from '../frame/joints';
import { clipPolygon } from '../geometry/convex';
import { createMitredBand, getClearRange, insetPolygon } from '../geometry/corners';
import { divideUp, MM, PERCENT, removeRatioScale, roundToMm } from '../geometry/fixed-point';
import { getCyclic, getExtent, getSize, type Polygon } from '../geometry/polygon';
import { createSquareCut } from '../geometry/strip';
import { splitIntoZones } from '../geometry/zones';
import type { PartScope } from '../model/assembly';
import { addBattens } from './battens';
import type { DividedField } from './dividers';

/** Extends a zone past its low edge, unless that edge is a wall. */
function addOverhang({ series, frame }: BuildContext, zone: Polygon): Polygon {
  const widths = zone.map(({ edgeIndex, direction }) => {
    const edge = edgeIndex === null ? undefined : frame.edges[edgeIndex];
    const hasOverhang = edge?.side === frame.orientation.lowSide && !edge.isWall;
    return hasOverhang ? -removeRatioScale(series.rules.sheetOverhangMm * MM * Math.abs(direction.x)) : 0;
  });
  return insetPolygon(zone, widths);
}

/** Each sheet is bought as a full-width rectangle, and trimmed to the outline on site. */
function addSheets(context: BuildContext, profile: Profile, zone: Polygon, underside: Surface): void {
  const { series, collector } = context;
  const lap = series.rules.sheetLapMm * MM;
  const coverWidth = profile.width - lap;
  if (coverWidth <= 0) throw new UnbuildableDesignError({ code: 'part-too-short', role: 'sheet' });

  const area = addOverhang(context, zone);
  const extent = getExtent(area, 'x');
  const count = Math.max(1, divideUp(getSize(extent) - lap, coverWidth));
  for (let index = 0; index < count; index++) {
    const min = extent.min + index * coverWidth;
    const xRange = { min, max: index === count - 1 ? extent.max : min + coverWidth };
    const panel = clipPolygon(area, 'x', xRange);
    collector.addPanel(profile, panel, underside, roundToMm(getSize(getExtent(panel, 'y'))));
  }
}

/** Flashing lies on the sheet along every wall, mitred where two walls meet. */
function addFlashing(context: BuildContext, profile: Profile, sheetTop: Surface): void {
  const { frame, collector, basisCounts } = context;
  const widths = frame.edges.map((edge) => (edge.isWall ? profile.width : 0));
  const pieces = frame.edges.flatMap((edge, index) => {
    if (!edge.isWall) return [];
    const band = createMitredBand(frame.outline, index, widths);
    const { min, max } = getClearRange(frame.outline, index, widths);
    const start = getCyclic(frame.edges, index - 1).isWall ? band.start : createSquareCut(min);
    const end = getCyclic(frame.edges, index + 1).isWall ? band.end : createSquareCut(max);
    return max > min ? splitEvenly({ ...band, start, end }, profile.maxLength) : [];
  });
  for (const piece of pieces) collector.addStrip(profile, piece, sheetTop.z, { slope: sheetTop.slope });
  basisCounts.push({ scope: profile.scope, basis: 'flashing', count: pieces.length });
}

/** Covers the frame with sheet that falls along the dividers, and returns the top of the roof. */
export function addSheetRoof(context: BuildContext, fields: DividedField[], scope: PartScope): Surface {
  const { design, series, frame } = context;
  const batten = getProfile(context, 'batten', scope);
  const sheet = getProfile(context, 'sheet', scope, design.sheetItemId);
  const slope = series.rules.sheetSlopePct * PERCENT;
  const lowY = getExtent(frame.outline, 'y').max;
  const underside = { z: frame.top + batten.height + removeRatioScale(lowY * slope), slope };

  const dividers = fields.flatMap((field) => field.dividers.map((divider) => divider.strip));
  addBattens(context, batten, dividers, underside);
  for (const zone of splitIntoZones(frame.outline, 'x')) addSheets(context, sheet, zone, underside);

  const sheetTop = { z: underside.z + sheet.height, slope };
  if (!frame.edges.some((edge) => edge.isWall)) return sheetTop;
  const flashing = getProfile(context, 'flashing', scope);
  addFlashing(context, flashing, sheetTop);
  return { z: sheetTop.z + flashing.height, slope };
}
