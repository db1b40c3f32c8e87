import { randomUUID } from 'node:crypto';

import { calculateProject, completeDesign, EMPTY_ADJUSTMENTS, type Design } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { LANGUAGES, stripBidiMarks } from '@pergola/locale';
import { expect, test } from 'vitest';

import {
  describeAdvice,
  describeCoating,
  describeDesign,
  describeFix,
  describeProblem,
  explainQuantity,
} from '.';

const priceList = createStarterPriceList(randomUUID);

function calculateDesign(fields: Partial<Design>, endTrimMm = 0) {
  return calculateProject(
    { designs: [completeDesign(fields, priceList)], adjustments: EMPTY_ADJUSTMENTS },
    { ...priceList, settings: { ...priceList.settings, endTrimMm } },
  );
}

test('an oversize part is named with its length, the bar and the trim', () => {
  const [problem] = calculateDesign({ widthMm: 6000 }, 10).problems;

  expect(stripBidiMarks(describeProblem(problem!, 'en'))).toBe(
    'Part exceeds stock bar: Wall beam A2 is 6000 mm, and the bar is 6000 mm less a trim of 10 mm at each end',
  );
});

test('a value out of range is described with its field and limits', () => {
  expect(describeProblem(calculateDesign({ widthMm: 500 }).problems[0]!, 'en')).toBe(
    'Width must be between 1000 and 12000 mm',
  );
});

test('a fix says what it adds', () => {
  const { fixes } = calculateDesign({ depthMm: 6500 }).problems[0]!;

  expect(fixes.map((fix) => stripBidiMarks(describeFix(fix, 'en')))).toEqual([
    'Add joints and a cross beam with 2 posts',
    'Use 6500 mm bars of BM-120',
  ]);
});

test('permit advice gives the gap that would pass', () => {
  expect(describeAdvice(calculateDesign({}).advice[0]!, 'en')).toBe(
    'The roof is 22.2% open, below the 40% permit threshold. A permit may be needed. A gap of 47 mm reaches the threshold.',
  );
});

test('a profile line explains its bars', () => {
  const line = calculateDesign({}).lines.find(({ itemCode }) => itemCode === 'SL-70')!;

  expect(stripBidiMarks(explainQuantity(line, 'en'))).toBe('128 × 940 mm → 22 bars of 6 m');
});

test('a colour without a swatch is shown by its code', () => {
  expect(stripBidiMarks(describeCoating({ finish: 'aluminum', colorCode: 'RAL 2004' }, 'he'))).toBe(
    'RAL 2004',
  );
});

test('the specification lists what the customer chose', () => {
  const design = completeDesign(
    {
      hasSheetOverSlats: true,
      roofCoating: { finish: 'woodgrain', colorCode: 'oak' },
      extras: { led: 'none', hasGutter: true, screens: [] },
    },
    priceList,
  );

  expect(
    describeDesign(design, priceList, 'en').map(({ label, value }) => stripBidiMarks(`${label}: ${value}`)),
  ).toEqual([
    'Width: 4000 mm',
    'Depth: 3000 mm',
    'Height: 2500 mm',
    'Mount: Wall-mounted · Concrete',
    'Posts: 2',
    'Series: Plain 120',
    'Roof: Slats',
    'Slat profile: 20 × 70',
    'Slat gap: 20 mm',
    'Sheet: Corrugated polycarbonate',
    'Frame colour: Anthracite RAL 7016',
    'Roof colour: Wood grain, Oak',
    'Extras: Gutter',
  ]);
});

test.each(LANGUAGES)('no %s text of a large design has an unfilled value', (language) => {
  const { problems, advice, lines } = calculateDesign({
    widthMm: 12_000,
    depthMm: 6900,
    postCount: 0,
    colorCode: 'RAL 6005',
    hasSheetOverSlats: true,
  });
  const texts = [
    ...problems.map((problem) => describeProblem(problem, language)),
    ...advice.map((entry) => describeAdvice(entry, language)),
    ...[...problems, ...advice].flatMap(({ fixes }) => fixes.map((fix) => describeFix(fix, language))),
    ...lines.map((line) => explainQuantity(line, language)),
  ];

  expect(texts.join('\n')).not.toMatch(/\{\{|undefined|NaN/);
});
