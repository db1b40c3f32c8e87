import { runCompanyTransaction } from '@pergola/server/db/database';
import { sql } from 'kysely';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { test } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

async function selectNames(database, query) {
  return (await query.execute(database)).rows.map(({ name }) => name);
}

/** Tables that have a company column, or that requests can read, and that lack the isolation policy. */
function listUnisolatedTables(database) {
  return selectNames(
    database,
    sql`select relname as name from pg_class c
      where relnamespace = 'public'::regnamespace and relkind in ('r', 'p')
        and (exists (select from pg_attribute where attrelid = c.oid and attname = 'company_id')
          or has_any_column_privilege(get_request_role(), c.oid, 'select'))
        and not (relrowsecurity
          and array(select polname::text from pg_policy where polrelid = c.oid and polpermissive) = '{company_isolation}')`,
  );
}

test('every company table has row-level security', async ({ server }) => {
  expect(await listUnisolatedTables(server.services.database)).toEqual([]);
});

test('a company table without row-level security is detected', async ({ server }) => {
  const transaction = await server.services.database.startTransaction().execute();
  await sql`create table unprotected (company_id uuid)`.execute(transaction);
  const tableNames = await listUnisolatedTables(transaction);
  await transaction.rollback().execute();
  expect(tableNames).toEqual(['unprotected']);
});

test('every foreign key to a company table includes the company', async ({ server }) => {
  const query = sql`select conname as name from pg_constraint
    join pg_attribute on attrelid = confrelid and attname = 'company_id'
    where contype = 'f' and attnum <> all (confkey)`;
  expect(await selectNames(server.services.database, query)).toEqual([]);
});

test('no foreign key prevents the deletion of an account', async ({ server }) => {
  const query = sql`select conname as name from pg_constraint
    where contype = 'f' and confrelid in ('users'::regclass, 'members'::regclass) and confdeltype not in ('c', 'n')`;
  expect(await selectNames(server.services.database, query)).toEqual([]);
});

test('a company transaction sees only its own company', async ({ server, company }) => {
  await createTestCompany(server);
  const rows = await runCompanyTransaction(server.services.database, company.companyId, (transaction) =>
    transaction.selectFrom('companies').select('id').execute(),
  );
  expect(rows).toEqual([{ id: company.companyId }]);
});

test('a company transaction cannot read password hashes', async ({ server, company }) => {
  const reading = runCompanyTransaction(server.services.database, company.companyId, (transaction) =>
    transaction.selectFrom('users').select('passwordHash').execute(),
  );
  await expect(reading).rejects.toThrow('permission denied');
});

test("a read that shares the guard's statement cannot see another company's row", async ({
  server,
  company,
}) => {
  const otherCompany = await createTestCompany(server);
  const project = await createTestProject(await otherCompany.signIn('owner'));
  await company.signIn('owner');

  const { rows } = await sql`
    select membership.company_id, target.id
    from authorize_member(
      (select sessions.id from sessions join users on users.id = user_id where email = ${company.getEmail('owner')}),
      null, now()
    ) membership
    left join lateral get_project(
      case when membership.is_owner then ${otherCompany.companyId}::uuid end, ${project.id}
    ) target on true`.execute(server.services.database);

  expect(rows).toEqual([{ companyId: company.companyId, id: null }]);
});
