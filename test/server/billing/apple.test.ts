import { randomUUID } from 'node:crypto';

import { billingRoutes } from '@pergola/api/routes/billing';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { PRODUCT_IDS } from '@pergola/domain/billing';
import { UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';

import { LOCAL_STORE_APP } from '../../../dev/server/local-store';
import { createStoreSigner } from '../../../dev/server/local-store/create-signer';
import {
  createAppleRenewal,
  createAppleTransaction,
  getDayMs,
  getDayTimestamp,
  getEntitlement,
  sendNotification,
  signAsLocalStore,
  verifyAppleTransaction,
  verifyReceipt,
} from '../../support/billing';
import { createUnsubscribedOwner, setDay, test } from './billing-test';

describe('a receipt', () => {
  test('of a trial entitles the company', async ({ owner: { api, companyId } }) => {
    const trial = { offerType: 1, offerDiscountType: 'FREE_TRIAL', expiresDate: getDayMs(7) };
    expect(await verifyAppleTransaction(api, createAppleTransaction(companyId.toUpperCase(), trial))).toEqual(
      {
        companyId,
        active: true,
        plan: 'monthly',
        trial: true,
        expiresAt: getDayTimestamp(7),
        willRenew: true,
        source: 'apple',
      },
    );
    await expect(api.call(catalogRoutes.getCatalogStatus)).resolves.toBeDefined();
  });

  test('gives no access after its expiry', async ({ server, owner: { api, companyId } }) => {
    await verifyAppleTransaction(api, createAppleTransaction(companyId, { expiresDate: getDayMs(7) }));
    setDay(server, 7);
    await expect(api.call(catalogRoutes.getCatalogStatus)).rejects.toMatchObject({ status: 402 });
    expect(await getEntitlement(api)).toMatchObject({ active: false });
  });

  test.for<[string, (payload: Record<string, unknown>) => string | Promise<string>]>([
    ['is not a JWS', () => 'a receipt'],
    ['is unsigned', (payload) => new UnsecuredJWT(payload).encode()],
    [
      'is unsigned and claims to come from Xcode',
      (payload) => new UnsecuredJWT({ ...payload, environment: 'Xcode' }).encode(),
    ],
    ['is signed under another root', async (payload) => (await createStoreSigner()).signPayload(payload)],
    [
      'was edited after signing',
      async (payload) => {
        const [header, , signature] = (await signAsLocalStore(payload)).split('.');
        const editedPayload = Buffer.from(JSON.stringify({ ...payload, expiresDate: getDayMs(999) }));
        return `${header}.${editedPayload.toString('base64url')}.${signature}`;
      },
    ],
  ])('that %s is refused', async ([, createReceipt], { owner: { api, companyId } }) => {
    const receipt = await createReceipt({ ...LOCAL_STORE_APP, ...createAppleTransaction(companyId) });
    await expect(verifyReceipt(api, 'apple', receipt)).rejects.toMatchObject({ code: 'receipt-invalid' });
    expect(await getEntitlement(api)).toBeNull();
  });

  test.for<[string, object, string]>([
    ['has expired', { purchaseDate: getDayMs(-31), expiresDate: getDayMs(-1) }, 'receipt-expired'],
    ['was refunded', { revocationDate: getDayMs(0) }, 'receipt-revoked'],
    ['names an unknown product', { productId: 'app.pergola.quoting.lifetime' }, 'receipt-unknown-product'],
    ['is shared by a family member', { inAppOwnershipType: 'FAMILY_SHARED' }, 'receipt-unknown-product'],
    ['names another app', { bundleId: 'app.other' }, 'receipt-invalid'],
    ['has no expiry', { expiresDate: undefined }, 'receipt-invalid'],
    ['names another company', { appAccountToken: randomUUID() }, 'receipt-other-company'],
    ['comes from the sandbox', { environment: 'Sandbox' }, 'receipt-sandbox'],
  ])('that %s is refused', async ([, fields, code], { owner: { api, companyId } }) => {
    await expect(
      verifyAppleTransaction(api, createAppleTransaction(companyId, fields)),
    ).rejects.toMatchObject({ code });
    await expect(api.call(catalogRoutes.getCatalogStatus)).rejects.toMatchObject({ status: 402 });
  });

  test('from the sandbox counts for a company that the operator names', async ({ server, owner }) => {
    server.services.settings.sandboxCompanyIds.push(owner.companyId);
    const transaction = createAppleTransaction(owner.companyId, { environment: 'Sandbox' });
    expect(await verifyAppleTransaction(owner.api, transaction)).toMatchObject({ active: true });
  });

  test('that names no company serves only one of two that send it at once', async ({ server, owner }) => {
    const otherOwner = await createUnsubscribedOwner(server);
    const transaction = createAppleTransaction(undefined);
    const results = await Promise.allSettled([
      verifyAppleTransaction(owner.api, transaction),
      verifyAppleTransaction(otherOwner.api, createAppleRenewal(transaction)),
    ]);
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'receipt-other-company' } },
    ]);
  });

  test('cannot move a running subscription to another company', async ({ server, owner }) => {
    const otherOwner = await createUnsubscribedOwner(server);
    const transaction = createAppleTransaction(owner.companyId);
    await verifyAppleTransaction(owner.api, transaction);
    const planChange = { ...transaction, transactionId: '2', appAccountToken: otherOwner.companyId };
    await expect(verifyAppleTransaction(otherOwner.api, planChange)).rejects.toMatchObject({
      code: 'receipt-other-company',
    });
  });

  test('of a new purchase after an expiry can be for another company', async ({ server, owner }) => {
    const otherOwner = await createUnsubscribedOwner(server);
    const lapsed = createAppleTransaction(owner.companyId, {
      purchaseDate: getDayMs(-40),
      expiresDate: getDayMs(-10),
    });
    await sendNotification(owner.api, { notificationType: 'EXPIRED', day: -10, transaction: lapsed });
    const { originalTransactionId } = lapsed;
    await verifyAppleTransaction(
      otherOwner.api,
      createAppleTransaction(otherOwner.companyId, { originalTransactionId }),
    );
    expect([await getEntitlement(owner.api), await getEntitlement(otherOwner.api)]).toMatchObject([
      { active: false },
      { active: true },
    ]);
  });

  test('from before a refund does not revive the subscription', async ({ owner: { api, companyId } }) => {
    const transaction = createAppleTransaction(companyId, { signedDate: getDayMs(-1) });
    const refunded = { ...transaction, revocationDate: getDayMs(0) };
    await sendNotification(api, { notificationType: 'REFUND', day: 0, transaction: refunded });
    await expect(verifyAppleTransaction(api, transaction)).rejects.toMatchObject({ code: 'receipt-revoked' });
  });

  test('that is sent again does not undo a cancellation', async ({ owner: { api, companyId } }) => {
    const transaction = createAppleTransaction(companyId);
    const renewalInfo = { autoRenewStatus: 0 };
    await sendNotification(api, {
      notificationType: 'DID_CHANGE_RENEWAL_STATUS',
      day: 1,
      transaction,
      renewalInfo,
    });
    expect(await verifyAppleTransaction(api, { ...transaction, signedDate: getDayMs(2) })).toMatchObject({
      active: true,
      willRenew: false,
    });
  });
});

