import { defineTexts } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Screen } from '../../navigation';
import { Panel, Stack, useLayout, useTexts } from '../../ui';
import { AccountPanel } from '../account/account-panel';
import { LanguageSwitch } from '../account/language-switch';
import { SubscriptionPanel } from '../billing/subscription-panel';
import { usePermission } from '../session';
import { MemberDirectory } from '../team/member-directory';
import { CompanyPanel } from './company-panel';

const texts = defineTexts({ title: { en: 'Settings', he: 'הגדרות' } });

export function SettingsScreen(): ReactNode {
  const t = useTexts(texts);
  const { isWide } = useLayout();
  const canViewTeam = usePermission('team.view');
  const canManageTeam = usePermission('team.manage');

  // One tree serves both layouts, so that rotating a tablet keeps an open dialog.
  return (
    <Screen title={t('title')} layout={isWide ? 'wide' : 'narrow'}>
      <Stack gap="lg" style={isWide && { flexDirection: 'row' }}>
        <Stack gap="lg" grow={isWide}>
          <CompanyPanel />
          <Panel>
            <LanguageSwitch />
          </Panel>
          {canViewTeam && <SubscriptionPanel />}
          {canViewTeam && !canManageTeam && <MemberDirectory />}
        </Stack>
        <Stack grow={isWide}>
          <AccountPanel />
        </Stack>
      </Stack>
    </Screen>
  );
}
