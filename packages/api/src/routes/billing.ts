import { STORES } from '@pergola/domain/billing';

import { defineRoute } from '../route';
import * as s from '../schema';
import { entitlementSchema } from './auth';

// A signed transaction is about 6 KB, and a notification wraps two such values in a third.
const MAX_RECEIPT_LENGTH = 20_000;
const MAX_NOTIFICATION_LENGTH = 100_000;

export const billingRoutes = {
  getBillingOptions: defineRoute({
    method: 'GET',
    path: '/billing/options',
    summary: 'The stores that this server accepts, and the addresses of its terms and privacy policy',
    access: 'member',
    isEntitlementExempt: true,
    response: s.object({
      stores: s.array(s.oneOf(STORES)),
      termsUrl: s.nullable(s.text(2000)),
      privacyUrl: s.nullable(s.text(2000)),
    }),
  }),
  verifyPurchase: defineRoute({
    method: 'POST',
    path: '/billing/verify',
    summary: "Verify and store a purchase, and return the company's entitlement",
    access: 'owner',
    isEntitlementExempt: true,
    maxRequestsPerMinute: 120,
    body: s.object({
      store: s.oneOf(STORES),
      receipt: s
        .nonBlankText(MAX_RECEIPT_LENGTH)
        .description("Apple's signed transaction (JWS), or Google's purchase token."),
    }),
    response: entitlementSchema,
  }),
  receiveAppleNotification: defineRoute({
    method: 'POST',
    path: '/billing/apple/notifications',
    summary: 'Receive an App Store Server Notification (version 2)',
    access: 'public',
    maxRequestsPerMinute: 600,
    body: s.fromJoi<{ signedPayload: string }>(
      s.object({ signedPayload: s.nonBlankText(MAX_NOTIFICATION_LENGTH) }).prefs({ allowUnknown: true }),
    ),
  }),
};
