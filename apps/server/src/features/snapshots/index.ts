import type { Feature } from '../feature';

export const snapshotsFeature: Feature = { handlers: [] };
