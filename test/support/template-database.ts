import { randomBytes } from 'node:crypto';

import { migrateDatabase } from '@pergola/server/db/migrate';

import { createDatabase, dropDatabase, getDatabaseUrl, listDatabases } from '../../dev/server/databases';

/** Global setup: migrates the database that this run's tests copy. Returns the teardown. */
export default async function createTemplateDatabase() {
  const templateName = `pergola_test_${randomBytes(4).toString('hex')}`;
  process.env.PERGOLA_TEMPLATE_DATABASE = templateName;

  async function dropRunDatabases() {
    for (const name of await listDatabases(templateName)) await dropDatabase(name);
  }

  await createDatabase(templateName);
  try {
    await migrateDatabase(getDatabaseUrl(templateName));
  } catch (error) {
    await dropRunDatabases();
    throw error;
  }
  return dropRunDatabases;
}

export async function createTestDatabase() {
  const templateName = process.env.PERGOLA_TEMPLATE_DATABASE;
  if (templateName === undefined) throw new Error('Call createTemplateDatabase before createTestDatabase');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  await createDatabase(name, templateName);
  return { url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
