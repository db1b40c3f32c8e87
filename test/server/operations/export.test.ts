import { once } from 'node:events';

import { operationsRoutes } from '@pergola/api/routes/operations';
import { exportCompanyData } from '@pergola/server/features/operations/export-company-data';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { createAppleTransaction, verifyAppleTransaction } from '../../support/billing';
import { createTestProject } from '../../support/projects';
import { createNumberedQuote } from '../../support/quotes';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

async function downloadArchive(company) {
  const api = await company.signIn('owner');
  const { bytes } = await api.call(operationsRoutes.exportCompanyData);
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [path, strFromU8(content)]),
  );
}

test('an owner with no subscription downloads the records of their company', async ({ server }) => {
  const archive = await downloadArchive(
    await createTestCompany(server, { isEntitled: false, name: 'Expired Ltd' }),
  );

  expect(JSON.parse(archive['records/companies.jsonl']).name).toBe('Expired Ltd');
  expect(archive['records/members.jsonl'].trim().split('\n')).toHaveLength(4);
});

test("the archive holds the company's files", async ({ server, company }) => {
  await server.services.fileStore.write(`${company.companyId}/quotes/a.pdf`, Buffer.from('content'));

  expect((await downloadArchive(company))[`files/${company.companyId}/quotes/a.pdf`]).toBe('content');
});

test('the archive holds nothing of another company, and no password hash', async ({ server, company }) => {
  const otherCompany = await createTestCompany(server);
  await server.services.fileStore.write(`${otherCompany.companyId}/quotes/b.pdf`, Buffer.from('other'));

  const archiveText = JSON.stringify(await downloadArchive(company));

  expect(archiveText).not.toContain(otherCompany.companyId);
  expect(archiveText).not.toContain('$argon2');
});

test("the records hold no link token and no store's purchase token", async ({ company }) => {
  const api = await company.signIn('owner');
  const { linkUrl } = await createNumberedQuote(api, (await createTestProject(api)).id);
  const purchase = createAppleTransaction(company.companyId);
  await verifyAppleTransaction(api, purchase);

  const archiveText = JSON.stringify(await downloadArchive(company));

  expect(archiveText).not.toContain(linkUrl.split('/').at(-1));
  expect(archiveText).not.toContain(purchase.originalTransactionId);
});

test('a download that nobody reads releases its database connection', async ({ server, company }) => {
  const { services } = server;
  // Far more than the streams between the database and the client can buffer.
  await sql`
    insert into history_entries (company_id, action, details)
    select ${company.companyId}, md5(random()::text) || md5(random()::text), '{}' from generate_series(1, 20000)`.execute(
    services.database,
  );

  const { bytes: download } = await exportCompanyData({ services, member: company, now: new Date() });
  onTestFinished(() => void download.destroy());
  await once(download, 'readable');

  const openExports = sql`
    select from pg_locks join pg_database on pg_database.oid = database
    where datname = current_database() and relation = 'batch_work_orders'::regclass`;
  await expect
    .poll(async () => (await openExports.execute(services.database)).rows, { timeout: 20_000 })
    .toEqual([]);
});
