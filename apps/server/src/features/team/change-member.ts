import { assertCanAssignRole, isOwnerRole, type Member } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { Transaction } from '../../db/database';
import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { loadMember } from './member-queries';
import { loadRole } from './role-queries';

async function assertNotOwner(transaction: Transaction, { roleId }: Member): Promise<void> {
  if (isOwnerRole(await loadRole(transaction, roleId))) throw new ProblemError('owner-protected');
}

export async function changeMemberRole(
  context: MemberContext,
  memberId: string,
  roleId: string,
): Promise<Member> {
  const { transaction } = context;
  const target = await loadMember(transaction, memberId, ['invited', 'active']);
  await assertNotOwner(transaction, target);
  assertCanAssignRole(context.member.permissions, await loadRole(transaction, roleId));

  await transaction.updateTable('members').set({ roleId }).where('id', '=', memberId).execute();
  await recordHistory(context, { action: 'member.reassigned', details: { memberId, roleId } });
  return { ...target, roleId };
}

export async function removeMember(context: MemberContext, memberId: string): Promise<void> {
  const { transaction } = context;
  await assertNotOwner(transaction, await loadMember(transaction, memberId, ['active']));

  await transaction.updateTable('members').set({ status: 'removed' }).where('id', '=', memberId).execute();
  await recordHistory(context, { action: 'member.removed', details: { memberId } });
}
