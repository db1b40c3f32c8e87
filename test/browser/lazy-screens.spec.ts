import { expect, openSection, test } from '../support/browser-test';

const LAZY_SCRIPT = '**/lazy-components-*.js';

test('a screen whose script failed to download opens on a retry', async ({ page, signIn }) => {
  await page.route(LAZY_SCRIPT, (route) => route.abort());
  await signIn('sales');
  await openSection(page, 'Settings');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();

  await page.unroute(LAZY_SCRIPT);
  await retryButton.click();

  await expect(page.getByText('Your account', { exact: true })).toBeVisible();
});
