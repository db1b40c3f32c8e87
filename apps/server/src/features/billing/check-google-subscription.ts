import { hasProblemCode, ProblemError } from '@pergola/domain/problems';

import type { Job } from '../../jobs/job';
import { applyStoreUpdate } from './apply-store-update';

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
