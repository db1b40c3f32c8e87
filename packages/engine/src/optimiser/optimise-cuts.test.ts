import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { firstFitDecreasing } from '../cutting/first-fit-decreasing';
import { optimiseCuts } from './optimise-cuts';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const listLengths = (parts) => parts.flatMap(({ lengthMm, count }) => Array(count).fill(lengthMm));

function optimiseItems(items, options = {}) {
  const parts = items.map(([count, lengthMm]) => ({ lengthMm, count }));
  return optimiseCuts({ parts, stock: [{ lengthMm: 6000 }], kerfMm: 4, ...options });
}

/** Tries every assignment of pieces to bars. */
function findLowestCostByBruteForce({ parts, stock, kerfMm, endTrimMm }) {
  const lengths = listLengths(parts);
  function assignPiece(pieceIndex, bars) {
    if (pieceIndex === lengths.length)
      return sumValues(bars.map(({ supply }) => (supply.isOffcut ? 0 : Number(supply.price))));
    const newBars = stock
      .filter((supply) => bars.filter((bar) => bar.supply === supply).length < (supply.count ?? Infinity))
      .map((supply) => ({ supply, freeMm: supply.lengthMm - (supply.isOffcut ? 0 : 2 * endTrimMm) }));
    const costs = [...bars, ...newBars]
      .filter(({ freeMm }) => freeMm >= lengths[pieceIndex])
      .map((bar) =>
        assignPiece(pieceIndex + 1, [
          ...bars.filter((other) => other !== bar),
          { ...bar, freeMm: bar.freeMm - lengths[pieceIndex] - kerfMm },
        ]),
      );
    return Math.min(...costs);
  }
  return assignPiece(0, []);
}

test('a last piece that reaches the end of the bar needs no kerf', () => {
  expect(optimiseItems([[2, 2998]]).bars).toMatchObject([{ cutsMm: [2998, 2998], offcutMm: 0 }]);
});

test('two pieces that leave no room for the kerf take two bars', () => {
  expect(optimiseItems([[2, 2999]]).bars).toHaveLength(2);
});

test('a part fits between the end trims', () => {
  expect(optimiseItems([[1, 5980]], { endTrimMm: 10 }).bars).toHaveLength(1);
});

test('a part that the end trim rules out names the trim', () => {
  expect(() => optimiseItems([[1, 6000]], { endTrimMm: 10 })).toThrow('endTrimMm 10');
});

test('an offcut is used before a new bar', () => {
  const stock = [{ lengthMm: 6000 }, { lengthMm: 2500, count: 1, isOffcut: true }];
  expect(optimiseItems([[1, 2000]], { stock }).bars).toMatchObject([{ stockMm: 2500, offcutMm: 496 }]);
});

test('the shortest sufficient offcut is used', () => {
  const stock = [4000, 2100, 3000].map((lengthMm) => ({ lengthMm, count: 1, isOffcut: true }));
  expect(optimiseItems([[1, 2000]], { stock }).bars).toMatchObject([{ stockMm: 2100 }]);
});

test('a longer bar is chosen when it is cheaper', () => {
  const stock = [
    { lengthMm: 6000, price: '120.00' },
    { lengthMm: 7000, price: '99.90' },
  ];
  expect(optimiseItems([[1, 5000]], { stock })).toMatchObject({ bars: [{ stockMm: 7000 }], cost: '99.90' });
});

test('30 × 1450 and 132 × 1004 take 27 bars of 7000, proven', () => {
  const plan = optimiseItems(
    [
      [30, 1450],
      [132, 1004],
    ],
    { stock: [{ lengthMm: 7000 }] },
  );
  expect(plan).toMatchObject({ bars: { length: 27 }, lowerBound: '189000', isOptimal: true });
});

test('among plans with the fewest bars, the one with fewer saw set-ups is chosen', () => {
  expect(
    optimiseItems([
      [4, 2900],
      [4, 2500],
    ]).bars.map(({ cutsMm }) => cutsMm),
  ).toEqual(Array(4).fill([2900, 2500]));
});

