import { billingRoutes } from '@pergola/api/routes/billing';
import { STORES } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';

import { handle, handleLongRunning, handlePublic } from '../../http/handle';
import type { Feature } from '../feature';
import { applyStoreUpdate } from './apply-store-update';
import { checkAppleSubscriptionJob } from './check-apple-subscription';
import { checkGoogleSubscriptionJob } from './check-google-subscription';
import { queueStoreChecksJob } from './queue-store-checks';
import { verifyPurchase } from './verify-purchase';

export const billingFeature: Feature = {
  handlers: [
    handle(billingRoutes.getBillingOptions, async ({ services: { settings, stores } }) => ({
      stores: STORES.filter((store) => stores[store] !== null),
      termsUrl: settings.termsUrl,
      privacyUrl: settings.privacyUrl,
    })),

    handleLongRunning(billingRoutes.verifyPurchase, (context) => verifyPurchase(context, context.body)),

    handlePublic(billingRoutes.receiveAppleNotification, async ({ services, body }) => {
      if (services.stores.apple === null) throw new ProblemError('store-not-configured');
      const purchase = await services.stores.apple.readNotification(body.signedPayload);
      if (purchase !== null) await applyStoreUpdate(services, purchase);
    }),
  ],
  jobs: [checkAppleSubscriptionJob, checkGoogleSubscriptionJob, queueStoreChecksJob],
};
