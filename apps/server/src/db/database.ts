import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Transaction as KyselyTransaction } from 'kysely';
import pg from 'pg';

import { createPool } from './create-pool';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows are returned in their JSON form. `numeric` is already a string.
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

export function connectDatabase(connectionString: string): Database {
  const pool = createPool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 8000,
    // Releases the locks of a server that hangs or loses its network during a write.
    idle_in_transaction_session_timeout: 120_000,
  });

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `callback` as the request role, to which row-level security shows only `companyId`'s rows. */
export function runCompanyTransaction<Result>(
  database: Database,
  companyId: string,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`select enter_company(${companyId})`.execute(transaction);
    return callback(transaction);
  });
}
