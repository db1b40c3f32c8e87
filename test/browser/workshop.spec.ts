import { readFile } from 'node:fs/promises';

import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Page } from '@playwright/test';

import { expect, openSection, test } from '../support/browser-test';
import { getButton } from '../support/editor';
import { getProject } from '../support/projects';
import { readPdf } from '../support/read-pdf';
import {
  addRackStock,
  createApprovedJob,
  createWorkOrder,
  findPart,
  getWorkOrder,
  listDrawnPieces,
} from '../support/workshop';

function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

async function confirmAction(page: Page, name: string) {
  await pressButton(page, name);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function downloadPdfText(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  const pages = await readPdf(await readFile(await download.path()));
  return pages.map(({ text }) => text).join('\n');
}

test('a production worker takes released jobs through a batch, its PDF and labels, to done', async ({
  page,
  company,
  signIn,
}) => {
  const owner = await company.signIn('owner');
  const workOrders = [
    await createWorkOrder(owner, { postCount: 3 }, 'Patio'),
    await createWorkOrder(owner, { postCount: 3, depthMm: 2000 }, 'Balcony'),
  ];
  await signIn('production');
  await openSection(page, 'Workshop');

  await pressButton(page, 'Cut together');
  await pressButton(page, 'Plan the cuts');
  await expect(page.getByText('Fewest bars possible')).toBeVisible({ timeout: 30_000 });

  expect(await downloadPdfText(page, 'PDF')).toMatch(/Batch 1[^]*Patio[^]*Balcony[^]*1-A\d+[^]*2-A\d+/);
  const labelText = await downloadPdfText(page, 'Labels');
  expect(labelText.match(/\b[12]-A\d+/g)).toHaveLength(workOrders.flatMap(listDrawnPieces).length);

  await page.getByRole('checkbox').first().click();
  await expect(page.getByRole('progressbar', { name: /^1 of \d+ bars cut$/ })).toBeVisible();
  await confirmAction(page, 'Finish batch');

  await page.getByRole('radio', { name: 'To buy' }).click();
  await confirmAction(page, 'Mark as ordered');
  await expect(page.getByRole('heading', { name: 'Already ordered' })).toBeVisible();

  await pressButton(page, 'Back');
  for (const { projectName, projectId } of workOrders) {
    await pressButton(page, new RegExp(`^${projectName}`));
    await confirmAction(page, 'Finish job');
    await pressButton(page, 'Back');
    await expect(page.getByRole('group', { name: 'Done' })).toContainText(projectName);
    expect((await getProject(owner, projectId)).status).toBe('done');
  }

  await pressButton(page, 'Rack');
  await expect(page.getByRole('button', { name: /Offcut$/ }).first()).toBeVisible();
});

test("a release shows the difference and the unpaid deposit, and replaces the project's cut list", async ({
  page,
  company,
  signIn,
}) => {
  const { projectId } = await createApprovedJob(await company.signIn('owner'));
  await signIn('production', `/app/projects/${projectId}/cut-list`);
  await pressButton(page, 'Release');

  await page.getByRole('textbox', { name: 'Width' }).fill('4060');
  await expect(page.getByRole('group', { name: 'Difference from the quote' })).toContainText(/4000[^]*4060/);
  await expect(page.getByText('Deposit not fully paid')).toBeVisible();
  await pressButton(page, 'Release to production');
  await expect(page.getByRole('heading', { name: 'Work order 1' })).toBeVisible();

  await page.goto(`/app/projects/${projectId}/cut-list`);
  await expect(page.getByRole('heading', { name: 'Work order 1' })).toBeVisible();
  await expect(page.getByText('Not released')).toBeHidden();
});

test('a recut from the rack is ticked offline and reaches the server on reconnecting', async ({
  page,
  company,
  signIn,
}) => {
  const owner = await company.signIn('owner');
  const workOrder = await createWorkOrder(owner);
  const post = findPart(workOrder, 'post');
  await addRackStock(owner, post, 3000);
  await signIn('production', `/app/workshop/work-orders/${workOrder.id}`);
  await page.getByRole('radio', { name: 'Parts' }).click();
  await pressButton(page, `Recut ${post.mark}`);
  await expect(page.getByRole('button', { name: 'Offcut 3000 on the rack' })).toBeVisible();
  await pressButton(page, 'Add to the cut list');
  const recutBar = page.getByRole('checkbox', { name: /Recut/ });
  await expect(recutBar).toBeVisible();

  await page.context().setOffline(true);
  await recutBar.click();
  await expect(recutBar).toBeChecked();
  await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await getWorkOrder(owner, workOrder.id)).bars.filter((bar) => bar.status === 'cut'))
    .toMatchObject([{ isRecut: true, stockMm: 3000 }]);
  await expect(recutBar).toBeChecked();
});

test('a finished job is done on a board that is next opened offline', async ({ page, company, signIn }) => {
  await createWorkOrder(await company.signIn('owner'), {}, 'Patio');
  await signIn('production');
  await openSection(page, 'Workshop');
  await pressButton(page, /^Patio/);
  await expect(page.getByRole('heading', { name: 'Work order 1' })).toBeVisible();
  const boardResponse = page.waitForResponse((response) =>
    response.url().endsWith(workshopRoutes.getBoard.path),
  );
  await confirmAction(page, 'Finish job');
  await (await boardResponse).finished();

  await page.context().setOffline(true);
  await pressButton(page, 'Back');

  await expect(page.getByRole('group', { name: 'Done' })).toContainText('Patio');
});

test('All ticks every one of a row of identical bars', async ({ page, company, signIn }) => {
  const owner = await company.signIn('owner');
  const { id } = await createWorkOrder(owner, { mount: 'freestanding', postCount: 6 });
  await signIn('production', `/app/workshop/work-orders/${id}`);

  await page.getByRole('checkbox', { name: /^All 3 bars.*Post/ }).click();

  await expect
    .poll(async () => (await getWorkOrder(owner, id)).bars.filter((bar) => bar.status === 'cut'))
    .toHaveLength(3);
});
