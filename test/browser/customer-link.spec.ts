import { devices, type Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility';
import { expect, PHONE_VIEWPORT, test } from '../support/browser-test';
import { createTwoOptions, uploadTestPdf } from '../support/customer-links';
import { createTestProject, getProject, updateProject } from '../support/projects';
import { acceptQuote, createSentQuote, getQuote } from '../support/quotes';
import { swipeAcross } from '../support/touch';

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true, userAgent: devices['Pixel 7'].userAgent });

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

/** Keeps the page on its drawing, which saves seconds of software rendering. */
function block3dView(page: Page) {
  return page.route('**/page-assets/scene-view-*', (route) => route.abort());
}

async function fillAcceptForm(page: Page) {
  await tapButton(page, 'Accept and sign');
  await page.getByLabel('Full name').fill('Dana Cohen');
  await swipeAcross(page, '.signature-pad svg');
}

test('the customer signs for the first of two options, and the bookkeeper invoices it', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const { first, second } = await createTwoOptions(api);
  await block3dView(page);

  await test.step('open the latest link and choose the first option', async () => {
    await page.goto(second.linkUrl!);
    await expect.poll(async () => (await getQuote(api, second.id)).openedAt).not.toBeNull();
    expect(await listAccessibilityViolations(page)).toEqual([]);
    await page.getByRole('link', { name: 'View Quote 1' }).tap();
    await page.waitForURL('**/1');
  });

  await test.step('download the PDF and sign', async () => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('link', { name: 'Download the PDF' }).tap(),
    ]);
    expect(download.suggestedFilename()).toBe('Quote 1.pdf');
    await fillAcceptForm(page);
    await tapButton(page, 'Confirm the order');
    await expect(page.getByText(/Signed by .Dana Cohen/)).toBeInViewport();
  });

  expect(await getProject(api, first.projectId)).toMatchObject({
    status: 'approved',
    designs: [{ widthMm: 4000 }],
  });
  expect(await getQuote(api, second.id)).toMatchObject({ rejectionReason: 'replaced' });

  await test.step('invoice the order', async () => {
    await signIn('bookkeeper', '/app/quotes');
    await page.getByRole('radio', { name: 'Accepted, not invoiced (1)' }).click();
    await expect(page.getByRole('button', { name: /Dana Cohen/ })).toHaveCount(1);
    await page.getByRole('button', { name: /Dana Cohen/ }).click();
    await tapButton(page, 'Record an invoice');
    await page.getByLabel('Invoice number').fill('7001');
    await tapButton(page, 'Save');
    await expect(page.getByTestId('balance-invoiced')).toHaveText('₪11,800.00');
    expect((await getQuote(api, first.id)).status).toBe('invoiced');
  });
});

test('a submit that fails keeps the name and the signature for the next attempt', async ({
  page,
  context,
  company,
}) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id, { language: 'en' });
  await uploadTestPdf(api, quote);
  await block3dView(page);
  await page.goto(quote.linkUrl!);
  await fillAcceptForm(page);

  await context.setOffline(true);
  await tapButton(page, 'Confirm the order');
  await expect(page.getByRole('alert')).toContainText('could not be sent');
  await context.setOffline(false);
  await tapButton(page, 'Confirm the order');

  await expect(page.getByText(/Signed by .Dana Cohen/)).toBeVisible();
  expect((await getQuote(api, quote.id)).signedAcceptance?.signature).toHaveLength(1);
});

test('signing a quote that was replaced meanwhile explains what happened', async ({ page, company }) => {
  const api = await company.signIn('sales');
  const { first, second } = await createTwoOptions(api);
  await uploadTestPdf(api, first);
  await block3dView(page);
  await page.goto(first.linkUrl!);
  await fillAcceptForm(page);

  await acceptQuote(api, second.id);
  await tapButton(page, 'Confirm the order');

  await expect(page.getByRole('heading', { name: 'This quote has been replaced' })).toBeVisible();
});

test('the customer declines in Hebrew, and must give a reason', async ({ page, company }) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id, { language: 'he' });
  await block3dView(page);
  await page.goto(quote.linkUrl!);

  await tapButton(page, 'דחיית ההצעה');
  await tapButton(page, 'שליחת התשובה');
  await expect(page.getByRole('alert')).toHaveText('יש לבחור סיבה.');
  await page.getByLabel('לא מתאים כרגע').check();
  await page.getByRole('textbox').fill('אולי באביב');
  await tapButton(page, 'שליחת התשובה');

  await expect(page.getByRole('heading', { name: 'ההצעה נדחתה' })).toBeVisible();
  expect((await getQuote(api, quote.id)).rejectionNote).toBe('לא מתאים כרגע. אולי באביב');
});

test('a swipe turns the pergola in 3D', async ({ page, company }) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id, { language: 'en' });
  await page.goto(quote.linkUrl!);
  await expect(page.getByText('Drag to turn')).toBeVisible({ timeout: 60_000 });
  const { x, y } = (await page.locator('canvas').boundingBox())!;
  const captureCentre = () =>
    page.screenshot({ animations: 'disabled', clip: { x: x + 100, y: y + 100, width: 200, height: 200 } });
  const initialImage = await captureCentre();

  await swipeAcross(page, 'canvas');

  expect((await captureCentre()).equals(initialImage)).toBe(false);
});

test("the AR button opens Scene Viewer with the selected pergola's model, at a fixed scale", async ({
  page,
  company,
}) => {
  const api = await company.signIn('sales');
  const { id, designs } = await createTestProject(api);
  await updateProject(api, id, { designs: [...designs, { ...designs[0]!, id: crypto.randomUUID() }] });
  const quote = await createSentQuote(api, id, { language: 'en' });
  await block3dView(page);
  await page.goto(quote.linkUrl!);
  // Only Android can follow an intent link, so the address is recorded instead.
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = function () {
      document.body.dataset.openedUrl = this.href;
    };
  });

  await page.getByRole('combobox').selectOption('Pergola 2');
  await tapButton(page, 'See it in your yard, at real size');

  const { searchParams } = new URL((await page.locator('body').getAttribute('data-opened-url'))!);
  expect(Object.fromEntries(searchParams)).toMatchObject({
    file: `${quote.linkUrl}/1/designs/1/models/pergola.glb`,
    resizable: 'false',
  });
});
