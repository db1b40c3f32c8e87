import { ColorUtils } from '@gltf-transform/core';

import type { Scene, TextureName, Vector3 } from '../format';
import { TEXTURES } from '../textures';

/** Both formats store colours in linear light. */
export function getLinearColor(color: string): Vector3 {
  return ColorUtils.hexToFactor<Vector3>(Number.parseInt(color.slice(1), 16), [0, 0, 0]);
}

/** The JPEG of each colour texture that the scene uses. */
export function readColorTextures({ meshes }: Scene): Map<TextureName, Uint8Array> {
  const names = meshes.flatMap(({ material }) => material.colorTexture ?? []);
  return new Map(names.map((name) => [name, Buffer.from(TEXTURES[name], 'base64')]));
}
