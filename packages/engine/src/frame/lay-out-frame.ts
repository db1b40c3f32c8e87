import { getProfile, type DesignContext, type Profile } from '../assembly/profiles';
import { clipPolygon, fitStrip } from '../geometry/convex';
import { createMitredBand, insetPolygon } from '../geometry/corners';
import { MM, roundToMm, type Micrometres } from '../geometry/fixed-point';
import { getCyclic, getExtent, getPointAt, getSize, type Polygon } from '../geometry/polygon';
import { getShortRange, type Strip } from '../geometry/strip';
import { splitIntoZones } from '../geometry/zones';
import type { Edge, PartRole } from '../model/assembly';
import { buildFootprint, createImpossibleOutlineError, type Footprint } from '../outline/build-footprint';

/** A beam before it is jointed. Posts stand at offsets from 0 to `length` along `strip.line`. */
export interface Beam {
  profile: Profile;
  strip: Strip;
  length: Micrometres;
  isWall: boolean;
}

/** A convex clear area between beams. */
export interface Zone {
  polygon: Polygon;
  /** Its size in x including the beams on both sides. */
  outsideWidth: Micrometres;
}

/** The beams that the outline alone decides. */
export interface Frame extends Footprint {
  /** All beams and dividers are flush at this level. */
  top: Micrometres;
  /** One for each edge, then those that continue the frame from an inside corner. */
  beams: Beam[];
  zones: Zone[];
}

export function runsAlongWidth(edge: Edge): boolean {
  return edge.side === 'front' || edge.side === 'back';
}

function getBeamRole(edge: Edge): PartRole {
  if (edge.isWall) return 'wall-beam';
  return runsAlongWidth(edge) ? 'front-beam' : 'side-beam';
}

/** Moves the origin of the strip's line to the start of the beam. */
export function createCrossBeam(profile: Profile, strip: Strip): Beam {
  const { line, width, start, end } = strip;
  const { min, max } = getShortRange(strip);
  return {
    profile,
    strip: {
      line: { start: getPointAt(line, min, 0), direction: line.direction },
      width,
      start: { near: start.near - min, far: start.far - min },
      end: { near: end.near - min, far: end.far - min },
    },
    length: max - min,
    isWall: false,
  };
}

/** Closes each open side of a zone with a beam. */
function encloseZone(
  context: DesignContext,
  polygon: Polygon,
  edgeWidths: Micrometres[],
): { zone: Zone; beams: Beam[] } {
  const clearRange = getExtent(polygon, 'x');
  const beams: Beam[] = [];
  let outsideWidth = getSize(clearRange);
  for (const { start, direction, edgeIndex } of polygon.filter((side) => side.direction.x === 0)) {
    if (edgeIndex !== null) {
      outsideWidth += getCyclic(edgeWidths, edgeIndex);
      continue;
    }
    const profile = getProfile(context, 'cross-beam');
    if (getSize(clearRange) <= profile.width) throw createImpossibleOutlineError(context.design);
    const isLeftSide = direction.y < 0;
    const min = isLeftSide ? start.x : start.x - profile.width;
    beams.push(createCrossBeam(profile, fitStrip(polygon, 'x', { min, max: min + profile.width })));
    if (isLeftSide) clearRange.min += profile.width;
    else clearRange.max -= profile.width;
  }
  return { zone: { polygon: clipPolygon(polygon, 'x', clearRange), outsideWidth }, beams };
}

export function layOutFrame(context: DesignContext): Frame {
  const footprint = buildFootprint(context.design);
  const { edges, outline } = footprint;
  const profiles = edges.map((edge) => getProfile(context, getBeamRole(edge)));
  const widths = profiles.map((profile) => profile.width);
  const beams = edges.map((edge, index) => ({
    profile: getCyclic(profiles, index),
    strip: createMitredBand(outline, index, widths),
    length: edge.lengthMm * MM,
    isWall: edge.isWall,
  }));
  if (beams.some((beam) => getSize(getShortRange(beam.strip)) < beam.profile.width)) {
    throw createImpossibleOutlineError(context.design);
  }

  const top = context.design.heightMm * MM + getProfile(context, 'front-beam').height;
  const clearArea = insetPolygon(outline, widths);
  if (outline.length === 4) {
    const zone = { polygon: clearArea, outsideWidth: roundToMm(getSize(getExtent(outline, 'x'))) * MM };
    return { ...footprint, top, beams, zones: [zone] };
  }
  const enclosed = splitIntoZones(clearArea, 'x').map((polygon) => encloseZone(context, polygon, widths));
  return {
    ...footprint,
    top,
    beams: [...beams, ...enclosed.flatMap((result) => result.beams)],
    zones: enclosed.map((result) => result.zone),
  };
}
