import { cp } from 'node:fs/promises';

import { buildServiceWorker } from '../../scripts/build-service-worker';
import { expect, submitSignIn, test as browserTest } from '../support/browser-test';
import { TEST_WEB_DIRECTORY } from '../support/export-web-app';
import { getProjectRow } from '../support/project-pages';
import { createTestProject } from '../support/projects';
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

test('the web app starts offline, keeps an edit, and opens screens that it had not shown online', async ({
  page,
  context,
  serverWithWorker,
}) => {
  const company = await createTestCompany(serverWithWorker);
  const project = await createTestProject(await company.signIn('owner'));
  await page.goto(serverWithWorker.url);
  await submitSignIn(page, company.getEmail('sales'));
  await getProjectRow(page, project.name).click();
  const widthField = page.getByRole('textbox', { name: 'Width', exact: true });
  await expect(widthField).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await context.setOffline(true);
  await widthField.fill('3500');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.goto(serverWithWorker.url);

  await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');
  await getProjectRow(page, project.name).click();
  await expect(widthField).toHaveValue('3500');
  await page.getByRole('button', { name: 'BOQ' }).click();
  await expect(page.getByText('Profiles', { exact: true })).toBeVisible();
});
