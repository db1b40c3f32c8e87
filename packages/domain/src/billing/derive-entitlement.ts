import type { Entitlement, EntitlementSource, Plan } from '../accounts';

// Every timestamp here comes from `toISOString`, so string order is time order.

/** One paid, trial or granted period. */
export interface BillingTransaction {
  id: string;
  plan: Plan;
  isTrial: boolean;
  isSandbox: boolean;
  purchasedAt: string;
  expiresAt: string;
  /** When the period was refunded, replaced or ended early. */
  revokedAt: string | null;
}

export interface RenewalState {
  willRenew: boolean;
  /** Access continues until then while the store collects the renewal. */
  graceExpiresAt: string | null;
}

/** A subscription with its latest transaction, which supersedes the earlier ones. */
export interface SubscriptionState extends BillingTransaction, RenewalState {
  companyId: string;
  source: EntitlementSource;
}

export function getAccessEnd({ expiresAt, revokedAt, graceExpiresAt }: SubscriptionState): string {
  if (revokedAt !== null) return revokedAt < expiresAt ? revokedAt : expiresAt;
  return graceExpiresAt !== null && graceExpiresAt > expiresAt ? graceExpiresAt : expiresAt;
}

/** The entitlement from whichever of a company's subscriptions gives access longest. Needs at least one. */
export function deriveEntitlement(subscriptions: SubscriptionState[], now: Date): Entitlement {
  const subscription = subscriptions.reduce((longest, candidate) =>
    getAccessEnd(candidate) > getAccessEnd(longest) ? candidate : longest,
  );
  const expiresAt = getAccessEnd(subscription);
  return {
    companyId: subscription.companyId,
    active: expiresAt > now.toISOString(),
    plan: subscription.plan,
    trial: subscription.isTrial,
    expiresAt,
    willRenew: subscription.willRenew && subscription.revokedAt === null,
    source: subscription.source,
  };
}
