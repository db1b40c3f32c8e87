import { UP, type Geometry, type Vector3 } from '../../format';
import { createEmptyGeometry } from '../mesh';

/** Clear of the floor by more than the depth buffer's resolution. */
const HEIGHT_ABOVE_FLOOR = 0.003;
const GRID_SIZE = 4;

/**
 * The skylight that an object keeps off the floor: a rectangle at the height of `min`, whose edge fades out over
 * `blur`. It is ordinary geometry, so every viewer shows it without computing ambient occlusion.
 */
export function buildContactShadow(
  min: Vector3,
  max: Vector3,
  { blur, strength }: { blur: number; strength: number },
): Geometry {
  const xValues = [min[0] - blur, min[0], max[0], max[0] + blur];
  const zValues = [min[2] - blur, min[2], max[2], max[2] + blur];
  // The texture darkens quadratically from its edge at u = 0 to its centre at u = 0.5.
  const innerU = Math.sqrt(strength) / 2;
  const isInner = (index: number): boolean => index > 0 && index < GRID_SIZE - 1;

  const geometry = createEmptyGeometry();
  for (const [row, z] of zValues.entries()) {
    for (const [column, x] of xValues.entries()) {
      geometry.positions.push(x, min[1] + HEIGHT_ABOVE_FLOOR, z);
      geometry.normals.push(...UP);
      geometry.uvs.push(isInner(row) && isInner(column) ? innerU : 0, 0.5);
      if (row === 0 || column === 0) continue;
      const frontRight = row * GRID_SIZE + column;
      const [frontLeft, backRight, backLeft] = [
        frontRight - 1,
        frontRight - GRID_SIZE,
        frontRight - GRID_SIZE - 1,
      ];
      // Each corner cell is split across its outer vertex, which cuts the shadow's corner off.
      if (row === column)
        geometry.indices.push(backLeft, frontLeft, backRight, backRight, frontLeft, frontRight);
      else geometry.indices.push(backLeft, frontLeft, frontRight, backLeft, frontRight, backRight);
    }
  }
  return geometry;
}
