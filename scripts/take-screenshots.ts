// Takes the README's screenshots of the demo company: npx tsx scripts/take-screenshots.ts
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { findChromium } from '@pergola/server/pdf/find-chromium';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';

import { DEMO_PASSWORD } from '../dev/demo/seed-accounts';
import { seedDemo } from '../dev/demo/seed-demo';
import { ROOT_DIRECTORY } from '../dev/server/environment';
import { submitSignIn } from '../test/support/browser-test';
import exportWebApp, { TEST_WEB_DIRECTORY } from '../test/support/export-web-app';
import createTemplateDatabase from '../test/support/template-database';
import { createSignedInClient } from '../test/support/test-company';
import { startTestServer } from '../test/support/test-server';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'docs/images');
const EMAIL = 'sales@demo.test';

/** Long enough for software WebGL to draw its first frame. */
const RENDER_DELAY_MS = 10_000;

async function takeScreenshot(browser: Browser, name: string, locale: string, url: string): Promise<void> {
  const page = await browser.newPage({ locale, viewport: { width: 1180, height: 820 } });
  await page.goto(url);
  await submitSignIn(page, EMAIL, DEMO_PASSWORD);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 90 })
    .toFile(join(OUTPUT_DIRECTORY, `${name}.webp`));
  await page.close();
}

await exportWebApp();
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const dropDatabases = await createTemplateDatabase();
const server = await startTestServer({ webDirectory: TEST_WEB_DIRECTORY });
const browser = await chromium.launch({
  executablePath: findChromium(),
  args: ['--enable-unsafe-swiftshader'],
});
try {
  await seedDemo(server.services.settings);
  const api = await createSignedInClient(server.url, EMAIL, DEMO_PASSWORD);
  const { items: projects } = await api.call(projectRoutes.listProjects, { query: {} });
  const findProjectId = (name: string): string | undefined =>
    projects.find((project) => project.name === name)?.id;
  const getProjectUrl = (name: string): string => `${server.url}/app/projects/${findProjectId(name)}`;
  const { items: quotes } = await api.call(quoteRoutes.listQuotes, {
    query: { projectId: findProjectId('פינת ישיבה דמוית עץ') },
  });

  await takeScreenshot(browser, 'editor', 'en-GB', getProjectUrl('Roof terrace'));
  await takeScreenshot(browser, 'viewer', 'he-IL', `${getProjectUrl('פינת ישיבה דמוית עץ')}/3d`);
  await takeScreenshot(browser, 'quote', 'he-IL', `${server.url}/app/quotes/${quotes[0]?.id}/document`);
  await takeScreenshot(browser, 'cut-list', 'en-GB', `${getProjectUrl('Roof terrace')}/cut-list`);
} finally {
  await browser.close();
  await server.stop();
  await dropDatabases();
}
