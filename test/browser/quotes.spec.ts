import { readFile } from 'node:fs/promises';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { calculateProject, overrideLine } from '@pergola/engine';

import { expect, test } from '../support/browser-test';
import { clickLastButton } from '../support/editor';
import { changeDesign, createTestProject, getProject, updateProject } from '../support/projects';
import {
  createDraft,
  createOrder,
  createProjectWithSubtotal,
  createSentQuote,
  getQuote,
  listProjectQuotes,
} from '../support/quotes';
import { readPdf } from '../support/read-pdf';
import { addTestCapture } from '../support/scene';
import { swipeAcross } from '../support/touch';

test.use({ hasTouch: true });

test('a rep adds a second option, and the customer signs for the first on the tablet', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const { id, projectId } = await createSentQuote(api, (await createTestProject(api)).id);
  await updateProject(api, projectId, changeDesign({ widthMm: 3500 }));
  await signIn('sales', `/app/projects/${projectId}/quote`);

  await clickLastButton(page, 'Generate');
  await clickLastButton(page, 'Mark as sent');
  await page.getByRole('radio', { name: 'Add as an option' }).click();
  await clickLastButton(page, 'Mark as sent');
  await expect(page.getByTestId('quote-footer')).toContainText('Sent');

  await clickLastButton(page, /^Quote 1/);
  await expect(page.getByRole('heading', { name: 'What changed' })).toBeVisible();
  await clickLastButton(page, 'Sign now');
  await swipeAcross(page, '[data-testid=signature-pad]');
  await page.getByRole('button', { name: 'Accept and sign' }).tap();

  await expect(page.getByText(/Signed by .Dana Cohen/)).toBeVisible();
  expect((await getQuote(api, id)).signedAcceptance?.signature).toHaveLength(1);
  expect(await getProject(api, projectId)).toMatchObject({
    status: 'approved',
    designs: [{ widthMm: 4000 }],
  });
});

test('the drawing replaces a chosen picture of an earlier design', async ({ page, company, signIn }) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  await createDraft(api, project.id, { snapshotId: await addTestCapture(api, project) });
  await updateProject(api, project.id, changeDesign({ widthMm: 3500 }));

  await signIn('sales', `/app/projects/${project.id}/quote`);

  await expect(page.getByRole('radio', { name: 'Drawing' })).toBeChecked();
  await clickLastButton(page, 'Generate');
  await expect
    .poll(() => listProjectQuotes(api, project.id))
    .toMatchObject([{ number: 1, snapshotId: null }]);
});

test('a bookkeeper finds an accepted quote and invoices its deposit', async ({ page, company, signIn }) => {
  const api = await company.signIn('sales');
  await createOrder(api, (await createProjectWithSubtotal(api, '10000')).id);
  await signIn('bookkeeper', '/app/quotes');

  await page.getByRole('radio', { name: 'Accepted, not invoiced (1)' }).click();
  await clickLastButton(page, /Dana Cohen/);
  await clickLastButton(page, 'Record an invoice');
  await page.getByLabel('Invoice number').fill('7001');
  await clickLastButton(page, /^50%/);
  await clickLastButton(page, 'Save');

  await expect(page.getByTestId('balance-invoiced')).toHaveText('₪5,900.00');
  await expect(page.getByTestId('balance-owed')).toHaveText('₪11,800.00');
});

