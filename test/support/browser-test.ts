import type { SystemRoleKey } from '@pergola/domain/permissions';
import { test as baseTest, expect, type Page } from '@playwright/test';

import { TEST_WEB_DIRECTORY } from './export-web-app';
import { createTestCompany, TEST_PASSWORD, type TestCompany } from './test-company';
import { startTestServer, type TestServer } from './test-server';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Fills and submits the sign-in form, in either language. */
export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByLabel(/^(Email|דוא״ל)$/).fill(email);
  await page.getByLabel(/^(Password|סיסמה)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|כניסה)$/ }).click();
}

export function openSection(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('button', { name }).click();
}

interface Fixtures {
  company: TestCompany;
  /** Signs the company's member in, and opens `path` (the first section by default). */
  signIn: (role: SystemRoleKey, path?: string) => Promise<void>;
}

/** Playwright's `test` with a server per worker and a new company per test. An uncaught page error fails it. */
export const test = baseTest.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  company: async ({ server }, provide) => {
    await provide(await createTestCompany(server));
    server.setTime(null);
  },
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  signIn: ({ page, company }, provide) =>
    provide(async (role, path = '/') => {
      await page.goto(path);
      await submitSignIn(page, company.getEmail(role));
      await expect(page.getByRole('navigation')).toBeVisible();
    }),
});
