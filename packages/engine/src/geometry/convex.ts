// Operations on convex polygons.
import { removeRatioScale, type Micrometres } from './fixed-point';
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

/** The range of the other coordinate where `axis` equals `position`, which must be within the polygon. */
function getChord(polygon: Polygon, axis: Axis, position: Micrometres): Range {
  let min = Infinity;
  let max = -Infinity;
  for (const side of polygon) {
    const from = axis === 'x' ? side.start.x : side.start.y;
    const to = axis === 'x' ? side.end.x : side.end.y;
    if (from === to || (from < position && to < position) || (from > position && to > position)) continue;
    const crossing = getCrossing(side, axis, position);
    if (crossing < min) min = crossing;
    if (crossing > max) max = crossing;
  }
  return { min, max };
}

/** The longest piece inside the polygon whose width covers `range` of `axis`. It runs along the other axis. */
export function fitStrip(polygon: Polygon, axis: Axis, range: Range): Strip {
  const near = getChord(polygon, axis, axis === 'x' ? range.max : range.min);
  const far = getChord(polygon, axis, axis === 'x' ? range.min : range.max);
  return {
    line:
      axis === 'x'
        ? { start: { x: range.max, y: 0 }, direction: POSITIVE_Y }
        : { start: { x: 0, y: range.min }, direction: POSITIVE_X },
    width: range.max - range.min,
    start: { near: near.min, far: far.min },
    end: { near: near.max, far: far.max },
  };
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
    const keepsStart = (start[axis] - limit) * sign > 0;
    const keepsEnd = (end[axis] - limit) * sign > 0;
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
