import { PRODUCT_IDS } from '@pergola/domain/billing';
import type { StorePurchase } from '@pergola/tablet/modules/store-billing';
import type { StoreClient } from '@pergola/tablet/src/platform/billing/store-billing-service';
import type { AppServices } from '@pergola/tablet/src/services';

import { signTransactionRoute, type LocalTransaction } from '../../server/local-store/signing-route';

interface StoredPurchase {
  transaction: LocalTransaction;
  isFinished: boolean;
}

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;
const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, displayPrice: '₪249.90', priceMicros: 249_900_000, periodDays: 30 },
  { id: PRODUCT_IDS.yearly, displayPrice: '₪2,399.00', priceMicros: 2_399_000_000, periodDays: 365 },
];

/** A store account for one company, whose latest purchase is kept on the device. Its subscriptions never renew. */
export function createLocalStoreClient(
  { api, storage, createId }: Pick<AppServices, 'api' | 'storage' | 'createId'>,
  companyId: string,
  outcome: string | null,
): StoreClient {
  const storageKey = `local-store/${companyId}`;

  async function readPurchase(): Promise<StoredPurchase | null> {
    return JSON.parse((await storage.getItem(storageKey)) ?? 'null');
  }

  function writePurchase(purchase: StoredPurchase): Promise<void> {
    return storage.setItem(storageKey, JSON.stringify(purchase));
  }

  async function signTransaction(transaction: LocalTransaction): Promise<StorePurchase> {
    const { receipt } = await api.call(signTransactionRoute, { body: transaction });
    return { id: transaction.transactionId, receipt };
  }

  /** A pending purchase counts as approved once the app starts without `?store=pending`. */
  async function listPurchases(predicate: (purchase: StoredPurchase) => boolean): Promise<StorePurchase[]> {
    const purchase = await readPurchase();
    if (purchase === null || outcome === 'pending' || !predicate(purchase)) return [];
    return [await signTransaction(purchase.transaction)];
  }

  return {
    async getProducts() {
      const trialPeriod = (await readPurchase()) === null ? `P${TRIAL_DAYS}D` : null;
      return PRODUCTS.map((product) => ({ ...product, trialPeriod }));
    },

    async purchaseProduct(productId, appAccountToken) {
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (product === undefined) throw new Error(`The local store does not sell ${productId}.`);
      if (outcome === 'refused') throw new Error('Your payment method was declined.');
      if (outcome === 'cancelled') return { status: 'cancelled' };

      const previousPurchase = await readPurchase();
      const transactionId = createId();
      const purchaseDate = Date.now();
      const transaction: LocalTransaction = {
        transactionId,
        originalTransactionId: previousPurchase?.transaction.originalTransactionId ?? transactionId,
        productId,
        appAccountToken,
        purchaseDate,
        expiresDate: purchaseDate + (previousPurchase ? product.periodDays : TRIAL_DAYS) * DAY_MS,
        offerDiscountType: previousPurchase ? undefined : 'FREE_TRIAL',
      };
      await writePurchase({ transaction, isFinished: false });
      if (outcome === 'pending') return { status: 'pending' };
      return { status: 'purchased', purchase: await signTransaction(transaction) };
    },

    syncPurchases: async () => undefined,
    listCurrentPurchases: () => listPurchases(({ transaction }) => transaction.expiresDate > Date.now()),
    listUnfinishedPurchases: () => listPurchases(({ isFinished }) => !isFinished),

    async finishPurchase(purchaseId) {
      const purchase = await readPurchase();
      if (purchase?.transaction.transactionId === purchaseId)
        await writePurchase({ ...purchase, isFinished: true });
    },
  };
}
