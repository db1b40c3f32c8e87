import { sql } from 'kysely';

import type { ActorContext } from '../actor';

export type WorkshopContext = Omit<ActorContext, 'now'>;

/**
 * Serialises a company's changes to work orders, batches, bars and the rack until the transaction ends.
 * A use case that also locks a project must lock the project first.
 */
export async function lockWorkshop({ transaction, member }: WorkshopContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`workshop:${member.companyId}`}, 0))`.execute(
    transaction,
  );
}
