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

type ColorStop = [offset: number, color: string];

const SUN = { color: '#FFF7EE', intensity: 2.45, distance: 40 };
const SHADOW = { mapSize: 2048, blurRadius: 2, normalBias: 0.006, bias: -0.00004, far: 120 };
/** From the zenith to the nadir. The lower half is light that bounces off sunlit paving. */
const SKY_GRADIENT: ColorStop[] = [
  [0, '#A9B2C2'],
  [0.3, '#CDD2DA'],
  [0.49, '#FFFDF8'],
  [0.56, '#D5D0C6'],
  [1, '#A39C90'],
];

/** Around the horizon: left, back, right, front. A brighter front tells a profile's faces apart in the shade. */
const HORIZON_GRADIENT: ColorStop[] = [
  [0, '#0002'],
  [0.25, '#0004'],
  [0.5, '#0003'],
  [0.68, '#0000'],
  [0.85, '#0000'],
  [1, '#0002'],
];

/** The sky that lights the shade and that coatings reflect. */
export function createSkyTexture(): Texture {
  const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 32 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;

  function fillGradient(gradient: CanvasGradient, stops: ColorStop[]): void {
    for (const [offset, color] of stops) gradient.addColorStop(offset, color);
    context.fillStyle = gradient;
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
  fillGradient(context.createLinearGradient(0, 0, 0, canvas.height), SKY_GRADIENT);
  fillGradient(context.createLinearGradient(0, 0, canvas.width, 0), HORIZON_GRADIENT);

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
