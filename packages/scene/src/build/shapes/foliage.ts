import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Geometry,
  type Vector3,
} from '../../format';
import { createEmptyGeometry } from '../mesh';

const LEAF_COUNT = 260;
const LEAF_SIZE = { halfLength: 0.042, halfWidth: 0.022 };

/** A repeatable value from 0 to 1 for each `index`, so that scenery does not flicker between edits. */
export function getPseudoRandom(index: number): number {
  return Math.abs(Math.sin(index + 1) * 43_758.5453) % 1;
}

function getRandomDirection(index: number): Vector3 {
  return normalizeVector([0, 1, 2].map((axis) => getPseudoRandom(index * 3 + axis) - 0.5) as Vector3);
}

/** A shrub around the origin: a ball of two-sided leaves. */
export function buildShrub(radius: number, leafCount = LEAF_COUNT): Geometry {
  const geometry = createEmptyGeometry();
  for (let index = 0; index < leafCount; index++) {
    const outward = getRandomDirection(index * 3);
    const centre = scaleVector(outward, radius * (0.45 + 0.65 * getPseudoRandom(-index)));
    const normal = normalizeVector(addVectors(outward, scaleVector(getRandomDirection(index * 3 + 1), 0.9)));
    const along = normalizeVector(getCrossProduct(normal, getRandomDirection(index * 3 + 2)));
    const tip = scaleVector(along, LEAF_SIZE.halfLength);
    const side = scaleVector(getCrossProduct(normal, along), LEAF_SIZE.halfWidth);
    for (const position of [
      addVectors(centre, tip),
      addVectors(centre, side),
      subtractVectors(centre, tip),
      subtractVectors(centre, side),
    ]) {
      geometry.positions.push(...position);
      geometry.normals.push(...normal);
      geometry.uvs.push(0, 0);
    }
    geometry.indices.push(...[0, 1, 2, 0, 2, 3, 0, 2, 1, 0, 3, 2].map((corner) => index * 4 + corner));
  }
  return geometry;
}
