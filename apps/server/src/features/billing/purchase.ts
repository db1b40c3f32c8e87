import type { EntitlementSource } from '@pergola/domain/accounts';
import type { BillingTransaction, RenewalState } from '@pergola/domain/billing';

import type { StoreSettings } from '../../store-settings';

/** What a store or the operator reports about one transaction and its subscription. */
export interface Purchase {
  source: EntitlementSource;
  subscriptionId: string;
  /** The subscription that this one replaces, after a plan change on Google Play. */
  replacedSubscriptionId: string | null;
  /** The company id that the app gave the store; null for a purchase made outside the app. */
  buyerCompanyId: string | null;
  period: BillingTransaction & { reportedAt: string };
  renewal: RenewalState & { nextCheckAt: string | null; reportedAt: string };
}

/** Sandbox purchases are free, so they count only for the companies that the operator names. */
export function isRefusedSandboxPurchase(
  purchase: Purchase,
  companyId: string,
  settings: StoreSettings,
): boolean {
  return purchase.period.isSandbox && !settings.sandboxCompanyIds.includes(companyId);
}
