import { getRoleName } from '@pergola/domain/accounts';
import { defineTexts, isolateLtr } from '@pergola/locale';
import type { ReactNode } from 'react';

import { ListRow, Panel, QueryView, RuledList, useLanguage, useTexts } from '../../ui';
import { Avatar } from '../account/avatar';
import { useTeam } from './team-queries';

const texts = defineTexts({ title: { en: 'Team', he: 'צוות' } });

/** The active members, for someone who may see them but has no Team screen. */
export function MemberDirectory(): ReactNode {
  const t = useTexts(texts);
  const language = useLanguage();
  const team = useTeam();
  return (
    <Panel title={t('title')} isList>
      <QueryView query={team}>
        {({ members }) => (
          <RuledList>
            {members
              .filter(({ status }) => status === 'active')
              .map(({ id, name, email, role }) => (
                <ListRow
                  key={id}
                  leading={<Avatar name={name} />}
                  title={name ?? email}
                  subtitle={`${getRoleName(role, language)} · ${isolateLtr(email)}`}
                />
              ))}
          </RuledList>
        )}
      </QueryView>
    </Panel>
  );
}
