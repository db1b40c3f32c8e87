import type { Assembly } from '@pergola/engine';

import { MM_PER_METRE, ORIGIN, type Bounds, type SceneMesh, type SceneRow, type Vector3 } from '../../format';
import { MATERIALS } from '../materials';
import { createMesh, createRow, createSceneryMesh, moveRow, transformGeometry } from '../mesh';
import { buildBox } from '../shapes/box';
import { buildContactShadow } from '../shapes/contact-shadow';
import { buildShrub } from '../shapes/foliage';

const TERRACE = { margin: 1.6, thickness: 0.05, textureSize: 2.4 };
export const LAWN_LEVEL = -TERRACE.thickness;
const GROUND_RADIUS = 150;
const LAWN_TEXTURE_SIZE = 4;
const FOOT_PLATE = { margin: 0.015, height: 0.01 };
const PLINTH_HALF_WIDTH = 0.15;
const PLANTER = {
  distance: 0.85,
  halfWidth: 0.2,
  height: 0.42,
  inset: 0.3,
  shrubRadius: 0.27,
};
/** Two interleaved rows of one shrub, which hide its repetition. */
const SHRUB_ROWS = [0.33, 0.53].map((spacing, index) => ({
  spacing,
  row: createRow(transformGeometry(buildShrub(PLANTER.shrubRadius), { offset: ORIGIN, yawRad: index })),
}));

/** The paved floor and the ground around it. A post that ends above the floor stands on a plinth. */
export function buildTerrace({ min, max }: Bounds, postFeet: Vector3[], hasBackWall: boolean): SceneMesh[] {
  const { margin, thickness } = TERRACE;
  const floor = buildBox(
    [min[0] - margin, -2 * thickness, min[2] - (hasBackWall ? 0.1 : margin)],
    [max[0] + margin, 0, max[2] + margin],
    TERRACE,
  );
  const plinths = postFeet
    .filter(([, y]) => y > 0)
    .map(([x, y, z]) =>
      buildBox(
        [x - PLINTH_HALF_WIDTH, -thickness, z - PLINTH_HALF_WIDTH],
        [x + PLINTH_HALF_WIDTH, y, z + PLINTH_HALF_WIDTH],
        TERRACE,
      ),
    );
  const ground = buildBox([-GROUND_RADIUS, -1, -GROUND_RADIUS], [GROUND_RADIUS, -thickness, GROUND_RADIUS], {
    textureSize: LAWN_TEXTURE_SIZE,
  });
  const shadow = buildContactShadow(
    [min[0] - margin, -thickness, min[2] - (hasBackWall ? 0.1 : margin)],
    [max[0] + margin, 0, max[2] + margin],
    { blur: 0.25, strength: 0.5 },
  );
  return [
    createSceneryMesh(MATERIALS.paving, [floor, ...plinths]),
    createSceneryMesh(MATERIALS.lawn, [ground]),
    createSceneryMesh(MATERIALS.contactShadow, [shadow]),
  ].map((mesh) => ({ ...mesh, castsShadow: false }));
}

/** The plates of the foot brackets, which fill the gap between the floor and each post. */
export function buildFootPlates({ parts }: Assembly, postFeet: Vector3[]): SceneMesh[] {
  const section = parts.find(({ role }) => role === 'post')?.section;
  if (section === undefined) return [];
  const half = Math.max(section.widthMm, section.heightMm) / MM_PER_METRE / 2 + FOOT_PLATE.margin;
  const plate = buildBox([-half, -FOOT_PLATE.height, -half], [half, FOOT_PLATE.height, half]);
  return [
    createSceneryMesh(
      MATERIALS.millFinish,
      postFeet.map((offset) => transformGeometry(plate, { offset })),
    ),
  ];
}

/** A trough with a low hedge along the pergola's left side. */
export function buildPlanter({ min, max }: Bounds): SceneMesh[] {
  const { halfWidth, height } = PLANTER;
  const x = min[0] - PLANTER.distance;
  const back: Vector3 = [x - halfWidth, 0, min[2] + PLANTER.inset];
  const front: Vector3 = [x + halfWidth, height, max[2] + PLANTER.inset];
  const hedgeLength = front[2] - back[2] - 2 * halfWidth;
  const firstCentre: Vector3 = [x, height + halfWidth, back[2] + halfWidth];
  const shrubRows = SHRUB_ROWS.map(({ spacing, row }): SceneRow => {
    const gapCount = Math.ceil(hedgeLength / spacing);
    return { ...moveRow(row, firstCentre), count: gapCount + 1, step: [0, 0, hedgeLength / gapCount] };
  });
  return [
    createSceneryMesh(MATERIALS.darkMetal, [buildBox(back, front)]),
    createMesh(MATERIALS.foliage, shrubRows),
    createSceneryMesh(MATERIALS.contactShadow, [
      buildContactShadow(back, front, { blur: 0.4, strength: 0.8 }),
    ]),
  ];
}
