import {
  Color,
  MeshBasicMaterial,
  RepeatWrapping,
  ShaderMaterial,
  SRGBColorSpace,
  TextureLoader,
  type IUniform,
  type Material,
  type Texture,
} from 'three';

import type { SceneMaterial, TextureName } from '../format';
import { TEXTURES } from '../textures';
import { FRAGMENT_SHADER, VERTEX_SHADER } from './surface-shader';

const TEXTURE_ANISOTROPY = 4;

export interface MaterialCache {
  getMaterial(description: SceneMaterial): Material;
  dispose(): void;
}

async function loadTexture(name: TextureName): Promise<[TextureName, Texture]> {
  const texture = await new TextureLoader().loadAsync(`data:image/jpeg;base64,${TEXTURES[name]}`);
  texture.wrapS = RepeatWrapping;
  if (name !== 'panorama' && name !== 'shadow') {
    texture.wrapT = RepeatWrapping;
    texture.anisotropy = TEXTURE_ANISOTROPY;
  }
  if (name !== 'shadow') texture.colorSpace = SRGBColorSpace;
  return [name, texture];
}

/** Materials outlive a scene, so that an edit compiles no shader and uploads no texture. */
export async function createMaterialCache(lightUniforms: Record<string, IUniform>): Promise<MaterialCache> {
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
    return new ShaderMaterial({
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      uniforms: {
        ...lightUniforms,
        panorama: { value: textures.get('panorama') },
        colorMap: { value: colorTexture && textures.get(colorTexture) },
        hasColorMap: { value: colorTexture !== null },
        color: { value: new Color(surface.color) },
        metalness: { value: surface.metalness },
        roughness: { value: surface.roughness },
        opacity: { value: surface.opacity },
      },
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
