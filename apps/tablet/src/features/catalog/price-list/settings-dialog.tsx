import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { CatalogSettings } from '@pergola/engine';
import { commonTexts, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Dialog, FormField, useLanguage, useSchemaForm } from '../../../ui';
import { RequestButton } from '../../requests/request-button';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import { priceListTexts } from './texts';

export function SettingsDialog({
  settings,
  onClose,
}: {
  settings: CatalogSettings;
  onClose: () => void;
}): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const { control, handleSubmit, formState } = useSchemaForm(
    catalogRoutes.updateCatalogSettings.body,
    settings,
  );
  const saveSettings = useCatalogMutation((api, body: CatalogSettings) =>
    api.call(catalogRoutes.updateCatalogSettings, { body }),
  );
  const actions = (
    <SaveActions error={saveSettings.error} onCancel={onClose}>
      <RequestButton
        label={commonTexts[language]('save')}
        variant="primary"
        isBusy={saveSettings.isPending}
        onPress={handleSubmit((values) => saveSettings.mutate(values, { onSuccess: onClose }))}
      />
    </SaveActions>
  );
  return (
    <Dialog title={t('settings')} actions={actions} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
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
    </Dialog>
  );
}
