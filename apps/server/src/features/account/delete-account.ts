import { isOwnerRole } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { Database, Transaction } from '../../db/database';
import { recordHistory } from '../history/record-history';
import { lockTeam } from '../team/lock-team';

async function leaveCompany(
  transaction: Transaction,
  { memberId, companyId }: { memberId: string; companyId: string },
): Promise<void> {
  await lockTeam(transaction, companyId);
  const activeMembers = await transaction
    .selectFrom('members')
    .innerJoin('roles', 'roles.id', 'members.roleId')
    .innerJoin('companies', 'companies.id', 'members.companyId')
    .select(['members.id', 'roles.systemKey', 'companies.name as companyName'])
    .where('members.companyId', '=', companyId)
    .where('members.status', '=', 'active')
    .execute();

  const owner = activeMembers.find(isOwnerRole);
  if (owner?.id === memberId) {
    if (activeMembers.length > 1) {
      throw new ProblemError('ownership-handover-required', { companyName: owner.companyName });
    }
    // Nobody may join a company that has no owner.
    await transaction
      .deleteFrom('members')
      .where('companyId', '=', companyId)
      .where('status', '=', 'invited')
      .execute();
  }

  await transaction.deleteFrom('members').where('id', '=', memberId).execute();
  await recordHistory(
    { transaction, member: { companyId, userId: null } },
    { action: 'account.deleted', details: { memberId } },
  );
}

/** Erases the user's name, email, password and sign-ins. What they made stays with its company, unattributed. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const memberships = await transaction
      .selectFrom('members')
      .select(['id as memberId', 'companyId'])
      .where('userId', '=', userId)
      // A fixed lock order prevents a deadlock between two deletions.
      .orderBy('companyId')
      .execute();
    for (const membership of memberships) await leaveCompany(transaction, membership);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
}
