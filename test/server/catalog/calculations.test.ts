import { randomUUID } from 'node:crypto';

import { calculationRoutes } from '@pergola/api/routes/calculations';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import Big from 'big.js';
import Papa from 'papaparse';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { test } from '../../support/server-test';

async function calculateBasicDesign(api, changes = {}) {
  const { items: series } = await api.call(catalogRoutes.listSeries);
  const design = {
    projectId: randomUUID(),
    widthMm: 4000,
    depthMm: 3000,
    heightMm: 2500,
    mount: 'wall',
    postCount: 2,
    seriesId: series.find(({ code }) => code === 'plain-120').id,
    roofType: 'slats',
    slatGapMm: 20,
    colorCode: 'RAL 9016',
    finish: 'aluminum',
    ...changes,
  };
  return api.call(calculationRoutes.calculateDesign, { body: { design } });
}

async function exportRows(api, route, design = {}) {
  const { id } = await createTestProject(api, { name: 'Cohen / "Patio"\n', design });
  const { bytes } = await api.call(route, { params: { id }, query: { format: 'csv', language: 'en' } });
  return Papa.parse(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true }).data;
}

function sumAmounts(amounts) {
  return amounts.reduce((sum, amount) => sum.plus(amount || 0), new Big(0)).toNumber();
}

test('the basic design fields alone give the parts of a 4000 × 3000 pergola', async ({ company }) => {
  const { parts } = await calculateBasicDesign(await company.signIn('sales'));
  const countPieces = (lengthMm) =>
    sumAmounts(parts.filter((part) => part.lengthMm === lengthMm).map(({ count }) => count));
  expect([4000, 3000, 2920, 2905, 940].map(countPieces)).toEqual([2, 2, 3, 8, 128]);
});

test('the line totals add up to the subtotal', async ({ company }) => {
  const { lines, subtotal } = await calculateBasicDesign(await company.signIn('sales'), {
    roofType: 'louvers',
    slatGapMm: null,
  });
  expect(sumAmounts(lines.map(({ lineTotal }) => lineTotal))).toBe(12 * 3400);
  expect(subtotal).toBe('40800.00');
});

test('an oversize part is a problem with its message', async ({ company }) => {
  const { problems } = await calculateBasicDesign(await company.signIn('sales'), { widthMm: 6500 });
  expect(problems[0].message).toContain('Part exceeds stock bar');
});

test('a width under the limit is a problem on its field', async ({ company }) => {
  const { problems } = await calculateBasicDesign(await company.signIn('sales'), { widthMm: 500 });
  expect(problems).toMatchObject([{ code: 'out-of-range', field: 'widthMm' }]);
});

test('the exported bill of quantities adds up to the rate times the area', async ({ company }) => {
  const rows = await exportRows(await company.signIn('sales'), calculationRoutes.exportBoq);
  expect(sumAmounts(rows.map((row) => row['Total before VAT']))).toBe(12 * 850);
});

test('the exported cut list has 128 slats in 22 bars', async ({ company }) => {
  const rows = await exportRows(await company.signIn('sales'), calculationRoutes.exportCutList);
  const slatRows = rows.filter((row) => row['Cut length (mm)'] === '940');
  expect(sumAmounts(slatRows.map((row) => row.Pieces))).toBe(128);
  expect(sumAmounts(slatRows.map((row) => row.Bars))).toBe(22);
});

test('the exported cut list has the sheets, which come from no bar', async ({ company }) => {
  const rows = await exportRows(await company.signIn('sales'), calculationRoutes.exportCutList, {
    roofType: 'solid',
  });
  expect(rows.find((row) => row.Code === 'SH-WV')).toMatchObject({ Bars: '', Pieces: '4' });
});

test('a design with a problem is not exported', async ({ company }) => {
  const pendingRows = exportRows(await company.signIn('sales'), calculationRoutes.exportCutList, {
    widthMm: 6500,
  });
  await expect(pendingRows).rejects.toThrow('export-blocked');
});
