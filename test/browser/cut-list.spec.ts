import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/browser-test';
import { createTestProject } from '../support/projects';
import { readPdf } from '../support/read-pdf';

async function openCutList({ company, signIn }, design = {}) {
  const { id } = await createTestProject(await company.signIn('owner'), { name: 'Herzl 12/4', design });
  await signIn('owner', `/app/projects/${id}/cut-list`);
}

async function downloadWith(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('the cut list shows folded bars, parts and a plan that zooms', async ({ page, company, signIn }) => {
  await openCutList({ company, signIn });
  await expect(page.getByText('Not released')).toBeVisible();
  await expect(page.getByText('Offcut 72')).toBeVisible();

  await page.getByRole('radio', { name: 'Parts' }).click();
  await expect(page.getByText(/128\s×\s940/)).toBeVisible();

  await page.getByRole('radio', { name: 'Plans' }).click();
  const width = page.getByRole('img', { name: 'Plan' }).getByText('4000');
  const fittedSize = (await width.boundingBox()).width;
  await page.getByRole('button', { name: 'Zoom in' }).click();
  expect((await width.boundingBox()).width / fittedSize).toBeCloseTo(2, 0);
});

test('the plans download as PDF and DXF', async ({ page, company, signIn }) => {
  await openCutList({ company, signIn });

  const pdf = await downloadWith(page, 'Export PDF');
  expect(pdf.name).toBe('Herzl 12-4 - Cut list and plans.pdf');
  expect((await readPdf(pdf.bytes))[0].text).toContain('Herzl 12/4');

  const dxf = await downloadWith(page, 'DXF');
  expect(dxf.bytes.toString()).toContain('LWPOLYLINE');
});

test('a design with a problem shows the problem instead of a cut list', async ({ page, company, signIn }) => {
  await openCutList({ company, signIn }, { widthMm: 6500 });
  await expect(page.getByText('Part exceeds stock bar')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeHidden();
});
