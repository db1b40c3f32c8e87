import { cp, readFile } from 'node:fs/promises';

import { buildServiceWorker } from '../../scripts/build-service-worker';
import {
  expect,
  openSection,
  PHONE_VIEWPORT,
  submitSignIn,
  test as browserTest,
} from '../support/browser-test';
import { uploadTestPdf } from '../support/customer-links';
import { getButton } from '../support/editor';
import { TEST_WEB_DIRECTORY } from '../support/export-web-app';
import { getProjectRow } from '../support/project-pages';
import { createTestProject } from '../support/projects';
import { createSentQuote } from '../support/quotes';
import { listSnapshots } from '../support/scene';
import { createTestCompany } from '../support/test-company';
import { startTestServer, type TestServer } from '../support/test-server';

const test = browserTest.extend<{ serverWithWorker: TestServer }>({
  serviceWorkers: 'allow',
  serverWithWorker: async ({}, provide, testInfo) => {
    const webDirectory = testInfo.outputPath('web');
    await cp(TEST_WEB_DIRECTORY, webDirectory, { recursive: true });
    await buildServiceWorker(webDirectory);
    const server = await startTestServer({ webDirectory });
    await provide(server);
    await server.stop();
  },
});

// WebGL runs in software here, and its cost follows the canvas's size.
test.use({ viewport: PHONE_VIEWPORT });

test('after a restart with no connection, a rep can work on a project', async ({
  page,
  context,
  serverWithWorker,
}) => {
  const company = await createTestCompany(serverWithWorker);
  const api = await company.signIn('owner');
  const project = await createTestProject(api);
  await uploadTestPdf(api, await createSentQuote(api, project.id));
  const widthField = page.getByRole('textbox', { name: 'Width', exact: true });

  async function shareQuote() {
    await openSection(page, 'Quotes');
    await page.getByRole('button', { name: 'Quote 1' }).click();
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
    return readFile(await download.path());
  }

  await page.goto(serverWithWorker.url);
  await submitSignIn(page, company.getEmail('sales'));
  const expectedPdf = await shareQuote();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);

  await test.step('an edit survives the restart', async () => {
    await openSection(page, 'Projects');
    await getProjectRow(page, project.name).click();
    await widthField.fill('3500');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    await page.goto(serverWithWorker.url);
    await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');
    await getProjectRow(page, project.name).click();
    await expect(widthField).toHaveValue('3500');
  });

  await test.step('the BOQ and the cut list follow the edit', async () => {
    for (const screenName of ['BOQ', 'Cut list']) {
      await getButton(page, screenName).click();
      await expect(page.getByText(/×\s3500/).first()).toBeVisible();
      await getButton(page, 'Back').click();
    }
  });

  await test.step('3D draws and captures', async () => {
    await getButton(page, '3D').click();
    await expect(page.locator('canvas')).toBeVisible({ timeout: 40_000 });
    await getButton(page, 'Capture').click();
    await expect(page.getByTestId('sync-banner')).toContainText('2 changes pending', { timeout: 40_000 });
  });

  await test.step('the same PDF is shared', async () => {
    expect(await shareQuote()).toEqual(expectedPdf);
  });

  await context.setOffline(false);
  await expect.poll(() => listSnapshots(api, project.id)).toMatchObject([{ kind: '3d' }]);
});
