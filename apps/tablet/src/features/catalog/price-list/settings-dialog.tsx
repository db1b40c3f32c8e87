import { s } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { catalogSettingsFields } from '@pergola/api/routes/catalog-schemas';
import type { Edit } from '@pergola/domain/edits';
import type { CatalogSettings } from '@pergola/engine';
import { commonTexts, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Dialog, FormField, useLanguage } from '../../../ui';
import { createEdit } from '../../requests/create-edit';
import { EditConflictDialog } from '../../requests/edit-conflict-dialog';
import { RequestButton } from '../../requests/request-button';
import { useRecordForm } from '../../requests/use-record-form';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import { priceListTexts } from './texts';

const settingsSchema = s.record<CatalogSettings>(catalogSettingsFields);

export function SettingsDialog({
  settings,
  onClose,
}: {
  settings: CatalogSettings;
  onClose: () => void;
}): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { control, handleSubmit, reset, formState } = useRecordForm(settingsSchema, settings);
  const { isDirty, defaultValues = {} } = formState;
  const saveSettings = useCatalogMutation((api, body: Edit<CatalogSettings>) =>
    api.call(catalogRoutes.updateCatalogSettings, { body }),
  );

  function saveValues(values: CatalogSettings, { overwrite = false } = {}): void {
    saveSettings.mutate(createEdit(values, defaultValues, overwrite), { onSuccess: onClose });
  }

  const actions = (
    <SaveActions error={saveSettings.error} onCancel={onClose}>
      <RequestButton
        label={commonTexts[language]('save')}
        variant="primary"
        isBusy={saveSettings.isPending}
        onPress={handleSubmit((values) => saveValues(values))}
      />
    </SaveActions>
  );
  return (
    <Dialog title={t('settings')} actions={actions} hasUnsavedChanges={isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="endTrimMm"
        kind="integer"
        label={t('endTrimMm')}
        hint={t('endTrimHint')}
        unit={commonTexts[language]('mm')}
      />
      <FormField
        control={control}
        name="permitMaxAreaM2"
        kind="integer"
        label={t('permitMaxAreaM2')}
        unit={unitTerms[language]('m2')}
      />
      <FormField
        control={control}
        name="permitMinOpenPct"
        kind="integer"
        label={t('permitMinOpenPct')}
        hint={t('permitHint')}
        unit="%"
      />
      <EditConflictDialog
        request={saveSettings}
        onReload={reset}
        onOverwrite={handleSubmit((values) => saveValues(values, { overwrite: true }))}
      />
    </Dialog>
  );
}
