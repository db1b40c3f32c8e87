import { quoteRoutes } from '@pergola/api/routes/quotes';

import { expect, openSection, test } from '../support/browser-test';
import { createDraft, createProjectWithSubtotal } from '../support/quotes';
import { readPdf } from '../support/read-pdf';

test('check 3: a subtotal of 10000 with 10% off and 18% VAT totals 10620.00', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const project = await createProjectWithSubtotal(api, '10000');
  const draft = await createDraft(api, project.id);
  await signIn('sales', `/app/projects/${project.id}/quote`);
  await expect(page.getByLabel('VAT', { exact: true })).toHaveValue('18');

  await page.getByLabel('Discount').fill('10');
  await expect(page.getByTestId('quote-total')).toHaveText('₪10,620.00');

  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(page.getByTestId('quote-footer')).toHaveText(/Quote 1.*₪10,620\.00/);

  await openSection(page, 'Quotes');
  await expect(page.getByRole('button', { name: /Dana Cohen/ })).toContainText('₪10,620.00');
  const pages = await readPdf((await api.call(quoteRoutes.getQuotePdf, { params: { id: draft.id } })).bytes);
  expect(pages.map(({ text }) => text).join()).toContain('10,620.00');
});