test('among plans with equal set-ups, the one with less scrap is chosen', () => {
  // 3000 + 2700 would leave 292 of scrap; 3000 + 2000 leaves 992, which is kept.
  const { bars } = optimiseItems([
    [1, 3000],
    [1, 2700],
    [1, 2000],
  ]);
  expect(Math.min(...bars.map(({ offcutMm }) => offcutMm))).toBeGreaterThanOrEqual(500);
});

test('no parts need no bars', () => {
  expect(optimiseItems([])).toMatchObject({ bars: [], isOptimal: true });
});

test('a fractional length is refused', () => {
  expect(() => optimiseItems([[1, 10.5]])).toThrow('lengthMm must be a positive integer');
});

describe('on generated jobs', () => {
  const jobArbitrary = fc.record({
    parts: fc.array(
      fc.record({ lengthMm: fc.integer({ min: 200, max: 5900 }), count: fc.integer({ min: 0, max: 30 }) }),
      { maxLength: 8 },
    ),
    stock: fc
      .subarray([{ lengthMm: 6500 }, { lengthMm: 7000, count: 3 }, { lengthMm: 2400, count: 2 }])
      .map((stock) => [{ lengthMm: 6000 }, ...stock]),
    kerfMm: fc.constant(4),
  });
  const cases = fc
    .sample(jobArbitrary, { seed: 1, numRuns: 60 })
    .map((job) => ({ job, ...optimiseCuts(job) }));

  test('every part is cut exactly once', () => {
    for (const { job, bars } of cases)
      expect(bars.flatMap(({ cutsMm }) => cutsMm).sort()).toEqual(listLengths(job.parts).sort());
  });

  test('no bar is overfilled', () => {
    for (const { stockMm, cutsMm, offcutMm } of cases.flatMap(({ bars }) => bars)) {
      expect(sumValues(cutsMm) + 4 * (cutsMm.length - 1)).toBeLessThanOrEqual(stockMm);
      expect(offcutMm).toBe(Math.max(0, stockMm - sumValues(cutsMm) - 4 * cutsMm.length));
    }
  });

  test('no limited stock is overdrawn', () => {
    for (const { job, bars } of cases) {
      for (const { lengthMm, count = Infinity } of job.stock)
        expect(bars.filter(({ stockMm }) => stockMm === lengthMm).length).toBeLessThanOrEqual(count);
    }
  });

  test('the cost never exceeds that of first-fit decreasing', () => {
    for (const { job, cost } of cases)
      expect(Number(cost)).toBeLessThanOrEqual(
        sumValues(firstFitDecreasing(job).bars.map(({ stockMm }) => stockMm)),
      );
  });
});

test('small jobs with mixed stock cost what brute force finds', () => {
  const supplyArbitrary = fc.record({
    lengthMm: fc.integer({ min: 2000, max: 7000 }),
    price: fc.integer({ min: 40, max: 200 }).map(String),
    count: fc.option(fc.integer({ min: 0, max: 3 }), { nil: undefined, freq: 2 }),
    isOffcut: fc.constantFrom(false, false, true),
  });
  const jobArbitrary = fc.record({
    parts: fc.array(
      fc.record({ lengthMm: fc.integer({ min: 500, max: 4000 }), count: fc.integer({ min: 1, max: 2 }) }),
      { minLength: 2, maxLength: 3 },
    ),
    stock: fc.array(supplyArbitrary, { minLength: 1, maxLength: 3 }),
    kerfMm: fc.constant(4),
    endTrimMm: fc.constantFrom(0, 10),
  });
  fc.assert(
    fc.property(jobArbitrary, (job) => {
      const expectedCost = findLowestCostByBruteForce(job);
      if (expectedCost === Infinity) expect(() => optimiseCuts(job)).toThrow(RangeError);
      else
        expect(optimiseCuts(job)).toMatchObject({
          cost: expectedCost.toFixed(2),
          lowerBound: expectedCost.toFixed(2),
        });
    }),
    { seed: 2, numRuns: 300, unbiased: true },
  );
});
