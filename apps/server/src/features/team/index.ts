import { teamRoutes } from '@pergola/api/routes/team';

import { handle, type MemberContext } from '../../http/handle';
import type { Feature } from '../feature';
import { changeMemberRole, removeMember } from './change-member';
import { deleteRole } from './delete-role';
import { inviteMember, resendInvitation } from './invite-member';
import { lockTeam } from './lock-team';
import { listMembers } from './member-queries';
import { listRoles } from './role-queries';
import { createRole, updateRole } from './save-role';
import { sendInvitationJob } from './send-invitation';
import { transferOwnership } from './transfer-ownership';
import { withdrawInvitation } from './withdraw-invitation';

function withTeamLock<Context extends MemberContext, Result>(
  write: (context: Context) => Promise<Result>,
): (context: Context) => Promise<Result> {
  return async (context) => {
    await lockTeam(context.transaction, context.member.companyId);
    return write(context);
  };
}

export const teamFeature: Feature = {
  handlers: [
    handle(teamRoutes.listMembers, async ({ transaction }) => ({ items: await listMembers(transaction) })),
    handle(
      teamRoutes.inviteMember,
      withTeamLock((context) => inviteMember(context, context.body)),
    ),
    handle(
      teamRoutes.resendInvitation,
      withTeamLock((context) => resendInvitation(context, context.params.memberId)),
    ),
    handle(
      teamRoutes.withdrawInvitation,
      withTeamLock((context) => withdrawInvitation(context, context.params.memberId)),
    ),
    handle(
      teamRoutes.changeMemberRole,
      withTeamLock((context) => changeMemberRole(context, context.params.memberId, context.body.roleId)),
    ),
    handle(
      teamRoutes.removeMember,
      withTeamLock((context) => removeMember(context, context.params.memberId)),
    ),
    handle(
      teamRoutes.transferOwnership,
      withTeamLock((context) => transferOwnership(context, context.body)),
    ),

    handle(teamRoutes.listRoles, async ({ transaction }) => ({ items: await listRoles(transaction) })),
    handle(
      teamRoutes.createRole,
      withTeamLock((context) => createRole(context, context.body)),
    ),
    handle(
      teamRoutes.updateRole,
      withTeamLock((context) => updateRole(context, context.params.roleId, context.body)),
    ),
    handle(
      teamRoutes.deleteRole,
      withTeamLock((context) => deleteRole(context, context.params.roleId)),
    ),
  ],
  jobs: [sendInvitationJob],
};
