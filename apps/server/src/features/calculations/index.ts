import type { Feature } from '../feature';

export const calculationsFeature: Feature = { handlers: [] };
