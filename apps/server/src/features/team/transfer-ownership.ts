import { assertCanAssignRole, isOwnerRole } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { loadMember } from './member-queries';
import { loadRole } from './role-queries';

export async function transferOwnership(
  context: MemberContext,
  { memberId, formerOwnerRoleId }: { memberId: string; formerOwnerRoleId: string },
): Promise<void> {
  const { transaction } = context;
  const owner = await loadMember(transaction, context.member.memberId, ['active']);
  // The guard ran before the team was locked, so a concurrent transfer may have finished since.
  const ownerRole = await loadRole(transaction, owner.roleId);
  if (!isOwnerRole(ownerRole)) throw new ProblemError('not-permitted');
  if (memberId === owner.id) throw new ProblemError('owner-protected');

  const successor = await loadMember(transaction, memberId, ['active']);
  const nextRole = await loadRole(transaction, formerOwnerRoleId);
  assertCanAssignRole(ownerRole.permissions, nextRole);

  await transaction
    .updateTable('members')
    .set({ roleId: ownerRole.id })
    .where('id', '=', successor.id)
    .execute();
  await transaction.updateTable('members').set({ roleId: nextRole.id }).where('id', '=', owner.id).execute();
  await recordHistory(context, { action: 'ownership.transferred', details: { memberId } });
}
