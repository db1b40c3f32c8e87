import type { Account, Entitlement } from '../accounts';
import type { Permission } from '../permissions';

const HOUR_MS = 60 * 60 * 1000;
const OFFLINE_RENEWAL_GRACE_MS = 72 * HOUR_MS;
const READ_ONLY_PERIOD_MS = 3 * 24 * HOUR_MS;

export type AccessLevel = 'full' | 'read-only' | 'none';

export function getReadOnlyEnd({ expiresAt }: Entitlement): Date {
  return new Date(Date.parse(expiresAt) + READ_ONLY_PERIOD_MS);
}

/**
 * What a device allows under its cached entitlement. The server reports an expired entitlement as inactive,
 * so one that is still `active` after `expiresAt` has not been refreshed since, and may have been renewed.
 */
export function getAccessLevel(entitlement: Entitlement | null, now: Date): AccessLevel {
  if (entitlement === null) return 'none';
  const graceMs = entitlement.willRenew ? OFFLINE_RENEWAL_GRACE_MS : 0;
  if (entitlement.active && now.getTime() < Date.parse(entitlement.expiresAt) + graceMs) return 'full';
  return now < getReadOnlyEnd(entitlement) ? 'read-only' : 'none';
}

export function deactivateEntitlement(account: Account, companyId: string): Account {
  const memberships = account.memberships.map(({ entitlement, ...membership }) => ({
    ...membership,
    entitlement: entitlement?.companyId === companyId ? { ...entitlement, active: false } : entitlement,
  }));
  return { ...account, memberships };
}

export function filterViewPermissions(permissions: Permission[]): Permission[] {
  return permissions.filter((permission) => permission.endsWith('.view'));
}
