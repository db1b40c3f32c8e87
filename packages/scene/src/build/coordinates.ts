import type { Assembly, Point2 } from '@pergola/engine';

import { MM_PER_METRE, subtractVectors, type Vector3 } from '../format';

export function convertToMetres({ x, y, z = 0 }: Point2 & { z?: number }): Vector3 {
  return [x / MM_PER_METRE, z / MM_PER_METRE, y / MM_PER_METRE];
}

/** Converts a point of the assembly to the scene. */
export type PointConverter = (point: Point2 & { z?: number }) => Vector3;

/**
 * The scene's origin is the point that a tap places in AR: the middle of the first wall's foot or, with no
 * wall, the middle of the floor.
 */
export function createPointConverter({ edges }: Assembly): PointConverter {
  const wall = edges.find((edge) => edge.isWall);
  const corners = wall ? [wall.start, wall.end] : edges.map((edge) => edge.start);
  const getMiddle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const origin = convertToMetres({
    x: getMiddle(corners.map(({ x }) => x)),
    y: getMiddle(corners.map(({ y }) => y)),
  });
  return (point) => subtractVectors(convertToMetres(point), origin);
}
