import { hasAccess, s, type MemberAccess, type Route } from '@pergola/api';
import type { Permission } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import type { FastifyRequest } from 'fastify';
import { sql, type RawBuilder } from 'kysely';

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

/** Also for handlers whose required permission depends on the request's contents. */
export function assertAccess(member: AuthorizedMember, access: MemberAccess): void {
  if (!hasAccess(member, access)) throw new ProblemError('not-permitted');
}

interface GuardInput {
  request: FastifyRequest;
  route: Route;
  session: Session;
  now: Date;
}

function selectMemberships({ request, session, now }: GuardInput): RawBuilder<MembershipRow> {
  const companyId = request.headers['x-company-id'];
  if (companyIdSchema.validate(companyId).error) throw new ProblemError('company-required');
  return sql`select * from authorize_member(${session.sessionId}, ${companyId ?? null}, ${now})`;
}

function checkMemberships(rows: MembershipRow[], { route, session }: GuardInput): AuthorizedMember {
  const [row] = rows;
  if (row === undefined) throw new ProblemError('unauthenticated');
  if (rows.length > 1) throw new ProblemError('company-required');

  const { memberId, companyId, permissions, isOwner, isEntitled } = row;
  if (memberId === null) throw new ProblemError('no-membership');
  if (!isEntitled && !route.isEntitlementExempt) throw new ProblemError('subscription-required');

  const member = { userId: session.userId, memberId, companyId, permissions, isOwner };
  assertAccess(member, route.access as MemberAccess);
  return member;
}

/** Checks session, membership, entitlement and permission, and confines `transaction` to the company. */
export async function authorizeMember(transaction: Database, input: GuardInput): Promise<AuthorizedMember> {
  const { rows } = await selectMemberships(input).execute(transaction);
  return checkMemberships(rows, input);
}

/**
 * Like `authorizeMember`, and reads one row in the same statement. `rowQuery` must select from a PL/pgSQL
 * function that takes `membership.company_id`: it then runs after the role switch, under row-level security.
 */
export async function authorizeMemberAndRead<Row extends { id: string }>(
  database: Database,
  input: GuardInput,
  rowQuery: RawBuilder<Row>,
): Promise<{ member: AuthorizedMember; row: Row }> {
  const { rows } = await sql<MembershipRow>`
    select target.*, membership.* from (${selectMemberships(input)}) membership
    left join lateral (${rowQuery}) target on true`.execute(database);
  const member = checkMemberships(rows, input);
  const { memberId, permissions, isOwner, isEntitled, ...row } = rows[0] as MembershipRow & Row;
  if (row.id === null) throw new ProblemError('not-found');
  return { member, row: row as unknown as Row };
}
