// Operations on convex polygons.
import { removeRatioScale, type Micrometres, type Ratio } from './fixed-point';
import {
  createDirection,
  getExtent,
  POSITIVE_X,
  POSITIVE_Y,
  type Axis,
  type Polygon,
  type Range,
  type Side,
  type Vertex,
} from './polygon';
import type { Strip } from './strip';

/** The other coordinate of the point on `side` whose `axis` coordinate is `position`. */
function getCrossing({ start, direction }: Side, axis: Axis, position: Micrometres): Micrometres {
  if (axis === 'x') return start.y + removeRatioScale((position - start.x) * direction.yPerX);
  return start.x + removeRatioScale((position - start.y) * direction.xPerY);
}

/** A side, seen along one axis: it spans `min` to `max`, and has the other coordinate `value` at `origin`. */
interface Boundary extends Range {
  origin: Micrometres;
  value: Micrometres;
  slope: Ratio;
}

function getBoundaryValue(boundaries: Boundary[], position: Micrometres): Micrometres {
  // The hottest loop of a skewed roof; an interpreter runs for-of several times slower.
  for (let index = 0; index < boundaries.length; index++) {
    const { min, max, origin, value, slope } = boundaries[index] as Boundary;
    if (position < min || position > max) continue;
    return slope === 0 ? value : value + removeRatioScale((position - origin) * slope);
  }
  throw new RangeError(`position ${position} is outside the polygon`);
}

/** Prepares `fitStrip` for many pieces in one polygon. A piece's width runs from `min` to `max`. */
export function createStripFitter(
  polygon: Polygon,
  axis: Axis,
): (min: Micrometres, max: Micrometres) => Strip {
  const starts: Boundary[] = [];
  const ends: Boundary[] = [];
  const isX = axis === 'x';
  polygon.forEach(({ start, end, direction }) => {
    const origin = isX ? start.x : start.y;
    const target = isX ? end.x : end.y;
    if (origin === target) return;
    const isAscending = origin < target;
    (isAscending === isX ? starts : ends).push({
      min: isAscending ? origin : target,
      max: isAscending ? target : origin,
      origin,
      value: isX ? start.y : start.x,
      slope: isX ? direction.yPerX : direction.xPerY,
    });
  });

  return (min, max) => {
    const near = isX ? max : min;
    const far = isX ? min : max;
    const origin = isX ? { x: max, y: 0 } : { x: 0, y: min };
    const line = { start: origin, direction: isX ? POSITIVE_Y : POSITIVE_X };
    const start = { near: getBoundaryValue(starts, near), far: getBoundaryValue(starts, far) };
    const end = { near: getBoundaryValue(ends, near), far: getBoundaryValue(ends, far) };
    return { line, width: max - min, start, end };
  };
}

/** The longest piece inside the polygon whose width covers `range` of `axis`. It runs along the other axis. */
export function fitStrip(polygon: Polygon, axis: Axis, { min, max }: Range): Strip {
  return createStripFitter(polygon, axis)(min, max);
}

function createSide(start: Vertex, end: Vertex): Side {
  return { start, end, direction: createDirection(start, end), edgeIndex: null };
}

/** Keeps the part above `limit` when `sign` is 1, and the part below it when `sign` is -1. */
function clipAtLimit(polygon: Polygon, axis: Axis, limit: Micrometres, sign: 1 | -1): Polygon {
  const sides: Side[] = [];
  let entry: Vertex | undefined;
  let exit: Vertex | undefined;
  let exitIndex = 0;
  for (const side of polygon) {
    const { start, end, direction, edgeIndex } = side;
    const keepsStart = ((axis === 'x' ? start.x : start.y) - limit) * sign > 0;
    const keepsEnd = ((axis === 'x' ? end.x : end.y) - limit) * sign > 0;
    if (keepsStart && keepsEnd) sides.push(side);
    if (keepsStart === keepsEnd) continue;

    const crossing = getCrossing(side, axis, limit);
    const point = axis === 'x' ? { x: limit, y: crossing } : { x: crossing, y: limit };
    if (keepsStart) {
      exit = point;
      exitIndex = sides.push({ start, end: point, direction, edgeIndex });
    } else {
      entry = point;
      sides.push({ start: point, end, direction, edgeIndex });
    }
  }
  if (exit && entry) sides.splice(exitIndex, 0, createSide(exit, entry));
  return sides;
}

/** The part of the polygon within `range` of `axis`. */
export function clipPolygon(polygon: Polygon, axis: Axis, range: Range): Polygon {
  const extent = getExtent(polygon, axis);
  const clipped = range.min > extent.min ? clipAtLimit(polygon, axis, range.min, 1) : polygon;
  return range.max < extent.max ? clipAtLimit(clipped, axis, range.max, -1) : clipped;
}

/**
 * The y range for rows of pieces that run along x. A side that follows x and spans less than `minRise` in y
 * bounds the range, because a piece that ended on it would be a sliver.
 */
export function getRowRange(polygon: Polygon, minRise: Micrometres): Range {
  const range = getExtent(polygon, 'y');
  for (const { start, end } of polygon) {
    const rise = Math.abs(end.y - start.y);
    if (rise >= minRise || rise >= Math.abs(end.x - start.x)) continue;
    if (end.x > start.x) range.min = Math.max(range.min, start.y, end.y);
    else range.max = Math.min(range.max, start.y, end.y);
  }
  return range;
}

export function createRectangle(x: Range, y: Range): Polygon {
  const backLeft = { x: x.min, y: y.min };
  const backRight = { x: x.max, y: y.min };
  const frontRight = { x: x.max, y: y.max };
  const frontLeft = { x: x.min, y: y.max };
  return [
    createSide(backLeft, backRight),
    createSide(backRight, frontRight),
    createSide(frontRight, frontLeft),
    createSide(frontLeft, backLeft),
  ];
}
