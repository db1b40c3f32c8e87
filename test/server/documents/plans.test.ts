import { planRoutes } from '@pergola/api/routes/plans';
import { renderLabelsHtml, renderTablesHtml } from '@pergola/documents/workshop';
import DxfParser from 'dxf-parser';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { findRun, readPdf } from '../../support/read-pdf';
import { test } from '../../support/server-test';

const POINTS_PER_MM = 72 / 25.4;

async function printPlans(company) {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  const { bytes } = await api.call(planRoutes.getProjectPlansPdf, {
    params: { id },
    query: { language: 'en' },
  });
  return readPdf(bytes);
}

test("a project's PDF lists each part with its length, ends and count", async ({ company }) => {
  const text = (await printPlans(company)).map((page) => page.text).join('\n');
  expect(text).toMatch(/Front beam .* 4000 45°\/45° 1\n/);
  expect(text).toMatch(/Slat .* 940 0°\/0° 128\n/);
});

test("a project's PDF folds identical bars", async ({ company }) => {
  // Six slats of 940 and their kerfs leave 336 of a bar, and 128 slats fill 21 such bars.
  const pages = await printPlans(company);
  expect(pages.at(-1).text).toMatch(/× 21\s[^×]*6 × 940\s+Bar 6000 · Offcut 336/);
});

test("every page of a project's PDF is marked as not released", async ({ company }) => {
  for (const page of await printPlans(company)) expect(page.text).toContain('Not released');
});

test('the DXF draws the plan at full size in millimetres', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  const { bytes } = await api.call(planRoutes.getProjectPlansDxf, { params: { id } });

  const { header, entities } = new DxfParser().parseSync(new TextDecoder().decode(bytes));
  const getSpan = (values) => Math.round(Math.max(...values) - Math.min(...values));
  const sizes = entities
    .filter(({ layer }) => layer === 'frame')
    .map(({ vertices }) => `${getSpan(vertices.map(({ x }) => x))} × ${getSpan(vertices.map(({ y }) => y))}`);
  expect(header.$INSUNITS).toBe(4);
  expect(sizes.filter((size) => size === '40 × 2920')).toHaveLength(3);
});

test('plans are refused while a part exceeds its stock bar', async ({ company }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api, { design: { widthMm: 6500 } });
  await expect(api.call(planRoutes.getProjectPlansDxf, { params: { id } })).rejects.toMatchObject({
    code: 'plans-blocked',
  });
});

test('labels fall inside the cells of a 3 × 8 sheet of 70 × 37 mm', async ({ server }) => {
  const part = { role: 'slat', itemCode: 'SL-70', coating: null, lengthMm: 940, endAnglesDeg: ['0', '0'] };
  const labels = Array.from({ length: 25 }, (_, index) => ({
    part: { ...part, mark: `A${100 + index}` },
    jobName: 'Levi',
  }));
  const pages = await readPdf(
    await server.services.pdfRenderer.render(renderLabelsHtml(labels, 'Labels', 'en')),
  );

  function findCell(page, mark) {
    const { x, y } = findRun(page, mark);
    return { column: Math.floor(x / POINTS_PER_MM / 70), row: Math.floor(y / POINTS_PER_MM / 37) };
  }
  expect(pages).toHaveLength(2);
  expect(findCell(pages[0], 'A123')).toEqual({ column: 2, row: 7 });
  expect(findCell(pages[1], 'A124')).toEqual({ column: 0, row: 0 });
});

test('a released document carries no warning', () => {
  const header = {
    language: 'en',
    companyName: 'Sharon',
    title: 'Purchase list',
    subject: '',
    facts: [],
    isReleased: true,
  };
  const documentHtml = renderTablesHtml(header, [
    { title: 'Bars', columns: [{ heading: 'Code' }], rows: [['SL-70']] },
  ]);
  expect(documentHtml).toContain('SL-70');
  expect(documentHtml).not.toContain('Not released');
});
