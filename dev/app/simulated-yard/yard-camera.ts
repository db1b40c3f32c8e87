import { getCameraAxes } from '@pergola/scene/camera';
import {
  addVectors,
  getDotProduct,
  RADIANS_PER_DEGREE,
  scaleVector,
  subtractVectors,
  type CameraPose,
  type Vector3,
} from '@pergola/scene/format';

export const YARD_CAMERA: CameraPose = {
  target: [0, 0.3, 1.5],
  azimuthRad: 0,
  elevationRad: 0.17,
  distance: 9,
  verticalFovDeg: 55,
};

const AXES = getCameraAxes(YARD_CAMERA);
export const CAMERA_POSITION = addVectors(YARD_CAMERA.target, scaleVector(AXES.back, YARD_CAMERA.distance));

export interface ViewSize {
  width: number;
  height: number;
}

interface ViewPoint {
  x: number;
  y: number;
}

function getFocalLengthPx({ height }: ViewSize): number {
  return height / 2 / Math.tan((YARD_CAMERA.verticalFovDeg / 2) * RADIANS_PER_DEGREE);
}

export function projectPoint(point: Vector3, size: ViewSize): ViewPoint {
  const offset = subtractVectors(point, CAMERA_POSITION);
  const pixelsPerMetre = getFocalLengthPx(size) / -getDotProduct(offset, AXES.back);
  return {
    x: size.width / 2 + getDotProduct(offset, AXES.right) * pixelsPerMetre,
    y: size.height / 2 - getDotProduct(offset, AXES.up) * pixelsPerMetre,
  };
}

/** The ground under a point of the view; null above the horizon. A tap on the house lands at its foot. */
export function findGroundPoint({ x, y }: ViewPoint, size: ViewSize): Vector3 | null {
  const direction = [
    scaleVector(AXES.right, x - size.width / 2),
    scaleVector(AXES.up, size.height / 2 - y),
    scaleVector(AXES.back, -getFocalLengthPx(size)),
  ].reduce(addVectors);
  if (direction[1] >= 0) return null;
  const distance = Math.min(-CAMERA_POSITION[1] / direction[1], -CAMERA_POSITION[2] / direction[2]);
  const [groundX, , groundZ] = addVectors(CAMERA_POSITION, scaleVector(direction, distance));
  return [groundX, 0, groundZ];
}
