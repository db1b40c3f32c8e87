import type { SystemRoleKey } from '@pergola/domain/permissions';
import type { Page } from '@playwright/test';

import { createAppleTransaction, getDayMs, verifyAppleTransaction } from '../support/billing';
import { test as browserTest, expect, submitSignIn } from '../support/browser-test';
import { getProjectRow, goOffline, openNameField } from '../support/project-pages';
import { createTestProject, getProject } from '../support/projects';
import { createTestCompany, type TestCompany } from '../support/test-company';
import type { TestServer } from '../support/test-server';

const test = browserTest.extend({
  company: async ({ server }, provide) => {
    await provide(await createTestCompany(server, { isEntitled: false }));
    server.setTime(null);
  },
});

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getEndedHeading = (page: Page) => page.getByRole('heading', { name: 'The subscription has ended' });

test.describe('with no subscription', () => {
  async function openGate(page: Page, company: TestCompany, role: SystemRoleKey, path = '/') {
    await page.goto(path);
    await submitSignIn(page, company.getEmail(role));
  }

  test('a member who is not the owner cannot buy', async ({ page, company }) => {
    await openGate(page, company, 'sales');
    await expect(page.getByText('Ask your account owner')).toBeVisible();
    await expect(page.getByRole('button', { name: /Buy|Restore/ })).toHaveCount(0);
  });

  test('a browser with no store says to subscribe in the app', async ({ page, company }) => {
    await openGate(page, company, 'owner', '/app/?store=off');
    await expect(page.getByText('Subscribe in the app')).toBeVisible();
  });

  for (const [outcome, message] of [
    ['cancelled', 'The purchase was cancelled.'],
    ['refused', 'Your payment method was declined.'],
  ] as const) {
    test(`a ${outcome} purchase leaves the gate open with its message`, async ({ page, company }) => {
      await openGate(page, company, 'owner', `/app/?store=${outcome}`);
      await getButton(page, 'Buy the monthly plan').click();
      await expect(page.getByText(message)).toBeVisible();
      await expect(getButton(page, 'Buy the monthly plan')).toBeEnabled();
    });
  }

  test('a pending purchase that is approved later is sent at the next start', async ({ page, company }) => {
    await openGate(page, company, 'owner', '/app/?store=pending');
    await getButton(page, 'Buy the monthly plan').click();
    await expect(page.getByText('The purchase is waiting for approval')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('No projects yet')).toBeVisible();
  });
});

test.describe('with a subscription that is set to renew on day 1', () => {
  test.beforeEach(async ({ page, company, signIn }) => {
    const api = await company.signIn('owner');
    await verifyAppleTransaction(
      api,
      createAppleTransaction(company.companyId, { expiresDate: getDayMs(1) }),
    );
    await createTestProject(api, { name: 'Garden' });
    await page.clock.install();
    await signIn('owner');
    await getProjectRow(page, 'Garden').click();
    await openNameField(page);
  });

  async function advanceToDay(page: Page, server: TestServer, day: number) {
    server.setTime(new Date(getDayMs(day)));
    await page.clock.setSystemTime(getDayMs(day));
    await page.clock.fastForward('00:31');
  }

  test('expiry shows the gate, behind which a cached project is readable but not editable', async ({
    page,
    server,
  }) => {
    await advanceToDay(page, server, 1.1);
    await expect(getEndedHeading(page)).toBeVisible();
    await page.reload();

    await getButton(page, 'View projects').click();
    await expect(getProjectRow(page, 'Garden')).toBeVisible();
    await expect(getButton(page, 'New project')).toBeHidden();
    await getProjectRow(page, 'Garden').click();
    await expect(page.getByText('4000 mm')).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });

  test('a read-only project offers no export, which the server would refuse', async ({ page, server }) => {
    await advanceToDay(page, server, 1.1);
    await getButton(page, 'View projects').click();
    await getProjectRow(page, 'Garden').click();
    await getButton(page, 'Cut list').click();

    await expect(page.getByText('Not released')).toBeVisible();
    await expect(page.getByRole('button', { name: /PDF|DXF|Excel/ })).toHaveCount(0);
  });

  test('cached projects close at the end of the third day', async ({ page, server }) => {
    await advanceToDay(page, server, 3.99);
    await getButton(page, 'View projects').click();
    await expect(getProjectRow(page, 'Garden')).toBeVisible();

    await advanceToDay(page, server, 4);
    await expect(getEndedHeading(page)).toBeVisible();
    await expect(getButton(page, 'View projects')).toBeHidden();
  });

  test('an edit that meets a 402 waits, and is sent after a purchase', async ({ page, server, company }) => {
    const projectId = page.url().split('/').at(-1)!;
    await goOffline(page);
    await page.getByLabel('Project name').fill('Patio');
    await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');
    await advanceToDay(page, server, 1.1);
    await page.context().setOffline(false);
    await expect(page.getByText('1 change is saved on this device')).toBeVisible();

    await getButton(page, 'Buy the monthly plan').click();
    await expect(getProjectRow(page, 'Patio')).toBeVisible();
    const api = await company.signIn('owner');
    await expect.poll(async () => (await getProject(api, projectId)).name).toBe('Patio');
  });

  test('offline, the app works for 72 hours past the expiry and no longer', async ({ page, server }) => {
    await goOffline(page);
    await advanceToDay(page, server, 3.99);
    await page.getByLabel('Project name').fill('Patio');
    await expect(page.getByTestId('sync-banner')).toContainText('1 change pending');

    await advanceToDay(page, server, 4);
    await expect(getEndedHeading(page)).toBeVisible();
  });

  test('a 402 ends the grace, even when the account cannot be fetched afterwards', async ({
    page,
    server,
  }) => {
    await page.route('**/account', (route) => route.abort());
    await advanceToDay(page, server, 1.1);
    await expect(getEndedHeading(page)).toBeVisible();

    await page.context().setOffline(true);
    await expect(page.getByText('You are offline.')).toBeVisible();
    await expect(getEndedHeading(page)).toBeVisible();
  });
});
