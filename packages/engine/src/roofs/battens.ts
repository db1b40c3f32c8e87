import type { BuildContext } from '../assembly/build-context';
import { getLevel, type Surface } from '../assembly/part-collector';
import { getProfile, type Profile } from '../assembly/profiles';
import { splitOverSupports } from '../frame/joints';
import { createStripFitter, getRowRange } from '../geometry/convex';
import { divideDown, divideUp, floorToMm, MM, type Micrometres } from '../geometry/fixed-point';
import { getSize, POSITIVE_X, type Polygon, type Range } from '../geometry/polygon';
import { createSquareStrip, getLongRange, getShortRange, type Strip } from '../geometry/strip';
import { splitIntoZones } from '../geometry/zones';

/** A line along y on which a riser can stand. */
interface Carrier {
  x: Micrometres;
  yRange: Range;
}

interface RiserRow {
  x: Micrometres;
  count: number;
  stepX: Micrometres;
}

/** Evenly spaced square-cut battens. The batten on the edge of a wider zone serves its neighbour too. */
function fitBattens(zone: Polygon, width: Micrometres, spacing: Micrometres): Strip[] {
  const yRange = getRowRange(zone, spacing);
  const distance = getSize(yRange) - width;
  if (distance < width) return [];

  const gapCount = divideUp(distance, spacing);
  const pitch = divideDown(distance, gapCount);
  const isOpen = (sign: number): boolean =>
    zone.some((side) => side.edgeIndex === null && side.direction.x * sign > 0);
  const lastIndex = isOpen(-1) ? gapCount - 1 : gapCount;
  const fitStrip = createStripFitter(zone, 'y');
  const battens: Strip[] = [];
  for (let index = isOpen(1) ? 1 : 0; index <= lastIndex; index++) {
    const min = yRange.min + index * pitch;
    const strip = fitStrip(min, min + width);
    const xRange = getShortRange(strip);
    if (getSize(xRange) >= 3 * width) battens.push(createSquareStrip(strip.line, width, xRange));
  }
  return battens;
}

/** The x of each fixing: on the frame at both ends, and on every carrier between. */
function listSupports(batten: Strip, carriers: Carrier[], riserWidth: Micrometres): Micrometres[] {
  const y = batten.line.start.y + batten.width / 2;
  const first = batten.start.near + riserWidth / 2;
  const last = batten.end.near - riserWidth / 2;
  const supports = [first];
  let previous = first;
  for (const { x, yRange } of carriers) {
    if (y < yRange.min || y > yRange.max || x < previous + riserWidth || x > last - riserWidth) continue;
    supports.push(x);
    previous = x;
  }
  supports.push(last);
  return supports;
}

function groupEvenlySpaced(supports: Micrometres[]): RiserRow[] {
  const rows: RiserRow[] = [];
  for (const x of supports) {
    const row = rows[rows.length - 1];
    if (row?.count === 1) row.stepX = x - row.x;
    if (row !== undefined && x === row.x + row.count * row.stepX) row.count++;
    else rows.push({ x, count: 1, stepX: 0 });
  }
  return rows;
}

/** Each member along y carries risers up to the far face of the beams at its ends. */
function listCarriers({ frame, roof }: BuildContext, dividers: Strip[]): Carrier[] {
  const beamWidth = Math.max(...roof.beams.map((beam) => beam.profile.width));
  const zoneBeams = frame.beams.slice(frame.edges.length).map((beam) => beam.strip);
  return [...dividers, ...zoneBeams]
    .map((strip) => {
      const { min, max } = getLongRange(strip);
      const { x, y } = strip.line.start;
      return { x: x - strip.width / 2, yRange: { min: y + min - beamWidth, max: y + max + beamWidth } };
    })
    .sort((first, second) => first.x - second.x);
}

/** The frame stays level, and risers lift each batten to the underside of the sloping sheet. */
export function addBattens(
  context: BuildContext,
  batten: Profile,
  dividers: Strip[],
  underside: Surface,
): void {
  const { series, frame, collector, basisCounts } = context;
  const { scope } = batten;
  const riser = getProfile(context, 'riser', scope);
  const carriers = listCarriers(context, dividers);
  const strips = splitIntoZones(frame.outline, 'y').flatMap((zone) =>
    fitBattens(zone, batten.width, series.rules.battenSpacingMm * MM),
  );

  let supportCount = 0;
  let totalLength = 0;
  for (const strip of strips) {
    const supports = listSupports(strip, carriers, riser.width);
    const y = strip.line.start.y + strip.width / 2;
    const rise = floorToMm(getLevel(underside, y + strip.width / 2) - batten.height - frame.top) * MM;
    // A shorter riser cannot be sawn; the sheet flexes by that much.
    const hasRisers = 2 * rise >= riser.width;
    const bottom = hasRisers ? frame.top + rise : frame.top;
    for (const piece of splitOverSupports(strip, supports.slice(1, -1), batten.maxLength)) {
      collector.addStrip(batten, piece, bottom);
    }
    for (const row of hasRisers ? groupEvenlySpaced(supports) : []) {
      const centre = { x: row.x, y };
      collector.addUpright(riser, { centre, direction: POSITIVE_X }, frame.top, bottom, row);
    }
    supportCount += supports.length;
    totalLength += strip.end.near - strip.start.near;
  }

  const fixingCount = divideUp(totalLength, series.rules.sheetFixingSpacingMm * MM) + strips.length;
  basisCounts.push(
    { scope, basis: 'batten-fixing', count: supportCount },
    { scope, basis: 'sheet-fixing', count: fixingCount },
  );
}
