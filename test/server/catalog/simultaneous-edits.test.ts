import { catalogRoutes } from '@pergola/api/routes/catalog';
import { expect } from 'vitest';

import { getItem, getSeries, updateItem } from '../../support/catalog';
import { test as serverTest } from '../../support/server-test';

const test = serverTest.extend({
  api: async ({ company }, provide) => provide(await company.signIn('owner')),
});

function updateSettings(api, body) {
  return api.call(catalogRoutes.updateCatalogSettings, { body });
}

async function getSettings(api) {
  return (await api.call(catalogRoutes.getPriceList)).settings;
}

async function updateSeries(api, body) {
  const { id } = await getSeries(api);
  return api.call(catalogRoutes.updateSeries, { params: { seriesId: id }, body });
}

function createSlatRateEdit({ rates }, changes) {
  return { rates: { ...rates, slats: { ...rates.slats, ...changes } }, base: { rates } };
}

test('edits of different settings are both kept', async ({ api }) => {
  await Promise.all([
    updateSettings(api, { endTrimMm: 10, base: { endTrimMm: 0 } }),
    updateSettings(api, { permitMaxAreaM2: 30, base: { permitMaxAreaM2: 50 } }),
  ]);
  expect(await getSettings(api)).toMatchObject({ endTrimMm: 10, permitMaxAreaM2: 30 });
});

test('the second edit of one setting is refused', async ({ api }) => {
  const base = { endTrimMm: 0 };
  await updateSettings(api, { endTrimMm: 10, base });
  await expect(updateSettings(api, { endTrimMm: 20, base })).rejects.toThrow('edit-conflict');
  expect((await getSettings(api)).endTrimMm).toBe(10);
});

test('a resent edit is not a conflict', async ({ api }) => {
  const edit = { endTrimMm: 10, base: { endTrimMm: 0 } };
  await updateSettings(api, edit);
  await updateSettings(api, edit);
  expect((await getSettings(api)).endTrimMm).toBe(10);
});

test("edits of a roof's rate and of its minimum are both kept", async ({ api }) => {
  const series = await getSeries(api);
  await updateSeries(api, createSlatRateEdit(series, { ratePerM2: '1000' }));
  await updateSeries(api, createSlatRateEdit(series, { minimum: '7777' }));
  expect((await getSeries(api)).rates.slats).toEqual({ ratePerM2: '1000', minimum: '7777' });
});

test('overwrite replaces only the value that the edit changed', async ({ api }) => {
  const series = await getSeries(api);
  await updateSeries(api, createSlatRateEdit(series, { ratePerM2: '1000', minimum: '7777' }));
  await updateSeries(api, { ...createSlatRateEdit(series, { ratePerM2: '900' }), overwrite: true });
  expect((await getSeries(api)).rates.slats).toEqual({ ratePerM2: '900', minimum: '7777' });
});

test("the second edit of a series' hardware rules is refused", async ({ api }) => {
  const { hardware } = await getSeries(api);
  await updateSeries(api, { hardware: hardware.slice(1), base: { hardware } });
  await expect(updateSeries(api, { hardware: hardware.slice(0, -1), base: { hardware } })).rejects.toThrow(
    'edit-conflict',
  );
});

test('a base of 0 matches a role that has no cut allowance', async ({ api }) => {
  await updateSeries(api, { cutAllowancesMm: {} });
  await updateSeries(api, { cutAllowancesMm: { post: 5 }, base: { cutAllowancesMm: { post: 0 } } });
  expect((await getSeries(api)).cutAllowancesMm.post).toBe(5);
});

test("the second edit of an item's price is refused", async ({ api }) => {
  const base = { unitPrice: (await getItem(api, 'BM-120')).unitPrice };
  await updateItem(api, 'BM-120', { unitPrice: '70', base });
  await expect(updateItem(api, 'BM-120', { unitPrice: '65', base })).rejects.toThrow('edit-conflict');
});
