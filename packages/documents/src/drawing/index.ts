export type { Viewport } from './canvas';
export * from './drawing';
export { BASELINE_OFFSET_EM, getLabelCorners } from './label';
export * from './path-data';
export { getBounds } from './polygon';
export { getDistance, interpolatePoint, scalePoint } from './vector';
