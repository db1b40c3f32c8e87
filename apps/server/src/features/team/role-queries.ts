import type { Role } from '@pergola/domain/accounts';
import { SYSTEM_ROLE_KEYS } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import { sql } from 'kysely';

import type { Transaction } from '../../db/database';

/** `transaction` is confined to one company. */
export function listRoles(transaction: Transaction): Promise<Role[]> {
  return transaction
    .selectFrom('roles')
    .selectAll()
    .orderBy(sql`array_position(${SYSTEM_ROLE_KEYS}::text[], system_key)`)
    .orderBy('name')
    .execute();
}

export function loadRole(transaction: Transaction, roleId: string): Promise<Role> {
  return transaction
    .selectFrom('roles')
    .selectAll()
    .where('id', '=', roleId)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
}

export async function loadCustomRole(transaction: Transaction, roleId: string): Promise<Role> {
  const role = await loadRole(transaction, roleId);
  if (role.isSystem) throw new ProblemError('role-built-in');
  return role;
}
