import { connectDatabase, type Transaction } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { readAdminSettings, type AdminSettings } from '../settings';

export interface AdminContext {
  /** Sees every company. */
  transaction: Transaction;
  settings: AdminSettings;
  now: Date;
}

/** Migrates the database first, so that a command also works before the server's first start. */
export async function runAdminTransaction<Result>(
  callback: (context: AdminContext) => Promise<Result>,
): Promise<Result> {
  const settings = readAdminSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const database = connectDatabase(settings.databaseUrl);
  try {
    return await database
      .transaction()
      .execute((transaction) => callback({ transaction, settings, now: new Date() }));
  } finally {
    await database.destroy();
  }
}
