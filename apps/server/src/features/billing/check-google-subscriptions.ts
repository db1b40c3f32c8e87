import { hasProblemCode, ProblemError } from '@pergola/domain/problems';
import { addHours } from 'date-fns/addHours';

import { enqueueJob, type Job } from '../../jobs/job';
import { applyStoreUpdate } from './apply-store-update';

/** The queue retries a failed check by itself, so the schedule does not queue it again sooner than this. */
const REQUEUE_DELAY_HOURS = 6;

/** Reads a subscription again, and acknowledges it: Google refunds a purchase that stays unacknowledged for 3 days. */
export const checkGoogleSubscriptionJob: Job<{ purchaseToken: string }> = {
  name: 'check_google_subscription',
  async run({ purchaseToken }, services) {
    const { google } = services.stores;
    if (google === null) throw new ProblemError('store-not-configured');
    try {
      const purchase = await google.readPurchase(purchaseToken, services.getCurrentTime());
      await applyStoreUpdate(services, purchase);
      if (purchase.needsAcknowledgement) await google.acknowledgePurchase(purchase);
    } catch (error) {
      if (!hasProblemCode(error, 'receipt-invalid')) throw error;
      // Google forgets a token 60 days after its expiry.
      await services.database
        .updateTable('billingSubscriptions')
        .set({ nextCheckAt: null })
        .where('source', '=', 'google')
        .where('subscriptionId', '=', purchaseToken)
        .execute();
    }
  },
};

export const queueGoogleChecksJob: Job<unknown> = {
  name: 'queue_google_checks',
  schedule: '*/5 * * * *',
  async run(_payload, services) {
    if (services.stores.google === null) return;
    const now = services.getCurrentTime();
    await services.database.transaction().execute(async (transaction) => {
      const dueSubscriptions = await transaction
        .updateTable('billingSubscriptions')
        .set({ nextCheckAt: addHours(now, REQUEUE_DELAY_HOURS).toISOString() })
        .where('source', '=', 'google')
        .where('nextCheckAt', '<=', now.toISOString())
        .returning('subscriptionId as purchaseToken')
        .execute();
      for (const payload of dueSubscriptions)
        await enqueueJob(transaction, checkGoogleSubscriptionJob, payload);
    });
  },
};
