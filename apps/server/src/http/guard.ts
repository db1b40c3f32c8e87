import { s, type MemberAccess, type Route } from '@pergola/api';
import type { Permission } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import type { Services } from '../services';

export const ACCESS_TOKEN_AUDIENCE = 'access';

export interface Session {
  userId: string;
  sessionId: string;
}

export interface AuthorizedMember {
  userId: string;
  memberId: string;
  companyId: string;
  permissions: Permission[];
  isOwner: boolean;
}

interface MembershipRow extends Omit<AuthorizedMember, 'userId' | 'memberId'> {
  memberId: string | null;
  isEntitled: boolean;
}

const companyIdSchema = s.optional(s.uuid());

export async function verifyAccessToken(request: FastifyRequest, services: Services): Promise<Session> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const session = await services.tokenSigner.verify<Session>(ACCESS_TOKEN_AUDIENCE, token);
  // Browser tabs share one cookie. X-User-Id stops a tab from sending its user's work as the next user's.
  const expectedUserId = request.headers['x-user-id'] ?? session?.userId;
  if (session === null || session.userId !== expectedUserId) throw new ProblemError('unauthenticated');
  return { userId: session.userId, sessionId: session.sessionId };
}

export async function assertSessionActive(database: Database, session: Session): Promise<void> {
  const row = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.sessionId)
    .executeTakeFirst();
  if (row === undefined) throw new ProblemError('unauthenticated');
}

function hasAccess(member: AuthorizedMember, access: MemberAccess): boolean {
  if (access === 'member') return true;
  if (access === 'owner') return member.isOwner;
  const sufficientPermissions = typeof access === 'string' ? [access] : access.anyOf;
  return sufficientPermissions.some((permission) => member.permissions.includes(permission));
}

/** Also for handlers whose required permission depends on the request's contents. */
export function assertAccess(member: AuthorizedMember, access: MemberAccess): void {
  if (!hasAccess(member, access)) throw new ProblemError('not-permitted');
}

/** Checks session, membership, entitlement and permission, and confines `transaction` to the company. */
export async function authorizeMember(
  transaction: Database,
  { request, route, session, now }: { request: FastifyRequest; route: Route; session: Session; now: Date },
): Promise<AuthorizedMember> {
  const companyId = request.headers['x-company-id'];
  if (companyIdSchema.validate(companyId).error) throw new ProblemError('company-required');

  const { rows } =
    await sql<MembershipRow>`select * from authorize_member(${session.sessionId}, ${companyId ?? null}, ${now})`.execute(
      transaction,
    );
  const [row] = rows;
  if (row === undefined) throw new ProblemError('unauthenticated');
  if (rows.length > 1) throw new ProblemError('company-required');

  const { memberId, isEntitled, ...membership } = row;
  if (memberId === null) throw new ProblemError('no-membership');
  if (!isEntitled && !route.isEntitlementExempt) throw new ProblemError('subscription-required');

  const member = { ...membership, memberId, userId: session.userId };
  assertAccess(member, route.access as MemberAccess);
  return member;
}
