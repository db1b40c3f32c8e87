// Each expected part list is worked out from the measurements, by the arithmetic in its comments.
import { expect, test } from 'vitest';

import { calculateDesign, countPieces, getItemId, PRICE_LIST } from './testing/calculate';
import { createSampleDesigns } from './testing/sample-designs';

const samples = createSampleDesigns(PRICE_LIST);

test.each(Object.entries(samples))('the %s sample can be quoted', (_name, design) => {
  expect(calculateDesign(design).problems).toEqual([]);
});

test('a 4.2 × 2.5 m balcony between three walls has no posts', () => {
  // 4 bays of (4200 − 80 − 3 × 40) / 4 = 1000, each with floor(2420 / 90) = 26 slats.
  expect(countPieces(calculateDesign(samples.balcony).assembly)).toEqual({
    'wall-beam': { 4200: 1, 2500: 2 },
    'front-beam': { 4200: 1 },
    divider: { 2420: 3 },
    angle: { 2405: 8 },
    slat: { 990: 104 },
  });
});

test('9 × 4 m on a wall is jointed over its middle post to fit 6 m bars', () => {
  // 8 bays of (9000 − 80 − 7 × 40) / 8 = 1080, each with floor(3920 / 90) = 43 slats.
  expect(countPieces(calculateDesign(samples.longWall).assembly)).toEqual({
    post: { 2490: 3 },
    'wall-beam': { 4500: 2 },
    'front-beam': { 4500: 2 },
    'side-beam': { 4000: 2 },
    divider: { 3920: 7 },
    angle: { 3905: 16 },
    slat: { 1070: 344 },
  });
});

test('a trapezoid 6 m wide, 3 and 4 m deep, has a front beam of 6083', () => {
  const design = { ...samples.trapezoid, postCount: 2, stockLengthsMm: { [getItemId('BM-120')]: 6500 } };

  // The clear depth at x is 3000 + x / 6 − 40 − 40 × √37 / 6 = 2919.45 + x / 6, and bay i spans
  // x = 40 + 1192i to 1192(i + 1). The angles clear each other by 25.41 at a bay's obtuse corner and by
  // 35.41 at its acute one.
  // 43 rows are centred in the greatest clear depth, 3912.78, so row r starts at depth 31.39 + 90r. A row
  // reaches the left divider in 32, 34, 37, 39 and 41 rows of the five bays. Each later row would need a
  // cut of over 60°, so it is square, and 6 × (clear depth at the bay's right side − its depth − 70) − 10 long.
  expect(countPieces(calculateDesign(design).assembly)).toEqual({
    post: { 2490: 2 },
    'wall-beam': { 6000: 1 },
    'front-beam': { 6083: 1 },
    'side-beam': { 3000: 1, 4000: 1 },
    divider: { 3124: 1, 3323: 1, 3522: 1, 3720: 1 },
    angle: {
      ...{ 2885: 1, 3084: 1, 3283: 1, 3481: 1, 3680: 1 },
      ...{ 3067: 1, 3266: 1, 3465: 1, 3663: 1, 3862: 1 },
      1092: 5,
    },
    slat: { 1142: 32 + 34 + 37 + 39 + 41, 810: 1, 270: 1, 922: 1, 382: 1, 494: 1, 606: 1, 718: 1, 178: 1 },
  });
});

test('a 6 × 4 m L continues its inner side beam to the wall', () => {
  // Both beams at the inside corner run 40 past it to their long points. The deep part has 3 bays of
  // (3600 − 4 × 40) / 3 = 1146.67 with 43 slats; the shallow part 3 of (2440 − 4 × 40) / 3 = 760 with 26.
  expect(countPieces(calculateDesign(samples.lShape).assembly)).toEqual({
    post: { 2490: 4 },
    'wall-beam': { 6000: 1 },
    'front-beam': { 3600: 1, 2440: 1 },
    'side-beam': { 4000: 1, 2500: 1, 1540: 1 },
    'cross-beam': { 2420: 1 },
    divider: { 3920: 2, 2420: 2 },
    angle: { 3905: 6, 2405: 6 },
    slat: { 1136: 129, 750: 78 },
  });
});

test('a freestanding 8 × 5 m louver roof with LED has two modules', () => {
  // Beams are 60 wide, so a module is (8000 − 3 × 60) / 2 = 3910 by 4880, with ceil(4880 / 200) = 25 blades.
  // A link bar stops 50 short of each beam. LED runs between the 164 posts.
  expect(countPieces(calculateDesign(samples.louvers).assembly)).toEqual({
    post: { 2490: 6 },
    'front-beam': { 4000: 4 },
    'side-beam': { 5000: 2 },
    'cross-beam': { 4880: 1 },
    blade: { 3870: 50 },
    'link-bar': { 4780: 2 },
    gutter: { 3910: 4, 4880: 4 },
    'led-strip': { [(8000 - 3 * 164) / 2]: 4, [5000 - 2 * 164]: 2 },
  });
});

test('slats under sheet with a gutter add battens, risers, sheets, flashing and a downpipe', () => {
  // 7 battens are (3000 − 40) / 6 = 493.33 apart, so each rises 24.67 on 2 side beams and 3 dividers.
  // ceil((4000 − 45) / 1000) = 4 sheets.
  expect(countPieces(calculateDesign(samples.sheetOverSlats).assembly)).toEqual({
    ...countPieces(calculateDesign(samples.standard).assembly),
    batten: { 4000: 7 },
    riser: { 24: 5, 49: 5, 74: 5, 98: 5, 123: 5, 148: 5 },
    sheet: { 3150: 4 },
    flashing: { 2000: 2 },
    gutter: { 4000: 1 },
    downpipe: { 2500: 1 },
  });
});
