import type { Feature } from '../feature';

export const customerLinksFeature: Feature = { handlers: [] };
