import { assembleProject, completeDesign } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { expect, test } from 'vitest';

import { listWorkshopViews } from './list-views';

const catalog = createStarterPriceList(() => crypto.randomUUID());

/** The figures on a view of a 4000 × 3000 × 2500 pergola on a wall, with 40 mm beams and 100 mm posts. */
function listFigures(kind, designChanges = {}) {
  const [assembly] = assembleProject([completeDesign(designChanges, catalog)], catalog).assemblies;
  const view = listWorkshopViews(assembly, 'en').find((candidate) => candidate.kind === kind);
  const { labels } = view.layOut({ width: 690, height: 800, fontSize: 11 });
  return labels
    .filter((label) => label.layer === 'dimensions')
    .map((label) => Number(label.text))
    .sort((a, b) => a - b);
}

test('the plan dimensions the outline and the centre of each divider', () => {
  // Bays are (4000 − 5 × 40) / 4 = 950, so centres start at 40 + 950 + 20 and are 990 apart.
  expect(listFigures('plan')).toEqual([0, 1010, 2000, 2990, 3000, 4000]);
});

test('the front shows the clear height, the overall height and the posts', () => {
  expect(listFigures('front')).toEqual([0, 50, 2500, 2620, 3950, 4000]);
});

test('the setting-out gives the post centres and both diagonals', () => {
  expect(listFigures('settingOut')).toEqual([0, 0, 50, 2950, 3000, 3950, 4000, 5000, 5000]);
});

test("a trapezoid's plan gives the length of its raking front", () => {
  const trapezoid = { widthMm: 6000, outline: { shape: 'trapezoid', rightDepthMm: 4000 } };
  expect(listFigures('plan', trapezoid)).toContain(6083);
});

test('a jig sheet gives a tape reading for every slat', () => {
  // 32 slats of 70 with gaps of 20 cover 2860, which leaves 22.5 at each end of a 2905 angle.
  const readings = Array.from({ length: 32 }, (_, index) => 23 + 90 * index);
  expect(listFigures('jig')).toEqual(expect.arrayContaining([...readings, 950, 2905]));
});

test("a jig sheet's overall length rounds down, as its longest angle does", () => {
  const outline = { shape: 'quadrilateral', rightDepthMm: 3150, frontWidthMm: 4250, diagonalMm: 5200 };
  // The first cassette's longest angle has 2938.87 mm of room.
  expect(listFigures('jig', { outline }).at(-1)).toBe(2938);
});
