import { MM_PER_METRE, RADIANS_PER_DEGREE, subtractVectors, type ArPlacement, type Vector3 } from '../format';
import {
  calculateCalibration,
  isValidReferenceLength,
  REFERENCE_LENGTH_MM,
  type Calibration,
} from './calibration';

export const LIFT_RANGE_MM = { min: -1000, max: 1000, step: 10 };

/** `limited` recovers when the device moves slowly; `failed` needs a new session. */
export type TrackingState = 'initializing' | 'normal' | 'limited' | 'failed';

/** A tap on a real surface, in the session's coordinates. */
export interface SurfaceHit {
  point: Vector3;
  cameraPosition: Vector3;
}

export interface ArFlow {
  hasLidar: boolean;
  referenceLengthMm: number | null;
  /** The tapped ends of the reference: none, one or two. */
  referencePoints: Vector3[];
  /** Null until calibrated. */
  scale: number | null;
  anchor: Vector3 | null;
  /** The yaw at which the front faced the camera when the pergola was first placed. */
  baseYawRad: number;
  rotationDeg: number;
  liftMm: number;
}

export type ArAction =
  | { type: 'tap-surface'; hit: SurfaceHit }
  | { type: 'set-reference-length'; lengthMm: number | null }
  | { type: 'confirm-calibration' }
  | { type: 'set-rotation'; rotationDeg: number }
  | { type: 'set-lift'; liftMm: number }
  /** Also sent when the session resets, since its coordinates and their scale are then new. */
  | { type: 'restart' };

export type ArStep = 'calibrate' | 'place' | 'adjust';

export function createArFlow(hasLidar: boolean): ArFlow {
  return {
    hasLidar,
    referenceLengthMm: REFERENCE_LENGTH_MM.default,
    referencePoints: [],
    scale: hasLidar ? 1 : null,
    anchor: null,
    baseYawRad: 0,
    rotationDeg: 0,
    liftMm: 0,
  };
}

export function getArStep({ scale, anchor }: ArFlow): ArStep {
  if (scale === null) return 'calibrate';
  return anchor === null ? 'place' : 'adjust';
}

/** The result of the two taps, until it is confirmed. */
export function getPendingCalibration({
  referencePoints: [start, end],
  referenceLengthMm,
}: ArFlow): Calibration | null {
  if (start === undefined || end === undefined || !isValidReferenceLength(referenceLengthMm)) return null;
  return calculateCalibration(start, end, referenceLengthMm);
}

/** Where the pergola goes or, during calibration, the markers. */
export function getArPlacement(flow: ArFlow): ArPlacement | null {
  const { anchor, scale, baseYawRad, rotationDeg, liftMm, referencePoints } = flow;
  if (referencePoints[0] !== undefined) return { anchor: referencePoints[0], scale: 1, yawRad: 0, lift: 0 };
  if (anchor === null || scale === null) return null;
  return {
    anchor,
    scale,
    yawRad: baseYawRad + rotationDeg * RADIANS_PER_DEGREE,
    lift: liftMm / MM_PER_METRE,
  };
}

function applyTap(flow: ArFlow, { point, cameraPosition }: SurfaceHit): ArFlow {
  switch (getArStep(flow)) {
    case 'calibrate':
      // A third tap starts a new measurement.
      return {
        ...flow,
        referencePoints: flow.referencePoints.length === 1 ? [...flow.referencePoints, point] : [point],
      };
    case 'place': {
      const [x, , z] = subtractVectors(cameraPosition, point);
      return { ...flow, anchor: point, baseYawRad: Math.atan2(x, z) };
    }
    case 'adjust':
      return { ...flow, anchor: point };
  }
}

export function reduceArFlow(flow: ArFlow, action: ArAction): ArFlow {
  switch (action.type) {
    case 'tap-surface':
      return applyTap(flow, action.hit);
    case 'set-reference-length':
      return { ...flow, referenceLengthMm: action.lengthMm };
    case 'confirm-calibration': {
      const calibration = getPendingCalibration(flow);
      return calibration?.isPlausible ? { ...flow, scale: calibration.scale, referencePoints: [] } : flow;
    }
    case 'set-rotation':
      return { ...flow, rotationDeg: action.rotationDeg };
    case 'set-lift':
      return { ...flow, liftMm: action.liftMm };
    case 'restart':
      return { ...createArFlow(flow.hasLidar), referenceLengthMm: flow.referenceLengthMm };
  }
}
