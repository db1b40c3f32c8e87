import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { authRoutes } from '@pergola/api/routes/auth';
import { billingRoutes } from '@pergola/api/routes/billing';
import { PRODUCT_IDS, type Store } from '@pergola/domain/billing';

import { LOCAL_STORE_APP, pendingLocalSigner } from '../../dev/server/local-store';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME_MS = Date.now();

/** Epoch milliseconds, `day` days after the test run began. */
export function getDayMs(day: number) {
  return START_TIME_MS + Math.round(day * DAY_MS);
}

export function getDayTimestamp(day: number) {
  return new Date(getDayMs(day)).toISOString();
}

export type AppleTransaction = ReturnType<typeof createAppleTransaction>;

/** A paid month from day 0 to day 30, in a new subscription. */
export function createAppleTransaction(companyId: string | undefined, fields: object = {}) {
  return {
    transactionId: randomUUID(),
    originalTransactionId: randomUUID(),
    productId: PRODUCT_IDS.monthly,
    appAccountToken: companyId,
    purchaseDate: getDayMs(0),
    expiresDate: getDayMs(30),
    signedDate: getDayMs(0),
    ...fields,
  };
}

/** The 30 days that follow `previous`. */
export function createAppleRenewal(previous: AppleTransaction): AppleTransaction {
  return {
    ...previous,
    transactionId: randomUUID(),
    purchaseDate: previous.expiresDate,
    expiresDate: previous.expiresDate + 30 * DAY_MS,
    signedDate: previous.expiresDate,
  };
}

export async function signAsLocalStore(payload: object) {
  return (await pendingLocalSigner).signPayload({ ...LOCAL_STORE_APP, ...payload });
}

export interface AppleNotification {
  notificationType: string;
  day: number;
  transaction: object;
  renewalInfo?: object;
  data?: object;
}

export async function signNotification({
  notificationType,
  day,
  transaction,
  renewalInfo,
  data,
}: AppleNotification) {
  const signedDate = getDayMs(day);
  return signAsLocalStore({
    notificationType,
    notificationUUID: randomUUID(),
    version: '2.0',
    signedDate,
    data: {
      ...LOCAL_STORE_APP,
      signedTransactionInfo: await signAsLocalStore({ ...transaction, signedDate }),
      signedRenewalInfo: await signAsLocalStore({ autoRenewStatus: 1, ...renewalInfo, signedDate }),
      ...data,
    },
  });
}

export async function sendNotification(api: ApiClient, notification: AppleNotification) {
  const signedPayload = await signNotification(notification);
  await api.call(billingRoutes.receiveAppleNotification, { body: { signedPayload } });
}

export function verifyReceipt(api: ApiClient, store: Store, receipt: string) {
  return api.call(billingRoutes.verifyPurchase, { body: { store, receipt } });
}

export async function verifyAppleTransaction(api: ApiClient, transaction: object) {
  return verifyReceipt(api, 'apple', await signAsLocalStore(transaction));
}

export async function getEntitlement(api: ApiClient) {
  return (await api.call(authRoutes.getAccount)).memberships[0]!.entitlement;
}
