import pg from 'pg';

import { DATABASE_URL } from './environment';

/** The address of another database on the server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL at ${new URL(DATABASE_URL).host} is not usable: ${message || code}. Start it, and set DATABASE_URL ` +
        '(postgres://user:password@localhost:5432/pergola_dev) to a login with CREATEDB and CREATEROLE.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

export async function listDatabases(namePrefix: string): Promise<string[]> {
  const { rows } = await runMaintenanceQuery(
    'select datname from pg_database where starts_with(datname, $1)',
    [namePrefix],
  );
  return rows.map((row) => row.datname);
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if (!(await listDatabases(name)).includes(name)) await createDatabase(name);
}
