import { accountRoutes } from '@pergola/api/routes/account';
import { accountDeletionTexts } from '@pergola/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Notice, Text, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useApi, useSignOut } from '../session';
import { useSync } from '../sync';
import { accountTexts } from './account-texts';
import { PasswordField } from './credential-fields';
import { UnsentWorkNotice } from './unsent-work-notice';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const tDeletion = useTexts(accountDeletionTexts);
  const api = useApi();
  const sync = useSync();
  const signOut = useSignOut();
  const form = useSchemaForm(accountRoutes.deleteAccount.body, { password: '' });
  const request = useMutation({
    mutationFn: () => api.call(accountRoutes.deleteAccount, { body: form.getValues() }),
    onSuccess: () => sync.eraseLocalData().finally(signOut),
  });
  return (
    <RequestDialog
      title={t('deleteAccount')}
      submitLabel={t('deleteAccount')}
      isDestructive
      request={request}
      onSubmit={form.handleSubmit(() => request.mutate())}
      onClose={onClose}
    >
      <UnsentWorkNotice isWorkLost />
      <Text>{tDeletion('effect')}</Text>
      <Notice message={tDeletion('subscription')} />
      <PasswordField control={form.control} name="password" label={t('currentPassword')} />
    </RequestDialog>
  );
}
