import { teamRoutes } from '@pergola/api/routes/team';
import type { Member, Role } from '@pergola/domain/accounts';
import { commonTexts, isolateLtr, isolateText } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { Text, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { RolePicker } from './role-picker';
import { useTeamMutation } from './team-queries';
import { teamTexts } from './team-texts';

const ROUTE_BY_ACTION = {
  resend: teamRoutes.resendInvitation,
  withdraw: teamRoutes.withdrawInvitation,
  remove: teamRoutes.removeMember,
};
export type ConfirmedAction = keyof typeof ROUTE_BY_ACTION;

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

export function ConfirmActionDialog({
  action,
  member,
  onClose,
}: MemberDialogProps & { action: ConfirmedAction }): ReactNode {
  const t = useTexts(teamTexts);
  const request = useTeamMutation(
    (api) => api.call(ROUTE_BY_ACTION[action], { params: { memberId: member.id } }),
    onClose,
  );
  return (
    <RequestDialog
      title={t(action)}
      submitLabel={t(action)}
      isDestructive={action !== 'resend'}
      request={request}
      onSubmit={request.mutate}
      onClose={onClose}
    >
      <Text>
        {t(`${action}Effect`, {
          name: isolateText(member.name ?? member.email),
          email: isolateLtr(member.email),
        })}
      </Text>
    </RequestDialog>
  );
}

export function ChangeRoleDialog({
  member,
  roles,
  onClose,
}: MemberDialogProps & { roles: Role[] }): ReactNode {
  const t = useTexts(teamTexts);
  const tCommon = useTexts(commonTexts);
  const [roleId, setRoleId] = useState(member.roleId);
  const request = useTeamMutation(
    (api) => api.call(teamRoutes.changeMemberRole, { params: { memberId: member.id }, body: { roleId } }),
    onClose,
  );
  return (
    <RequestDialog
      title={t('changeRole')}
      submitLabel={tCommon('save')}
      request={request}
      onSubmit={request.mutate}
      onClose={onClose}
    >
      <RolePicker
        label={t('roleOf', { name: isolateText(member.name ?? member.email) })}
        roles={roles}
        roleId={roleId}
        onChange={setRoleId}
      />
    </RequestDialog>
  );
}
