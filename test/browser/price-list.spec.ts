import { readFile } from 'node:fs/promises';

import { catalogRoutes } from '@pergola/api/routes/catalog';

import { expect, openSection, test } from '../support/browser-test';
import { getItem, getSeries, updateItem } from '../support/catalog';
import { getButton } from '../support/editor';
import { createTestProject } from '../support/projects';
import { createSentQuote, getQuote } from '../support/quotes';

async function chooseOption(page, label, optionName) {
  await page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();
  await page
    .getByRole('dialog', { name: label })
    .getByRole('radio', { name: optionName, exact: true })
    .click();
}

test("an owner's import, clearance and rate reach an open project but not its sent quote", async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const project = await createTestProject(api);
  const sentQuote = await getQuote(api, (await createSentQuote(api, project.id)).id);
  await signIn('owner', '/app/prices/import');

  const pendingChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  const buffer = Buffer.from('SKU;Name;Price\nSL-70;;20,00\nFAN-1;Fan;900');
  await (await pendingChooser).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer });
  await getButton(page, 'Fill in').click();
  await chooseOption(page, 'Category', 'Accessories');
  await chooseOption(page, 'Unit', 'pc');
  await getButton(page, 'Done').click();
  await getButton(page, 'Apply').click();
  await expect(page.getByText('Added: 1. Changed: 1.')).toBeVisible();

  await getButton(page, 'Open the price list').click();
  await getButton(page, 'Edit: Plain 120').click();
  await page.getByLabel('Slats: Rate per m²').fill('1000');
  await getButton(page, 'Slats').click();
  await page.getByLabel(/^Slat clearance/).fill('14');
  await expect(page.getByTestId('sample-price')).toContainText('₪12,000.00');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await openSection(page, 'Projects');
  await page.getByText(project.name).click();
  await getButton(page, 'BOQ').click();
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪12,000.00');
  // 22 bars of 6 m at 20.00 a metre.
  await expect(page.getByTestId('boq-line').filter({ hasText: '936' })).toContainText('₪2,640.00');
  expect(await getQuote(api, sentQuote.id)).toEqual(sentQuote);
});

test("a rep's open screen follows a new rate within 30 seconds", async ({ page, company, signIn }) => {
  const api = await company.signIn('owner');
  const { id } = await createTestProject(api);
  await page.clock.install();
  await signIn('sales', `/app/projects/${id}/boq`);
  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪10,200.00');

  const series = await getSeries(api);
  const rates = { ...series.rates, slats: { ratePerM2: '900', minimum: '0' } };
  await api.call(catalogRoutes.updateSeries, { params: { seriesId: series.id }, body: { rates } });
  await page.clock.fastForward(30_000);

  await expect(page.getByTestId('boq-subtotal')).toHaveText('₪10,800.00');
});

test('costs show only when asked for, and are never stored on the device', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  await updateItem(api, 'SV-CRANE', { unitCost: '7351.97' });
  const { id } = await createTestProject(api);
  await signIn('owner', `/app/projects/${id}/boq`);
  await expect(page.getByTestId('boq-subtotal')).toBeVisible();
  await expect(page.getByTestId('margin')).toBeHidden();

  await getButton(page, 'Show cost and margin').click();

  await expect(page.getByTestId('margin')).toBeVisible();
  const readStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain('SV-CRANE');
  expect(await readStorage()).not.toContain('7351.97');
});

test('an owner adds a profile with its section', async ({ page, company, signIn }) => {
  await signIn('owner', '/app/prices');
  await getButton(page, 'Add item').click();
  await page.getByLabel('Code', { exact: true }).fill('AA-90');
  await page.getByLabel('Hebrew name').fill('עמוד 90');
  await page.getByLabel('English name').fill('Post 90');
  await page.getByLabel('Selling price').fill('61,5');
  await chooseOption(page, 'Category', 'Profiles');
  await chooseOption(page, 'Unit', 'm');
  await chooseOption(page, 'Section', 'Box');
  await page.getByLabel('Width').fill('90');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /Post 90/ })).toContainText('₪61.50');
  expect(await getItem(await company.signIn('owner'), 'AA-90')).toMatchObject({
    stockLengthMm: 6000,
    section: { shape: 'box', widthMm: 90 },
  });
});

test('a rep can export the price list but not edit it', async ({ page, signIn }) => {
  await signIn('sales', '/app/prices');
  await expect(page.getByText('Beam 40×120')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Add item|Import|Change prices|Show costs|Edit|Beam/ }),
  ).toHaveCount(0);

  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  await getButton(page, 'CSV file').click();

  expect(await readFile(await (await pendingDownload).path(), 'utf8')).toContain('BM-120');
});

test('the first-run checklist disappears once its steps are done', async ({ page, signIn }) => {
  await signIn('owner');
  for (const name of ['Add your logo', 'Check your quote terms', 'Set the next quote number']) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
  }
  await page.getByRole('button', { name: 'Set your rates and prices' }).click();
  await getButton(page, 'Confirm prices').click();
  await expect(page.getByText('These are starter prices')).toBeHidden();

  await openSection(page, 'Projects');

  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Before your first quote' })).toBeHidden();
});
