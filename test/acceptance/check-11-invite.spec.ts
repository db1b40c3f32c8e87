import { createEmail, getMailLink, waitForMail } from '../support/accounts';
import { expect, submitSignIn, test } from '../support/browser-test';

const PASSWORD = 'a password of my own';

test('check 11: an invited member becomes active through the delivered mail', async ({
  page,
  browser,
  server,
  signIn,
}) => {
  const email = createEmail();
  await signIn('owner', '/app/settings/team');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('radio', { name: 'Production' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  const row = page.getByTestId(`member-${email}`);
  await expect(row.getByText('Invited', { exact: true })).toBeVisible();
  await expect(row).toContainText('Production');

  const inviteePage = await browser.newPage();
  await inviteePage.goto(getMailLink(await waitForMail(server, email)));
  await inviteePage.getByLabel('Full name').fill('Amir Haddad');
  await inviteePage.getByLabel('New password').fill(PASSWORD);
  await inviteePage.getByRole('button', { name: 'Join the team' }).click();
  await inviteePage.getByRole('link', { name: 'Open Pergola' }).click();
  await submitSignIn(inviteePage, email, PASSWORD);
  await expect(inviteePage.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  await inviteePage.close();

  await page.reload();
  await expect(row.getByText('Active')).toBeVisible();
  await expect(row).toContainText('Amir Haddad');
});
