import { randomUUID } from 'node:crypto';

import { billingRoutes } from '@pergola/api/routes/billing';
import { PRODUCT_IDS } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';
import { createStoreBillingService } from '@pergola/tablet/src/platform/billing/store-billing-service';
import { expect, vi } from 'vitest';

import { createLocalStoreClient } from '../../../dev/app/local-store/local-store-client';
import { createAppleTransaction, verifyAppleTransaction } from '../../support/billing';
import { createMemoryDisk } from '../../support/memory-storage';
import { createUnsubscribedOwner, setDay, test } from './billing-test';

function createClient({ api, companyId }) {
  return createLocalStoreClient(
    { api, storage: createMemoryDisk().storage, createId: randomUUID },
    companyId,
    null,
  );
}

function createService(owner, client) {
  return createStoreBillingService({ ...owner, client, store: 'apple', watchPurchases: vi.fn() });
}

/** An owner whose connection drops while the store's sheet is open. */
function blockVerification({ api, companyId }) {
  const call = (route, input) =>
    route === billingRoutes.verifyPurchase
      ? Promise.reject(new ProblemError('offline'))
      : api.call(route, input);
  return { companyId, api: { ...api, call } };
}

test('a purchase is finished once the server has stored it', async ({ owner }) => {
  const client = createClient(owner);
  expect(await createService(owner, client).purchase('yearly')).toBe('subscribed');
  expect(await client.listUnfinishedPurchases()).toEqual([]);
});

test('a purchase that does not reach the server stays unfinished', async ({ owner }) => {
  const client = createClient(owner);
  await expect(createService(blockVerification(owner), client).purchase('monthly')).rejects.toMatchObject({
    code: 'purchase-unconfirmed',
  });
  expect(await client.listUnfinishedPurchases()).toHaveLength(1);
});

test('an unfinished purchase that has expired is finished, and not sent forever', async ({
  server,
  owner,
}) => {
  const client = createClient(owner);
  await client.purchaseProduct(PRODUCT_IDS.monthly, owner.companyId);
  setDay(server, 8);
  await createService(owner, client).resendUnfinishedPurchases();
  expect(await client.listUnfinishedPurchases()).toEqual([]);
});

test('Restore sends the purchase that the store holds', async ({ owner }) => {
  const client = createClient(owner);
  await client.purchaseProduct(PRODUCT_IDS.monthly, owner.companyId);
  expect(await createService(owner, client).restore()).toBe('subscribed');
});

test('Restore says when the store holds no purchase', async ({ owner }) => {
  expect(await createService(owner, createClient(owner)).restore()).toBe('nothingToRestore');
});

test('a company that is already subscribed is not charged again', async ({ owner }) => {
  await verifyAppleTransaction(owner.api, createAppleTransaction(owner.companyId));
  const client = createClient(owner);
  await createService(owner, client).purchase('monthly');
  expect(await client.listCurrentPurchases()).toEqual([]);
});

test('a store account that pays for another company is refused before it is charged', async ({
  server,
  owner,
}) => {
  const client = createClient(owner);
  await createService(owner, client).purchase('monthly');
  const purchaseProduct = vi.spyOn(client, 'purchaseProduct');
  const otherService = createService(await createUnsubscribedOwner(server), client);
  await expect(otherService.purchase('yearly')).rejects.toMatchObject({ code: 'receipt-other-company' });
  expect(purchaseProduct).not.toHaveBeenCalled();
});

test.for<[string | null, boolean]>([
  ['P7D', true],
  ['P1W', true],
  ['P3D', false],
  [null, false],
])('a trial period of %s promises the 7-day trial: %s', async ([trialPeriod, hasTrial]) => {
  const getProducts = async () => [
    { id: PRODUCT_IDS.yearly, displayPrice: '$9', priceMicros: 9e6, trialPeriod },
  ];
  expect(await createService({}, { getProducts }).getPlans()).toMatchObject([{ id: 'yearly', hasTrial }]);
});
