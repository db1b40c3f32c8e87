import { getMissingPrerequisites, type Permission } from '../permissions';
import { ProblemError } from '../problems';
import type { Role } from './records';

export const CAPABILITIES = ['quote', 'manufacture', 'invoice'] as const;
export type Capability = (typeof CAPABILITIES)[number];

/** Any one of the permissions gives the capability. */
const PERMISSIONS_BY_CAPABILITY: Record<Capability, Permission[]> = {
  quote: ['quotes.create'],
  manufacture: ['manufacturing.create', 'manufacturing.edit', 'manufacturing.release'],
  invoice: ['quotes.invoice'],
};

export function hasCapability(role: Pick<Role, 'permissions'>, capability: Capability): boolean {
  return PERMISSIONS_BY_CAPABILITY[capability].some((permission) => role.permissions.includes(permission));
}

export function isOwnerRole(role: Pick<Role, 'systemKey'>): boolean {
  return role.systemKey === 'owner';
}

export function canGrantPermissions(held: readonly Permission[], granted: readonly Permission[]): boolean {
  return granted.every((permission) => held.includes(permission));
}

/** The owner's role is never assigned; it is handed over. */
export function canAssignRole(held: readonly Permission[], role: Role): boolean {
  return !isOwnerRole(role) && canGrantPermissions(held, role.permissions);
}

export function assertCanAssignRole(held: readonly Permission[], role: Role): void {
  if (canAssignRole(held, role)) return;
  throw new ProblemError(isOwnerRole(role) ? 'owner-protected' : 'permission-not-held');
}

/** Refuses a set of permissions that would leave its members with an action they cannot reach, or with none. */
export function assertUsableRole(permissions: readonly Permission[]): void {
  const missing = getMissingPrerequisites(permissions);
  if (missing.length > 0)
    throw new ProblemError('role-prerequisite-missing', { permissions: missing.join(', ') });
  if (!permissions.includes('project.view') && !permissions.includes('team.manage')) {
    throw new ProblemError('role-opens-nothing');
  }
}
