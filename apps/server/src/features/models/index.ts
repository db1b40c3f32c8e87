import type { Feature } from '../feature';

export const modelsFeature: Feature = { handlers: [] };