test('a price typed offline is kept, a lost reply uses one number, and the PDF shares offline', async ({
  page,
  context,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const project = await createProjectWithSubtotal(api, '13000');
  await signIn('sales', `/app/projects/${project.id}`);
  await clickLastButton(page, 'Quote');
  await expect(page.getByTitle('Preview')).toBeVisible();

  await test.step('type offline, leave at once and return', async () => {
    await context.setOffline(true);
    await page.getByLabel('Final price with VAT').fill('14000');
    await clickLastButton(page, 'Back');
    await expect(page.getByText(/1 change/)).toBeVisible();
    await clickLastButton(page, 'Quote');
    await expect(page.getByTestId('quote-total')).toHaveText('₪14,000.00');
    await expect(page.getByText('Numbering needs a connection.')).toBeVisible();
    await context.setOffline(false);
    await expect.poll(() => listProjectQuotes(api, project.id)).toMatchObject([{ total: '14000.00' }]);
  });

  await test.step('lose the reply to Generate', async () => {
    await page.route('**/quotes/next-number', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await clickLastButton(page, 'Generate');
    await Promise.all([page.waitForEvent('download'), clickLastButton(page, 'Share')]);
    await expect
      .poll(() => listProjectQuotes(api, project.id))
      .toMatchObject([{ number: 1, status: 'sent' }]);
  });

  await test.step('share offline', async () => {
    await context.setOffline(true);
    const [download] = await Promise.all([page.waitForEvent('download'), clickLastButton(page, 'Share')]);
    expect(download.suggestedFilename()).toBe('Quote 1 - Dana Cohen.pdf');
  });
});

test('Generate asks about a stale override, then shows what changed on the server', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const project = await createTestProject(api);
  const { lines } = calculateProject(project, await api.call(catalogRoutes.getPriceList));
  const fabrication = lines.find((line) => line.scope === 'fabrication')!;
  const adjustments = overrideLine(project.adjustments, fabrication, { unitPrice: '1' });
  await updateProject(api, project.id, { adjustments, ...changeDesign({ depthMm: 3800 })(project) });
  await signIn('sales', `/app/projects/${project.id}/quote`);
  await page.route(
    '**/quotes/next-number',
    (route) => updateProject(api, project.id, { siteAddress: 'Cedar Street' }).then(() => route.continue()),
    { times: 1 },
  );

  await clickLastButton(page, 'Generate');
  await clickLastButton(page, 'Reset');
  await clickLastButton(page, 'Generate');

  await expect(page.getByRole('dialog', { name: 'The quote has changed' })).toContainText('Cedar Street');
  await clickLastButton(page, 'Generate with these');
  await expect(page.getByRole('heading', { name: 'Quote 1' })).toBeVisible();
  expect((await getProject(api, project.id)).adjustments.lineOverrides).toEqual([]);
});

test.describe('in Hebrew', () => {
  test.use({ locale: 'he-IL' });

  test('five taps lead from a new project to a shared, numbered PDF', async ({ page, signIn }) => {
    await signIn('sales');

    await clickLastButton(page, 'פרויקט חדש');
    await page.getByLabel('שם הפרויקט').fill('פרגולה לחצר');
    await page.getByLabel('שם הלקוח').fill('דנה לוי');
    await clickLastButton(page, 'יצירת פרויקט');
    await page.getByRole('textbox', { name: 'רוחב', exact: true }).fill('5000');
    await clickLastButton(page, 'הצעת מחיר');
    await clickLastButton(page, 'הפקת הצעה');
    const [download] = await Promise.all([page.waitForEvent('download'), clickLastButton(page, 'שיתוף')]);

    const [firstPage] = await readPdf(await readFile(await download.path()));
    expect(firstPage!.text).toContain('הצעת מחיר');
    expect(firstPage!.text).toContain('5000');
  });
});

test("a discount that conflicts with another device's is reloaded, and editing continues", async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  const { id, projectId } = await createDraft(api, (await createTestProject(api)).id);
  await signIn('sales', `/app/projects/${projectId}/quote`);
  const discountField = page.getByRole('textbox', { name: 'Discount' });
  await expect(discountField).toHaveValue('0');
  await createDraft(api, projectId, { id, discountPct: '10' });

  await discountField.fill('5');
  await clickLastButton(page, /changed on another device/);
  await clickLastButton(page, 'Reload');
  await expect(discountField).toHaveValue('10');

  await discountField.fill('12');
  await expect.poll(async () => (await getQuote(api, id)).discountPct).toBe('12');
});
