import {
  BufferAttribute,
  BufferGeometry,
  FrontSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  Vector3,
  type Raycaster,
} from 'three';

import type { ProfileHit, SceneMesh } from '../format';
import { mergeRows } from '../format/merge-rows';
import type { MaterialCache } from './material-cache';

/** A hidden wall draws nothing, but still casts its shadow. */
const HIDDEN_MATERIAL = new MeshBasicMaterial({
  colorWrite: false,
  depthWrite: false,
  shadowSide: FrontSide,
});

export interface MeshLayer {
  group: Group;
  /** Replaces the meshes, and frees the buffers of those that are gone. */
  setMeshes(meshes: SceneMesh[]): void;
  updateVisibility(cameraPosition: Vector3): void;
  pickProfile(raycaster: Raycaster): ProfileHit | null;
}

function createGeometry({ rows }: SceneMesh): BufferGeometry {
  const { positions, normals, uvs, indices } = mergeRows(rows);
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('uv', new BufferAttribute(uvs, 2))
    .setIndex(new BufferAttribute(indices, 1));
}

function findPiece({ rows }: SceneMesh, meshIndex: number, triangleIndex: number): ProfileHit | null {
  let remainingCount = triangleIndex;
  for (const [rowIndex, { code, count, indices }] of rows.entries()) {
    const triangleCount = indices.length / 3;
    const pieceIndex = Math.floor(remainingCount / triangleCount);
    if (pieceIndex < count) return code === null ? null : { code, meshIndex, rowIndex, pieceIndex };
    remainingCount -= triangleCount * count;
  }
  return null;
}

export function createMeshLayer(materials: MaterialCache): MeshLayer {
  const group = new Group();
  let entries: { source: SceneMesh; mesh: Mesh }[] = [];

  return {
    group,

    setMeshes(meshes) {
      for (const { mesh } of entries) mesh.geometry.dispose();
      group.clear();
      entries = meshes.map((source, index) => {
        const mesh = new Mesh(createGeometry(source), materials.getMaterial(source.material));
        mesh.castShadow = source.castsShadow;
        mesh.receiveShadow = true;
        // Contact shadows lie on opaque surfaces, so every other translucent mesh is in front of them.
        mesh.renderOrder = source.material.opacityTexture === null ? index : -1;
        group.add(mesh);
        return { source, mesh };
      });
    },

    updateVisibility(cameraPosition) {
      for (const { source, mesh } of entries) {
        if (source.hiddenBehind === null) continue;
        const { point, normal } = source.hiddenBehind;
        const isBehind = new Vector3(...point).sub(cameraPosition).dot(new Vector3(...normal)) > 0;
        mesh.visible = !isBehind || source.castsShadow;
        mesh.material = isBehind ? HIDDEN_MATERIAL : materials.getMaterial(source.material);
      }
    },

    pickProfile(raycaster) {
      const profileEntries = entries.filter(({ source }) => source.rows.some((row) => row.code !== null));
      const [intersection] = raycaster.intersectObjects(profileEntries.map(({ mesh }) => mesh));
      const entry = entries.find(({ mesh }) => mesh === intersection?.object);
      if (entry === undefined) return null;
      return findPiece(entry.source, entries.indexOf(entry), intersection?.faceIndex ?? 0);
    },
  };
}
