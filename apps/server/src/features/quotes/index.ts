import type { Feature } from '../feature';

export const quotesFeature: Feature = { handlers: [] };
