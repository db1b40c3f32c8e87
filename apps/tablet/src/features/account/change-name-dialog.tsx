import { accountRoutes } from '@pergola/api/routes/account';
import { commonTexts } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FormField, useSchemaForm, useTexts } from '../../ui';
import { RequestDialog } from '../requests/request-dialog';
import { useSession } from '../session';
import { accountTexts } from './account-texts';

export function ChangeNameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(accountTexts);
  const tCommon = useTexts(commonTexts);
  const { api, user, refreshAccount } = useSession();
  const form = useSchemaForm(accountRoutes.updateUser.body, { name: user.name });
  const request = useMutation({
    mutationFn: () => api.call(accountRoutes.updateUser, { body: form.getValues() }).then(refreshAccount),
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit(() => request.mutate());
  return (
    <RequestDialog
      title={t('changeName')}
      submitLabel={tCommon('save')}
      request={request}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="name"
        onSubmitEditing={() => submitForm()}
      />
    </RequestDialog>
  );
}
