import { authRoutes } from '@pergola/api/routes/auth';
import { teamRoutes } from '@pergola/api/routes/team';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';

import { createEmail, findMember, getMailLink, postForm, waitForMail } from '../../support/accounts';
import { test } from '../../support/server-test';
import { createSignedInClient, createTestCompany } from '../../support/test-company';

const NEW_USER = { name: 'אמיר חדד', password: 'a long new password' };

async function sendInvitation(server, company, { email = createEmail(), language } = {}) {
  const owner = await company.signIn('owner');
  const body = { email, roleId: company.roleIds.production, language };
  const member = await owner.call(teamRoutes.inviteMember, { body });
  const mail = await waitForMail(server, member.email);
  return { owner, email: member.email, params: { memberId: member.id }, mail, link: getMailLink(mail) };
}

test('a new user accepts the mailed link and signs in with the invited role', async ({ server, company }) => {
  const { email, link } = await sendInvitation(server, company);
  await postForm(link, NEW_USER);

  const api = await createSignedInClient(server.url, email, NEW_USER.password);
  expect(await api.call(authRoutes.getAccount)).toMatchObject({
    user: { name: NEW_USER.name },
    memberships: [{ role: { systemKey: 'production' } }],
  });
});

test('opening the link does not use it up', async ({ server, company }) => {
  const { link } = await sendInvitation(server, company);
  await fetch(link);
  expect((await postForm(link, NEW_USER)).status).toBe(200);
});

test('of two concurrent uses of a link, one succeeds', async ({ server, company }) => {
  const { link } = await sendInvitation(server, company);
  const responses = await Promise.all([postForm(link, NEW_USER), postForm(link, NEW_USER)]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
});

test('a link expires after seven days', async ({ server, company }) => {
  const { link } = await sendInvitation(server, company);
  server.setTime(new Date(Date.now() + 7 * 24 * 3_600_000));
  expect((await postForm(link, NEW_USER)).status).toBe(410);
});

test('resending replaces the earlier link', async ({ server, company }) => {
  const { owner, email, params, link } = await sendInvitation(server, company);
  await owner.call(teamRoutes.resendInvitation, { params });
  const newLink = getMailLink(await waitForMail(server, email, 1));
  expect([(await fetch(link)).status, (await fetch(newLink)).status]).toEqual([410, 200]);
});

test('a withdrawn invitation cannot be accepted', async ({ server, company }) => {
  const { owner, email, params, link } = await sendInvitation(server, company);
  await owner.call(teamRoutes.withdrawInvitation, { params });
  expect((await postForm(link, NEW_USER)).status).toBe(410);
  expect(await findMember(owner, email)).toBeUndefined();
});

test('a short password is refused and the typed name is kept', async ({ server, company }) => {
  const { link } = await sendInvitation(server, company);
  const response = await postForm(link, { name: 'Amir "A" Haddad', password: 'short' });
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('value="Amir &quot;A&quot; Haddad"');
});

test('an existing user joins a second company and keeps their password', async ({ server, company }) => {
  const otherCompany = await createTestCompany(server);
  const { link } = await sendInvitation(server, company, { email: otherCompany.getEmail('sales') });
  await postForm(link, NEW_USER);

  const { user, memberships } = await (await otherCompany.signIn('sales')).call(authRoutes.getAccount);
  expect(user.name).toBe('Test sales');
  expect(memberships).toHaveLength(2);
});

test('a user who has a company does not join another by signing in', async ({ server, company }) => {
  const otherCompany = await createTestCompany(server);
  const { owner, email } = await sendInvitation(server, company, { email: otherCompany.getEmail('sales') });
  await otherCompany.signIn('sales');
  expect((await findMember(owner, email)).status).toBe('invited');
});

test('a former member who is invited again becomes active by signing in', async ({ server, company }) => {
  const owner = await company.signIn('owner');
  const { id: memberId, email } = await findMember(owner, company.getEmail('sales'));
  await owner.call(teamRoutes.removeMember, { params: { memberId } });
  await sendInvitation(server, company, { email });

  await company.signIn('sales');
  expect(await findMember(owner, email)).toMatchObject({
    status: 'active',
    roleId: company.roleIds.production,
  });
});

test('a new user is mailed in the language that the inviter chose', async ({ server, company }) => {
  const { mail } = await sendInvitation(server, company, { language: 'he' });
  expect(mail.subject).toBe('הזמנה להצטרף לצוות של Test Pergolas');
  expect(mail.html).toContain('dir="rtl"');
});

test('an existing user is mailed in their own language', async ({ server, company }) => {
  const email = (await createTestCompany(server)).getEmail('sales');
  const { mail } = await sendInvitation(server, company, { email, language: 'he' });
  expect(mail.subject).toBe('Join Test Pergolas on Pergola');
});

test('a company name stays text in the mail, its headers and the page', async ({ server }) => {
  const company = await createTestCompany(server, { name: '<b>A & B</b>\r\nBcc: other@invited.test' });
  const { email, mail, link } = await sendInvitation(server, company);
  expect(mail.recipients).toEqual([email]);
  expect(mail.headers.has('bcc')).toBe(false);
  for (const markup of [mail.html, await (await fetch(link)).text()]) {
    expect(markup).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
    expect(markup).not.toContain('<b>');
  }
});

test('the token is not stored', async ({ server, company }) => {
  const { link } = await sendInvitation(server, company);
  const invitations = await server.services.database.selectFrom('invitations').selectAll().execute();
  expect(JSON.stringify(invitations)).not.toContain(link.match(/[0-9a-f]{64}/)[0]);
});

test('a failed delivery is retried', async ({ server, company }) => {
  const { database, mailer } = server.services;
  const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('Expected SMTP failure'));
  const pendingInvitation = sendInvitation(server, company);
  // Skips the backoff.
  await vi.waitUntil(async () => {
    const { rows } = await sql`select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where last_error is not null), run_at => now())`.execute(
      database,
    );
    return rows.length > 0;
  }, 30_000);

  expect((await postForm((await pendingInvitation).link, NEW_USER)).status).toBe(200);
  expect(sendMail).toHaveBeenCalledTimes(2);
});

test('a member cannot be invited again under another spelling', async ({ server, company }) => {
  const email = ` ${company.getEmail('owner').toUpperCase()} `;
  await expect(sendInvitation(server, company, { email })).rejects.toMatchObject({ code: 'already-member' });
});

test.for(['amir', 'amir@', 'a@invited.test, b@invited.test', 'Amir <a@invited.test>'])(
  '%s is not an email address',
  async (email, { server, company }) => {
    await expect(sendInvitation(server, company, { email })).rejects.toMatchObject({
      details: { field: 'email' },
    });
  },
);
