import {
  addVectors,
  mapVectors,
  readVector,
  scaleVector,
  type ProfileHit,
  type Scene,
  type SceneMesh,
  type SceneRow,
} from '../format';
import { MATERIALS } from './materials';
import { createSceneryMesh } from './mesh';

/** How far the highlight stands off the piece, so that the two do not share a depth. */
const SHELL_THICKNESS = 0.003;

export function findHitRow({ meshes }: Scene, { meshIndex, rowIndex }: ProfileHit): SceneRow | undefined {
  return meshes[meshIndex]?.rows[rowIndex];
}

/** A shell in the accent colour around one piece of a row. */
export function buildHighlight(row: SceneRow, pieceIndex: number): SceneMesh {
  const shift = scaleVector(row.step, pieceIndex);
  const positions = mapVectors(row.positions, (position, index) =>
    addVectors(addVectors(position, shift), scaleVector(readVector(row.normals, index), SHELL_THICKNESS)),
  );
  return { ...createSceneryMesh(MATERIALS.accent, [{ ...row, positions }]), castsShadow: false };
}
