import type { DecimalString } from '@pergola/engine';
import type { Language } from '@pergola/locale';

import type { Permission, SystemRoleKey } from '../permissions';

export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 120;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export interface User {
  id: string;
  email: string;
  name: string;
  language: Language;
}

export interface Company {
  id: string;
  name: string;
  logoUrl: string | null;
  dealerNumber: string;
  address: string;
  phone: string;
  currency: string;
  timeZone: string;
  defaultVatPct: DecimalString;
  nextQuoteNo: number;
}

export interface Role {
  id: string;
  companyId: string;
  name: string;
  permissions: Permission[];
  isSystem: boolean;
  systemKey: SystemRoleKey | null;
}

export const INVITATION_LIFETIME_DAYS = 7;

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface Member {
  id: string;
  companyId: string;
  /** Null until the first invitation is accepted, as is `name`. */
  userId: string | null;
  name: string | null;
  roleId: string;
  status: MemberStatus;
  email: string;
  /** Null unless `status` is `invited`. */
  invitationExpiresAt: string | null;
}

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

export const ENTITLEMENT_SOURCES = ['apple', 'google', 'operator'] as const;
export type EntitlementSource = (typeof ENTITLEMENT_SOURCES)[number];

/** Gives access while `active` is true and `expiresAt` is in the future. */
export interface Entitlement {
  companyId: string;
  active: boolean;
  plan: Plan;
  trial: boolean;
  expiresAt: string;
  willRenew: boolean;
  source: EntitlementSource;
}

export interface Membership {
  memberId: string;
  company: Company;
  role: Role;
  entitlement: Entitlement | null;
}

/** A signed-in user and the companies in which they are an active member. */
export interface Account {
  user: User;
  memberships: Membership[];
}
