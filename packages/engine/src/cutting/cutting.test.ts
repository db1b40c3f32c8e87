import fc from 'fast-check';
import { expect, test } from 'vitest';

import { firstFitDecreasing, foldBars, type CuttingInput } from '..';
import { calculateDesign, changeSeries, getItemId, PLAIN_SERIES } from '../testing/calculate';

function cutPieces(count: number, lengthMm: number, input: Partial<CuttingInput> = {}) {
  return firstFitDecreasing({
    parts: [{ lengthMm, count }],
    stock: [{ lengthMm: 6000 }],
    kerfMm: 4,
    ...input,
  }).bars;
}

test('2 × 2998 share a bar, because the last piece needs no cut', () => {
  expect(cutPieces(2, 2998)).toEqual([{ stockMm: 6000, cutsMm: [2998, 2998], offcutMm: 0 }]);
});

test('2 × 2999 take two bars', () => {
  expect(cutPieces(2, 2999)).toHaveLength(2);
});

test('an end trim of 10 leaves 5980 of a bar', () => {
  expect(cutPieces(1, 5980, { endTrimMm: 10 })).toMatchObject([{ offcutMm: 0 }]);
  expect(() => cutPieces(1, 6000, { endTrimMm: 10 })).toThrow(/Part exceeds stock bar.*trim of 10/);
});

test('an offcut on the rack is used before a new bar', () => {
  const stock = [{ lengthMm: 6000 }, { lengthMm: 2500, count: 1 }];

  expect(cutPieces(1, 2000, { stock })).toEqual([{ stockMm: 2500, cutsMm: [2000], offcutMm: 496 }]);
});

test('40 × 1450 fold into one diagram of ten bars', () => {
  expect(foldBars(cutPieces(40, 1450))).toMatchObject([{ count: 10, bar: { offcutMm: 184 } }]);
});

test('30 × 1450 and 132 × 1004 take 29 bars of 7000', () => {
  const parts = [
    { lengthMm: 1004, count: 132 },
    { lengthMm: 1450, count: 30 },
  ];

  expect(firstFitDecreasing({ parts, stock: [{ lengthMm: 7000 }], kerfMm: 4 }).bars).toHaveLength(29);
});

test('the result equals a search of every bar for every piece', () => {
  const part = fc.record({ lengthMm: fc.integer({ min: 1, max: 6000 }), count: fc.nat(6) });
  fc.assert(
    fc.property(fc.array(part, { maxLength: 30, size: 'max' }), (parts) => {
      const expected: number[][] = [];
      const lengthsMm = parts.flatMap(({ lengthMm, count }) => Array<number>(count).fill(lengthMm));
      for (const lengthMm of lengthsMm.sort((first, second) => second - first)) {
        const bar = expected.find(
          (cutsMm) => cutsMm.reduce((sum, cutMm) => sum + cutMm + 4, lengthMm) <= 6000,
        );
        if (bar) bar.push(lengthMm);
        else expected.push([lengthMm]);
      }

      const { bars } = firstFitDecreasing({ parts, stock: [{ lengthMm: 6000 }], kerfMm: 4 });
      expect(bars.map((bar) => bar.cutsMm)).toEqual(expected);
    }),
  );
});

test('waste is the share of whole bars that becomes no part', () => {
  // 1 − 128 × 940 / (22 × 6000)
  expect(calculateDesign().cutList.find((group) => group.itemCode === 'SL-70')?.wastePct).toBe('8.8');
});

test('two colours of one item never share a bar', () => {
  const priceList = changeSeries({ profiles: { ...PLAIN_SERIES.profiles, slat: getItemId('BM-120') } });
  const { cutList } = calculateDesign(
    { roofCoating: { finish: 'woodgrain', colorCode: 'oak' } },
    { priceList },
  );

  expect(
    cutList.filter((group) => group.itemCode === 'BM-120').map((group) => group.coating?.colorCode),
  ).toEqual(['RAL 7016', 'oak']);
});

test.each([
  { count: 1, lengthMm: 0, message: /lengthMm .* got 0/ },
  { count: 1, lengthMm: NaN, message: /lengthMm .* got NaN/ },
  { count: 1, lengthMm: 940.5, message: /lengthMm .* got 940.5/ },
  { count: 1.5, lengthMm: 940, message: /count .* got 1.5/ },
  { count: Infinity, lengthMm: 940, message: /count .* got Infinity/ },
  { count: undefined, lengthMm: 940, message: /count is required/ },
  { count: 1e9, lengthMm: 940, message: /at most 1000000 pieces/ },
])('$count × $lengthMm is refused', ({ count, lengthMm, message }) => {
  expect(() => cutPieces(count!, lengthMm)).toThrow(message);
});

test('running out of counted stock is not reported as an oversize part', () => {
  expect(() => cutPieces(2, 4000, { stock: [{ lengthMm: 6000, count: 1 }] })).toThrow(/^Insufficient stock/);
});
