import { randomUUID } from 'node:crypto';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { EMPTY_ADJUSTMENTS } from '@pergola/engine';
import { expect } from 'vitest';

import { createItem, getItem, updateItem } from '../../support/catalog';
import { createTestProject } from '../../support/projects';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

const TEN_PERCENT_ON_PROFILES = {
  kind: 'percentage',
  category: 'profiles',
  target: 'selling',
  changePct: '10',
};

function deleteItem(api, itemId) {
  return api.call(catalogRoutes.deleteItem, { params: { itemId } });
}

test('a new company lists the starter items', async ({ company }) => {
  const { items } = await (await company.signIn('sales')).call(catalogRoutes.listItems);
  expect(items).toContainEqual(
    expect.objectContaining({
      companyId: company.companyId,
      code: 'BM-120',
      category: 'profiles',
      unit: 'm',
      stockLengthMm: 6000,
      unitPrice: expect.stringMatching(/^\d+\.\d\d$/),
    }),
  );
});

test('an item change gives the price list a new revision', async ({ company }) => {
  const api = await company.signIn('owner');
  const before = await api.call(catalogRoutes.getCatalogStatus);
  await updateItem(api, 'BM-120', { unitPrice: '70' });
  expect((await api.call(catalogRoutes.getCatalogStatus)).revision).not.toBe(before.revision);
  expect((await getItem(api, 'BM-120')).unitPrice).toBe('70.00');
});

test("an item change leaves another company's list as it was", async ({ server, company }) => {
  const otherApi = await (await createTestCompany(server)).signIn('owner');
  const before = await otherApi.call(catalogRoutes.getPriceList);
  await updateItem(await company.signIn('owner'), 'BM-120', { unitPrice: '70' });
  expect(await otherApi.call(catalogRoutes.getPriceList)).toEqual(before);
});

test('an update keeps the cost unless it sets it to null', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createItem(api, { unitCost: '500' });
  const findCost = async () =>
    (await api.call(catalogRoutes.listItemCosts)).items.find(({ itemId }) => itemId === id);
  await updateItem(api, 'FAN-1', { nameEn: 'Ceiling fan' });
  expect((await findCost()).unitCost).toBe('500.00');
  await updateItem(api, 'FAN-1', { unitCost: null });
  expect(await findCost()).toBeUndefined();
});

test('a code that differs only in case and spaces is refused', async ({ company }) => {
  await expect(createItem(await company.signIn('owner'), { code: ' bm-120 ' })).rejects.toThrow(
    'code-in-use',
  );
});

test('an unused item can be deleted', async ({ company }) => {
  const api = await company.signIn('owner');
  await deleteItem(api, (await createItem(api)).id);
  expect(await getItem(api, 'FAN-1')).toBeUndefined();
});

test("a series' item can be retired but not deleted", async ({ company }) => {
  const api = await company.signIn('owner');
  await expect(deleteItem(api, (await getItem(api, 'BM-120')).id)).rejects.toThrow('item-in-use');
  await updateItem(api, 'BM-120', { isRetired: true });
  expect((await getItem(api, 'BM-120')).isRetired).toBe(true);
});

test("a project's item cannot be deleted", async ({ company }) => {
  const api = await company.signIn('owner');
  const { id: itemId } = await createItem(api);
  await createTestProject(api, {
    adjustments: { ...EMPTY_ADJUSTMENTS, services: [{ id: randomUUID(), itemId, qty: '1' }] },
  });
  await expect(deleteItem(api, itemId)).rejects.toThrow('item-in-use');
});

test("a series' profile cannot lose its section", async ({ company }) => {
  await expect(updateItem(await company.signIn('owner'), 'BM-120', { section: null })).rejects.toThrow(
    'profile-required',
  );
});

test('a bulk change that is sent twice at once applies once', async ({ company }) => {
  const api = await company.signIn('owner');
  await updateItem(api, 'BM-120', { unitPrice: '50' });
  const { revision } = await api.call(catalogRoutes.getCatalogStatus);
  const sendChange = () =>
    api.call(catalogRoutes.applyBulkChange, { body: { revision, change: TEN_PERCENT_ON_PROFILES } });
  await Promise.allSettled([sendChange(), sendChange()]);
  expect((await getItem(api, 'BM-120')).unitPrice).toBe('55.00');
});

test('a bulk change skips an excluded item', async ({ company }) => {
  const api = await company.signIn('owner');
  const beam = await getItem(api, 'BM-120');
  const { revision } = await api.call(catalogRoutes.getCatalogStatus);
  await api.call(catalogRoutes.applyBulkChange, {
    body: { revision, change: TEN_PERCENT_ON_PROFILES, excludedItemIds: [beam.id] },
  });
  expect(await getItem(api, 'BM-120')).toEqual(beam);
});

test('confirming the prices is visible to every member', async ({ company }) => {
  await (await company.signIn('owner')).call(catalogRoutes.completeSetupStep, { params: { step: 'prices' } });
  const status = await (await company.signIn('sales')).call(catalogRoutes.getCatalogStatus);
  expect(status.completedSetupSteps).toEqual(['prices']);
});
