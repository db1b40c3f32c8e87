import {
  ENTITLEMENT_SOURCES,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  normalizeEmail,
  PLANS,
  type Account,
  type Company,
  type Entitlement,
  type Role,
} from '@pergola/domain/accounts';
import { PERMISSIONS, SYSTEM_ROLE_KEYS } from '@pergola/domain/permissions';
import { MAX_VAT_PCT } from '@pergola/engine/model';
import { LANGUAGES } from '@pergola/locale';
import Joi from 'joi';

import { defineRoute } from '../route';
import * as s from '../schema';

const normalizedEmailSchema = Joi.string().email({ tlds: false, allowUnicode: false });

/** An email address as typed or pasted. The handler applies `normalizeEmail`. */
export const emailSchema = s.fromJoi<string>(
  Joi.string()
    .max(MAX_EMAIL_LENGTH)
    .custom((email: string, helpers) =>
      normalizedEmailSchema.validate(normalizeEmail(email)).error ? helpers.error('string.email') : email,
    ),
);

export const companyProfileFields = {
  name: s.nonBlankText(120),
  dealerNumber: s.text(30),
  address: s.text(200),
  phone: s.text(40),
  currency: s.nonBlankText(3),
  timeZone: s.nonBlankText(64),
  defaultVatPct: s.decimal({ max: MAX_VAT_PCT }),
  nextQuoteNo: s.integer(1, 999_999_999),
};

export const companySchema = s.record<Company>({
  id: s.uuid(),
  logoUrl: s.nullable(s.text(200)),
  ...companyProfileFields,
});

export const roleFields = {
  name: s.nonBlankText(60),
  permissions: s.array(s.oneOf(PERMISSIONS), PERMISSIONS.length),
};

export const roleSchema = s.record<Role>({
  id: s.uuid(),
  companyId: s.uuid(),
  ...roleFields,
  isSystem: s.boolean(),
  systemKey: s.nullable(s.oneOf(SYSTEM_ROLE_KEYS)),
});

export const entitlementSchema = s.record<Entitlement>({
  companyId: s.uuid(),
  active: s.boolean(),
  plan: s.oneOf(PLANS),
  trial: s.boolean(),
  expiresAt: s.timestamp(),
  willRenew: s.boolean(),
  source: s.oneOf(ENTITLEMENT_SOURCES),
});

const accountSchema = s.record<Account>({
  user: s.object({
    id: s.uuid(),
    email: s.text(MAX_EMAIL_LENGTH),
    name: s.text(MAX_NAME_LENGTH),
    language: s.oneOf(LANGUAGES),
  }),
  memberships: s.array(
    s.object({
      memberId: s.uuid(),
      company: companySchema,
      role: roleSchema,
      entitlement: s.nullable(entitlementSchema),
    }),
  ),
});

/**
 * A script cannot delete the HttpOnly refresh cookie, so its token is valid only with the secret in this
 * cookie, which is not HttpOnly. Deleting it signs a browser out without a connection.
 */
export const BROWSER_SECRET_COOKIE = 'pergola_browser_secret';

const refreshToken = s.optional(s.text(1000));
const useCookie = s.optional(s.boolean()).description('Keep the refresh token in an HttpOnly cookie.');

const tokensSchema = s.object({ accessToken: s.text(1000), refreshToken });
export type Tokens = s.Infer<typeof tokensSchema>;

export const authRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Exchange an email and password for tokens',
    access: 'public',
    body: s.object({
      email: s.nonBlankText(MAX_EMAIL_LENGTH),
      password: s.nonBlankText(MAX_PASSWORD_LENGTH),
      useCookie,
    }),
    response: tokensSchema,
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: s.object({ refreshToken, useCookie }),
    response: tokensSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    access: 'public',
    body: s.object({ refreshToken, useCookie }),
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/password-resets',
    summary: 'Mail a password reset link; the response is the same for an unknown address',
    access: 'public',
    body: s.object({ email: emailSchema }),
  }),
  getAccount: defineRoute({
    method: 'GET',
    path: '/account',
    summary: 'The signed-in user, with the company, role and entitlement of each membership',
    access: 'user',
    response: accountSchema,
  }),
};
