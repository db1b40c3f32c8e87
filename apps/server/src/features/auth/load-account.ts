import type { Account, Membership, User } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { Database } from '../../db/database';

async function loadMembership(
  database: Database,
  member: { id: string; companyId: string; roleId: string },
  now: Date,
): Promise<Membership> {
  const [company, role, entitlement] = await Promise.all([
    database.selectFrom('companies').selectAll().where('id', '=', member.companyId).executeTakeFirstOrThrow(),
    database.selectFrom('roles').selectAll().where('id', '=', member.roleId).executeTakeFirstOrThrow(),
    database
      .selectFrom('entitlements')
      .selectAll()
      .where('companyId', '=', member.companyId)
      .executeTakeFirst(),
  ]);
  if (entitlement === undefined) return { memberId: member.id, company, role, entitlement: null };
  // The stored flag is as old as the last store update. Devices rely on this one to withhold offline grace.
  const active = entitlement.active && entitlement.expiresAt > now.toISOString();
  return { memberId: member.id, company, role, entitlement: { ...entitlement, active } };
}

export function loadUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'name', 'language'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ProblemError('unauthenticated'));
}

export async function loadAccount(database: Database, userId: string, now: Date): Promise<Account> {
  const user = await loadUser(database, userId);
  const members = await database
    .selectFrom('members')
    .select(['id', 'companyId', 'roleId'])
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .orderBy('companyId')
    .execute();
  return {
    user,
    memberships: await Promise.all(members.map((member) => loadMembership(database, member, now))),
  };
}
