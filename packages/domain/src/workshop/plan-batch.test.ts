import { expect, test } from 'vitest';

import { getOffcutMm } from './materials';
import { packParts } from './pack-pieces';
import { listCuttingTasks, planMaterial } from './plan-batch';
import { listKeptOffcuts, type RackItem } from './rack';

const MATERIAL = { itemId: 'slat', coating: { finish: 'aluminum', colorCode: 'RAL 9016' } } as const;

function createRackItem(lengthMm: number, fields: Partial<RackItem> = {}): RackItem {
  return {
    ...MATERIAL,
    id: `rack-${lengthMm}`,
    code: '',
    nameHe: '',
    nameEn: '',
    lengthMm,
    isOffcut: true,
    count: 1,
    reservedCount: 0,
    ...fields,
  };
}

function planPart(lengthMm: number, rackItems: RackItem[] = [], endTrimMm = 0) {
  const bars = packParts(
    [{ ...MATERIAL, mark: 'A1', role: 'slat', lengthMm, endAnglesDeg: ['0', '0'], count: 1, stockMm: 6000 }],
    1,
    endTrimMm,
  );
  return listCuttingTasks(bars, { items: rackItems, minOffcutMm: 500 }, []).flatMap(
    (task) => planMaterial(task).bars,
  );
}

test('a part of 2000 is cut from an offcut of 2500, which leaves 496', () => {
  const bars = planPart(2000, [createRackItem(2500)]);
  expect(bars.map((bar) => [bar.source, getOffcutMm(bar)])).toEqual([['rack-offcut', 496]]);
});

test('an offcut is used before a whole bar on the rack', () => {
  expect(planPart(2000, [createRackItem(6000, { isOffcut: false }), createRackItem(2500)])).toMatchObject([
    { stockMm: 2500 },
  ]);
});

test.for([
  ['is reserved', { reservedCount: 1 }],
  ['has another colour', { coating: { finish: 'aluminum', colorCode: 'RAL 7016' } }],
  ['is of another profile', { itemId: 'post' }],
] as const)('an offcut that %s is not used', ([, fields]) => {
  expect(planPart(2000, [createRackItem(2500, fields)])).toMatchObject([{ source: 'new' }]);
});

test('the end trim applies to a whole bar on the rack and not to an offcut', () => {
  expect(planPart(2990, [createRackItem(3000, { isOffcut: false })], 10)).toMatchObject([{ source: 'new' }]);
  expect(planPart(2990, [createRackItem(3000)], 10)).toMatchObject([{ source: 'rack-offcut' }]);
});

test('with offcuts kept from 500, a part of 5496 leaves one and a part of 5497 leaves scrap', () => {
  expect(listKeptOffcuts(planPart(5496), 500)).toMatchObject([{ lengthMm: 500 }]);
  expect(listKeptOffcuts(planPart(5497), 500)).toEqual([]);
});
