import { authRoutes } from '@pergola/api/routes/auth';
import { companyRoutes } from '@pergola/api/routes/company';
import { teamRoutes } from '@pergola/api/routes/team';
import sharp from 'sharp';

import { assignCustomRole, getMailLink, waitForMail } from '../support/accounts';
import { expect, openSection, submitSignIn, test } from '../support/browser-test';
import { clickLastButton } from '../support/editor';
import { createTestCompany, TEST_PASSWORD } from '../support/test-company';

async function chooseMemberAction(page, email, action) {
  await clickLastButton(page.getByTestId(`member-${email}`), /More actions/);
  await clickLastButton(page.getByRole('dialog'), action);
}

test('a forgotten password is replaced through the mailed link', async ({ page, server, company }) => {
  const email = company.getEmail('sales');
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await clickLastButton(page, 'Forgot your password?');
  await clickLastButton(page, 'Send the link');
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.goto(getMailLink(await waitForMail(server, email)));
  await page.getByLabel('New password').fill('a new long password');
  await clickLastButton(page, 'Save the password');
  await page.getByRole('link', { name: 'Open Pergola' }).click();
  await submitSignIn(page, email, 'a new long password');
  await expect(page.getByRole('navigation')).toBeVisible();
});

test('the owner makes a role and assigns it, and the list shows what it may do', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('owner', '/app/settings/team');
  await clickLastButton(page, 'New role');
  await expect(page.getByRole('switch')).toHaveCount(30);
  await page.getByLabel('Role name').fill('Estimator');
  await page.getByRole('switch', { name: 'Draft, generate and send quotes' }).click();
  await expect(page.getByRole('switch', { name: 'See the bill of quantities' })).toBeChecked();
  await clickLastButton(page, 'Save');

  await chooseMemberAction(page, company.getEmail('production'), 'Change role');
  await page.getByRole('radio', { name: 'Estimator' }).click();
  await clickLastButton(page, 'Save');

  const row = page.getByTestId(`member-${company.getEmail('production')}`);
  await expect(row.getByLabel('Quote: allowed')).toBeVisible();
  await expect(row.getByLabel('Manufacture: not allowed')).toBeVisible();
});

test('a member who may only manage the team gets a usable app with no other action', async ({
  page,
  company,
  signIn,
}) => {
  await assignCustomRole(company, ['team.view', 'team.manage']);
  await signIn('sales');
  await expect(page.getByRole('navigation').getByRole('button')).toHaveText(['Settings']);

  await clickLastButton(page, /^Team/);
  await expect(page.getByTestId(`member-${company.getEmail('production')}`)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Invite|^More actions/ })).toHaveCount(0);
});

test('after handing over ownership, the former owner has only their new role', async ({
  page,
  company,
  signIn,
}) => {
  await signIn('owner', '/app/settings/team');
  await chooseMemberAction(page, company.getEmail('sales'), 'Hand over ownership');
  await clickLastButton(page, /^Your role afterwards/);
  await page.getByRole('radio', { name: 'Bookkeeper' }).click();
  await clickLastButton(page.getByRole('dialog'), 'Hand over ownership');

  await openSection(page, 'Settings');
  await expect(page.getByText('Your role: Bookkeeper')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Team/ })).toHaveCount(0);
});

test('saving the profile keeps typed text across a logo upload, and leaves a moved counter alone', async ({
  page,
  company,
  signIn,
}) => {
  const api = await company.signIn('owner');
  await signIn('owner', '/app/settings/company');
  await page.getByLabel('Default VAT').fill('17,5');

  const buffer = await sharp({ create: { width: 90, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickLastButton(page, 'Add a logo'),
  ]);
  await fileChooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(page.getByLabel('Company logo')).toBeVisible();

  await api.call(companyRoutes.updateCompany, { body: { nextQuoteNo: 7 } });
  await clickLastButton(page, 'Save');
  await expect(page.getByText('Saved')).toBeVisible();
  const { memberships } = await api.call(authRoutes.getAccount);
  expect(memberships[0].company).toMatchObject({ defaultVatPct: '17.5', nextQuoteNo: 7 });
});

test('a user joins a second company and switches between the two', async ({
  page,
  server,
  company,
  signIn,
}) => {
  const otherCompany = await createTestCompany(server, { name: 'Other Pergolas' });
  const body = { email: company.getEmail('sales'), roleId: otherCompany.roleIds.bookkeeper };
  await (await otherCompany.signIn('owner')).call(teamRoutes.inviteMember, { body });
  await signIn('sales');
  await page.goto(getMailLink(await waitForMail(server, body.email)));
  await clickLastButton(page, 'Join the team');
  await page.getByRole('link', { name: 'Open Pergola' }).click();

  await openSection(page, 'Settings');
  await clickLastButton(page, 'Switch company');
  await clickLastButton(page, /^Other Pergolas/);
  await openSection(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Other Pergolas' })).toBeVisible();
  await expect(page.getByText('Your role: Bookkeeper')).toBeVisible();
});

test('after a sign-out, the next sign-in opens Projects', async ({ page, company, signIn }) => {
  await signIn('owner', '/app/settings');
  await clickLastButton(page, 'Sign out');
  await clickLastButton(page.getByRole('dialog'), 'Sign out');
  await submitSignIn(page, company.getEmail('sales'));
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
});

test('an offline sign-out leaves no tab or cookie with access', async ({ page, context, signIn }) => {
  await signIn('sales', '/app/settings');
  const otherTab = await context.newPage();
  await Promise.all([otherTab.waitForResponse(authRoutes.getAccount.path), otherTab.goto('/')]);

  await page.route(authRoutes.signOut.path, (route) => route.abort('internetdisconnected'));
  await clickLastButton(page, 'Sign out');
  await clickLastButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByLabel('Email')).toBeVisible();

  await otherTab.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(otherTab.getByLabel('Email')).toBeVisible();
  const response = await context.request.post(authRoutes.refreshTokens.path, { data: { useCookie: true } });
  expect(response.status()).toBe(401);
});

test('a deleted account can no longer sign in', async ({ page, company, signIn }) => {
  await signIn('sales', '/app/settings');
  await clickLastButton(page, 'Delete account');
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await clickLastButton(page.getByRole('dialog'), 'Delete account');
  await submitSignIn(page, company.getEmail('sales'));
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
});
