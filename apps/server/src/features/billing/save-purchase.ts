import { isDeepStrictEqual } from 'node:util';

import type { Entitlement } from '@pergola/domain/accounts';
import { deriveEntitlement, type SubscriptionState } from '@pergola/domain/billing';

import type { ActorContext } from '../actor';
import { lockCompany } from '../company/load-company';
import { recordHistory } from '../history/record-history';
import type { Purchase } from './purchase';

export function listSubscriptions({
  transaction,
  member,
}: ActorContext): Promise<(SubscriptionState & { subscriptionId: string })[]> {
  return transaction
    .selectFrom('billingTransactions as period')
    .innerJoin('billingSubscriptions as subscription', (join) =>
      join
        .onRef('subscription.companyId', '=', 'period.companyId')
        .onRef('subscription.source', '=', 'period.source')
        .onRef('subscription.subscriptionId', '=', 'period.subscriptionId'),
    )
    .distinctOn(['period.source', 'period.subscriptionId'])
    .selectAll('period')
    .select(['willRenew', 'graceExpiresAt'])
    .where('period.companyId', '=', member.companyId)
    .orderBy('period.source')
    .orderBy('period.subscriptionId')
    .orderBy('purchasedAt', 'desc')
    .orderBy('expiresAt', 'desc')
    .execute();
}

/** Ends the subscription's running periods now, and stops checking it. */
async function revokeSubscription(
  { transaction, member, now }: ActorContext,
  { source, subscriptionId }: Pick<Purchase, 'source' | 'subscriptionId'>,
): Promise<void> {
  const key = { companyId: member.companyId, source, subscriptionId };
  await transaction
    .updateTable('billingTransactions')
    .set({ revokedAt: now.toISOString() })
    .where((where) => where.and(key))
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .execute();
  await transaction
    .updateTable('billingSubscriptions')
    .set({ willRenew: false, graceExpiresAt: null, nextCheckAt: null })
    .where((where) => where.and(key))
    .execute();
}

async function upsertPurchase({ transaction, member }: ActorContext, purchase: Purchase): Promise<void> {
  const { source, subscriptionId, period, renewal } = purchase;
  const key = { companyId: member.companyId, source, subscriptionId };
  const { purchasedAt, ...periodChanges } = period;
  await transaction
    .insertInto('billingSubscriptions')
    .values({ ...key, ...renewal })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'source', 'subscriptionId'])
        .doUpdateSet(renewal)
        .where('billingSubscriptions.reportedAt', '<', renewal.reportedAt),
    )
    .execute();
  await transaction
    .insertInto('billingTransactions')
    .values({ ...key, ...period })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'source', 'subscriptionId', 'id'])
        .doUpdateSet(periodChanges)
        .where('billingTransactions.reportedAt', '<', period.reportedAt),
    )
    .execute();
}

async function updateEntitlement(context: ActorContext): Promise<Entitlement> {
  const { transaction, member, now } = context;
  const entitlement = deriveEntitlement(await listSubscriptions(context), now);
  const previousEntitlement = await transaction
    .selectFrom('entitlements')
    .selectAll()
    .where('companyId', '=', member.companyId)
    .executeTakeFirst();
  if (isDeepStrictEqual(entitlement, previousEntitlement)) return entitlement;

  await transaction
    .insertInto('entitlements')
    .values(entitlement)
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet(entitlement))
    .execute();
  await recordHistory(context, { action: 'entitlement.changed', details: { ...entitlement } });
  return entitlement;
}

/** Stores `purchase` for the context's company, and derives its entitlement again. Safe to repeat. */
export async function savePurchase(context: ActorContext, purchase: Purchase): Promise<Entitlement> {
  // Two subscriptions of one company can change at once, and each derivation must see the other's rows.
  await lockCompany(context);
  await upsertPurchase(context, purchase);
  if (purchase.replacedSubscriptionId !== null) {
    await revokeSubscription(context, {
      source: purchase.source,
      subscriptionId: purchase.replacedSubscriptionId,
    });
  }
  return updateEntitlement(context);
}
