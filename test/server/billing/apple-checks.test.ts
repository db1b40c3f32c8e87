import { Status } from '@apple/app-store-server-library';
import { checkAppleSubscriptionJob } from '@pergola/server/features/billing/check-apple-subscription';
import { queueStoreChecksJob } from '@pergola/server/features/billing/queue-store-checks';
import { UnsecuredJWT } from 'jose';
import { describe, expect } from 'vitest';

import { LOCAL_STORE_APP } from '../../../dev/server/local-store';
import { startAppStore, type AppStore } from '../../support/app-store';
import {
  createAppleRenewal,
  createAppleTransaction,
  getDayMs,
  getDayTimestamp,
  getEntitlement,
  sendNotification,
  verifyAppleTransaction,
  type AppleTransaction,
} from '../../support/billing';
import type { TestServer } from '../../support/test-server';
import { test as billingTest, setDay } from './billing-test';

const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };

const test = billingTest.extend<{ appStore: AppStore }>({
  appStore: [
    async ({ server }, provide) => {
      const appStore = await startAppStore(server.services);
      server.services.stores.apple = appStore.store;
      await provide(appStore);
      await appStore.stop();
    },
    { scope: 'file' },
  ],
});

function queueChecksOnDay(server: TestServer, day: number) {
  setDay(server, day);
  return queueStoreChecksJob.run({}, server.services);
}

function runCheckOnDay(server: TestServer, day: number, { originalTransactionId }: AppleTransaction) {
  setDay(server, day);
  return checkAppleSubscriptionJob.run({ originalTransactionId }, server.services);
}

describe('with its notification lost, the scheduled check finds', () => {
  test('a renewal', async ({ server, appStore, owner: { api, companyId } }) => {
    const transaction = createAppleTransaction(companyId);
    await verifyAppleTransaction(api, transaction);
    appStore.setSubscription({ status: Status.ACTIVE, transaction: createAppleRenewal(transaction) });
    await queueChecksOnDay(server, 30);
    await expect
      .poll(() => getEntitlement(api), WAIT_OPTIONS)
      .toMatchObject({ active: true, expiresAt: getDayTimestamp(60) });
  });

  test('a renewal in the sandbox', async ({ server, appStore, owner: { api, companyId } }) => {
    server.services.settings.sandboxCompanyIds.push(companyId);
    const transaction = createAppleTransaction(companyId, { environment: 'Sandbox' });
    await verifyAppleTransaction(api, transaction);
    appStore.setSubscription({ status: Status.ACTIVE, transaction: createAppleRenewal(transaction) });
    await queueChecksOnDay(server, 30);
    await expect.poll(() => getEntitlement(api), WAIT_OPTIONS).toMatchObject({ active: true });
  });

  test('a new purchase after an expiry', async ({ server, appStore, owner: { api, companyId } }) => {
    const lapsed = createAppleTransaction(companyId, {
      purchaseDate: getDayMs(-40),
      expiresDate: getDayMs(-10),
    });
    const data = { status: Status.EXPIRED };
    await sendNotification(api, { notificationType: 'EXPIRED', day: -10, transaction: lapsed, data });
    const { originalTransactionId } = lapsed;
    const transaction = createAppleTransaction(companyId, { originalTransactionId });
    appStore.setSubscription({ status: Status.ACTIVE, transaction });
    await queueChecksOnDay(server, 1);
    await expect.poll(() => getEntitlement(api), WAIT_OPTIONS).toMatchObject({ active: true });
  });

  test.for([
    {
      name: 'a grace period',
      day: 30,
      status: Status.BILLING_GRACE_PERIOD,
      renewalInfo: { gracePeriodExpiresDate: getDayMs(46) },
      expected: { active: true, expiresAt: getDayTimestamp(46) },
    },
    {
      name: 'a cancellation',
      day: 2,
      status: Status.ACTIVE,
      renewalInfo: { autoRenewStatus: 0 },
      expected: { active: true, expiresAt: getDayTimestamp(30), willRenew: false },
    },
    {
      name: 'a refund',
      day: 2,
      status: Status.REVOKED,
      fields: { revocationDate: getDayMs(1) },
      expected: { active: false, expiresAt: getDayTimestamp(1) },
    },
  ])('$name', async ({ day, status, renewalInfo, fields, expected }, { server, appStore, owner }) => {
    const transaction = createAppleTransaction(owner.companyId);
    await verifyAppleTransaction(owner.api, transaction);
    appStore.setSubscription({ status, transaction: { ...transaction, ...fields }, renewalInfo });
    await queueChecksOnDay(server, day);
    await expect.poll(() => getEntitlement(owner.api), WAIT_OPTIONS).toMatchObject(expected);
  });
});

