import { sql } from 'kysely';

import type { Transaction } from '../../db/database';

/** A `MemberContext` or a `QuoteContext` fits. */
export interface WorkshopContext {
  transaction: Transaction;
  member: { companyId: string; userId: string | null };
}

/**
 * Serialises a company's changes to work orders, batches, bars and the rack until the transaction ends.
 * A use case that also locks a project must lock the project first.
 */
export async function lockWorkshop({ transaction, member }: WorkshopContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`workshop:${member.companyId}`}, 0))`.execute(
    transaction,
  );
}
