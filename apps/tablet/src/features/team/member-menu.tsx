import { canAssignRole, isOwnerRole, type Role } from '@pergola/domain/accounts';
import Crown from 'lucide-react-native/icons/crown';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';

import { ActionMenu, useTexts } from '../../ui';
import { usePermission, useSession } from '../session';
import { ChangeRoleDialog, ConfirmActionDialog, type ConfirmedAction } from './member-dialogs';
import type { TeamMember } from './team-queries';
import { teamTexts } from './team-texts';
import { ownershipTexts, TransferOwnershipDialog } from './transfer-ownership-dialog';

/** The actions that the user may take on an invited or active member. */
export function MemberMenu({ member, roles }: { member: TeamMember; roles: Role[] }): ReactNode {
  const t = useTexts(teamTexts);
  const tOwnership = useTexts(ownershipTexts);
  const { role: ownRole, memberId: ownMemberId } = useSession();
  const canInvite = usePermission('team.create');
  const canAssign = usePermission('team.edit');
  const canRemove = usePermission('team.delete');
  const [action, setAction] = useState<ConfirmedAction | 'changeRole' | 'transferOwnership' | null>(null);
  if (isOwnerRole(member.role) || member.id === ownMemberId) return null;

  const isInvited = member.status === 'invited';
  const actions = [
    canAssign && { label: t('changeRole'), icon: ShieldCheck, onPress: () => setAction('changeRole') },
    isInvited &&
      canInvite &&
      canAssignRole(ownRole.permissions, member.role) && {
        label: t('resend'),
        icon: Send,
        onPress: () => setAction('resend'),
      },
    isInvited &&
      (canInvite || canRemove) && {
        label: t('withdraw'),
        icon: MailX,
        isDestructive: true,
        onPress: () => setAction('withdraw'),
      },
    !isInvited &&
      isOwnerRole(ownRole) && {
        label: tOwnership('title'),
        icon: Crown,
        onPress: () => setAction('transferOwnership'),
      },
    !isInvited &&
      canRemove && {
        label: t('remove'),
        icon: UserRoundX,
        isDestructive: true,
        onPress: () => setAction('remove'),
      },
  ];

  function closeDialog(): void {
    setAction(null);
  }

  function renderDialog(): ReactNode {
    if (action === 'changeRole')
      return <ChangeRoleDialog member={member} roles={roles} onClose={closeDialog} />;
    if (action === 'transferOwnership')
      return <TransferOwnershipDialog memberId={member.id} onClose={closeDialog} />;
    return action && <ConfirmActionDialog action={action} member={member} onClose={closeDialog} />;
  }

  return (
    <>
      <ActionMenu title={member.name ?? member.email} actions={actions} />
      {renderDialog()}
    </>
  );
}
