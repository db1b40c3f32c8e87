import type { Point2 } from '@pergola/engine';

import type { Contour, Rect, Size } from './drawing';
import { getDotProduct, getNormal, getUnitVector, movePoint } from './vector';

export function createLine(...points: Point2[]): Contour {
  return { points, isClosed: false };
}

export function createPolygon(points: Point2[]): Contour {
  return { points, isClosed: true };
}

/** The corners of a box whose width runs along the unit vector `direction`. */
export function getBoxCorners(centre: Point2, size: Size, direction: Point2 = { x: 1, y: 0 }): Point2[] {
  const normal = getNormal(direction);
  const start = movePoint(centre, direction, -size.width / 2);
  const end = movePoint(centre, direction, size.width / 2);
  return [
    movePoint(start, normal, size.height / 2),
    movePoint(end, normal, size.height / 2),
    movePoint(end, normal, -size.height / 2),
    movePoint(start, normal, -size.height / 2),
  ];
}

/** The range that `points` cover along `axis`. */
export function getExtent(points: Point2[], axis: Point2): { min: number; max: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const point of points) {
    const position = getDotProduct(point, axis);
    if (position < min) min = position;
    if (position > max) max = position;
  }
  return { min, max };
}

export function getBounds(points: Point2[]): Rect {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    if (x < min.x) min.x = x;
    if (x > max.x) max.x = x;
    if (y < min.y) min.y = y;
    if (y > max.y) max.y = y;
  }
  return { x: min.x, y: min.y, width: max.x - min.x, height: max.y - min.y };
}

/** A convex polygon or a line segment, with its bounds for a quick first test. */
export interface ConvexArea {
  points: Point2[];
  bounds: Rect;
}

export function createConvexArea(points: Point2[]): ConvexArea {
  return { points, bounds: getBounds(points) };
}

function hasSeparatingEdge(polygon: Point2[], other: Point2[]): boolean {
  return polygon.some((point, index) => {
    const axis = getNormal(getUnitVector(polygon.at(index - 1) ?? point, point));
    const extent = getExtent(polygon, axis);
    const otherExtent = getExtent(other, axis);
    return extent.max <= otherExtent.min || otherExtent.max <= extent.min;
  });
}

/** The separating axis test. Areas that only touch do not overlap. */
export function areOverlapping(first: ConvexArea, second: ConvexArea): boolean {
  const { bounds: a } = first;
  const { bounds: b } = second;
  if (a.x >= b.x + b.width || b.x >= a.x + a.width || a.y >= b.y + b.height || b.y >= a.y + a.height) {
    return false;
  }
  return !hasSeparatingEdge(first.points, second.points) && !hasSeparatingEdge(second.points, first.points);
}

// Cross products below this are rounding noise between collinear points.
const COLLINEAR_TOLERANCE = 1e-6;

function isConvexTurn(from: Point2 | undefined, via: Point2 | undefined, to: Point2): boolean {
  if (from === undefined || via === undefined) return true;
  return (via.x - from.x) * (to.y - from.y) - (via.y - from.y) * (to.x - from.x) > COLLINEAR_TOLERANCE;
}

function getHalfHull(sortedPoints: Point2[]): Point2[] {
  const hull: Point2[] = [];
  for (const point of sortedPoints) {
    while (!isConvexTurn(hull.at(-2), hull.at(-1), point)) hull.pop();
    hull.push(point);
  }
  return hull.slice(0, -1);
}

/** Andrew's monotone chain. Points are snapped to a fine grid first, so that rounding noise cannot reorder them. */
export function getConvexHull(points: Point2[]): Point2[] {
  const sortedPoints = points
    .map(({ x, y }) => ({ x: Math.round(x * 1e4) / 1e4, y: Math.round(y * 1e4) / 1e4 }))
    .sort((first, second) => first.x - second.x || first.y - second.y);
  return [...getHalfHull(sortedPoints), ...getHalfHull(sortedPoints.reverse())];
}
