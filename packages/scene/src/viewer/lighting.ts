import {
  Box3,
  CanvasTexture,
  DirectionalLight,
  EquirectangularReflectionMapping,
  SRGBColorSpace,
  Vector3,
  type Texture,
} from 'three';

import type { Bounds, Sunlight } from '../format';

const SUN = { color: '#FFF3E0', intensity: 2.3, distance: 40 };
const SHADOW = { mapSize: 2048, blurRadius: 2, normalBias: 0.006, bias: -0.00004, far: 120 };
/** From the zenith to the nadir. The lower half is light that bounces off sunlit paving. */
const SKY_GRADIENT: [offset: number, color: string][] = [
  [0, '#A6B2C6'],
  [0.3, '#BCC4D0'],
  [0.49, '#EFEDE8'],
  [0.54, '#DAD3C6'],
  [1, '#D2C8B8'],
];

/** The sky that lights the shade and that coatings reflect. */
export function createSkyTexture(): Texture {
  const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 32 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
  for (const [offset, color] of SKY_GRADIENT) gradient.addColorStop(offset, color);
  context.fillStyle = gradient;
  context.fillRect(0, 0, canvas.width, canvas.height);

  const texture = new CanvasTexture(canvas, EquirectangularReflectionMapping);
  texture.colorSpace = SRGBColorSpace;
  return texture;
}

export function createSun(): DirectionalLight {
  const sun = new DirectionalLight(SUN.color);
  sun.castShadow = true;
  sun.shadow.mapSize.setScalar(SHADOW.mapSize);
  sun.shadow.radius = SHADOW.blurRadius;
  sun.shadow.normalBias = SHADOW.normalBias;
  sun.shadow.bias = SHADOW.bias;
  // Moving the camera changes no shadow.
  sun.shadow.autoUpdate = false;
  return sun;
}

/** Aims the sun, and fits its shadow map to the casters so that each slat gap keeps several texels. */
export function aimSun(sun: DirectionalLight, sunlight: Sunlight, { min, max }: Bounds): void {
  const box = new Box3(new Vector3(...min), new Vector3(...max));
  box.getCenter(sun.target.position);
  sun.position
    .set(...sunlight.direction)
    .multiplyScalar(SUN.distance)
    .add(sun.target.position);
  sun.intensity = SUN.intensity * sunlight.intensity;

  const { camera } = sun.shadow;
  camera.position.copy(sun.position);
  camera.lookAt(sun.target.position);
  camera.updateMatrixWorld();
  box.applyMatrix4(camera.matrixWorldInverse);
  Object.assign(camera, {
    left: box.min.x,
    right: box.max.x,
    bottom: box.min.y,
    top: box.max.y,
    far: SHADOW.far,
  });
  camera.updateProjectionMatrix();
  sun.shadow.needsUpdate = true;
}
