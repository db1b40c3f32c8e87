import type { Role } from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Services } from '../../services';
import { hashLinkToken } from '../auth/link-tokens';

export interface InvitationKey {
  companyId: string;
  id: string;
}

/** An invitation that has not expired, with the role that it offers. */
export interface OpenInvitation extends InvitationKey, Pick<Role, 'systemKey'> {
  memberId: string;
  email: string;
  companyName: string;
  roleName: string;
  inviterName: string | null;
  /** Null when `email` has no account yet. */
  existingUserId: string | null;
  /** An existing user's own language; otherwise the one that the inviter chose. */
  language: Language;
}

function findOpenInvitation(
  services: Services,
  condition: Expression<SqlBool>,
): Promise<OpenInvitation | undefined> {
  return services.database
    .selectFrom('invitations')
    .innerJoin('members', 'members.id', 'invitations.memberId')
    .innerJoin('companies', 'companies.id', 'invitations.companyId')
    .innerJoin('roles', 'roles.id', 'members.roleId')
    .leftJoin('users as inviter', 'inviter.id', 'invitations.invitedBy')
    .leftJoin('users as invitee', 'invitee.email', 'members.email')
    .select(({ fn }) => [
      'invitations.companyId',
      'invitations.id',
      'invitations.memberId',
      'members.email',
      'companies.name as companyName',
      'roles.name as roleName',
      'roles.systemKey',
      'inviter.name as inviterName',
      'invitee.id as existingUserId',
      fn.coalesce('invitee.language', 'invitations.language').as('language'),
    ])
    .where(condition)
    .where('invitations.expiresAt', '>', services.getCurrentTime().toISOString())
    .orderBy('invitations.expiresAt', 'desc')
    .executeTakeFirst();
}

export function findInvitation(services: Services, key: InvitationKey): Promise<OpenInvitation | undefined> {
  return findOpenInvitation(
    services,
    sql`invitations.company_id = ${key.companyId} and invitations.id = ${key.id}`,
  );
}

/** The newest one, if several companies have invited the user. */
export function findInvitationForUser(
  services: Services,
  userId: string,
): Promise<OpenInvitation | undefined> {
  return findOpenInvitation(services, sql`invitee.id = ${userId}`);
}

export async function loadInvitationByToken(services: Services, token: string): Promise<OpenInvitation> {
  const invitation = await findOpenInvitation(services, sql`token_hashes @> ${[hashLinkToken(token)]}`);
  if (invitation === undefined) throw new ProblemError('account-link-expired');
  return invitation;
}
