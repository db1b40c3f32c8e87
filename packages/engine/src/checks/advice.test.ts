import { expect, test } from 'vitest';

import { applyFix, type Advice, type Design } from '..';
import { calculateDesign, changeSeries, getItemId, PLAIN_SERIES } from '../testing/calculate';

function findAdvice(fields: Partial<Design>, code: Advice['code']) {
  return calculateDesign(fields).advice.find((advice) => advice.code === code);
}

test.each([
  ['SL-40', 27],
  ['SL-70', 47],
])('slats of %s reach the open share of the permit threshold at a gap of %i', (code, passingGapMm) => {
  const slatPattern = [getItemId(code)];

  expect(findAdvice({ slatPattern, slatGapMm: passingGapMm - 1 }, 'permit-open-share')).toMatchObject({
    passingGapMm,
  });
  expect(findAdvice({ slatPattern, slatGapMm: passingGapMm }, 'permit-open-share')).toBeUndefined();
});

test('no gap makes a roof under sheet open', () => {
  expect(findAdvice({ hasSheetOverSlats: true }, 'permit-open-share')).toMatchObject({
    openPct: '0',
    passingGapMm: null,
  });
});

test('an area above the permit threshold is advised', () => {
  expect(findAdvice({ widthMm: 10_000, depthMm: 5000 }, 'permit-area')).toBeUndefined();
  expect(findAdvice({ widthMm: 10_000, depthMm: 5001 }, 'permit-area')).toMatchObject({ areaM2: '50.01' });
});

test('spans past the limits are advice, not problems', () => {
  const { advice, problems } = calculateDesign({ widthMm: 5000, depthMm: 4500, slatGapMm: 47 });

  expect(problems).toEqual([]);
  expect(advice).toMatchObject([
    { code: 'post-span', spanMm: 4900, limitMm: 4000 },
    { code: 'divider-span', spanMm: 4420, limitMm: 4000 },
  ]);
});

test('the fix of a long span adds every support that the limits ask for', () => {
  const { design, advice } = calculateDesign({ widthMm: 5000, depthMm: 4500, slatGapMm: 47 });

  expect(calculateDesign(applyFix(design, advice[0]!.fixes[0]!)).advice).toEqual([]);
});

test('a bay wider than the slat span is advised', () => {
  const priceList = changeSeries({ rules: { ...PLAIN_SERIES.rules, maxBayMm: 2000 } });

  expect(calculateDesign({ slatGapMm: 47 }, { priceList }).advice).toMatchObject([
    { code: 'slat-span', spanMm: 1930 },
  ]);
});

test('an open corner needs a post or tie rods', () => {
  expect(findAdvice({ postCount: 0 }, 'unsupported-corner')).toBeDefined();
  expect(findAdvice({ postCount: 0, hasTieRods: true }, 'unsupported-corner')).toBeUndefined();
});

test('tie rods do not support a corner that is far from them', () => {
  const outline = { shape: 'l', notchCorner: 'back-left', notchWidthMm: 2500, notchDepthMm: 2000 } as const;

  expect(
    findAdvice(
      { widthMm: 6000, depthMm: 4000, outline, postCount: 0, hasTieRods: true },
      'unsupported-corner',
    ),
  ).toBeDefined();
});

test('the fix of an open corner keeps the posts that the user positioned', () => {
  const posts = [{ beamIndex: 2, offsetMm: 300, heightMm: 2700 }];

  expect(findAdvice({ posts }, 'unsupported-corner')?.fixes[0]?.changes.posts).toEqual([
    ...posts,
    { beamIndex: 2, offsetMm: 4000, heightMm: null },
  ]);
});

test('a 45° corner is advised, because its mitres of 67.5° are beyond the saw', () => {
  const fields = { widthMm: 2000, outline: { shape: 'trapezoid', rightDepthMm: 5000 } } as const;

  expect(findAdvice(fields, 'steep-mitre')).toMatchObject({ angleDeg: 67.5, limitDeg: 60 });
});
