import { getRoleName } from '@pergola/domain/accounts';
import { isolateLtr, isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Badge, Button, ListRow, Panel, useLanguage, useTexts } from '../../ui';
import { Avatar } from '../account/avatar';
import { usePermission, useSession } from '../session';
import { AccessRow, AccessTable } from './access-table';
import { MemberMenu } from './member-menu';
import type { Team, TeamMember } from './team-queries';
import { teamTexts } from './team-texts';

function StatusBadge({ member }: { member: TeamMember }): ReactNode {
  const t = useTexts(teamTexts);
  if (member.isInvitationExpired) return <Badge tone="warning" label={t('expired')} />;
  return <Badge tone={member.status === 'active' ? 'success' : 'info'} label={t(member.status)} />;
}

export function CurrentMembers({ members, roles }: Team): ReactNode {
  const t = useTexts(teamTexts);
  const language = useLanguage();
  const { memberId: ownMemberId } = useSession();

  function getTitle({ id, name, email }: TeamMember): string {
    if (name === null) return isolateLtr(email);
    return id === ownMemberId ? t('ownName', { name: isolateText(name) }) : name;
  }

  return (
    <AccessTable title={t('members')}>
      {members.map((member) => (
        <AccessRow
          key={member.id}
          testID={`member-${member.email}`}
          leading={<Avatar name={member.name} />}
          title={getTitle(member)}
          subtitle={member.name === null ? undefined : isolateLtr(member.email)}
          detail={getRoleName(member.role, language)}
          role={member.role}
          badge={<StatusBadge member={member} />}
          action={<MemberMenu member={member} roles={roles} />}
        />
      ))}
    </AccessTable>
  );
}

export function FormerMembers({
  members,
  onInvite,
}: {
  members: TeamMember[];
  onInvite: (email: string) => void;
}): ReactNode {
  const t = useTexts(teamTexts);
  const canInvite = usePermission('team.create');
  if (members.length === 0) return null;
  return (
    <Panel title={t('formerMembers')} isList>
      {members.map(({ id, name, email }) => (
        <ListRow
          key={id}
          title={name ?? email}
          subtitle={`${t('removed')} · ${isolateLtr(email)}`}
          trailing={
            canInvite && <Button variant="link" label={t('inviteAgain')} onPress={() => onInvite(email)} />
          }
        />
      ))}
    </Panel>
  );
}
