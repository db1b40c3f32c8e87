import { Document, WebIO, type Accessor, type GLTF } from '@gltf-transform/core';

import type { Scene } from '../format';
import { mergeRows, type VertexBuffers } from '../format/merge-rows';
import { getLinearColor, readColorTextures } from './convert-material';

export const GLB_CONTENT_TYPE = 'model/gltf-binary';

/** A binary glTF in metres, with no extensions, as Scene Viewer requires. */
export function exportGlb(scene: Scene): Promise<Uint8Array> {
  const document = new Document();
  const buffer = document.createBuffer();
  const textures = new Map(
    [...readColorTextures(scene)].map(([name, image]) => [
      name,
      document.createTexture(name).setImage(image).setMimeType('image/jpeg'),
    ]),
  );

  function createAccessor(type: GLTF.AccessorType, array: VertexBuffers[keyof VertexBuffers]): Accessor {
    return document.createAccessor().setType(type).setArray(array).setBuffer(buffer);
  }

  const mesh = document.createMesh('Pergola');
  for (const { material, rows } of scene.meshes) {
    const { positions, normals, uvs, indices } = mergeRows(rows);
    const gltfMaterial = document
      .createMaterial()
      .setBaseColorFactor([...getLinearColor(material.color), material.opacity])
      .setMetallicFactor(material.metalness)
      .setRoughnessFactor(material.roughness)
      .setAlphaMode(material.opacity < 1 ? 'BLEND' : 'OPAQUE');
    const primitive = document
      .createPrimitive()
      .setMaterial(gltfMaterial)
      .setAttribute('POSITION', createAccessor('VEC3', positions))
      .setAttribute('NORMAL', createAccessor('VEC3', normals))
      .setIndices(createAccessor('SCALAR', indices));
    if (material.colorTexture !== null) {
      gltfMaterial.setBaseColorTexture(textures.get(material.colorTexture) ?? null);
      primitive.setAttribute('TEXCOORD_0', createAccessor('VEC2', uvs));
    }
    mesh.addPrimitive(primitive);
  }

  const node = document.createNode('Pergola').setMesh(mesh);
  document.getRoot().setDefaultScene(document.createScene().addChild(node));
  return new WebIO().writeBinary(document);
}
