import { expect, test } from '../support/browser-test';

test('check 7: switching to Hebrew mirrors the app without a restart', async ({ page, signIn }) => {
  await signIn('owner', '/app/settings');
  expect((await page.getByRole('navigation').boundingBox()).x).toBe(0);

  await page.getByRole('radio', { name: 'עברית' }).click();

  await expect(page.getByRole('heading', { name: 'הגדרות' })).toBeVisible();
  expect((await page.getByRole('navigation').boundingBox()).x).toBeGreaterThan(1000);
});
