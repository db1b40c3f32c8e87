import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { findPlan } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';
import { millisecondsInHour } from 'date-fns/constants';

import type { GoogleSettings } from '../../store-settings';
import { ACTIVE_CHECK_INTERVAL_MS, SUSPENDED_CHECK_INTERVAL_MS } from './check-intervals';
import type { Purchase } from './purchase';

type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

interface GooglePurchase extends Purchase {
  productId: string;
  needsAcknowledgement: boolean;
}

export interface GoogleStore {
  readPurchase(purchaseToken: string, now: Date): Promise<GooglePurchase>;
  acknowledgePurchase(purchase: GooglePurchase): Promise<void>;
}

const REQUEST_TIMEOUT_MS = 20_000;
/** Google renews at the moment of expiry, so access must last until a scheduled check has seen the renewal. */
const RENEWAL_MARGIN_MS = millisecondsInHour;

/** A cancelled subscription keeps its paid period. */
const ACCESS_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

function getNextCheckTime(state: string, expiryMs: number, now: Date): string | null {
  if (state === 'EXPIRED') return null;
  const nextCheckMs = ACCESS_STATES.includes(state)
    ? Math.min(expiryMs, now.getTime() + ACTIVE_CHECK_INTERVAL_MS)
    : now.getTime() + SUSPENDED_CHECK_INTERVAL_MS;
  return new Date(nextCheckMs).toISOString();
}

/** A deferred plan change lists both plans. The new one has no order until it starts. */
function findCurrentItem(items: LineItem[]): LineItem | undefined {
  return items
    .filter((item) => item.latestSuccessfulOrderId)
    .sort((first, second) => Date.parse(first.expiryTime ?? '') - Date.parse(second.expiryTime ?? ''))
    .at(-1);
}

function convertSubscription(
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  purchaseToken: string,
  now: Date,
): GooglePurchase {
  const state = subscription.subscriptionState?.replace('SUBSCRIPTION_STATE_', '') ?? '';
  if (state === 'PENDING') throw new ProblemError('receipt-pending');
  const item = findCurrentItem(subscription.lineItems ?? []);
  if (!item?.latestSuccessfulOrderId || !item.expiryTime || !item.productId)
    throw new ProblemError('receipt-invalid');
  const plan = findPlan(item.productId);
  if (plan === undefined) throw new ProblemError('receipt-unknown-product');

  const reportedAt = now.toISOString();
  const expiryMs = Date.parse(item.expiryTime);
  const hasAccess = ACCESS_STATES.includes(state);
  const willRenew = hasAccess && item.autoRenewingPlan?.autoRenewEnabled === true;
  const buyer =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    source: 'google',
    subscriptionId: purchaseToken,
    replacedSubscriptionId: subscription.linkedPurchaseToken ?? null,
    buyerCompanyId: buyer?.obfuscatedExternalAccountId ?? null,
    productId: item.productId,
    needsAcknowledgement: hasAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    period: {
      id: item.latestSuccessfulOrderId,
      plan,
      isTrial: item.offerPhase?.freeTrial !== undefined,
      isSandbox: Boolean(subscription.testPurchase),
      // The response does not date its order, so the time when it was first seen is stored.
      purchasedAt: reportedAt,
      expiresAt: new Date(expiryMs).toISOString(),
      revokedAt: !hasAccess && expiryMs > now.getTime() ? reportedAt : null,
      reportedAt,
    },
    renewal: {
      willRenew,
      graceExpiresAt: willRenew ? new Date(expiryMs + RENEWAL_MARGIN_MS).toISOString() : null,
      nextCheckAt: getNextCheckTime(state, expiryMs, now),
      reportedAt,
    },
  };
}

/** Every request, that for the access token included, goes through `fetchImplementation`. */
export function createGoogleStore(
  { packageName, clientEmail, privateKey }: GoogleSettings,
  fetchImplementation: typeof fetch,
): GoogleStore {
  const authClient = new auth.JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
  });
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  return {
    async readPurchase(token, now) {
      // Refused credentials also give status 400, which must not be taken for an unknown purchase token.
      await authClient.getAccessToken().catch((cause: unknown) => {
        throw new ProblemError('store-unavailable', {}, { cause });
      });
      const { data } = await purchases.subscriptionsv2
        .get({ packageName, token })
        .catch((cause: Error & { status?: number }) => {
          const isUnknownToken = UNKNOWN_TOKEN_STATUSES.includes(cause.status ?? 0);
          throw new ProblemError(isUnknownToken ? 'receipt-invalid' : 'store-unavailable', {}, { cause });
        });
      return convertSubscription(data, token, now);
    },

    async acknowledgePurchase({ subscriptionId: token, productId }) {
      await purchases.subscriptions.acknowledge({
        packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      });
    },
  };
}
