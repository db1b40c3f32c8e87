import type { Entitlement } from '@pergola/domain/accounts';
import { getAccessEnd, type Store } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';
import pTimeout from 'p-timeout';

import type { LongRunningContext } from '../../http/handle';
import { enqueueJob } from '../../jobs/job';
import { checkGoogleSubscriptionJob } from './check-google-subscription';
import { findPurchaseCompany } from './find-purchase-company';
import { isRefusedSandboxPurchase } from './purchase';
import { listSubscriptions, savePurchase } from './save-purchase';

/** Below the app's request timeout, so that a slow store is not reported as a lost connection. */
const STORE_TIMEOUT_MS = 8000;

export async function verifyPurchase(
  { services, member, now }: LongRunningContext,
  { store, receipt }: { store: Store; receipt: string },
): Promise<Entitlement> {
  const storeService = services.stores[store];
  if (storeService === null) throw new ProblemError('store-not-configured');
  const purchase = await pTimeout(storeService.readPurchase(receipt, now), {
    milliseconds: STORE_TIMEOUT_MS,
    message: new ProblemError('store-unavailable'),
  });

  const { entitlement, subscriptions } = await services.database
    .transaction()
    .execute(async (transaction) => {
      const companyId = (await findPurchaseCompany(transaction, purchase)) ?? member.companyId;
      if (companyId !== member.companyId) throw new ProblemError('receipt-other-company');
      if (isRefusedSandboxPurchase(purchase, companyId, services.settings))
        throw new ProblemError('receipt-sandbox');

      // The check acknowledges the purchase, and runs only once this transaction has committed.
      if (store === 'google')
        await enqueueJob(transaction, checkGoogleSubscriptionJob, { purchaseToken: receipt });
      const context = { transaction, member, now };
      return {
        entitlement: await savePurchase(context, purchase),
        subscriptions: await listSubscriptions(context),
      };
    });

  // These refusals follow the commit, because a receipt can be the first report of a refund.
  const subscription = subscriptions.find(({ subscriptionId }) => subscriptionId === purchase.subscriptionId);
  if (subscription?.revokedAt) throw new ProblemError('receipt-revoked');
  if (subscription && getAccessEnd(subscription) <= now.toISOString())
    throw new ProblemError('receipt-expired');
  return entitlement;
}
