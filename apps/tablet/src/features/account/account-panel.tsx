import { isOwnerRole } from '@pergola/domain/accounts';
import { isolateLtr } from '@pergola/locale';
import { useAtomValue } from 'jotai';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';

import { Icon, ListRow, Panel, useTexts } from '../../ui';
import { accountAtom, useSession } from '../session';
import { ownershipTexts, TransferOwnershipDialog } from '../team/transfer-ownership-dialog';
import { accountTexts } from './account-texts';
import { Avatar } from './avatar';
import { ChangeNameDialog } from './change-name-dialog';
import { ChangePasswordDialog } from './change-password-dialog';
import { DeleteAccountDialog } from './delete-account-dialog';
import { ExportDataDialog } from './export-data-dialog';
import { SignOutDialog, SignOutEverywhereDialog } from './sign-out-dialogs';
import { SwitchCompanyDialog } from './switch-company-dialog';

const DIALOGS = {
  changeName: ChangeNameDialog,
  changePassword: ChangePasswordDialog,
  switchCompany: SwitchCompanyDialog,
  exportData: ExportDataDialog,
  transferOwnership: TransferOwnershipDialog,
  signOut: SignOutDialog,
  signOutEverywhere: SignOutEverywhereDialog,
  deleteAccount: DeleteAccountDialog,
};

/** The user's own actions. None needs the navigator or an entitlement, so the subscription gate can show them. */
export function AccountPanel(): ReactNode {
  const t = useTexts(accountTexts);
  const tOwnership = useTexts(ownershipTexts);
  const { user, role } = useSession();
  const companyCount = useAtomValue(accountAtom)?.memberships.length ?? 0;
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];
  const isOwner = isOwnerRole(role);

  return (
    <>
      <Panel title={t('title')} isList>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={isolateLtr(user.email)}
          onPress={() => setDialogName('changeName')}
        />
        <ListRow
          icon={KeyRound}
          title={t('changePassword')}
          onPress={() => setDialogName('changePassword')}
        />
        {companyCount > 1 && (
          <ListRow
            icon={ArrowLeftRight}
            title={t('switchCompany')}
            onPress={() => setDialogName('switchCompany')}
          />
        )}
        {isOwner && (
          <ListRow icon={Download} title={t('exportData')} onPress={() => setDialogName('exportData')} />
        )}
        {isOwner && (
          <ListRow
            icon={Crown}
            title={tOwnership('title')}
            onPress={() => setDialogName('transferOwnership')}
          />
        )}
        <ListRow
          leading={<Icon source={LogOut} color="textMuted" isDirectional />}
          title={t('signOut')}
          onPress={() => setDialogName('signOut')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('signOutEverywhere')}
          onPress={() => setDialogName('signOutEverywhere')}
        />
        <ListRow
          leading={<Icon source={UserRoundX} color="danger" />}
          title={t('deleteAccount')}
          onPress={() => setDialogName('deleteAccount')}
        />
      </Panel>
      {OpenDialog && <OpenDialog onClose={() => setDialogName(null)} />}
    </>
  );
}
