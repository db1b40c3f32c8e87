import { sql } from 'kysely';

/** Each table, with the column that names its company and the tables that refer to it. */
const TABLE_QUERY = sql`
  select relname as name,
    case when relname = 'companies' then 'id'
      else (select attname from pg_attribute where attrelid = pg_class.oid and attname = 'company_id') end as company_column,
    array(select conrelid::regclass::text from pg_constraint where confrelid = pg_class.oid) as dependent_names
  from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'`;

/** Foreign keys are checked when a statement ends, so one statement for all tables needs no order. */
function combineStatements(statements) {
  return `with ${statements.map((statement, index) => `step_${index} as (${statement})`).join()} select;`;
}

function buildRestoreScript(names) {
  return [
    ...names.map((name) => `alter table ${name} disable trigger user;`),
    combineStatements(names.map((name) => `delete from ${name}`)),
    combineStatements(
      names.map((name) => `insert into ${name} overriding system value table snapshot.${name}`),
    ),
    ...names.map((name) => `alter table ${name} enable trigger user;`),
  ].join('\n');
}

/** Copies every row, and stops new jobs from being queued, so that only requests change the database. */
export async function createDatabaseSnapshot(database) {
  const { rows: tables } = await TABLE_QUERY.execute(database);
  await sql
    .raw(
      `
    create or replace function enqueue_job(job_name text, payload json, run_at timestamptz) returns void language sql as '';
    drop schema if exists snapshot cascade;
    create schema snapshot;
    ${tables.map(({ name }) => `create table snapshot.${name} as table ${name};`).join('\n')}
    -- xmin is the transaction that wrote a row, so any insert, update or delete changes the sum.
    create function snapshot.list_checksums() returns table (table_name text, company text, checksum numeric)
    language plpgsql as $$ begin return query ${tables
      .map(
        ({ name, companyColumn }) =>
          `select '${name}', ${companyColumn}::text, sum(xmin::text::bigint) from ${name} group by 2`,
      )
      .join(' union all ')}; end $$;`,
    )
    .execute(database);

  async function listChecksums() {
    const { rows } = await sql`select * from snapshot.list_checksums() order by 1, 2`.execute(database);
    return rows.map((row) => JSON.stringify(row));
  }
  let baseline = await listChecksums();

  /** The tables that differ from the snapshot; with a `companyId`, only in that company's rows. */
  async function listChangedTables(companyId) {
    const current = await listChecksums();
    const differences = [...baseline, ...current]
      .filter((row) => baseline.includes(row) !== current.includes(row))
      .map((row) => JSON.parse(row))
      .filter(({ company }) => companyId === undefined || company === companyId);
    return [...new Set(differences.map(({ tableName }) => tableName))];
  }

  async function restoreRows() {
    const names = new Set(await listChangedTables());
    if (names.size === 0) return;
    // A Set's iterator also visits the names that are added meanwhile.
    for (const name of names) {
      for (const dependentName of tables.find((table) => table.name === name).dependentNames)
        names.add(dependentName);
    }
    await sql.raw(buildRestoreScript([...names])).execute(database);
    baseline = await listChecksums();
  }

  return { listChecksums, listChangedTables, restoreRows };
}
