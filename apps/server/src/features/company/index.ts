import type { Feature } from '../feature';

export const companyFeature: Feature = { handlers: [] };