test.for([
  { name: 'in 6 hours while active', status: Status.ACTIVE, day: 2, expectedDay: 2.25 },
  { name: 'at an earlier expiry', status: Status.ACTIVE, day: 29.9, expectedDay: 30 },
  {
    name: 'at the end of a grace period',
    status: Status.BILLING_GRACE_PERIOD,
    renewalInfo: { gracePeriodExpiresDate: getDayMs(46) },
    day: 45.9,
    expectedDay: 46,
  },
  {
    name: 'in an hour during billing retry',
    status: Status.BILLING_RETRY,
    day: 31,
    expectedDay: 31 + 1 / 24,
  },
  { name: 'in a day once expired', status: Status.EXPIRED, day: 31, expectedDay: 32 },
])(
  'the next check is $name',
  async ({ status, renewalInfo, day, expectedDay }, { server, appStore, owner }) => {
    const transaction = createAppleTransaction(owner.companyId);
    await verifyAppleTransaction(owner.api, transaction);
    appStore.setSubscription({ status, transaction, renewalInfo });
    await runCheckOnDay(server, day, transaction);
    const { nextCheckAt } = await server.services.database
      .selectFrom('billingSubscriptions')
      .select('nextCheckAt')
      .where('companyId', '=', owner.companyId)
      .executeTakeFirstOrThrow();
    expect(nextCheckAt).toBe(getDayTimestamp(expectedDay));
  },
);

describe('a check', () => {
  test.for([401, 429, 500])(
    'fails for a retry, and keeps access, when Apple answers %i',
    async (errorStatus, { server, appStore, owner }) => {
      const transaction = createAppleTransaction(owner.companyId);
      await verifyAppleTransaction(owner.api, transaction);
      appStore.errorStatuses.set(transaction.originalTransactionId, errorStatus);
      await expect(runCheckOnDay(server, 2, transaction)).rejects.toThrow(`status ${errorStatus}`);
      expect(await getEntitlement(owner.api)).toMatchObject({ active: true });
    },
  );

  test('keeps access when the production API does not know the id', async ({ server, appStore, owner }) => {
    const transaction = createAppleTransaction(owner.companyId);
    await verifyAppleTransaction(owner.api, transaction);
    appStore.setSubscription({
      status: Status.ACTIVE,
      transaction: { ...transaction, environment: 'Sandbox' },
    });
    await runCheckOnDay(server, 2, transaction);
    expect(await getEntitlement(owner.api)).toMatchObject({ active: true });
  });

  test('refuses an unsigned transaction', async ({ server, appStore, owner }) => {
    const transaction = createAppleTransaction(owner.companyId);
    await verifyAppleTransaction(owner.api, transaction);
    const renewal = { ...LOCAL_STORE_APP, ...createAppleRenewal(transaction) };
    const signedTransactionInfo = new UnsecuredJWT(renewal).encode();
    appStore.setSubscription({ status: Status.ACTIVE, transaction, signedTransactionInfo });
    await expect(runCheckOnDay(server, 30, transaction)).rejects.toMatchObject({ code: 'receipt-invalid' });
  });
});
