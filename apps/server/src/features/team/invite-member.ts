import type { RouteInput } from '@pergola/api';
import type { teamRoutes } from '@pergola/api/routes/team';
import { assertCanAssignRole, normalizeEmail, type Member } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { loadUser } from '../auth/load-account';
import { issueInvitation } from './issue-invitation';
import { listMembers, loadMember } from './member-queries';
import { loadRole } from './role-queries';

const MAX_MEMBER_COUNT = 500;

export async function inviteMember(
  context: MemberContext,
  { email: typedEmail, roleId, language }: RouteInput<typeof teamRoutes.inviteMember>['body'],
): Promise<Member> {
  const { transaction, member: inviter } = context;
  assertCanAssignRole(inviter.permissions, await loadRole(transaction, roleId));

  const email = normalizeEmail(typedEmail);
  const currentMembers = (await listMembers(transaction)).filter(({ status }) => status !== 'removed');
  if (currentMembers.some((member) => member.email === email)) throw new ProblemError('already-member');
  if (currentMembers.length >= MAX_MEMBER_COUNT) {
    throw new ProblemError('team-limit-reached', { limit: MAX_MEMBER_COUNT });
  }

  const { memberId } = await issueInvitation(context, {
    email,
    roleId,
    language: language ?? (await loadUser(transaction, inviter.userId)).language,
  });
  return loadMember(transaction, memberId, ['invited']);
}

export async function resendInvitation(context: MemberContext, memberId: string): Promise<Member> {
  const { transaction, member: inviter } = context;
  const { email, roleId } = await loadMember(transaction, memberId, ['invited']);
  assertCanAssignRole(inviter.permissions, await loadRole(transaction, roleId));

  const { language } = await transaction
    .selectFrom('invitations')
    .select('language')
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  await issueInvitation(context, { email, roleId, language });
  return loadMember(transaction, memberId, ['invited']);
}
