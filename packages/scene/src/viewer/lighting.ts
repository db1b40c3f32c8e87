import { Box3, DirectionalLight, Vector3, type IUniform } from 'three';

import type { Bounds, Sunlight } from '../format';

const SUN_DISTANCE = 40;
const SHADOW = { mapSize: 2048, far: 120 };
/** Metres behind the shadow casters at which the ground fades into the panorama. */
const GARDEN_MARGIN = 8;

export interface Lighting {
  /** It only draws the shadow map. */
  sun: DirectionalLight;
  /** Shared by every surface material. */
  uniforms: Record<string, IUniform>;
  update(sunlight: Sunlight, shadowBounds: Bounds): void;
}

/** Aims the sun, and fits its shadow map to the casters so that each slat gap keeps several texels. */
function aimSun(sun: DirectionalLight, sunlight: Sunlight, { min, max }: Bounds): void {
  const box = new Box3(new Vector3(...min), new Vector3(...max));
  box.getCenter(sun.target.position);
  sun.position
    .set(...sunlight.direction)
    .multiplyScalar(SUN_DISTANCE)
    .add(sun.target.position);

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

export function createLighting(): Lighting {
  const sun = new DirectionalLight();
  sun.castShadow = true;
  sun.shadow.mapSize.setScalar(SHADOW.mapSize);
  // Moving the camera changes no shadow.
  sun.shadow.autoUpdate = false;

  const uniforms = {
    sunDirection: { value: new Vector3() },
    sunIntensity: { value: 0 },
    gardenRadius: { value: 0 },
    shadowMatrix: { value: sun.shadow.matrix },
    // The renderer creates the map during the first frame.
    shadowMap: {
      get value() {
        return sun.shadow.map?.depthTexture;
      },
    },
  };
  return {
    sun,
    uniforms,
    update(sunlight, shadowBounds) {
      aimSun(sun, sunlight, shadowBounds);
      uniforms.sunDirection.value.set(...sunlight.direction);
      uniforms.sunIntensity.value = sunlight.intensity;
      uniforms.gardenRadius.value =
        Math.max(Math.hypot(...shadowBounds.min), Math.hypot(...shadowBounds.max)) + GARDEN_MARGIN;
    },
  };
}
