import { commonTexts } from '@pergola/locale';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../navigation';
import { Notice, QueryView, useTexts } from '../../ui';
import { RequestButton } from '../requests/request-button';
import { usePermission } from '../session';
import { useIsOnline } from '../sync';
import { InviteDialog } from './invite-dialog';
import { CurrentMembers, FormerMembers } from './member-tables';
import { RoleTable } from './role-table';
import { useTeam, type Team } from './team-queries';
import { teamTexts } from './team-texts';

export function TeamScreen(): ReactNode {
  const t = useTexts(teamTexts);
  const tCommon = useTexts(commonTexts);
  const team = useTeam();
  const isOnline = useIsOnline();
  const canInvite = usePermission('team.create');
  const [inviteeEmail, setInviteeEmail] = useState<string | null>(null);

  function renderTeam({ members, roles }: Team): ReactNode {
    const currentMembers = members.filter(({ status }) => status !== 'removed');
    return (
      <>
        {!isOnline && (
          <Notice tone="warning" title={tCommon('needsConnection')} message={t('offlineExplanation')} />
        )}
        {canInvite && currentMembers.length === 1 && <Notice message={t('workingAlone')} />}
        <CurrentMembers members={currentMembers} roles={roles} />
        <RoleTable members={currentMembers} roles={roles} />
        <FormerMembers
          members={members.filter(({ status }) => status === 'removed')}
          onInvite={setInviteeEmail}
        />
        {inviteeEmail !== null && (
          <InviteDialog roles={roles} initialEmail={inviteeEmail} onClose={() => setInviteeEmail(null)} />
        )}
      </>
    );
  }

  const inviteButton = canInvite && (
    <RequestButton
      variant="primary"
      icon={UserRoundPlus}
      label={t('invite')}
      onPress={() => setInviteeEmail('')}
    />
  );
  return (
    <Screen title={t('title')} layout="wide" actions={inviteButton}>
      <QueryView query={team}>{renderTeam}</QueryView>
    </Screen>
  );
}
