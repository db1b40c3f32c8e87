import { randomUUID } from 'node:crypto';

import { teamRoutes } from '@pergola/api/routes/team';
import {
  assertCanAssignRole,
  assertUsableRole,
  canGrantPermissions,
  isOwnerRole,
  normalizeEmail,
  type Member,
} from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';

import { handle } from './handler';
import { getRow, type Tables } from './tables';

const INVITATION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

function getEditableMember(tables: Tables, memberId: string): Member {
  const member = getRow(tables.members, memberId);
  if (isOwnerRole(getRow(tables.roles, member.roleId))) throw new ProblemError('owner-protected');
  return member;
}

export const teamHandlers = [
  handle(teamRoutes.listMembers, ({ tables }) => ({ items: tables.members })),

  handle(teamRoutes.listRoles, ({ tables }) => ({ items: tables.roles })),

  handle(teamRoutes.inviteMember, ({ tables, role, body }) => {
    assertCanAssignRole(role.permissions, getRow(tables.roles, body.roleId));
    const email = normalizeEmail(body.email);
    if (tables.members.some((row) => row.email === email && row.status !== 'removed')) {
      throw new ProblemError('already-member');
    }
    const member: Member = {
      id: randomUUID(),
      companyId: tables.company.id,
      userId: null,
      name: null,
      roleId: body.roleId,
      status: 'invited',
      email,
      invitationExpiresAt: new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString(),
    };
    tables.members = [...tables.members.filter((row) => row.email !== email), member];
    return member;
  }),

  handle(teamRoutes.changeMemberRole, ({ tables, role, params, body }) => {
    const member = getEditableMember(tables, params.memberId);
    assertCanAssignRole(role.permissions, getRow(tables.roles, body.roleId));
    member.roleId = body.roleId;
    return member;
  }),

  handle(teamRoutes.removeMember, ({ tables, params }) => {
    getEditableMember(tables, params.memberId).status = 'removed';
  }),

  handle(teamRoutes.createRole, ({ tables, role, body }) => {
    assertUsableRole(body.permissions);
    if (!canGrantPermissions(role.permissions, body.permissions))
      throw new ProblemError('permission-not-held');
    const newRole = {
      id: randomUUID(),
      companyId: tables.company.id,
      ...body,
      isSystem: false,
      systemKey: null,
    };
    tables.roles.push(newRole);
    return newRole;
  }),
];
