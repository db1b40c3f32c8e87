import { expect, test } from 'vitest';

import { listBulkChanges } from './bulk-change';

const beam = {
  code: 'BM',
  category: 'profiles',
  unit: 'm',
  unitWeightKg: '1.632',
  unitPrice: '50.05',
  unitCost: '40.00',
};
const screw = { ...beam, code: 'SC', category: 'fasteners', unitPrice: '0.45', unitCost: null };

function listResults(items, change) {
  return listBulkChanges(items, change).map(({ after }) => [after.code, after.unitPrice, after.unitCost]);
}

test('a percentage changes the selling prices of its category, rounded half-up', () => {
  const change = { kind: 'percentage', category: 'profiles', target: 'selling', changePct: '10' };
  expect(listResults([beam, screw], change)).toEqual([['BM', '55.06', '40.00']]);
});

test('a percentage on costs skips an item that has none', () => {
  const change = { kind: 'percentage', category: null, target: 'cost', changePct: '-5' };
  expect(listResults([beam, screw], change)).toEqual([['BM', '50.05', '38.00']]);
});

test('an aluminium price sets the cost and the price of profiles that have a weight', () => {
  const change = { kind: 'aluminium-price', costPerKg: '30', markupPct: '40' };
  const unweighedBeam = { ...beam, code: 'XX', unitWeightKg: null };
  expect(listResults([beam, unweighedBeam, screw], change)).toEqual([['BM', '68.54', '48.96']]);
});
