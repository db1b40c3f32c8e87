import { randomUUID } from 'node:crypto';

import { catalogRoutes } from '@pergola/api/routes/catalog';
import { PRODUCT_IDS } from '@pergola/domain/billing';
import { checkGoogleSubscriptionJob } from '@pergola/server/features/billing/check-google-subscription';
import { queueStoreChecksJob } from '@pergola/server/features/billing/queue-store-checks';
import { describe, expect, vi } from 'vitest';

import { getDayTimestamp, getEntitlement, verifyReceipt } from '../../support/billing';
import { startGooglePlay, type GooglePlay } from '../../support/google-play';
import { test as billingTest, createUnsubscribedOwner, setDay } from './billing-test';

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };
const HOUR_IN_DAYS = 1 / 24;

const test = billingTest.extend<{ filePlay: GooglePlay; play: GooglePlay }>({
  filePlay: [
    async ({}, provide) => {
      const play = await startGooglePlay();
      await provide(play);
      await play.stop();
    },
    { scope: 'file' },
  ],
  play: async ({ filePlay, server }, provide) => {
    server.services.stores.google = filePlay.createStore();
    await provide(filePlay);
  },
});

/** Resolves to the purchase token once the server has verified and acknowledged it. */
async function buySubscription(play: GooglePlay, { api, companyId }, fields = {}, itemFields = {}) {
  const token = play.addSubscription(companyId, fields, itemFields);
  await verifyReceipt(api, 'google', token);
  await vi.waitFor(
    () =>
      expect(play.subscriptions.get(token)!.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED'),
    WAIT_OPTIONS,
  );
  return token;
}

describe('a purchase token', () => {
  test('of a trial entitles the company and is acknowledged', async ({ play, owner }) => {
    const trial = {
      productId: PRODUCT_IDS.yearly,
      expiryTime: getDayTimestamp(7),
      offerPhase: { freeTrial: {} },
    };
    await buySubscription(play, owner, {}, trial);
    expect(await getEntitlement(owner.api)).toEqual({
      companyId: owner.companyId,
      active: true,
      plan: 'yearly',
      trial: true,
      expiresAt: getDayTimestamp(7 + HOUR_IN_DAYS),
      willRenew: true,
      source: 'google',
    });
  });

  const otherCompany = { obfuscatedExternalAccountId: randomUUID() };
  test.for<[string, object, object, string]>([
    [
      'has expired',
      { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' },
      { expiryTime: getDayTimestamp(-1) },
      'receipt-expired',
    ],
    ['was revoked', { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' }, {}, 'receipt-revoked'],
    ['is not paid yet', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING' }, {}, 'receipt-pending'],
    ['names an unknown product', {}, { productId: 'lifetime' }, 'receipt-unknown-product'],
    ['is a test purchase', { testPurchase: {} }, {}, 'receipt-sandbox'],
    ['names another company', { externalAccountIdentifiers: otherCompany }, {}, 'receipt-other-company'],
    [
      'resubscribes another company in the Play Store',
      {
        externalAccountIdentifiers: undefined,
        outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: otherCompany },
      },
      {},
      'receipt-other-company',
    ],
  ])('that %s is refused', async ([, fields, itemFields, code], { play, owner: { api, companyId } }) => {
    const token = play.addSubscription(companyId, fields, itemFields);
    await expect(verifyReceipt(api, 'google', token)).rejects.toMatchObject({ code });
    await expect(api.call(catalogRoutes.getCatalogStatus)).rejects.toMatchObject({ status: 402 });
  });

  test('that Google does not know is refused', async ({ play, owner }) => {
    const token = `${play.addSubscription(owner.companyId)}0`;
    await expect(verifyReceipt(owner.api, 'google', token)).rejects.toMatchObject({
      code: 'receipt-invalid',
    });
  });

  test('that names no company stays with the first that sends it', async ({ server, play, owner }) => {
    const token = await buySubscription(play, { api: owner.api, companyId: undefined });
    const { api } = await createUnsubscribedOwner(server);
    await expect(verifyReceipt(api, 'google', token)).rejects.toMatchObject({
      code: 'receipt-other-company',
    });
  });

  test('of a plan change retires the token that it replaces', async ({ play, owner }) => {
    const yearly = { productId: PRODUCT_IDS.yearly, expiryTime: getDayTimestamp(365) };
    const linkedPurchaseToken = await buySubscription(play, owner, {}, yearly);
    await buySubscription(play, owner, { linkedPurchaseToken });
    expect(await getEntitlement(owner.api)).toMatchObject({ active: true, plan: 'monthly' });
  });

  test('is not called invalid when Google is down', async ({ play, owner }) => {
    const token = play.addSubscription(owner.companyId);
    play.errorStatuses.set(token, 503);
    await expect(verifyReceipt(owner.api, 'google', token)).rejects.toMatchObject({
      code: 'store-unavailable',
    });
  });

  test("is not called invalid when Google refuses the server's credentials", async ({
    server,
    play,
    owner,
  }) => {
    server.services.stores.google = play.createStore('unknown@pergola.test');
    const token = play.addSubscription(owner.companyId);
    await expect(verifyReceipt(owner.api, 'google', token)).rejects.toMatchObject({
      code: 'store-unavailable',
    });
  });
});

describe('the scheduled check', () => {
  test.for([
    {
      name: 'a renewal',
      state: 'ACTIVE',
      itemFields: { latestSuccessfulOrderId: 'GPA.1..0', expiryTime: getDayTimestamp(60) },
      expected: { active: true, expiresAt: getDayTimestamp(60 + HOUR_IN_DAYS) },
    },
    {
      name: 'a grace period',
      state: 'IN_GRACE_PERIOD',
      itemFields: { expiryTime: getDayTimestamp(37) },
      expected: { active: true, expiresAt: getDayTimestamp(37 + HOUR_IN_DAYS) },
    },
    {
      name: 'a cancellation',
      state: 'CANCELED',
      itemFields: { autoRenewingPlan: {} },
      expected: { active: true, expiresAt: getDayTimestamp(30), willRenew: false },
    },
    {
      name: 'a refund',
      state: 'EXPIRED',
      itemFields: { expiryTime: getDayTimestamp(1) },
      expected: { active: false, expiresAt: getDayTimestamp(1), willRenew: false },
    },
  ])('follows $name', async ({ state, itemFields, expected }, { server, play, owner }) => {
    const token = await buySubscription(play, owner);
    play.updateSubscription(token, { subscriptionState: `SUBSCRIPTION_STATE_${state}` }, itemFields);
    setDay(server, 2);
    await queueStoreChecksJob.run({}, server.services);
    await expect.poll(() => getEntitlement(owner.api), WAIT_OPTIONS).toMatchObject(expected);
  });

  test('restores access when a payment on hold is recovered', async ({ server, play, owner }) => {
    const purchaseToken = await buySubscription(play, owner, {}, { expiryTime: getDayTimestamp(1) });
    play.updateSubscription(purchaseToken, { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' });
    setDay(server, 2);
    await checkGoogleSubscriptionJob.run({ purchaseToken }, server.services);

    const recovery = { latestSuccessfulOrderId: 'GPA.1..0', expiryTime: getDayTimestamp(33) };
    play.updateSubscription(purchaseToken, { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE' }, recovery);
    setDay(server, 3);
    await queueStoreChecksJob.run({}, server.services);
    await expect.poll(() => getEntitlement(owner.api), WAIT_OPTIONS).toMatchObject({ active: true });
  });

  test('fails for a retry, and keeps access, when Google is down', async ({ server, play, owner }) => {
    const purchaseToken = await buySubscription(play, owner);
    play.errorStatuses.set(purchaseToken, 503);
    await expect(checkGoogleSubscriptionJob.run({ purchaseToken }, server.services)).rejects.toThrow(
      'store-unavailable',
    );
    expect(await getEntitlement(owner.api)).toMatchObject({ active: true });
  });
});