describe('notifications', () => {
  /** Events in the life of one subscription, which starts on day 0 and is due on days 30 and 60. */
  function createEvents(companyId: string) {
    const first = createAppleTransaction(companyId);
    const second = createAppleRenewal(first);
    const grace = { gracePeriodExpiresDate: getDayMs(46), isInBillingRetryPeriod: true };
    const upgrade = {
      ...second,
      productId: PRODUCT_IDS.yearly,
      purchaseDate: getDayMs(10),
      expiresDate: getDayMs(375),
    };
    return {
      start: { notificationType: 'SUBSCRIBED', day: 0, transaction: first },
      cancellation: {
        notificationType: 'DID_CHANGE_RENEWAL_STATUS',
        day: 5,
        transaction: first,
        renewalInfo: { autoRenewStatus: 0 },
      },
      upgrade: { notificationType: 'DID_CHANGE_RENEWAL_PREF', day: 10, transaction: upgrade },
      failure: { notificationType: 'DID_FAIL_TO_RENEW', day: 30, transaction: first, data: { status: 3 } },
      grace: {
        notificationType: 'DID_FAIL_TO_RENEW',
        day: 30,
        transaction: first,
        renewalInfo: grace,
        data: { status: 4 },
      },
      expiry: {
        notificationType: 'EXPIRED',
        day: 32,
        transaction: first,
        renewalInfo: { ...grace, autoRenewStatus: 0 },
        data: { status: 2 },
      },
      renewal: { notificationType: 'DID_RENEW', day: 31, transaction: second },
      firstRefund: {
        notificationType: 'REFUND',
        day: 35,
        transaction: { ...first, revocationDate: getDayMs(35) },
      },
      secondRefund: {
        notificationType: 'REFUND',
        day: 35,
        transaction: { ...second, revocationDate: getDayMs(35) },
      },
      reversal: { notificationType: 'REFUND_REVERSED', day: 36, transaction: second },
    };
  }

  const SCENARIOS = [
    { name: 'a renewal extends access', events: ['renewal'], endDay: 60, willRenew: true },
    { name: 'a cancellation keeps the paid period', events: ['cancellation'], endDay: 30, willRenew: false },
    { name: 'an upgrade applies at once', events: ['upgrade'], endDay: 375, willRenew: true },
    { name: 'a failed renewal extends nothing', events: ['failure'], endDay: 30, willRenew: true },
    { name: 'a grace period extends access', events: ['grace'], endDay: 46, willRenew: true },
    { name: 'an expiry ends a grace period', events: ['grace', 'expiry'], endDay: 30, willRenew: false },
    {
      name: 'a refund ends access',
      events: ['grace', 'renewal', 'secondRefund'],
      endDay: 35,
      willRenew: false,
    },
    {
      name: 'a refund of an earlier period keeps access',
      events: ['renewal', 'firstRefund'],
      endDay: 60,
      willRenew: true,
    },
    {
      name: 'a reversed refund restores access',
      events: ['renewal', 'secondRefund', 'reversal'],
      endDay: 60,
      willRenew: true,
    },
  ];

  describe.for(['in order', 'in reverse order', 'all at once and twice'])('sent %s', (order) => {
    test.for(SCENARIOS)('$name', async ({ events, endDay, willRenew }, { owner: { api, companyId } }) => {
      const eventsByName = createEvents(companyId);
      const notifications = ['start', ...events].map((name) => eventsByName[name]);
      if (order === 'in reverse order') notifications.reverse();
      if (order === 'all at once and twice') {
        await Promise.all(
          [...notifications, ...notifications].map((notification) => sendNotification(api, notification)),
        );
      } else {
        for (const notification of notifications) await sendNotification(api, notification);
      }
      expect(await getEntitlement(api)).toMatchObject({ expiresAt: getDayTimestamp(endDay), willRenew });
    });
  });

  test('a signed notification that wraps an unsigned transaction is refused', async ({ owner }) => {
    const transaction = { ...LOCAL_STORE_APP, ...createAppleTransaction(owner.companyId) };
    const data = { signedTransactionInfo: new UnsecuredJWT(transaction).encode() };
    await expect(
      sendNotification(owner.api, { notificationType: 'SUBSCRIBED', day: 0, transaction, data }),
    ).rejects.toMatchObject({ code: 'receipt-invalid' });
  });

  test('a sandbox notification is accepted, and entitles no ordinary company', async ({ owner }) => {
    const sandbox = { environment: 'Sandbox', appAppleId: undefined };
    const transaction = createAppleTransaction(owner.companyId, sandbox);
    await sendNotification(owner.api, {
      notificationType: 'SUBSCRIBED',
      day: 0,
      transaction,
      renewalInfo: sandbox,
      data: sandbox,
    });
    expect(await getEntitlement(owner.api)).toBeNull();
  });

  test('a notification for an unknown company is accepted, so that Apple does not resend it', async ({
    owner,
  }) => {
    await expect(sendNotification(owner.api, createEvents(randomUUID()).start)).resolves.toBeUndefined();
  });

  test('a TEST notification is accepted', async ({ owner }) => {
    const signedPayload = await signAsLocalStore({ notificationType: 'TEST', data: LOCAL_STORE_APP });
    await expect(
      owner.api.call(billingRoutes.receiveAppleNotification, { body: { signedPayload } }),
    ).resolves.toBeUndefined();
  });
});
