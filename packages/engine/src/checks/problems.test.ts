import { expect, test } from 'vitest';

import { applyFix, designSchema, type Design } from '..';
import { calculateDesign, changeItem, changeSeries, PLAIN_SERIES, PRICE_LIST } from '../testing/calculate';

const UNKNOWN_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

test.each<[Partial<Design>, object]>([
  [{ widthMm: 500 }, { field: 'widthMm', min: 1000, max: 12_000 }],
  [{ depthMm: 12_001 }, { field: 'depthMm', min: 1000, max: 12_000 }],
  [{ heightMm: -1 }, { field: 'heightMm', min: 2000, max: 4000 }],
  [{ slatGapMm: 201 }, { field: 'slatGapMm', min: 0, max: 200 }],
  [{ postCount: 999_999 }, { field: 'postCount', max: 60 }],
  [{ crossBeamCount: 9 }, { field: 'crossBeamCount', max: 4 }],
  [
    { outline: { shape: 'l', notchCorner: 'front-right', notchWidthMm: 3800, notchDepthMm: 1000 } },
    { field: 'outline.notchWidthMm', min: 500, max: 3500 },
  ],
  [{ posts: [{ beamIndex: 2, offsetMm: 0, heightMm: -1 }] }, { field: 'posts', code: 'out-of-range' }],
  [{ posts: [{ beamIndex: 2, offsetMm: -1, heightMm: null }] }, { code: 'post-without-position' }],
  [
    { mount: 'freestanding', postCount: 1 },
    { field: 'postCount', code: 'too-few-posts', min: 2 },
  ],
  [{ widthMm: 1000, postCount: 12 }, { code: 'posts-overlap' }],
  [{ wallEdges: [] }, { code: 'no-wall' }],
  [{ seriesId: UNKNOWN_ID }, { field: 'seriesId', code: 'unknown-series' }],
  [{ slatPattern: [UNKNOWN_ID] }, { field: 'slatPattern', code: 'unknown-item' }],
])('%j is storable and has the problem %j', (fields, expected) => {
  const { design, problems } = calculateDesign(fields);

  expect(designSchema.validate(design).error).toBeUndefined();
  expect(problems).toMatchObject([expected]);
});

test('a slat gap left out of range does not block a louver roof', () => {
  expect(calculateDesign({ roofType: 'louvers', slatGapMm: 900 }).problems).toEqual([]);
});

test('a 6500 part on 6000 stock offers a joint over a new post, or a longer bar', () => {
  const { problems } = calculateDesign({ widthMm: 6500 });

  expect(problems).toMatchObject(
    ['wall-beam', 'front-beam'].map((role) => ({
      code: 'part-exceeds-stock',
      role,
      lengthMm: 6500,
      stockMm: 6000,
      fixes: [
        { kind: 'add-joints', addedPostCount: 1, addedCrossBeamCount: 0 },
        { kind: 'use-longer-bar', stockMm: 6500 },
      ],
    })),
  );
});

test.each([0, 1])('fix %i of an oversize part makes the design quotable', (fixIndex) => {
  const { design, problems } = calculateDesign({ widthMm: 6500 });

  expect(calculateDesign(applyFix(design, problems[0]!.fixes[fixIndex]!)).problems).toEqual([]);
});

test('an oversize divider is fixed with a cross beam, and no bar is offered that the item lacks', () => {
  const problem = calculateDesign({ depthMm: 8000 }).problems.find(
    (candidate) => 'role' in candidate && candidate.role === 'divider',
  );

  expect(problem?.fixes).toMatchObject([{ kind: 'add-joints', addedCrossBeamCount: 1, addedPostCount: 2 }]);
});

test('the joint fix keeps the posts that the user positioned', () => {
  const posts = [300, 7700].map((offsetMm) => ({ beamIndex: 2, offsetMm, heightMm: 2700 }));

  expect(calculateDesign({ widthMm: 8000, posts }).problems[0]?.fixes[0]?.changes.posts).toEqual([
    ...posts,
    { beamIndex: 2, offsetMm: 4000, heightMm: null },
  ]);
});

test('with an end trim of 10, 5980 fits a 6000 bar and 6000 is a problem that names the trim', () => {
  const priceList = { ...PRICE_LIST, settings: { ...PRICE_LIST.settings, endTrimMm: 10 } };

  expect(calculateDesign({ widthMm: 5980 }, { priceList }).problems).toEqual([]);
  expect(calculateDesign({ widthMm: 6000 }, { priceList }).problems[0]).toMatchObject({
    code: 'part-exceeds-stock',
    endTrimMm: 10,
  });
});

test('a roof for which the series has no profile names the role', () => {
  const priceList = changeSeries({ profiles: { ...PLAIN_SERIES.profiles, blade: null } });

  expect(calculateDesign({ roofType: 'louvers' }, { priceList }).problems).toMatchObject([
    { code: 'missing-profile', role: 'blade' },
  ]);
});

test('a finish sold by weight is not priced as free for a profile without a weight', () => {
  const priceList = changeItem('SL-70', { unitWeightKg: null });

  expect(calculateDesign({ finish: 'woodgrain', colorCode: 'oak' }, { priceList }).problems).toMatchObject([
    { code: 'missing-weight', itemCode: 'SL-70' },
  ]);
});

test('a section typed in the wrong unit is refused before it makes too many pieces', () => {
  const section = { shape: 'box', widthMm: 1, heightMm: 2, wallThicknessMm: '1', webWidthMm: null } as const;
  const { problems } = calculateDesign(
    { widthMm: 12_000, depthMm: 12_000, slatGapMm: 0 },
    { priceList: changeItem('SL-70', { section }) },
  );

  expect(problems).toMatchObject([{ code: 'too-many-pieces' }]);
});
