import {
  AutoRenewStatus,
  Environment,
  InAppOwnershipType,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findPlan } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';

import type { AppleSettings } from '../../store-settings';
import type { Purchase } from './purchase';

export interface AppleStore {
  readPurchase(signedTransaction: string): Promise<Purchase>;
  /** Null for a notification that concerns none of the app's plans, such as TEST. */
  readNotification(signedPayload: string): Promise<Purchase | null>;
}

/** A sandbox notification has no app id, so the production verifier reports it as another app's. */
const SANDBOX_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** A transaction does not say whether it renews. New ones do, and any notification overrides this. */
const ASSUMED_RENEWAL: Purchase['renewal'] = {
  willRenew: true,
  graceExpiresAt: null,
  nextCheckAt: null,
  reportedAt: formatTimestamp(0),
};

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
    renewal: ASSUMED_RENEWAL,
  };
}

/** Reads the state that a notification carries and ignores its type, so the order of arrival does not matter. */
async function decodeNotification(
  verifier: SignedDataVerifier,
  signedPayload: string,
): Promise<Purchase | null> {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (data?.signedTransactionInfo === undefined) return null;
  // Verifying a notification does not verify the signed values inside it.
  const purchase = convertTransaction(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
  if (purchase === null || data.signedRenewalInfo === undefined) return purchase;

  const renewalInfo = await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo);
  const graceEndMs = data.status === Status.EXPIRED ? undefined : renewalInfo.gracePeriodExpiresDate;
  return {
    ...purchase,
    renewal: {
      willRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
      graceExpiresAt: graceEndMs ? formatTimestamp(graceEndMs) : null,
      nextCheckAt: null,
      reportedAt: formatTimestamp(renewalInfo.signedDate ?? 0),
    },
  };
}

function convertVerificationError(error: unknown): unknown {
  if (!(error instanceof VerificationException)) return error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  const details = { reason: VerificationStatus[error.status] };
  return new ProblemError(isRetryable ? 'store-unavailable' : 'receipt-invalid', details, { cause: error });
}

export function createAppleStore({
  rootCertificate,
  hasOnlineChecks,
  bundleId,
  appId,
}: AppleSettings): AppleStore {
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
  };
}
