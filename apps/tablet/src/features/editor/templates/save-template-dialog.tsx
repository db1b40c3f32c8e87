import { templateRoutes } from '@pergola/api/routes/templates';
import type { Design } from '@pergola/engine';
import { commonTexts } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { Button, Dialog, ErrorNotice, FormField, Notice, useSchemaForm, useTexts } from '../../../ui';
import { useSaveTemplate } from './template-queries';
import { templateTexts } from './texts';

export function SaveTemplateDialog({ design, onClose }: { design: Design; onClose: () => void }): ReactNode {
  const t = useTexts(templateTexts);
  const tCommon = useTexts(commonTexts);
  const { createId } = useServices();
  // A retry after a lost reply sends the same id, and so saves one template.
  const [id] = useState(() => createId());
  const saveTemplate = useSaveTemplate();
  const form = useSchemaForm(templateRoutes.saveTemplate.body, { name: '', design: { ...design, name: '' } });
  const submitForm = form.handleSubmit((values) => saveTemplate.mutate({ id, ...values }));

  const action = saveTemplate.isSuccess ? (
    <Button label={tCommon('done')} variant="primary" onPress={onClose} />
  ) : (
    <Button label={tCommon('save')} variant="primary" isBusy={saveTemplate.isPending} onPress={submitForm} />
  );
  return (
    <Dialog
      title={t('saveAsTemplate')}
      hasUnsavedChanges={form.formState.isDirty && !saveTemplate.isSuccess}
      onClose={onClose}
      actions={action}
    >
      {saveTemplate.isSuccess ? (
        <Notice tone="success" message={t('saved')} />
      ) : (
        <FormField
          control={form.control}
          name="name"
          autoFocus
          label={t('templateName')}
          hint={t('saveHint')}
          onSubmitEditing={() => submitForm()}
        />
      )}
      <ErrorNotice error={saveTemplate.error} />
    </Dialog>
  );
}
