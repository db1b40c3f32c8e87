import { expect, test } from 'vitest';

import { assembleProject, type BoqQuantity } from '..';
import { calculateDesign, changeItem, changeSeries, getItemId, PRICE_LIST } from '../testing/calculate';
import { createSampleDesigns } from '../testing/sample-designs';

function getQuantitiesByCode({ quantities }: { quantities: BoqQuantity[] }) {
  return Object.fromEntries(quantities.map(({ itemCode, qty }) => [itemCode, qty]));
}

test('4000 × 3000 bills whole bars and counts its hardware', () => {
  expect(getQuantitiesByCode(calculateDesign())).toEqual({
    'PS-100': '6',
    // 4000 | 4000 | 3000 + 2920 | 3000 + 2920 | 2920
    'BM-120': '30',
    'AN-30': '24',
    // Six slats to a bar.
    'SL-70': '132',
    'CL-01': '4',
    'UB-40': '6',
    'SC-FR': String(4 * 8 + 6 * 4),
    'SC-SL': '256',
    'PB-TOP': '2',
    'PB-FT': '2',
    'AK-10': String(2 * 4 + 8),
  });
});

test('hollow block takes chemical anchors in the wall only', () => {
  expect(getQuantitiesByCode(calculateDesign({ wallMaterial: 'hollow-block' }))).toMatchObject({
    'AK-CH': '8',
    'AK-10': '8',
  });
});

test.each([
  ['pc', '22'],
  ['kg', '54.252'],
] as const)('a profile sold by %s is billed as %s', (unit, expected) => {
  expect(
    getQuantitiesByCode(calculateDesign({}, { priceList: changeItem('SL-70', { unit }) }))['SL-70'],
  ).toBe(expected);
});

test('a fractional hardware rule rounds up to whole pieces', () => {
  const priceList = changeSeries({ hardware: [{ itemId: getItemId('SE-01'), qty: '0.1', per: 'm2' }] });

  expect(getQuantitiesByCode(calculateDesign({}, { priceList }))['SE-01']).toBe('2');
});

test('a wood-grain roof is charged on the weight of its own bars', () => {
  const calculation = calculateDesign({ roofCoating: { finish: 'woodgrain', colorCode: 'oak' } });

  // 132 m × 0.411
  expect(getQuantitiesByCode(calculation)['FN-WOOD']).toBe('54.252');
});

test('the weight counts installed lengths, not whole bars', () => {
  // 4.98 × 2.242 + 22.76 × 1.632 + 23.24 × 0.353 + 120.32 × 0.411 = 105.96
  expect(calculateDesign().weightKg).toBe('106');
});

test('marks are unique across the pergolas of a project', () => {
  const { assemblies } = assembleProject(Object.values(createSampleDesigns(PRICE_LIST)), PRICE_LIST);
  const marks = assemblies.flatMap(({ parts, cassettes }) =>
    [...parts, ...cassettes].map(({ mark }) => mark),
  );

  expect(new Set(marks).size).toBe(marks.length);
});

test('an assembled project holds no price, even when it is given a price list', () => {
  const assembled = assembleProject(Object.values(createSampleDesigns(PRICE_LIST)), PRICE_LIST);

  expect(JSON.stringify(assembled)).not.toMatch(/price|cost|"rate|total/i);
});
