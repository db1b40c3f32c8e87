import type { Store } from '@pergola/domain/billing';
import { addHours } from 'date-fns/addHours';

import type { Transaction } from '../../db/database';
import { enqueueJob, type Job } from '../../jobs/job';
import { checkAppleSubscriptionJob } from './check-apple-subscription';
import { checkGoogleSubscriptionJob } from './check-google-subscription';

/** The queue retries a failed check by itself, so the schedule does not queue it again sooner than this. */
const REQUEUE_DELAY_HOURS = 6;

/** Returns the ids of the subscriptions in `store` that are due for a check, and postpones their next one. */
async function claimDueSubscriptions(transaction: Transaction, store: Store, now: Date): Promise<string[]> {
  const subscriptions = await transaction
    .updateTable('billingSubscriptions')
    .set({ nextCheckAt: addHours(now, REQUEUE_DELAY_HOURS).toISOString() })
    .where('source', '=', store)
    .where('nextCheckAt', '<=', now.toISOString())
    .returning('subscriptionId')
    .execute();
  return subscriptions.map(({ subscriptionId }) => subscriptionId);
}

export const queueStoreChecksJob: Job<unknown> = {
  name: 'queue_store_checks',
  schedule: '*/5 * * * *',
  async run(_payload, services) {
    const { database, stores } = services;
    const now = services.getCurrentTime();
    await database.transaction().execute(async (transaction) => {
      if (stores.apple !== null) {
        for (const originalTransactionId of await claimDueSubscriptions(transaction, 'apple', now))
          await enqueueJob(transaction, checkAppleSubscriptionJob, { originalTransactionId });
      }
      if (stores.google !== null) {
        for (const purchaseToken of await claimDueSubscriptions(transaction, 'google', now))
          await enqueueJob(transaction, checkGoogleSubscriptionJob, { purchaseToken });
      }
    });
  },
};
