import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { authRoutes } from '@pergola/api/routes/auth';
import { inviteOwner } from '@pergola/server/admin/invite-owner';
import { createCompany } from '@pergola/server/features/company/create-company';
import { expect } from 'vitest';

import { createEmail, getMailLink, postForm, waitForMail } from '../../support/accounts';
import { test } from '../../support/server-test';
import { createSignedInClient, TEST_PASSWORD } from '../../support/test-company';

async function runAdmin({ databaseUrl, publicUrl }, commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/admin/main.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl } },
  );
  return stdout;
}

async function createOwnerLink({ database, settings }, companyId) {
  const options = { owner: createEmail(), language: 'en' };
  const text = await database
    .transaction()
    .execute((transaction) => inviteOwner({ transaction, settings, now: new Date() }, companyId, options));
  return getMailLink({ text });
}

test('create-company mails and prints links, either of which makes the owner', async ({ server }) => {
  const email = createEmail();
  const text = await runAdmin(server.services.settings, [
    'create-company',
    '--name',
    'Sun Shade',
    '--owner',
    email,
  ]);
  const mailedLink = getMailLink(await waitForMail(server, email));
  expect((await fetch(mailedLink)).status).toBe(200);

  await postForm(getMailLink({ text }), { name: 'Noa', password: TEST_PASSWORD });
  const { memberships } = await (await createSignedInClient(server.url, email)).call(authRoutes.getAccount);
  expect(memberships).toMatchObject([{ company: { name: 'Sun Shade' }, role: { systemKey: 'owner' } }]);
  expect((await fetch(mailedLink)).status).toBe(410);
});

test('inviting another owner replaces a mistyped invitation', async ({ server: { services } }) => {
  const { companyId } = await services.database
    .transaction()
    .execute((transaction) => createCompany(transaction, { name: 'Sun Shade' }));
  const links = [await createOwnerLink(services, companyId), await createOwnerLink(services, companyId)];
  expect([(await fetch(links[0])).status, (await fetch(links[1])).status]).toEqual([410, 200]);
});

test('the operator cannot replace an active owner', async ({ server, company }) => {
  await expect(createOwnerLink(server.services, company.companyId)).rejects.toThrow(
    'only they can hand it over',
  );
});
