import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { connectDatabase } from './database';
import { MIGRATIONS } from './migrations';

async function getMigrations(): Promise<Record<string, Migration>> {
  const entries = Object.entries(MIGRATIONS).map(([name, script]): [string, Migration] => [
    name,
    { up: async (database) => void (await sql.raw(script).execute(database)) },
  ]);
  return Object.fromEntries(entries);
}

/** Applies the job queue's migrations and the product's. Servers that start together take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = connectDatabase(databaseUrl);
  try {
    await database.connection().execute(async (lockConnection) => {
      // Released when the pool closes.
      await sql`select pg_advisory_lock(hashtext('pergola.migrations'))`.execute(lockConnection);
      await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
      const { error } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
      if (error !== undefined) throw error;
    });
  } finally {
    await database.destroy();
  }
}
