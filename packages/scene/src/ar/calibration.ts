import { getDistance, MM_PER_METRE, type Vector3 } from '../format';

export const REFERENCE_LENGTH_MM = { min: 500, default: 1000, max: 12_000 };

/** Tracking errs by a few percent. A factor outside this range comes from a misplaced tap or a wrong length. */
const PLAUSIBLE_SCALE = { min: 0.8, max: 1.25 };

export interface Calibration {
  measuredMm: number;
  /** Session units per real metre. When a 1000 mm tape measures 1.05, a 4000 mm beam is drawn 4.2 long. */
  scale: number;
  isPlausible: boolean;
}

export function isValidReferenceLength(lengthMm: number | null): lengthMm is number {
  return lengthMm !== null && lengthMm >= REFERENCE_LENGTH_MM.min && lengthMm <= REFERENCE_LENGTH_MM.max;
}

export function calculateCalibration(start: Vector3, end: Vector3, referenceLengthMm: number): Calibration {
  const measuredMm = getDistance(start, end) * MM_PER_METRE;
  const scale = measuredMm / referenceLengthMm;
  return {
    measuredMm: Math.round(measuredMm),
    scale,
    isPlausible: scale >= PLAUSIBLE_SCALE.min && scale <= PLAUSIBLE_SCALE.max,
  };
}
