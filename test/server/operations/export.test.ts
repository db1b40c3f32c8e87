import { operationsRoutes } from '@pergola/api/routes/operations';
import { strFromU8, unzipSync } from 'fflate';
import { expect } from 'vitest';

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
