import { authRoutes } from '@pergola/api/routes/auth';
import { runCompanyTransaction } from '@pergola/server/db/database';
import { expect } from 'vitest';

import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

test('a member signs in and receives their role', async ({ company }) => {
  const api = await company.signIn('sales');
  const { memberships } = await api.call(authRoutes.getAccount);
  expect(memberships.map(({ role }) => role.systemKey)).toEqual(['sales']);
});

test('a company transaction sees only its own company', async ({ server, company }) => {
  await createTestCompany(server);
  const rows = await runCompanyTransaction(server.services.database, company.companyId, (transaction) =>
    transaction.selectFrom('companies').select('id').execute(),
  );
  expect(rows).toEqual([{ id: company.companyId }]);
});
