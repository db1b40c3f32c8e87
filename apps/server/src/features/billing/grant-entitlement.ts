import { randomUUID } from 'node:crypto';

import type { Entitlement } from '@pergola/domain/accounts';

import type { ActorContext } from '../actor';
import { savePurchase } from './save-purchase';

/** Records an operator's grant, which supersedes the company's earlier grants. Store subscriptions still count. */
export function grantEntitlement(
  context: ActorContext,
  { plan, expiresAt }: Pick<Entitlement, 'plan' | 'expiresAt'>,
): Promise<Entitlement> {
  const { companyId } = context.member;
  const reportedAt = context.now.toISOString();
  return savePurchase(context, {
    source: 'operator',
    subscriptionId: companyId,
    replacedSubscriptionId: null,
    buyerCompanyId: companyId,
    period: {
      id: randomUUID(),
      plan,
      isTrial: false,
      isSandbox: false,
      purchasedAt: reportedAt,
      expiresAt,
      revokedAt: null,
      reportedAt,
    },
    renewal: { willRenew: false, graceExpiresAt: null, nextCheckAt: null, reportedAt },
  });
}
