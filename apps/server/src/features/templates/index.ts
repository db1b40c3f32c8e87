import type { Feature } from '../feature';

export const templatesFeature: Feature = { handlers: [] };
