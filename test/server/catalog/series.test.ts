import { randomUUID } from 'node:crypto';

import { calculationRoutes } from '@pergola/api/routes/calculations';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { expect } from 'vitest';

import { getItem, getSeries } from '../../support/catalog';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

function updateSeries(api, series, body) {
  return api.call(catalogRoutes.updateSeries, { params: { seriesId: series.id }, body });
}

function calculateDesign(api, design = {}) {
  return api.call(calculationRoutes.calculateDesign, { body: { design } });
}

test('a changed clearance changes the slats', async ({ company }) => {
  const api = await company.signIn('owner');
  const series = await getSeries(api);
  await updateSeries(api, series, { rules: { ...series.rules, slatClearanceMm: 14 } });
  const { parts } = await calculateDesign(api);
  expect(parts.find(({ role }) => role === 'slat')).toMatchObject({ lengthMm: 936, count: 128 });
});

test('a copied series has its own rate', async ({ company }) => {
  const api = await company.signIn('owner');
  const series = await getSeries(api);
  const rates = { ...series.rates, slats: { ratePerM2: '1000', minimum: '0' } };
  const copy = { ...series, id: randomUUID(), code: 'premium', rates };
  await api.call(catalogRoutes.createSeries, { body: copy });
  expect((await calculateDesign(api, { seriesId: copy.id })).subtotal).toBe('12000.00');
  expect(await getSeries(api)).toEqual(series);
});

test('a role refuses an item that has no section', async ({ company }) => {
  const api = await company.signIn('owner');
  const series = await getSeries(api);
  const profiles = { ...series.profiles, post: (await getItem(api, 'SC-FR')).id };
  await expect(updateSeries(api, series, { profiles })).rejects.toThrow('profile-required');
});

test("a series refuses another company's item", async ({ server, company }) => {
  const api = await company.signIn('owner');
  const otherItem = await getItem(await (await createTestCompany(server)).signIn('owner'), 'SC-FR');
  const hardware = [{ itemId: otherItem.id, qty: '1', per: 'post' }];
  await expect(updateSeries(api, await getSeries(api), { hardware })).rejects.toThrow('not-found');
});

test('the last series in use cannot be retired', async ({ company }) => {
  const api = await company.signIn('owner');
  await updateSeries(api, await getSeries(api, 'double-t-120'), { isRetired: true });
  await expect(updateSeries(api, await getSeries(api), { isRetired: true })).rejects.toThrow('last-series');
});

test('the end trim counts in a calculation', async ({ company }) => {
  const api = await company.signIn('owner');
  await api.call(catalogRoutes.updateCatalogSettings, {
    body: { endTrimMm: 10, permitMaxAreaM2: 50, permitMinOpenPct: 40 },
  });
  const { problems } = await calculateDesign(api, { widthMm: 6000 });
  expect(problems[0]).toMatchObject({ code: 'part-exceeds-stock', endTrimMm: 10 });
});
