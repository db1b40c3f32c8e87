import { accountRoutes } from '@pergola/api/routes/account';
import { authRoutes } from '@pergola/api/routes/auth';
import { describe, expect } from 'vitest';

import { createEmail, getMailLink, postForm, waitForMail } from '../../support/accounts';
import { test } from '../../support/server-test';
import { createSignedInClient, TEST_PASSWORD } from '../../support/test-company';

const NEW_PASSWORD = 'סיסמה חדשה וארוכה';
const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

async function requestReset(server, company) {
  const api = await company.signIn('sales');
  const email = company.getEmail('sales');
  await api.call(authRoutes.requestPasswordReset, { body: { email: ` ${email.toUpperCase()}` } });
  const mail = await waitForMail(server, email);
  return { api, email, mail, link: getMailLink(mail) };
}

describe('a password reset', () => {
  test('replaces the password', async ({ server, company }) => {
    const { email, link } = await requestReset(server, company);
    await postForm(link, { password: NEW_PASSWORD });
    await createSignedInClient(server.url, email, NEW_PASSWORD);
    await expect(company.signIn('sales')).rejects.toMatchObject({ code: 'invalid-credentials' });
  });

  test('ends every sign-in', async ({ server, company }) => {
    const { api, link } = await requestReset(server, company);
    await postForm(link, { password: NEW_PASSWORD });
    await expect(api.call(authRoutes.getAccount)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('works once', async ({ server, company }) => {
    const { link } = await requestReset(server, company);
    await postForm(link, { password: NEW_PASSWORD });
    expect((await postForm(link, { password: 'another password' })).status).toBe(410);
  });

  test('expires after an hour', async ({ server, company }) => {
    const { link } = await requestReset(server, company);
    server.setTime(new Date(Date.now() + 3_600_000));
    expect((await postForm(link, { password: NEW_PASSWORD })).status).toBe(410);
  });

  test('refuses a short password and stays usable', async ({ server, company }) => {
    const { link } = await requestReset(server, company);
    expect((await postForm(link, { password: 'short' })).status).toBe(400);
    expect((await postForm(link, { password: NEW_PASSWORD })).status).toBe(200);
  });

  test('is cancelled by a password change', async ({ server, company }) => {
    const { api, link } = await requestReset(server, company);
    await api.call(accountRoutes.changePassword, { body: PASSWORD_CHANGE });
    expect((await fetch(link)).status).toBe(410);
  });

  test('is mailed in the language that the user last chose', async ({ server, company }) => {
    await (await company.signIn('sales')).call(accountRoutes.updateUser, { body: { language: 'he' } });
    expect((await requestReset(server, company)).mail.subject).toBe('איפוס הסיסמה באפליקציית פרגולה');
  });

  test('can be requested three times, for a known and an unknown email alike', async ({ company }) => {
    const api = await company.signIn('sales');
    for (const email of [company.getEmail('sales'), createEmail()]) {
      const sendRequest = () => api.call(authRoutes.requestPasswordReset, { body: { email } });
      await Promise.all([sendRequest(), sendRequest(), sendRequest()]);
      await expect(sendRequest()).rejects.toMatchObject({ code: 'too-many-requests' });
    }
  });
});

describe('a password change', () => {
  test('needs the current password', async ({ company }) => {
    const api = await company.signIn('sales');
    const body = { ...PASSWORD_CHANGE, currentPassword: 'a guess' };
    await expect(api.call(accountRoutes.changePassword, { body })).rejects.toMatchObject({
      code: 'wrong-password',
    });
  });

  test('keeps this sign-in and ends the others', async ({ company }) => {
    const [thisDevice, otherDevice] = [await company.signIn('sales'), await company.signIn('sales')];
    await thisDevice.call(accountRoutes.changePassword, { body: PASSWORD_CHANGE });
    await thisDevice.call(authRoutes.getAccount);
    await expect(otherDevice.call(authRoutes.getAccount)).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
