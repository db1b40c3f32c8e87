import { accountRoutes } from '@pergola/api/routes/account';
import { MIN_PASSWORD_LENGTH } from '@pergola/domain/accounts';
import { commonTexts } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button, Dialog, Notice, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useApi } from '../session';
import { accountTexts } from './account-texts';
import { PasswordField } from './credential-fields';

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const tCommon = useTexts(commonTexts);
  const api = useApi();
  const form = useSchemaForm(accountRoutes.changePassword.body, { currentPassword: '', newPassword: '' });
  const request = useMutation({
    mutationFn: () => api.call(accountRoutes.changePassword, { body: form.getValues() }),
  });
  const submitForm = form.handleSubmit(() => request.mutate());

  return (
    <RequestDialog
      title={t('changePassword')}
      submitLabel={tCommon('save')}
      request={request}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <PasswordField control={form.control} name="currentPassword" label={t('currentPassword')} />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('newPassword')}
        hint={t('passwordRule', { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={() => submitForm()}
      />
      {request.isSuccess && (
        <Dialog
          title={t('passwordChanged')}
          onClose={onClose}
          actions={<Button label={tCommon('done')} variant="primary" onPress={onClose} />}
        >
          <Notice tone="success" message={t('otherDevicesSignedOut')} />
        </Dialog>
      )}
    </RequestDialog>
  );
}
