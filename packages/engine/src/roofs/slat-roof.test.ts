import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateDesign,
  changeSeries,
  countPieces,
  DOUBLE_T_SERIES,
  getItemId,
  PLAIN_SERIES,
} from '../testing/calculate';

test('4000 × 3000 in the plain series has 128 slats of 940', () => {
  expect(countPieces(calculateDesign().assembly)).toEqual({
    post: { 2490: 2 },
    'wall-beam': { 4000: 1 },
    'front-beam': { 4000: 1 },
    'side-beam': { 3000: 2 },
    divider: { 2920: 3 },
    angle: { 2905: 8 },
    slat: { 940: 128 },
  });
});

test.each([
  { series: PLAIN_SERIES, wallBeamMm: 0, sideBeamMm: 0, dividerMm: -80, clearWidthMm: -80 },
  { series: DOUBLE_T_SERIES, wallBeamMm: -60, sideBeamMm: 30, dividerMm: -110, clearWidthMm: -140 },
])('every $series.code rectangle follows the workshop formulas', ({ series, ...offsets }) => {
  const size = fc.integer({ min: 1000, max: 12_000 });
  fc.assert(
    fc.property(size, size, fc.integer({ min: 0, max: 200 }), (widthMm, depthMm, slatGapMm) => {
      const bayCount = Math.ceil(widthMm / 1200);
      const dividerMm = depthMm + offsets.dividerMm;
      const bayMm = Math.floor((widthMm + offsets.clearWidthMm - 40 * (bayCount - 1)) / bayCount);
      const slatsPerBay = Math.floor(Math.min(dividerMm, dividerMm - 15 + slatGapMm) / (70 + slatGapMm));

      expect(
        countPieces(calculateDesign({ widthMm, depthMm, slatGapMm, seriesId: series.id }).assembly),
      ).toEqual({
        post: { 2490: 2 },
        'front-beam': { [widthMm]: 1 },
        'wall-beam': { [widthMm + offsets.wallBeamMm]: 1 },
        'side-beam': { [depthMm + offsets.sideBeamMm]: 2 },
        divider: bayCount > 1 ? { [dividerMm]: bayCount - 1 } : undefined,
        angle: { [dividerMm - 15]: 2 * bayCount },
        slat: { [bayMm - 10]: bayCount * slatsPerBay },
      });
    }),
  );
});

test('a pattern of 70 + 40 + 40 repeats until the bay is full', () => {
  const { assembly } = calculateDesign({ slatPattern: ['SL-70', 'SL-40', 'SL-40'].map(getItemId) });

  // 13 patterns of 210 leave 190 of the 2920, which holds one more 70 and one more 40.
  expect(assembly.parts.filter((part) => part.role === 'slat')).toMatchObject([
    { itemCode: 'SL-70', count: 4 * 14 },
    { itemCode: 'SL-40', count: 4 * 27 },
  ]);
});

test('slats along the depth put the dividers along the width', () => {
  // 3 bays of (3000 − 4 × 40) / 3 = 946.67, each with floor(3920 / 90) = 43 slats.
  expect(countPieces(calculateDesign({ slatDirection: 'depth' }).assembly)).toMatchObject({
    divider: { 3920: 2 },
    slat: { 936: 129 },
  });
});

test('a cross beam halves the dividers', () => {
  expect(countPieces(calculateDesign({ depthMm: 6000, crossBeamCount: 1 }).assembly)).toMatchObject({
    'cross-beam': { 3920: 1 },
    divider: { 2940: 6 },
  });
});

test('identical bays are one cassette whose slats are centred on the jig', () => {
  // 32 slats and 31 gaps take 2860 of the 2920.
  expect(calculateDesign().assembly.cassettes).toMatchObject([
    { count: 4, widthMm: 950, lengthMm: 2920, slats: [{ x: 5, y: 30, count: 32, pitchMm: 90 }] },
  ]);
});

test('slats line up across both arms of an L', () => {
  const { assembly } = calculateDesign({
    outline: { shape: 'l', notchCorner: 'front-left', notchWidthMm: 1500, notchDepthMm: 1030 },
  });
  const firstSlatYs = assembly.parts
    .filter((part) => part.role === 'slat')
    .flatMap((part) => part.placements.map((placement) => placement.start.y));

  expect(new Set(firstSlatYs).size).toBe(1);
});

test("the series' clearance and cut allowance change the slat length", () => {
  const priceList = changeSeries({
    rules: { ...PLAIN_SERIES.rules, slatClearanceMm: 6 },
    cutAllowancesMm: { slat: -1 },
  });

  expect(countPieces(calculateDesign({}, { priceList }).assembly).slat).toEqual({ 943: 128 });
});

test.each([
  // Across a 70 slat the front recedes by 1.75, which is within the clearance of 5, or by 17.5.
  { rightDepthMm: 3100, expected: ['0'] },
  { rightDepthMm: 4000, expected: ['0', '14'] },
])(
  'slats that end on a front from 3000 to $rightDepthMm deep are cut at $expected',
  ({ rightDepthMm, expected }) => {
    const { assembly } = calculateDesign({
      slatDirection: 'depth',
      outline: { shape: 'trapezoid', rightDepthMm },
    });
    const anglesDeg = assembly.parts
      .filter((part) => part.role === 'slat')
      .flatMap((part) => part.endAnglesDeg);

    expect(new Set(anglesDeg)).toEqual(new Set(expected));
  },
);
