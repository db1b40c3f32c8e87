import { PerspectiveCamera, Vector3 } from 'three';
import { describe, expect, test } from 'vitest';

import { fitCamera, VIEW_PRESETS } from './fit-camera';

const BOUNDS = { min: [-6, 0, 0], max: [6, 2.6, 3] };
const CORNERS = [-6, 6].flatMap((x) => [0, 2.6].flatMap((y) => [0, 3].map((z) => [x, y, z])));

describe.for([0.5, 2])('at an aspect ratio of %d', (aspectRatio) => {
  test.for(VIEW_PRESETS)('the %s view is filled by the whole pergola', (preset) => {
    const pose = fitCamera(BOUNDS, preset, aspectRatio);
    const camera = new PerspectiveCamera(pose.verticalFovDeg, aspectRatio);
    camera.position
      .setFromSphericalCoords(pose.distance, Math.PI / 2 - pose.elevationRad, pose.azimuthRad)
      .add(new Vector3(...pose.target));
    camera.lookAt(...pose.target);
    camera.updateMatrixWorld();

    const points = CORNERS.map((corner) => new Vector3(...corner).project(camera));
    const extent = Math.max(...points.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
    expect(extent).toBeGreaterThan(0.6);
    expect(extent).toBeLessThan(1);
  });
});
