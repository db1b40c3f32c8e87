import { getRoleName } from '@pergola/domain/accounts';
import { useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Dialog, Icon, ListRow, Panel, useLanguage, useTexts } from '../../ui';
import { accountAtom, lastCompanyIdAtom, shouldOpenFirstSectionAtom, useSession } from '../session';
import { accountTexts } from './account-texts';
import { UnsentWorkNotice } from './unsent-work-notice';

export function SwitchCompanyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const language = useLanguage();
  const currentCompanyId = useSession().company.id;
  const memberships = useAtomValue(accountAtom)?.memberships ?? [];
  const setLastCompanyId = useSetAtom(lastCompanyIdAtom);
  const setShouldOpenFirstSection = useSetAtom(shouldOpenFirstSectionAtom);

  function switchCompany(companyId: string): void {
    setShouldOpenFirstSection(true);
    setLastCompanyId(companyId);
  }

  return (
    <Dialog title={t('switchCompany')} onClose={onClose}>
      <UnsentWorkNotice />
      <Panel isList>
        {memberships.map(({ company, role }) => (
          <ListRow
            key={company.id}
            title={company.name}
            subtitle={getRoleName(role, language)}
            trailing={company.id === currentCompanyId && <Icon source={Check} color="accent" />}
            onPress={company.id === currentCompanyId ? undefined : () => switchCompany(company.id)}
          />
        ))}
      </Panel>
    </Dialog>
  );
}
