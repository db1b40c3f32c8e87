import { randomUUID } from 'node:crypto';

import { assembleProject, completeDesign, type Design } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';

const catalog = createStarterPriceList(randomUUID);

export function assemble(fields: Partial<Design> = {}) {
  return assembleProject([completeDesign({ hasJoints: true, ...fields }, catalog)], catalog).assemblies[0]!;
}

function getSeriesId(code: string) {
  return catalog.series.find((series) => series.code === code)!.id;
}

export const SAMPLE_DESIGNS: Record<string, Partial<Design>> = {
  slats: {},
  'wood-grain double-T': { seriesId: getSeriesId('double-t-120'), finish: 'woodgrain', colorCode: 'oak' },
  'freestanding louvers': { roofType: 'louvers', mount: 'freestanding', colorCode: 'RAL 7016' },
  'solid trapezoid': { roofType: 'solid', outline: { shape: 'trapezoid', rightDepthMm: 2000 } },
  'L with extras': {
    widthMm: 6000,
    depthMm: 5000,
    outline: { shape: 'l', notchCorner: 'front-right', notchWidthMm: 2000, notchDepthMm: 2000 },
    extras: {
      led: 'perimeter',
      hasGutter: false,
      screens: [
        { edgeIndex: 1, kind: 'zip-screen' },
        { edgeIndex: 5, kind: 'slat-screen' },
      ],
    },
  },
};
