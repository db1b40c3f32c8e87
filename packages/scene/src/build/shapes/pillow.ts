import { normalizeVector, type Geometry, type Vector3 } from '../../format';
import { createEmptyGeometry } from '../mesh';

const GRID = [-1, -0.8, -0.35, 0.35, 0.8, 1];

/** A square pillow around the origin that faces +Z, and leans back by `lean` for each unit of height. */
export function buildPillow(halfSize: number, halfThickness: number, lean: number): Geometry {
  const geometry = createEmptyGeometry();
  for (const side of [1, -1]) {
    for (const [row, v] of GRID.entries()) {
      for (const [column, gridU] of GRID.entries()) {
        const u = side * gridU;
        const [uFullness, vFullness] = [1 - u * u, 1 - v * v];
        // The filling pulls the middle of each seam inward.
        const x = halfSize * u * (1 - 0.08 * vFullness);
        const y = halfSize * v * (1 - 0.08 * uFullness);
        const normal: Vector3 = [u ** 3, v ** 3 + side * lean, side * 0.9];
        const index = geometry.positions.length / 3;
        geometry.positions.push(x, y, side * halfThickness * Math.sqrt(uFullness * vFullness) - lean * y);
        geometry.normals.push(...normalizeVector(normal));
        geometry.uvs.push(x, y);
        const below = index - GRID.length;
        if (row > 0 && column > 0)
          geometry.indices.push(below - 1, below, index, below - 1, index, index - 1);
      }
    }
  }
  return geometry;
}
