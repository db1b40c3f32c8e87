import { findChromium } from '@pergola/server/pdf/find-chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: ['test/**/*.spec.ts'],
  globalSetup: ['./test/support/template-database.ts', './test/support/export-web-app.ts'],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only on its retry is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    locale: 'en-GB',
    timezoneId: 'Asia/Jerusalem',
    viewport: { width: 1180, height: 820 },
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
});
