import type { ApiClient } from '@pergola/api';
import { authRoutes } from '@pergola/api/routes/auth';
import { billingRoutes } from '@pergola/api/routes/billing';
import { PLANS } from '@pergola/domain/accounts';
import { PRODUCT_IDS } from '@pergola/domain/billing';
import { hasProblemCode, ProblemError } from '@pergola/domain/problems';
import { isolateText } from '@pergola/locale';

import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import type { BillingService } from '../../services/billing';

export type StoreClient = Pick<
  StoreBillingModule,
  | 'getProducts'
  | 'purchaseProduct'
  | 'syncPurchases'
  | 'listCurrentPurchases'
  | 'listUnfinishedPurchases'
  | 'finishPurchase'
>;

interface StoreBillingOptions extends Pick<BillingService, 'store' | 'watchPurchases'> {
  client: StoreClient;
  api: ApiClient;
  companyId: string;
}

const SEVEN_DAY_PERIODS = ['P7D', 'P1W'];

function throwStoreRefusal(cause: Error): never {
  throw new ProblemError('store-refused', { message: isolateText(cause.message) }, { cause });
}

/** The server stores an expired or refunded purchase before it refuses it. */
function hasPurchaseEnded(error: unknown): boolean {
  return hasProblemCode(error, 'receipt-expired') || hasProblemCode(error, 'receipt-revoked');
}

export function createStoreBillingService(options: StoreBillingOptions): BillingService {
  const { store, client, watchPurchases, api, companyId } = options;

  /** Finishes the purchase only after the server has stored it; until then the store keeps offering it. */
  async function submitPurchase({ id, receipt }: StorePurchase): Promise<void> {
    try {
      await api.call(billingRoutes.verifyPurchase, { body: { store, receipt } });
    } catch (error) {
      if (hasPurchaseEnded(error)) await client.finishPurchase(id);
      throw error;
    }
    await client.finishPurchase(id);
  }

  /** Submits every purchase, then rejects with the first failure other than an ended purchase. */
  async function submitPurchases(purchases: StorePurchase[]): Promise<void> {
    for (const result of await Promise.allSettled(purchases.map(submitPurchase))) {
      if (result.status === 'rejected' && !hasPurchaseEnded(result.reason)) throw result.reason;
    }
  }

  async function hasActiveSubscription(): Promise<boolean> {
    const { memberships } = await api.call(authRoutes.getAccount);
    return memberships.some(({ company, entitlement }) => company.id === companyId && entitlement?.active);
  }

  async function submitCurrentPurchases(): Promise<void> {
    await submitPurchases(await client.listCurrentPurchases().catch(throwStoreRefusal));
  }

  return {
    store,
    watchPurchases,
    hasActiveSubscription,

    async getPlans() {
      const products = await client.getProducts(Object.values(PRODUCT_IDS)).catch(throwStoreRefusal);
      if (products.length === 0) throw new ProblemError('store-unavailable');
      return PLANS.flatMap((id) => {
        const product = products.find((candidate) => candidate.id === PRODUCT_IDS[id]);
        if (product === undefined) return [];
        const { displayPrice, priceMicros, trialPeriod } = product;
        return { id, displayPrice, priceMicros, hasTrial: SEVEN_DAY_PERIODS.includes(trialPeriod ?? '') };
      });
    },

    async purchase(planId) {
      // Nobody is charged while the server is unreachable, the company is already subscribed, or this store
      // account pays for another company, whose plan the purchase would change.
      await submitCurrentPurchases();
      if (await hasActiveSubscription()) return 'subscribed';

      const result = await client.purchaseProduct(PRODUCT_IDS[planId], companyId).catch(throwStoreRefusal);
      if (result.status !== 'purchased') return result.status;
      await submitPurchase(result.purchase).catch((cause: unknown) => {
        const isTransient = cause instanceof ProblemError && cause.status >= 500;
        throw isTransient ? new ProblemError('purchase-unconfirmed', {}, { cause }) : cause;
      });
      return 'subscribed';
    },

    async restore() {
      await client.syncPurchases().catch(throwStoreRefusal);
      await submitCurrentPurchases();
      return (await hasActiveSubscription()) ? 'subscribed' : 'nothingToRestore';
    },

    async resendUnfinishedPurchases() {
      const purchases = await client.listUnfinishedPurchases().catch(throwStoreRefusal);
      await submitPurchases(purchases);
      return purchases.length;
    },
  };
}
