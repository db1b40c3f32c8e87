import type { Point2 } from '@pergola/engine';

export function scalePoint(point: Point2, factor: number): Point2 {
  return { x: point.x * factor, y: point.y * factor };
}

export function movePoint(point: Point2, direction: Point2, distance: number): Point2 {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function interpolatePoint(start: Point2, end: Point2, fraction: number): Point2 {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDotProduct(first: Point2, second: Point2): number {
  return first.x * second.x + first.y * second.y;
}

export function getDistance(start: Point2, end: Point2): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** The unit vector from `start` to `end`; the x axis when they coincide. */
export function getUnitVector(start: Point2, end: Point2): Point2 {
  const distance = getDistance(start, end);
  return distance === 0
    ? { x: 1, y: 0 }
    : { x: (end.x - start.x) / distance, y: (end.y - start.y) / distance };
}

/** A quarter turn anticlockwise on the page: the outward normal of an edge of a clockwise outline. */
export function getNormal(direction: Point2): Point2 {
  return { x: direction.y, y: -direction.x };
}
