import { sql } from 'kysely';

import type { Transaction } from '../../db/database';

/** Serialises changes to a company's members and roles until `transaction` ends. */
export async function lockTeam(transaction: Transaction, companyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('pergola.team'), hashtext(${companyId}))`.execute(
    transaction,
  );
}
