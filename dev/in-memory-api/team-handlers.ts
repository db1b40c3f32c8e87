import { randomUUID } from 'node:crypto';

import { teamRoutes } from '@pergola/api/routes/team';
import {
  assertCanAssignRole,
  assertUsableRole,
  canGrantPermissions,
  INVITATION_LIFETIME_DAYS,
  isOwnerRole,
  normalizeEmail,
  type Member,
} from '@pergola/domain/accounts';
import { ProblemError } from '@pergola/domain/problems';
import { addDays } from 'date-fns/addDays';

import { handle } from './handler';
import { getRow, type Tables } from './tables';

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
      invitationExpiresAt: addDays(new Date(), INVITATION_LIFETIME_DAYS).toISOString(),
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
