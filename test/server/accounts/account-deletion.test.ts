import { accountRoutes } from '@pergola/api/routes/account';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { teamRoutes } from '@pergola/api/routes/team';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { createEmail, findMember, getMailLink, postForm, waitForMail } from '../../support/accounts';
import { createTestProject } from '../../support/projects';
import { createSentQuote } from '../../support/quotes';
import { test } from '../../support/server-test';
import { createTestCompany, TEST_PASSWORD } from '../../support/test-company';

function deleteAccount(api, password = TEST_PASSWORD) {
  return api.call(accountRoutes.deleteAccount, { body: { password } });
}

async function removeMember(owner, email) {
  await owner.call(teamRoutes.removeMember, { params: { memberId: (await findMember(owner, email)).id } });
}

async function dumpDatabase({ database }) {
  const { rows } = await sql`select schema_to_xml('public', false, false, '')::text as dump`.execute(
    database,
  );
  return rows[0].dump;
}

test('deleting an account leaves its email nowhere in the database', async ({ server, company }) => {
  await deleteAccount(await company.signIn('sales'));
  const dump = await dumpDatabase(server.services);
  expect(dump).toContain(company.getEmail('owner'));
  expect(dump).not.toContain(company.getEmail('sales'));
});

test('a deleted user’s sent quote stays with the company', async ({ company }) => {
  const api = await company.signIn('sales');
  const quote = await createSentQuote(api, (await createTestProject(api)).id);
  await deleteAccount(api);

  const { items } = await (await company.signIn('owner')).call(quoteRoutes.listQuotes, { query: {} });
  expect(items).toMatchObject([{ id: quote.id, status: 'sent' }]);
});

test('deletion needs the password', async ({ company }) => {
  await expect(deleteAccount(await company.signIn('sales'), 'a guess')).rejects.toMatchObject({
    code: 'wrong-password',
  });
});

test('an owner with a team must hand over first, which needs no entitlement', async ({ server }) => {
  const company = await createTestCompany(server, { isEntitled: false });
  const owner = await company.signIn('owner');
  await expect(deleteAccount(owner)).rejects.toMatchObject({ code: 'ownership-handover-required' });

  const { id: memberId } = await findMember(owner, company.getEmail('sales'));
  await owner.call(teamRoutes.transferOwnership, {
    body: { memberId, formerOwnerRoleId: company.roleIds.sales },
  });
  await deleteAccount(owner);
  await expect(company.signIn('owner')).rejects.toMatchObject({ code: 'invalid-credentials' });
});

test('deleting the only member withdraws the open invitations', async ({ server, company }) => {
  const owner = await company.signIn('owner');
  for (const role of ['sales', 'production', 'bookkeeper']) await removeMember(owner, company.getEmail(role));
  const email = createEmail();
  await owner.call(teamRoutes.inviteMember, { body: { email, roleId: company.roleIds.sales } });
  const link = getMailLink(await waitForMail(server, email));

  await deleteAccount(owner);
  expect((await fetch(link)).status).toBe(410);
});

test('a removed member deletes their account on the public page', async ({ server, company }) => {
  const email = company.getEmail('sales');
  await removeMember(await company.signIn('owner'), email);
  const pageUrl = `${server.url}/delete-account`;

  expect((await postForm(pageUrl, { email, password: 'a guess' })).status).toBe(401);
  expect((await postForm(pageUrl, { email, password: TEST_PASSWORD })).status).toBe(200);
  await expect(company.signIn('sales')).rejects.toMatchObject({ code: 'invalid-credentials' });
});
