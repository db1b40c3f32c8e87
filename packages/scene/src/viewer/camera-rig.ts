import { PerspectiveCamera, Raycaster, Vector2 } from 'three';
import { OrbitControls } from 'three/addons/controls/OrbitControls.js';

import type { CameraPose } from '../format';

const CLIP_DISTANCE = { near: 0.2, far: 400 };
const ORBIT_LIMITS = {
  minDistance: 0.6,
  maxDistance: 100,
  maxPolarAngle: Math.PI * 0.7,
  maxTargetRadius: 15,
};
const MIN_CAMERA_HEIGHT = 0.2;
const TAP_TOLERANCE_PX = 8;

export interface CameraRig {
  camera: PerspectiveCamera;
  setPose(pose: CameraPose): void;
  dispose(): void;
}

interface CameraRigListeners {
  onChange(): void;
  /** The user has rotated, zoomed or panned. */
  onMove(): void;
  onTap(raycaster: Raycaster): void;
}

/** One finger rotates, two zoom and pan, and a touch that does not move is a tap. */
export function createCameraRig(canvas: HTMLCanvasElement, listeners: CameraRigListeners): CameraRig {
  const camera = new PerspectiveCamera(undefined, 1, CLIP_DISTANCE.near, CLIP_DISTANCE.far);
  const controls = Object.assign(new OrbitControls(camera, canvas), ORBIT_LIMITS);
  controls.addEventListener('change', () => {
    camera.position.y = Math.max(camera.position.y, MIN_CAMERA_HEIGHT);
    camera.lookAt(controls.target);
    listeners.onChange();
  });

  let tapStart: Vector2 | null = null;
  function cancelTap(): void {
    tapStart = null;
    listeners.onMove();
  }
  canvas.addEventListener('wheel', cancelTap, { passive: true });
  canvas.addEventListener('pointerdown', (event) => {
    if (event.isPrimary) tapStart = new Vector2(event.offsetX, event.offsetY);
    else cancelTap();
  });
  canvas.addEventListener('pointermove', (event) => {
    if (tapStart && tapStart.distanceTo({ x: event.offsetX, y: event.offsetY }) > TAP_TOLERANCE_PX)
      cancelTap();
  });
  canvas.addEventListener('pointerup', () => {
    if (tapStart === null) return;
    const point = new Vector2(
      (tapStart.x / canvas.clientWidth) * 2 - 1,
      1 - (tapStart.y / canvas.clientHeight) * 2,
    );
    const raycaster = new Raycaster();
    camera.updateMatrixWorld();
    raycaster.setFromCamera(point, camera);
    tapStart = null;
    listeners.onTap(raycaster);
  });

  return {
    camera,
    setPose({ target, azimuthRad, elevationRad, distance, verticalFovDeg }) {
      camera.fov = verticalFovDeg;
      controls.target.set(...target);
      camera.position
        .setFromSphericalCoords(distance, Math.PI / 2 - elevationRad, azimuthRad)
        .add(controls.target);
      controls.update();
    },
    dispose: () => controls.dispose(),
  };
}
