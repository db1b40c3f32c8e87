import {
  MeshBasicMaterial,
  MeshStandardMaterial,
  RepeatWrapping,
  SRGBColorSpace,
  TextureLoader,
  type Material,
  type Texture,
} from 'three';

import type { SceneMaterial, TextureName } from '../format';
import { TEXTURES } from '../textures';

const TEXTURE_ANISOTROPY = 8;

export interface MaterialCache {
  getMaterial(description: SceneMaterial): Material;
  dispose(): void;
}

async function loadTexture(name: TextureName): Promise<[TextureName, Texture]> {
  const texture = await new TextureLoader().loadAsync(`data:image/jpeg;base64,${TEXTURES[name]}`);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.anisotropy = TEXTURE_ANISOTROPY;
  if (name !== 'shadow') texture.colorSpace = SRGBColorSpace;
  return [name, texture];
}

/** Materials outlive a scene, so that an edit compiles no shader and uploads no texture. */
export async function createMaterialCache(): Promise<MaterialCache> {
  const textures = new Map(await Promise.all((Object.keys(TEXTURES) as TextureName[]).map(loadTexture)));
  const materials = new Map<string, Material>();

  function createMaterial({ colorTexture, opacityTexture, ...surface }: SceneMaterial): Material {
    const isOpaque = surface.opacity === 1 && opacityTexture === null;
    const blending = { transparent: !isOpaque, depthWrite: isOpaque };
    if (opacityTexture !== null) {
      return new MeshBasicMaterial({
        color: surface.color,
        alphaMap: textures.get(opacityTexture),
        ...blending,
      });
    }
    return new MeshStandardMaterial({
      ...surface,
      map: colorTexture && textures.get(colorTexture),
      ...blending,
    });
  }

  return {
    getMaterial(description) {
      const key = JSON.stringify(description);
      const material = materials.get(key) ?? createMaterial(description);
      materials.set(key, material);
      return material;
    },
    dispose() {
      for (const resource of [...materials.values(), ...textures.values()]) resource.dispose();
    },
  };
}
