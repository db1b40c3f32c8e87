import { assembleProject, completeDesign } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { expect, test } from 'vitest';

import { layOutPlan } from './lay-out-plan';

const catalog = createStarterPriceList(() => crypto.randomUUID());

function drawEditablePlan(designChanges) {
  const [assembly] = assembleProject([completeDesign(designChanges, catalog)], catalog).assemblies;
  return layOutPlan(assembly, { width: 600, height: 500, fontSize: 16 }, { isEditable: true });
}

test('each measured length of an L names the field that edits it', () => {
  const outline = { shape: 'l', notchCorner: 'front-right', notchWidthMm: 2400, notchDepthMm: 1500 };
  const { labels } = drawEditablePlan({ widthMm: 6000, depthMm: 4000, outline });
  expect(
    Object.fromEntries(labels.filter(({ field }) => field).map(({ field, text }) => [field, text])),
  ).toEqual({
    widthMm: '6000',
    depthMm: '4000',
    'outline.notchWidthMm': '2400',
    'outline.notchDepthMm': '1500',
  });
});

test('the largest roof is painted with as few shapes as the default one', () => {
  const largest = drawEditablePlan({ widthMm: 12000, depthMm: 12000, slatGapMm: 0 });
  expect(largest.shapes).toHaveLength(drawEditablePlan({}).shapes.length);
});
