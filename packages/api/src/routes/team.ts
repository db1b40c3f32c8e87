import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MEMBER_STATUSES, type Member } from '@pergola/domain/accounts';
import { LANGUAGES } from '@pergola/locale';

import { defineRoute } from '../route';
import * as s from '../schema';
import { emailSchema, roleFields, roleSchema } from './auth';

const memberSchema = s.record<Member>({
  id: s.uuid(),
  companyId: s.uuid(),
  userId: s.nullable(s.uuid()),
  name: s.nullable(s.text(MAX_NAME_LENGTH)),
  roleId: s.uuid(),
  status: s.oneOf(MEMBER_STATUSES),
  email: s.text(MAX_EMAIL_LENGTH),
  invitationExpiresAt: s.nullable(s.timestamp()),
});

const memberParams = s.object({ memberId: s.uuid() });
const roleParams = s.object({ roleId: s.uuid() });

export const teamRoutes = {
  listMembers: defineRoute({
    method: 'GET',
    path: '/team/members',
    summary: 'Invited, active and removed members',
    access: 'team.view',
    isEntitlementExempt: true,
    response: s.itemList(memberSchema),
  }),
  inviteMember: defineRoute({
    method: 'POST',
    path: '/team/invites',
    summary: 'Invite a person by email; the language defaults to that of the inviter',
    access: 'team.create',
    maxRequestsPerMinute: 60,
    body: s.object({ email: emailSchema, roleId: s.uuid(), language: s.optional(s.oneOf(LANGUAGES)) }),
    response: memberSchema,
  }),
  resendInvitation: defineRoute({
    method: 'POST',
    path: '/team/invites/:memberId/resend',
    summary: 'Mail a new invitation link, which replaces the earlier one',
    access: 'team.create',
    acceptsIdempotencyKey: true,
    maxRequestsPerMinute: 20,
    params: memberParams,
    response: memberSchema,
  }),
  withdrawInvitation: defineRoute({
    method: 'DELETE',
    path: '/team/invites/:memberId',
    summary: 'Withdraw an invitation',
    access: { anyOf: ['team.create', 'team.delete'] },
    params: memberParams,
  }),
  changeMemberRole: defineRoute({
    method: 'PATCH',
    path: '/team/members/:memberId',
    summary: 'Give a member another role',
    access: 'team.edit',
    params: memberParams,
    body: s.object({ roleId: s.uuid() }),
    response: memberSchema,
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/team/members/:memberId',
    summary: 'Remove an active member',
    access: 'team.delete',
    params: memberParams,
  }),
  // An owner must hand over before deleting their account, so this and the two lists need no entitlement.
  transferOwnership: defineRoute({
    method: 'POST',
    path: '/team/ownership-transfers',
    summary: 'Make an active member the owner; the former owner takes another role',
    access: 'owner',
    isEntitlementExempt: true,
    body: s.object({ memberId: s.uuid(), formerOwnerRoleId: s.uuid() }),
  }),
  listRoles: defineRoute({
    method: 'GET',
    path: '/team/roles',
    summary: 'The four built-in roles, then the custom ones',
    access: 'team.view',
    isEntitlementExempt: true,
    response: s.itemList(roleSchema),
  }),
  createRole: defineRoute({
    method: 'POST',
    path: '/team/roles',
    summary: 'Create a custom role',
    access: 'team.manage',
    body: s.object(roleFields),
    response: roleSchema,
  }),
  updateRole: defineRoute({
    method: 'PUT',
    path: '/team/roles/:roleId',
    summary: 'Replace the name and permissions of a custom role',
    access: 'team.manage',
    params: roleParams,
    body: s.object(roleFields),
    response: roleSchema,
  }),
  deleteRole: defineRoute({
    method: 'DELETE',
    path: '/team/roles/:roleId',
    summary: 'Delete a custom role that no member has',
    access: 'team.manage',
    params: roleParams,
  }),
};
