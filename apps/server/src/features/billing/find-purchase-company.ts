import { sql } from 'kysely';

import type { Transaction } from '../../db/database';
import type { Purchase } from './purchase';

/**
 * Locks the purchase's subscription and returns the id of its company, or null when nothing names one.
 * `transaction` must see every company.
 */
export async function findPurchaseCompany(
  transaction: Transaction,
  purchase: Purchase,
): Promise<string | null> {
  const { source, subscriptionId, replacedSubscriptionId, buyerCompanyId, period } = purchase;
  await sql`select pg_advisory_xact_lock(hashtextextended(${`${source}/${subscriptionId}`}, 0))`.execute(
    transaction,
  );
  const storedPeriods = await transaction
    .selectFrom('billingTransactions')
    .select(['companyId', 'id', 'purchasedAt', 'expiresAt', 'revokedAt'])
    .where('source', '=', source)
    .where('subscriptionId', 'in', [subscriptionId, replacedSubscriptionId ?? subscriptionId])
    .orderBy('purchasedAt', 'desc')
    .execute();

  // Apple reuses a subscription's id when its account subscribes again, which may be for another company.
  // So a running period keeps the subscription with its company, and only a later one can move it.
  const overlappingPeriod = storedPeriods.find(
    ({ id, purchasedAt, expiresAt, revokedAt }) =>
      id === period.id || (purchasedAt < period.expiresAt && period.purchasedAt < (revokedAt ?? expiresAt)),
  );
  return overlappingPeriod?.companyId ?? buyerCompanyId ?? storedPeriods[0]?.companyId ?? null;
}
