import { defineRoute, s, type Infer } from '@pergola/api';

/** The dev server holds the local store's keys. The fields are those of an App Store transaction. */
export const signTransactionRoute = defineRoute({
  method: 'POST',
  path: '/local-store/receipts',
  summary: 'Sign a transaction as the local store',
  access: 'public',
  body: s.object({
    transactionId: s.uuid(),
    originalTransactionId: s.uuid(),
    productId: s.nonBlankText(100),
    appAccountToken: s.uuid(),
    purchaseDate: s.integer(0, Number.MAX_SAFE_INTEGER),
    expiresDate: s.integer(0, Number.MAX_SAFE_INTEGER),
    offerDiscountType: s.optional(s.oneOf(['FREE_TRIAL'])),
  }),
  response: s.object({ receipt: s.nonBlankText(20_000) }),
});

export type LocalTransaction = Infer<typeof signTransactionRoute.body>;
