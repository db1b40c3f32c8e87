import type { Permission } from '@pergola/domain/permissions';

import type { MemberAccess } from './route';

export function hasAccess(
  member: { permissions: readonly Permission[]; isOwner: boolean },
  access: MemberAccess,
): boolean {
  if (access === 'member') return true;
  if (access === 'owner') return member.isOwner;
  const sufficientPermissions = typeof access === 'string' ? [access] : access.anyOf;
  return sufficientPermissions.some((permission) => member.permissions.includes(permission));
}
