import { randomUUID } from 'node:crypto';

import { assertUsableRole, canGrantPermissions, getRoleName, type Role } from '@pergola/domain/accounts';
import { PERMISSIONS } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import { LANGUAGES } from '@pergola/locale';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { listRoles, loadCustomRole } from './role-queries';

const MAX_ROLE_COUNT = 50;

type RoleFields = Pick<Role, 'name' | 'permissions'>;

function hasName(role: Role, name: string): boolean {
  return LANGUAGES.some((language) => getRoleName(role, language).toLowerCase() === name.toLowerCase());
}

/** Returns the fields as they are stored. `savedRole` is undefined for a new role. */
async function validateRoleFields(
  { transaction, member }: MemberContext,
  fields: RoleFields,
  savedRole?: Role,
): Promise<RoleFields> {
  const name = fields.name.trim();
  const permissions = PERMISSIONS.filter((permission) => fields.permissions.includes(permission));
  assertUsableRole(permissions);

  const added = permissions.filter((permission) => !savedRole?.permissions.includes(permission));
  if (!canGrantPermissions(member.permissions, added)) throw new ProblemError('permission-not-held');

  const otherRoles = (await listRoles(transaction)).filter(({ id }) => id !== savedRole?.id);
  if (otherRoles.some((role) => hasName(role, name))) throw new ProblemError('role-name-taken');
  if (otherRoles.length >= MAX_ROLE_COUNT)
    throw new ProblemError('team-limit-reached', { limit: MAX_ROLE_COUNT });
  return { name, permissions };
}

export async function createRole(context: MemberContext, fields: RoleFields): Promise<Role> {
  const validFields = await validateRoleFields(context, fields);
  const role = {
    id: randomUUID(),
    companyId: context.member.companyId,
    ...validFields,
    isSystem: false,
    systemKey: null,
  };
  await context.transaction.insertInto('roles').values(role).execute();
  await recordHistory(context, { action: 'role.created', details: { roleId: role.id, ...validFields } });
  return role;
}

export async function updateRole(context: MemberContext, roleId: string, fields: RoleFields): Promise<Role> {
  const savedRole = await loadCustomRole(context.transaction, roleId);
  const validFields = await validateRoleFields(context, fields, savedRole);
  await context.transaction.updateTable('roles').set(validFields).where('id', '=', roleId).execute();
  await recordHistory(context, { action: 'role.updated', details: { roleId, ...validFields } });
  return { ...savedRole, ...validFields };
}
