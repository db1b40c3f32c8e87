import type { Feature } from '../feature';

export const workshopFeature: Feature = { handlers: [] };
