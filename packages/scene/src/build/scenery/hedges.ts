import {
  addVectors,
  getDistance,
  ORIGIN,
  rotateAboutY,
  type Bounds,
  type SceneMesh,
  type Vector3,
} from '../../format';
import { MATERIALS } from '../materials';
import { createMesh, createRow, createSceneryMesh, moveRow, transformGeometry } from '../mesh';
import { buildBox } from '../shapes/box';
import { buildContactShadow } from '../shapes/contact-shadow';
import { buildShrub } from '../shapes/foliage';
import { LAWN_LEVEL } from './terrace';

const HEDGE = { height: 1.9, thickness: 0.5, textureSize: 2.6, radius: 0 };
/** Metres from the pergola. */
const GARDEN = { back: 3.4, side: 5, front: 5.5 };
/** Two interleaved rows of one sprig, which break the straight line of a hedge's top. */
const SPRIG_ROWS = [0.23, 0.37].map((spacing, index) => ({
  spacing,
  row: createRow(
    transformGeometry(buildShrub(0.15 + 0.08 * index, 26), { offset: ORIGIN, yawRad: 2 * index }),
  ),
}));

/** A hedge that faces the right of its direction when seen from above, and is hidden from behind. */
function buildHedge(start: Vector3, end: Vector3): SceneMesh[] {
  const length = getDistance(start, end);
  const transform = { offset: start, yawRad: Math.atan2(start[2] - end[2], end[0] - start[0]) };
  const face = { point: start, normal: rotateAboutY([0, 0, 1], transform.yawRad) };
  const min: Vector3 = [0, 0, -HEDGE.thickness];
  const max: Vector3 = [length, HEDGE.height, 0];
  const shadow = buildContactShadow(min, max, { blur: 1.3, strength: 1 });
  const sprigRows = SPRIG_ROWS.map(({ spacing, row }) => ({
    ...moveRow(row, addVectors(start, [0, HEDGE.height - 0.03, 0])),
    count: Math.ceil(length / spacing),
    step: rotateAboutY([spacing, 0, 0], transform.yawRad),
  }));
  return [
    createSceneryMesh(MATERIALS.hedge, [transformGeometry(buildBox(min, max, HEDGE), transform)], face),
    createMesh(MATERIALS.foliage, sprigRows, face),
    createSceneryMesh(MATERIALS.contactShadow, [transformGeometry(shadow, transform)], face),
  ];
}

/** Encloses the garden. Hedges cast no shadow, so they do not affect a shade study. */
export function buildHedges({ min, max }: Bounds): SceneMesh[] {
  const [left, right] = [min[0] - GARDEN.side, max[0] + GARDEN.side];
  const [back, front] = [min[2] - GARDEN.back, max[2] + GARDEN.front];
  return [
    ...buildHedge([left, LAWN_LEVEL, front], [left, LAWN_LEVEL, back]),
    ...buildHedge([left, LAWN_LEVEL, back], [right, LAWN_LEVEL, back]),
    ...buildHedge([right, LAWN_LEVEL, back], [right, LAWN_LEVEL, front]),
    ...buildHedge([right, LAWN_LEVEL, front], [left, LAWN_LEVEL, front]),
  ].map((mesh) => ({ ...mesh, castsShadow: false }));
}
