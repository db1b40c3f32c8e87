import { accountRoutes } from '@pergola/api/routes/account';
import { commonTexts } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Dialog, ErrorNotice, Text, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useApi, useSignOut } from '../session';
import { accountTexts } from './account-texts';
import { UnsentWorkNotice } from './unsent-work-notice';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const tCommon = useTexts(commonTexts);
  const request = useMutation({ mutationFn: useSignOut() });
  const actions = (
    <>
      <Button label={tCommon('cancel')} variant="plain" onPress={onClose} />
      <Button label={t('signOut')} variant="primary" isBusy={request.isPending} onPress={request.mutate} />
    </>
  );
  return (
    <Dialog title={t('signOut')} onClose={onClose} actions={actions}>
      <ErrorNotice error={request.error} />
      <UnsentWorkNotice />
      <Text>{t('signOutExplanation')}</Text>
    </Dialog>
  );
}

export function SignOutEverywhereDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const api = useApi();
  const signOut = useSignOut();
  const request = useMutation({
    mutationFn: () => api.call(accountRoutes.endAllSessions),
    onSuccess: signOut,
  });
  return (
    <RequestDialog
      title={t('signOutEverywhere')}
      submitLabel={t('signOutEverywhere')}
      request={request}
      onSubmit={request.mutate}
      onClose={onClose}
    >
      <UnsentWorkNotice />
      <Text>{t('signOutEverywhereExplanation')}</Text>
    </RequestDialog>
  );
}
