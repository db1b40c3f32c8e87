export interface Limits {
  min: number;
  max: number;
}

/** A design outside these limits can be stored, but not quoted. */
export const DESIGN_LIMITS = {
  widthMm: { min: 1000, max: 12_000 },
  depthMm: { min: 1000, max: 12_000 },
  heightMm: { min: 2000, max: 4000 },
  slatGapMm: { min: 0, max: 200 },
  postCount: { min: 0, max: 60 },
  crossBeamCount: { min: 0, max: 10 },
} as const satisfies Record<string, Limits>;

/** A single post may stand on a parapet, or on ground below the floor. */
export const POST_HEIGHT_LIMITS: Limits = { min: 500, max: 6000 };

export const MIN_FREESTANDING_POST_COUNT = 2;
export const MAX_SLAT_PATTERN_LENGTH = 8;

/** The least size of the notch of an L or a U, and of each arm beside it. */
export const MIN_ARM_MM = 500;
