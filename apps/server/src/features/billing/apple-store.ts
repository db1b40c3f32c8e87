import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { findPlan } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';

import type { AppleSettings } from '../../store-settings';
import { fetchSubscriptionStatuses } from './apple-server-api';
import {
  ACTIVE_CHECK_INTERVAL_MS,
  ENDED_CHECK_INTERVAL_MS,
  SUSPENDED_CHECK_INTERVAL_MS,
} from './check-intervals';
import type { Purchase } from './purchase';

export interface AppleStore {
  readPurchase(signedTransaction: string): Promise<Purchase>;
  /** Null for a notification that concerns none of the app's plans, such as TEST. */
  readNotification(signedPayload: string): Promise<Purchase | null>;
  /** Asks Apple for the latest purchase in each subscription of the account that made `transactionId`. */
  fetchLatestPurchases(transactionId: string, isSandbox: boolean): Promise<Purchase[]>;
}

/** A sandbox notification has no app id, so the production verifier reports it as another app's. */
const SANDBOX_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

function getNextCheckMs(status: Status | undefined, accessEndMs: number, reportedMs: number): number {
  if (status === Status.EXPIRED || status === Status.REVOKED) return reportedMs + ENDED_CHECK_INTERVAL_MS;
  if (status === Status.BILLING_RETRY) return reportedMs + SUSPENDED_CHECK_INTERVAL_MS;
  return Math.min(accessEndMs, reportedMs + ACTIVE_CHECK_INTERVAL_MS);
}

/** Null unless the transaction is a period of one of the app's plans, held by the account that paid. */
function convertTransaction(payload: JWSTransactionDecodedPayload): Purchase | null {
  const { transactionId, originalTransactionId, purchaseDate, expiresDate, revocationDate, signedDate } =
    payload;
  const plan = findPlan(payload.productId);
  if (plan === undefined || payload.inAppOwnershipType === InAppOwnershipType.FAMILY_SHARED) return null;
  if (!transactionId || !originalTransactionId || !purchaseDate || !expiresDate || !signedDate) {
    throw new ProblemError('receipt-invalid', { reason: 'The transaction lacks an id or a date' });
  }
  return {
    source: 'apple',
    subscriptionId: originalTransactionId,
    replacedSubscriptionId: null,
    buyerCompanyId: payload.appAccountToken?.toLowerCase() || null,
    period: {
      id: transactionId,
      plan,
      isTrial: payload.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      isSandbox: payload.environment !== Environment.PRODUCTION,
      purchasedAt: formatTimestamp(purchaseDate),
      expiresAt: formatTimestamp(expiresDate),
      revokedAt: revocationDate ? formatTimestamp(revocationDate) : null,
      reportedAt: formatTimestamp(signedDate),
    },
    // A transaction does not say whether it renews. New ones do, and any notification or check overrides this.
    renewal: {
      willRenew: true,
      graceExpiresAt: null,
      nextCheckAt: formatTimestamp(signedDate),
      reportedAt: formatTimestamp(0),
    },
  };
}

/** Verifies and converts a subscription's state, which has the same fields in a notification and in the API. */
async function decodeSubscription(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo, signedRenewalInfo }: LastTransactionsItem,
): Promise<Purchase | null> {
  if (signedTransactionInfo === undefined) return null;
  const purchase = convertTransaction(await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
  if (purchase === null || signedRenewalInfo === undefined) return purchase;

  const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  const graceEndMs = status === Status.EXPIRED ? undefined : renewalInfo.gracePeriodExpiresDate;
  const accessEndMs = Math.max(Date.parse(purchase.period.expiresAt), graceEndMs ?? 0);
  const reportedMs = renewalInfo.signedDate ?? 0;
  return {
    ...purchase,
    renewal: {
      willRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
      graceExpiresAt: graceEndMs ? formatTimestamp(graceEndMs) : null,
      nextCheckAt: formatTimestamp(getNextCheckMs(status, accessEndMs, reportedMs)),
      reportedAt: formatTimestamp(reportedMs),
    },
  };
}

/** Reads the state that a notification carries and ignores its type, so the order of arrival does not matter. */
async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<Purchase | null> {
  const { data = {} } = await verifier.verifyAndDecodeNotification(signedPayload);
  // Verifying a notification does not verify the signed values inside it.
  return decodeSubscription(verifier, data);
}

function convertVerificationError(error: unknown): unknown {
  if (!(error instanceof VerificationException)) return error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  const details = { reason: VerificationStatus[error.status] };
  return new ProblemError(isRetryable ? 'store-unavailable' : 'receipt-invalid', details, { cause: error });
}

/** Every request to the App Store Server API goes through an instance of `ServerApiClient`. */
export function createAppleStore(
  { rootCertificate, hasOnlineChecks, bundleId, appId, apiKey }: AppleSettings,
  ServerApiClient = AppStoreServerAPIClient,
): AppleStore {
  // The environments are fixed here, because a verifier for Xcode or LocalTesting accepts unsigned data.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  function createVerifier(environment: Environment): SignedDataVerifier {
    return new SignedDataVerifier([rootCertificate], hasOnlineChecks, environment, bundleId, appId);
  }

  function runVerification<Result>(
    decode: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    return decode(productionVerifier)
      .catch((error: unknown) => {
        const mayBeSandbox =
          error instanceof VerificationException && SANDBOX_STATUSES.includes(error.status);
        if (!mayBeSandbox) throw error;
        return decode(sandboxVerifier);
      })
      .catch((error: unknown) => {
        throw convertVerificationError(error);
      });
  }

  return {
    async readPurchase(signedTransaction) {
      const payload = await runVerification((verifier) =>
        verifier.verifyAndDecodeTransaction(signedTransaction),
      );
      const purchase = convertTransaction(payload);
      if (purchase === null) throw new ProblemError('receipt-unknown-product');
      return purchase;
    },

    readNotification: (signedPayload) =>
      runVerification((verifier) => decodeNotification(verifier, signedPayload)),

    async fetchLatestPurchases(transactionId, isSandbox) {
      if (apiKey === null) return [];
      const { privateKey, keyId, issuerId } = apiKey;
      const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
      const client = new ServerApiClient(privateKey, keyId, issuerId, bundleId, environment);
      const items = await fetchSubscriptionStatuses(client, transactionId);
      const purchases = await Promise.all(
        items.map((item) => runVerification((verifier) => decodeSubscription(verifier, item))),
      );
      return purchases.filter((purchase) => purchase !== null);
    },
  };
}
