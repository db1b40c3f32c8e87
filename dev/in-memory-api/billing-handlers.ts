import { billingRoutes } from '@pergola/api/routes/billing';
import { deriveEntitlement, findPlan, STORES } from '@pergola/domain/billing';
import { ProblemError } from '@pergola/domain/problems';
import { decodeJwt } from 'jose';

import type { LocalTransaction } from '../server/local-store/signing-route';
import { handle } from './handler';

export const billingHandlers = [
  handle(billingRoutes.getBillingOptions, () => ({ stores: [...STORES], termsUrl: null, privacyUrl: null })),

  // Reads a receipt of the local store without checking its signature.
  handle(billingRoutes.verifyPurchase, ({ tables, body }) => {
    const transaction = decodeJwt<LocalTransaction>(body.receipt);
    const plan = findPlan(transaction.productId);
    if (plan === undefined) throw new ProblemError('receipt-unknown-product');
    if (transaction.appAccountToken !== tables.company.id) throw new ProblemError('receipt-other-company');

    const subscription = {
      id: transaction.transactionId,
      companyId: tables.company.id,
      source: body.store,
      plan,
      isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
      isSandbox: false,
      purchasedAt: new Date(transaction.purchaseDate).toISOString(),
      expiresAt: new Date(transaction.expiresDate).toISOString(),
      revokedAt: null,
      willRenew: true,
      graceExpiresAt: null,
    };
    const entitlement = deriveEntitlement([subscription], new Date());
    if (!entitlement.active) throw new ProblemError('receipt-expired');
    tables.entitlement = entitlement;
    return entitlement;
  }),
];
