import { s } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { nameFields } from '@pergola/api/routes/catalog-schemas';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { Dialog, FormField, Text, useSchemaForm, useTexts } from '../../../ui';
import { RequestButton } from '../../requests/request-button';
import { SaveActions } from '../save-actions';
import { useCatalogMutation } from '../use-catalog-mutation';
import type { SeriesValues } from './series-form';
import { seriesTexts } from './texts';

const namesSchema = s.object(nameFields);

interface CopySeriesDialogProps {
  values: SeriesValues;
  onCreated: (seriesId: string) => void;
  onClose: () => void;
}

export function CopySeriesDialog({ values, onCreated, onClose }: CopySeriesDialogProps): ReactNode {
  const t = useTexts(seriesTexts);
  const getLabel = useTexts(itemFieldTerms);
  const [id] = useState(useServices().createId);
  const { control, handleSubmit, formState } = useSchemaForm(namesSchema, {
    code: '',
    nameHe: '',
    nameEn: '',
  });
  const createSeries = useCatalogMutation((api, names: s.Infer<typeof namesSchema>) =>
    api.call(catalogRoutes.createSeries, {
      body: { ...values, ...names, id, isRetired: false },
      idempotencyKey: id,
    }),
  );
  const actions = (
    <SaveActions onCancel={onClose} error={createSeries.error}>
      <RequestButton
        label={t('create')}
        variant="primary"
        isBusy={createSeries.isPending}
        onPress={handleSubmit((names) => createSeries.mutate(names, { onSuccess: () => onCreated(id) }))}
      />
    </SaveActions>
  );
  return (
    <Dialog title={t('copy')} actions={actions} hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <Text color="textMuted">{t('copyHint')}</Text>
      <FormField control={control} name="nameHe" label={getLabel('nameHe')} placeholder={values.nameHe} />
      <FormField
        control={control}
        name="nameEn"
        label={getLabel('nameEn')}
        placeholder={values.nameEn}
        isLtr
      />
      <FormField
        control={control}
        name="code"
        label={t('code')}
        placeholder={values.code}
        isLtr
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}
