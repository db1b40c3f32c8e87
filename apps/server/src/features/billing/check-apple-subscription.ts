import { ProblemError } from '@pergola/domain/problems';

import type { Job } from '../../jobs/job';
import { applyStoreUpdate } from './apply-store-update';

/** Reads a subscription's state from Apple, which recovers what a lost notification would have reported. */
export const checkAppleSubscriptionJob: Job<{ originalTransactionId: string }> = {
  name: 'check_apple_subscription',
  async run({ originalTransactionId }, services) {
    const { apple } = services.stores;
    if (apple === null) throw new ProblemError('store-not-configured');
    const { isSandbox } = await services.database
      .selectFrom('billingTransactions')
      .select('isSandbox')
      .where('source', '=', 'apple')
      .where('subscriptionId', '=', originalTransactionId)
      .limit(1)
      .executeTakeFirstOrThrow();
    for (const purchase of await apple.fetchLatestPurchases(originalTransactionId, isSandbox))
      await applyStoreUpdate(services, purchase);
  },
};
