import type { Member, MemberStatus } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { Transaction } from '../../db/database';

/** `transaction` is confined to one company. */
export function listMembers(transaction: Transaction, memberId?: string): Promise<Member[]> {
  const query = transaction
    .selectFrom('members')
    .leftJoin('users', 'users.id', 'members.userId')
    .leftJoin('invitations', 'invitations.memberId', 'members.id')
    .selectAll('members')
    .select(['users.name', 'invitations.expiresAt as invitationExpiresAt'])
    .orderBy('users.name')
    .orderBy('members.email');
  return (memberId === undefined ? query : query.where('members.id', '=', memberId)).execute();
}

/** A member whose status is not among `statuses` counts as not found. */
export async function loadMember(
  transaction: Transaction,
  memberId: string,
  statuses: MemberStatus[],
): Promise<Member> {
  const [member] = await listMembers(transaction, memberId);
  if (member === undefined || !statuses.includes(member.status)) throw new ProblemError('not-found');
  return member;
}
