import { randomUUID } from 'node:crypto';

import { assembleProject, completeDesign, type Design } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';

import { createSampleDesigns } from '../../../engine/src/testing/sample-designs';

const catalog = createStarterPriceList(randomUUID);

export function assembleDesign(fields: Partial<Design> = {}) {
  return assembleProject([completeDesign({ hasJoints: true, ...fields }, catalog)], catalog).assemblies[0]!;
}

export const SAMPLE_DESIGNS: Record<string, Partial<Design>> = {
  ...createSampleDesigns(catalog),
  woodDoubleT: {
    seriesId: catalog.series.find(({ code }) => code === 'double-t-120')!.id,
    finish: 'woodgrain',
    colorCode: 'oak',
  },
};
