import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  RADIANS_PER_DEGREE,
  rotateAboutY,
  scaleVector,
  subtractVectors,
  UP,
  type Bounds,
  type CameraPose,
  type Vector3,
} from '../format';

export const VIEW_PRESETS = ['corner', 'front', 'side', 'top', 'under'] as const;
export type ViewPreset = (typeof VIEW_PRESETS)[number];

/** `fill` is the share of the view's width or height that the pergola takes. */
const PRESET_ANGLES = {
  corner: { azimuthDeg: 32, elevationDeg: 14, verticalFovDeg: 22, fill: 0.86 },
  front: { azimuthDeg: 0, elevationDeg: 2, verticalFovDeg: 36, fill: 0.8 },
  side: { azimuthDeg: 84, elevationDeg: 2, verticalFovDeg: 36, fill: 0.8 },
  top: { azimuthDeg: 0, elevationDeg: 84, verticalFovDeg: 30, fill: 0.7 },
  under: { azimuthDeg: -28, elevationDeg: -3, verticalFovDeg: 58, fill: 0.94 },
} satisfies Record<ViewPreset, object>;

export interface CameraAxes {
  right: Vector3;
  up: Vector3;
  /** From the target towards the camera. */
  back: Vector3;
}

export function getCameraAxes({
  azimuthRad,
  elevationRad,
}: Pick<CameraPose, 'azimuthRad' | 'elevationRad'>): CameraAxes {
  const back = rotateAboutY([0, Math.sin(elevationRad), Math.cos(elevationRad)], azimuthRad);
  const right = normalizeVector(getCrossProduct(UP, back));
  return { right, up: getCrossProduct(back, right), back };
}

function listCorners({ min, max }: Bounds): Vector3[] {
  return [min, max].flatMap(([x]) =>
    [min, max].flatMap(([, y]) => [min, max].map(([, , z]): Vector3 => [x, y, z])),
  );
}

/** The nearest camera of a preset that shows all of `bounds`. `aspectRatio` is the view's width ÷ height. */
export function fitCamera(bounds: Bounds, preset: ViewPreset, aspectRatio: number): CameraPose {
  const { azimuthDeg, elevationDeg, verticalFovDeg, fill } = PRESET_ANGLES[preset];
  const angles = {
    azimuthRad: azimuthDeg * RADIANS_PER_DEGREE,
    elevationRad: elevationDeg * RADIANS_PER_DEGREE,
  };
  const { right, up, back } = getCameraAxes(angles);
  const target = scaleVector(addVectors(bounds.min, bounds.max), 0.5);
  const verticalSlope = Math.tan((verticalFovDeg / 2) * RADIANS_PER_DEGREE) * fill;

  const distances = listCorners(bounds).map((corner) => {
    const offset = subtractVectors(corner, target);
    const widthDistance = Math.abs(getDotProduct(offset, right)) / (verticalSlope * aspectRatio);
    const heightDistance = Math.abs(getDotProduct(offset, up)) / verticalSlope;
    return getDotProduct(offset, back) + Math.max(widthDistance, heightDistance);
  });
  return { target, ...angles, distance: Math.max(...distances), verticalFovDeg };
}
