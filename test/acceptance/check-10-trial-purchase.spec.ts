import { getEntitlement } from '../support/billing';
import { expect, openSection, submitSignIn, test } from '../support/browser-test';
import { createTestCompany } from '../support/test-company';

test('check 10: an owner with no entitlement buys the monthly plan, the trial is active and Projects opens', async ({
  page,
  server,
}) => {
  const company = await createTestCompany(server, { isEntitled: false });
  await page.goto('/app/settings');
  await submitSignIn(page, company.getEmail('owner'));
  await expect(page.getByRole('radio', { name: /Monthly.*7-day free trial.*249\.90/ })).toBeChecked();

  await page.getByRole('button', { name: 'Buy the monthly plan' }).click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(await getEntitlement(await company.signIn('owner'))).toMatchObject({
    active: true,
    plan: 'monthly',
    trial: true,
  });

  await openSection(page, 'Settings');
  await expect(page.getByText('Free trial')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Manage in the App Store' })).toBeVisible();
});
