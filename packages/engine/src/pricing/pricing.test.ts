import { describe, expect, test } from 'vitest';

import {
  adjustmentsSchema,
  calculateProject,
  EMPTY_ADJUSTMENTS,
  keepOverride,
  overrideLine,
  resetOverride,
  type Calculation,
} from '..';
import { calculateDesign, changeSeries, getItemId, PRICE_LIST } from '../testing/calculate';
import { createSampleDesigns } from '../testing/sample-designs';

const LINE_ID = '11111111-1111-4111-8111-111111111111';

function findSlatLine({ lines }: Calculation) {
  return lines.find((line) => line.itemCode === 'SL-70')!;
}

test('the bare structure sells for rate × area', () => {
  expect(calculateDesign().subtotal).toBe('10200.00');
});

test('a small pergola sells for the minimum', () => {
  expect(calculateDesign({ widthMm: 2000, depthMm: 2000 }).subtotal).toBe('5000.00');
});

test('a series without a rate has no fabrication line', () => {
  const priceList = changeSeries({ rates: { slats: null, louvers: null, solid: null } });

  expect(calculateDesign({}, { priceList }).lines.map((line) => line.scope)).not.toContain('fabrication');
});

test('when materials exceed the rate, fabrication is zero and the user is told', () => {
  const priceList = changeSeries({
    rates: { slats: { ratePerM2: '100', minimum: '0' }, louvers: null, solid: null },
  });
  const { lines, advice } = calculateDesign({ slatGapMm: 47 }, { priceList });

  expect(lines.find((line) => line.scope === 'fabrication')?.lineTotal).toBe('0.00');
  expect(advice).toMatchObject([{ code: 'materials-exceed-rate', price: '1200.00' }]);
});

test('a rate override applies to its own pergola only', () => {
  const { standard, balcony } = createSampleDesigns(PRICE_LIST);
  const adjustments = {
    ...EMPTY_ADJUSTMENTS,
    rateOverrides: [{ designId: balcony.id, ratePerM2: '1000', replaced: '850' }],
  };

  // 12 × 850 + 10.5 × 1000
  expect(calculateProject({ designs: [standard, balcony], adjustments }, PRICE_LIST).subtotal).toBe(
    '20700.00',
  );
});

test('a service comes on top of the rate', () => {
  const services = [{ id: LINE_ID, itemId: getItemId('SV-CRANE'), qty: '2' }];

  expect(calculateDesign({}, { adjustments: { services } }).subtotal).toBe('12300.00');
});

test('a service whose item is gone blocks quoting', () => {
  const services = [{ id: LINE_ID, itemId: LINE_ID, qty: '1' }];

  expect(calculateDesign({}, { adjustments: { services } }).problems).toMatchObject([
    { code: 'unknown-item' },
  ]);
});

test('a free line of 2.25 m at 64.22 is 144.50', () => {
  const freeLines = [{ id: LINE_ID, name: 'Trim', unit: 'm' as const, qty: '2.25', unitPrice: '64.22' }];

  expect(calculateDesign({}, { adjustments: { freeLines } }).subtotal).toBe('10344.50');
});

describe('a line override', () => {
  const slatLine = findSlatLine(calculateDesign());
  const adjustments = overrideLine(EMPTY_ADJUSTMENTS, slatLine, { qty: '138' });

  test('is storable', () => {
    expect(adjustmentsSchema.validate(adjustments).error).toBeUndefined();
  });

  test('comes on top of the rate', () => {
    // One more bar: 6 × 16.03.
    expect(calculateDesign({}, { adjustments }).subtotal).toBe('10296.18');
  });

  test('survives a change that leaves its line alone', () => {
    expect(
      findSlatLine(calculateDesign({ heightMm: 2700, colorCode: 'RAL 9016' }, { adjustments })),
    ).toMatchObject({
      qty: '138',
      override: { calculatedQty: '132', isStale: false },
    });
  });

  test('is stale once the value that it replaced changes', () => {
    expect(findSlatLine(calculateDesign({ widthMm: 5000 }, { adjustments }))).toMatchObject({
      qty: '138',
      override: { isStale: true },
    });
  });

  test('is no longer stale after it is kept', () => {
    const kept = keepOverride(adjustments, findSlatLine(calculateDesign({ widthMm: 5000 }, { adjustments })));

    expect(findSlatLine(calculateDesign({ widthMm: 5000 }, { adjustments: kept }))).toMatchObject({
      qty: '138',
      override: { isStale: false },
    });
  });

  test('of the price lets the quantity follow the design', () => {
    const priced = overrideLine(EMPTY_ADJUSTMENTS, slatLine, { unitPrice: '10' });

    // 160 slats take 27 bars.
    expect(findSlatLine(calculateDesign({ widthMm: 5000 }, { adjustments: priced }))).toMatchObject({
      lineTotal: '1620.00',
      override: { isStale: false },
    });
  });

  test('can be reset', () => {
    expect(resetOverride(adjustments, slatLine.key)).toEqual(EMPTY_ADJUSTMENTS);
  });
});

describe('a rate of 800 that replaced the slat rate', () => {
  const rateOverrides = [{ designId: calculateDesign().design.id, ratePerM2: '800', replaced: '850' }];
  const adjustments = { ...EMPTY_ADJUSTMENTS, rateOverrides };
  const listStaleLines = ({ lines }: Calculation) => lines.filter((line) => line.override?.isStale);
  const staleLines = listStaleLines(calculateDesign({ roofType: 'louvers' }, { adjustments }));

  test('is not stale after a change of size', () => {
    expect(listStaleLines(calculateDesign({ widthMm: 5000 }, { adjustments }))).toEqual([]);
  });

  test('is stale under louvers', () => {
    expect(staleLines).toMatchObject([{ scope: 'fabrication' }]);
  });

  test('is confirmed against the louver rate when it is kept', () => {
    expect(keepOverride(adjustments, staleLines[0]!)).toMatchObject({
      lineOverrides: [],
      rateOverrides: [{ ratePerM2: '800', replaced: '3400.00' }],
    });
  });

  test('is removed when it is reset', () => {
    expect(resetOverride(adjustments, staleLines[0]!.key)).toEqual(EMPTY_ADJUSTMENTS);
  });
});

test("a waived surcharge on the frame's colour does not pass to the roof's", () => {
  const roofCoating = { finish: 'aluminum', colorCode: 'RAL 5011' } as const;
  const findFinishLine = ({ lines }: Calculation) => lines.find((line) => line.scope === 'finish')!;
  const frameLine = findFinishLine(calculateDesign({ colorCode: 'RAL 6005', roofCoating }));
  const adjustments = overrideLine(EMPTY_ADJUSTMENTS, frameLine, { unitPrice: '0' });

  expect(findFinishLine(calculateDesign({ roofCoating }, { adjustments })).override).toBeNull();
});

test.each(['9016', 'RAL9016', 'ral-9016', ' ral 9016 '])(
  'the standard colour written as %j has no surcharge',
  (colorCode) => {
    expect(calculateDesign({ colorCode }).subtotal).toBe('10200.00');
  },
);

test('an unchanged design is priced again when its rate is overridden', () => {
  const designs = [createSampleDesigns(PRICE_LIST).standard];
  calculateProject({ designs, adjustments: EMPTY_ADJUSTMENTS }, PRICE_LIST);
  const rateOverrides = [{ designId: designs[0].id, ratePerM2: '1000', replaced: null }];

  const { subtotal } = calculateProject(
    { designs, adjustments: { ...EMPTY_ADJUSTMENTS, rateOverrides } },
    PRICE_LIST,
  );

  expect(subtotal).toBe('12000.00');
});
