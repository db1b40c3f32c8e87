import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { RackItem } from '@pergola/domain/workshop';
import { commonTexts, getLocalizedName } from '@pergola/locale';
import type { ReactNode } from 'react';

import { FormField, FormLengthField, useLanguage, useSchemaForm, useTexts, ValueRow } from '../../../ui';
import { RequestDialog } from '../../requests/request-dialog';
import { useWorkshopMutation } from '../workshop-queries';
import { rackTexts } from './texts';

export function CountDialog({ item, onClose }: { item: RackItem; onClose: () => void }): ReactNode {
  const t = useTexts(rackTexts);
  const tCommon = useTexts(commonTexts);
  const language = useLanguage();
  const form = useSchemaForm(workshopRoutes.setRackCount.body, { count: item.count });
  const save = useWorkshopMutation(
    (api, body: { count: number }) =>
      api.call(workshopRoutes.setRackCount, { params: { id: item.id }, body }),
    onClose,
  );
  return (
    <RequestDialog
      title={getLocalizedName(item, language)}
      submitLabel={tCommon('save')}
      request={save}
      hasUnsavedChanges={form.formState.isDirty}
      onSubmit={form.handleSubmit((body) => save.mutate(body))}
      onClose={onClose}
    >
      <ValueRow isTotal label={t(item.isOffcut ? 'offcut' : 'wholeBar')} value={String(item.lengthMm)} />
      <FormField
        control={form.control}
        name="count"
        kind="integer"
        label={t('count')}
        hint={t('countHint')}
      />
    </RequestDialog>
  );
}

export function RackSettingsDialog({
  minOffcutMm,
  onClose,
}: {
  minOffcutMm: number;
  onClose: () => void;
}): ReactNode {
  const t = useTexts(rackTexts);
  const tCommon = useTexts(commonTexts);
  const { control, formState, handleSubmit } = useSchemaForm(workshopRoutes.updateRackSettings.body, {
    minOffcutMm,
  });
  const save = useWorkshopMutation(
    (api, body: { minOffcutMm: number }) => api.call(workshopRoutes.updateRackSettings, { body }),
    onClose,
  );
  return (
    <RequestDialog
      title={t('settings')}
      submitLabel={tCommon('save')}
      request={save}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={handleSubmit((settings) => save.mutate(settings))}
      onClose={onClose}
    >
      <FormLengthField
        control={control}
        name="minOffcutMm"
        label={t('minOffcut')}
        hint={t('minOffcutHint')}
      />
    </RequestDialog>
  );
}
