import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { CatalogSettings } from '@pergola/engine';
import { commonTexts, unitTerms } from '@pergola/locale';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Dialog,
  FormField,
  IconButton,
  Panel,
  Stack,
  useLanguage,
  useSchemaForm,
  ValueRow,
} from '../../../ui';
import { usePermission } from '../../session';
import { useIsOnline } from '../../sync';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import { priceListTexts } from './texts';

function SettingsDialog({
  settings,
  onClose,
}: {
  settings: CatalogSettings;
  onClose: () => void;
}): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useSchemaForm(
    catalogRoutes.updateCatalogSettings.body,
    settings,
  );
  const saveSettings = useCatalogMutation((api, body: CatalogSettings) =>
    api.call(catalogRoutes.updateCatalogSettings, { body }),
  );
  const actions = (
    <SaveActions error={saveSettings.error} onCancel={onClose}>
      <Button
        label={commonTexts[language]('save')}
        variant="primary"
        disabled={!isOnline}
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

export function SettingsPanel({ settings }: { settings: CatalogSettings }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const canEdit = usePermission('boq.pricelist');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Panel
      title={t('settings')}
      action={
        canEdit && (
          <IconButton
            variant="link"
            icon={Pencil}
            label={`${commonTexts[language]('edit')}: ${t('settings')}`}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <Stack gap="xs">
        <ValueRow label={t('endTrimMm')} value={`${settings.endTrimMm} ${commonTexts[language]('mm')}`} />
        <ValueRow
          label={t('permitMaxAreaM2')}
          value={`${settings.permitMaxAreaM2} ${unitTerms[language]('m2')}`}
        />
        <ValueRow label={t('permitMinOpenPct')} value={`${settings.permitMinOpenPct}%`} />
      </Stack>
      {isEditing && <SettingsDialog settings={settings} onClose={() => setIsEditing(false)} />}
    </Panel>
  );
}
