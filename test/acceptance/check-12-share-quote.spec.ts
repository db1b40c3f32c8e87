import type { Page } from '@playwright/test';

import { expect, test } from '../support/browser-test';
import { createTestProject, getProject } from '../support/projects';
import { createNumberedQuote, getQuote } from '../support/quotes';

/** Headless Chromium has no share sheet. This one records its files, and is cancelled the first time. */
async function installShareSheet(page: Page) {
  const sharedFiles: object[] = [];
  await page.exposeFunction('recordSharedFile', (file: object) => sharedFiles.push(file));
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) => {
      const count = await recordSharedFile({ name: file.name, type: file.type, header: await file.slice(0, 5).text() });
      if (count === 1) throw new DOMException('Share canceled', 'AbortError');
    };
  `);
  return sharedFiles;
}

test('check 12: Share opens the share sheet with the PDF, and only a completed share sends', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('sales');
  const quote = await createNumberedQuote(api, (await createTestProject(api)).id);
  const sharedFiles = await installShareSheet(page);
  await signIn('sales', `/app/projects/${quote.projectId}/quote`);
  const shareButton = page.getByRole('button', { name: 'Share', exact: true });

  await shareButton.click();
  await expect
    .poll(() => sharedFiles)
    .toEqual([{ name: 'Quote 1 - Dana Cohen.pdf', type: 'application/pdf', header: '%PDF-' }]);
  await expect(shareButton).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Mark as sent' })).toBeVisible();
  expect((await getQuote(api, quote.id)).status).toBe('draft');

  await shareButton.click();
  await expect(page.getByTestId('quote-footer')).toContainText('Sent');
  expect((await getProject(api, quote.projectId)).status).toBe('quoted');
});
