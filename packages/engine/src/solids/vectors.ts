// Floating-point vectors for drawing. Nothing here feeds a length or a price.
import type { Point3 } from '../model/geometry';

export function addScaled(point: Point3, vector: Point3, factor: number): Point3 {
  return { x: point.x + vector.x * factor, y: point.y + vector.y * factor, z: point.z + vector.z * factor };
}

export function getDotProduct(first: Point3, second: Point3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getCrossProduct(first: Point3, second: Point3): Point3 {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function normalizeVector(vector: Point3): Point3 {
  const length = Math.sqrt(getDotProduct(vector, vector));
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}
