import {
  buildBox,
  buildShrub,
  createMaterial,
  createScene,
  createSceneryMesh,
  MATERIALS,
  transformGeometry,
} from '@pergola/scene/build';
import {
  addVectors,
  rotateAboutY,
  scaleVector,
  type ArPlacement,
  type Scene,
  type SceneMesh,
  type Vector3,
} from '@pergola/scene/format';

// The yard is in real metres. The house's wall stands on z = 0.

/** A tape measure of exactly 1000 mm. */
export const TAPE_ENDS: [Vector3, Vector3] = [
  [-0.5, 0, 3.4],
  [0.5, 0, 3.4],
];

const YARD_MESHES = [
  {
    ...createSceneryMesh(MATERIALS.lawn, [buildBox([-60, -1, -60], [60, -0.02, 60], { textureSize: 4 })]),
    castsShadow: false,
  },
  createSceneryMesh(MATERIALS.paving, [buildBox([-4.5, -0.1, -0.1], [4.5, 0, 5], { textureSize: 2.4 })]),
  createSceneryMesh(MATERIALS.plaster, [buildBox([-5, -0.1, -1], [5, 3.5, 0])]),
  createSceneryMesh(MATERIALS.glazing, [buildBox([-1.2, 0, -0.1], [1.2, 2.1, 0.02], { textureSize: 'fit' })]),
  createSceneryMesh(createMaterial('#F2C200'), [
    buildBox(addVectors(TAPE_ENDS[0], [0, 0, -0.04]), addVectors(TAPE_ENDS[1], [0, 0.01, 0.04])),
  ]),
  createSceneryMesh(
    MATERIALS.foliage,
    [-3.9, -3.2, 3.2, 3.9].map((x) =>
      transformGeometry(buildShrub(0.27), { offset: [x, 0.4, 0.6], scale: 1.7 }),
    ),
  ),
];

/** Converts a placement from session units, of which a real metre has `sessionScale`, to real metres. */
export function convertToYard(
  { anchor, lift, yawRad, scale }: ArPlacement,
  sessionScale: number,
): { offset: Vector3; yawRad: number; scale: number } {
  return {
    offset: scaleVector(addVectors(anchor, [0, lift * scale, 0]), 1 / sessionScale),
    yawRad,
    scale: scale / sessionScale,
  };
}

export function transformMeshes(
  meshes: SceneMesh[],
  transform: ReturnType<typeof convertToYard>,
): SceneMesh[] {
  return meshes.map((mesh) => ({
    ...mesh,
    rows: mesh.rows.map((row) => ({
      ...row,
      ...transformGeometry(row, transform),
      step: rotateAboutY(scaleVector(row.step, transform.scale), transform.yawRad),
    })),
  }));
}

export function buildYardScene(placedMeshes: SceneMesh[]): Scene {
  return createScene([...YARD_MESHES, ...placedMeshes]);
}
