import type { Feature } from '../feature';

export const projectsFeature: Feature = { handlers: [] };
