import type { EntitlementSource } from '@pergola/domain/accounts';

import type { Purchase } from './purchase';

interface SubscriptionKey {
  companyId: string;
  source: EntitlementSource;
  subscriptionId: string;
}

export interface BillingTables {
  billingSubscriptions: SubscriptionKey & Purchase['renewal'];
  billingTransactions: SubscriptionKey & Purchase['period'];
}
