import { readFileSync } from 'node:fs';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { expect } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import {
  applyImport,
  createItem,
  getItem,
  getPriceListFixturePath,
  previewImport,
  updateItem,
} from '../../support/catalog';
import { test } from '../../support/server-test';
import { TEST_PASSWORD } from '../../support/test-company';

const readFixture = (fileName) => readFileSync(getPriceListFixturePath(fileName));
const expectedItems = JSON.parse(readFixture('expected.json').toString());

test.for([
  'clean.csv',
  'excel-hebrew-windows-1255.csv',
  'excel-unicode-text.txt',
  'semicolons-decimal-commas.csv',
])('%s gives the expected items', async (fileName, { company }) => {
  const { items, problems } = await previewImport(await company.signIn('owner'), readFixture(fileName));
  expect({ items, problems }).toEqual({ items: expectedItems, problems: [] });
});

test('the same list as a workbook gives the expected items', async ({ company }) => {
  const rows = expectedItems.map((item) => Object.values({ ...item, unitPrice: Number(item.unitPrice) }));
  const workbook = await writeXlsxFile([Object.keys(expectedItems[0]), ...rows]).toBuffer();
  const { items, problems } = await previewImport(await company.signIn('owner'), workbook);
  expect({ items, problems }).toEqual({ items: expectedItems, problems: [] });
});

test('the preview takes a multipart file', async ({ server, company }) => {
  const signInResponse = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: company.getEmail('owner'), password: TEST_PASSWORD }),
  });
  const body = new FormData();
  body.set('file', new Blob([readFixture('clean.csv')]), 'clean.csv');
  const response = await fetch(`${server.url}/catalog/import/preview`, {
    method: 'POST',
    headers: { authorization: `Bearer ${(await signInResponse.json()).accessToken}` },
    body,
  });
  expect((await response.json()).items).toEqual(expectedItems);
});

test('a preview writes nothing', async ({ company }) => {
  const api = await company.signIn('owner');
  const before = await api.call(catalogRoutes.getPriceList);
  await previewImport(api, readFixture('clean.csv'));
  expect(await api.call(catalogRoutes.getPriceList)).toEqual(before);
});

test('applying a preview stores its items', async ({ company }) => {
  const api = await company.signIn('owner');
  const counts = await applyImport(api, await previewImport(api, readFixture('clean.csv')));
  expect(counts).toEqual({ addedCount: 4, changedCount: 0 });
  expect(await getItem(api, '00120')).toMatchObject(expectedItems[0]);
});

test('a code and a price change only the price', async ({ company }) => {
  const api = await company.signIn('owner');
  const before = await getItem(api, 'BM-120');
  await applyImport(api, await previewImport(api, 'code,price\nbm-120,70'));
  expect(await getItem(api, 'BM-120')).toEqual({ ...before, unitPrice: '70.00' });
});

test('one invalid item prevents all of them from being stored', async ({ company }) => {
  const api = await company.signIn('owner');
  const preview = await previewImport(api, 'code,price\nBM-120,70\nNAMELESS-1,5');
  await expect(applyImport(api, preview)).rejects.toThrow('invalid-request');
  expect((await api.call(catalogRoutes.getCatalogStatus)).revision).toBe(preview.revision);
});

test('a preview of an older revision is refused', async ({ company }) => {
  const api = await company.signIn('owner');
  const preview = await previewImport(api, 'code,price\nBM-120,70');
  await updateItem(api, 'BM-120', { nameEn: 'Renamed' });
  await expect(applyImport(api, preview)).rejects.toThrow('price-list-changed');
});

test("a refusal keeps its code across the worker's boundary", async ({ company }) => {
  const legacyWorkbook = Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex');
  await expect(previewImport(await company.signIn('owner'), legacyWorkbook)).rejects.toThrow(
    'import-unsupported-format',
  );
});

test.for([
  { format: 'csv', language: 'he' },
  { format: 'csv', language: 'en' },
  { format: 'xlsx', language: 'he' },
  { format: 'xlsx', language: 'en' },
])('a $format export in $language imports again unchanged', async (query, { company }) => {
  const api = await company.signIn('owner');
  await createItem(api, { code: '007', nameEn: '=SUM(A1), "x"', nameHe: " '+שם  כפול ", unitPrice: '0' });
  await createItem(api, { code: 'TOTAL', nameEn: '-', nameHe: '@', unitWeightKg: '1.500', unitCost: '1234' });
  const { items } = await api.call(catalogRoutes.getPriceList);
  const { bytes } = await api.call(catalogRoutes.exportPriceList, { query });

  const { rows, problems, columns } = await previewImport(api, bytes);

  expect(problems).toEqual([]);
  expect(rows.map(({ status }) => status)).toEqual(items.map(() => 'unchanged'));
  expect(columns.filter(({ field }) => field !== null)).toHaveLength(10);
});
