import { randomUUID } from 'node:crypto';

import {
  createDesign,
  EMPTY_ADJUSTMENTS,
  type Design,
  type FreeLine,
  type PricingAdjustments,
} from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';
import { describe, expect, test } from 'vitest';

import { getRequiredPermissions, mergeContent, type ProjectChanges, type ProjectContent } from '.';

const catalog = createStarterPriceList(randomUUID);
const [first, second, third] = ['first', 'second', 'third'].map((id) => createDesign({ id, catalog })) as [
  Design,
  Design,
  Design,
];
const crane: FreeLine = { id: 'crane', name: 'Crane', unit: 'pc', qty: '1', unitPrice: '800' };
const permit: FreeLine = { ...crane, id: 'permit', name: 'Permit' };

const base: ProjectContent = {
  name: 'Garden',
  customerName: 'Dana',
  customerPhone: null,
  siteAddress: null,
  designs: [first, second],
  adjustments: { ...EMPTY_ADJUSTMENTS, freeLines: [crane] },
};

function changeFirstDesign(fields: Partial<Design>): ProjectChanges {
  return { designs: [{ ...first, ...fields }, second] };
}

function changeAdjustments(lists: Partial<PricingAdjustments>): ProjectChanges {
  return { adjustments: { ...base.adjustments, ...lists } };
}

function mergeChanges(local: ProjectChanges, remote: ProjectChanges) {
  return mergeContent({ base, local: { ...base, ...local }, remote: { ...base, ...remote } });
}

describe('mergeContent', () => {
  test('the local value wins only in the fields that were changed locally', () => {
    expect(mergeChanges({ name: 'Local' }, { name: 'Remote', siteAddress: 'Haifa' })).toMatchObject({
      name: 'Local',
      siteAddress: 'Haifa',
    });
  });

  test('a colour is never combined with the other version’s finish', () => {
    const merged = mergeChanges(
      changeFirstDesign({ colorCode: 'RAL 6005' }),
      changeFirstDesign({ finish: 'woodgrain', colorCode: 'oak' }),
    );
    expect(merged.designs[0]).toMatchObject({ finish: 'aluminum', colorCode: 'RAL 6005' });
  });

  test('an addition on one side and a removal on the other both apply', () => {
    const merged = mergeChanges(
      changeAdjustments({ freeLines: [crane, permit] }),
      changeAdjustments({ freeLines: [] }),
    );
    expect(merged.adjustments.freeLines).toEqual([permit]);
  });

  test('a design that was edited locally and removed remotely is kept', () => {
    const merged = mergeChanges(changeFirstDesign({ widthMm: 5000 }), { designs: [second] });
    expect(merged.designs).toContainEqual({ ...first, widthMm: 5000 });
  });

  test('a merge never leaves a project without a design', () => {
    expect(mergeChanges({ designs: [first] }, { designs: [second] }).designs).toEqual([first]);
  });
});

describe('getRequiredPermissions', () => {
  test.for<[string, ProjectChanges, string[]]>([
    ['no change', {}, []],
    ['renaming', { name: 'Patio' }, ['project.edit']],
    ['adding a pergola', { designs: [first, second, third] }, ['design.create']],
    ['changing a pergola', changeFirstDesign({ widthMm: 5000 }), ['design.edit']],
    ['reordering pergolas', { designs: [second, first] }, ['design.edit']],
    ['removing a pergola', { designs: [second] }, ['design.delete']],
    ['adding a free line', changeAdjustments({ freeLines: [crane, permit] }), ['boq.create']],
    ['changing a free line', changeAdjustments({ freeLines: [{ ...crane, qty: '2' }] }), ['boq.edit']],
    ['removing a free line', changeAdjustments({ freeLines: [] }), ['boq.delete']],
    [
      'overriding the rate',
      changeAdjustments({ rateOverrides: [{ designId: 'first', ratePerM2: '900' }] }),
      ['boq.edit'],
    ],
  ])('%s', ([, changes, expectedPermissions]) => {
    expect(getRequiredPermissions(base, { ...base, ...changes })).toEqual(expectedPermissions);
  });
});
