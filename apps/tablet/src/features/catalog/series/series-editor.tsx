import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { Edit } from '@pergola/domain/edits';
import type { PricedSeries, PriceList } from '@pergola/engine';
import { commonTexts, getLocalizedName } from '@pergola/locale';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, useAppNavigation } from '../../../navigation';
import { Button, Dialog, Row, Stack, Text, useLanguage, useLayout } from '../../../ui';
import { createEdit } from '../../requests/create-edit';
import { EditConflictDialog } from '../../requests/edit-conflict-dialog';
import { markFormSaved } from '../../requests/mark-form-saved';
import { RequestButton } from '../../requests/request-button';
import { useFormatters } from '../../session';
import { SaveActions } from '../save-actions';
import { SidePane } from '../side-pane';
import { useCatalogMutation } from '../use-catalog-mutation';
import { useValidValues } from '../use-valid-values';
import { ValueChange } from '../value-change';
import { CopySeriesDialog } from './copy-series-dialog';
import { SamplePane } from './sample-pane';
import { seriesFormSchema, useSeriesForm, type SeriesValues } from './series-form';
import { SeriesFormFields } from './series-form-fields';
import { seriesTexts } from './texts';
import { useItemOptions } from './use-item-options';
import { DEFAULT_SAMPLE_CHOICES, useSample } from './use-sample';

export function SeriesEditor({
  priceList,
  series,
}: {
  priceList: PriceList;
  series: PricedSeries;
}): ReactNode {
  const language = useLanguage();
  const t = seriesTexts[language];
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const { isWide, isPhone } = useLayout();
  const [isSampleOpen, setIsSampleOpen] = useState(false);
  const [isCopying, setIsCopying] = useState(false);

  const form = useSeriesForm(series);
  const { isDirty, isSubmitted, defaultValues = {} } = form.formState;
  const values = useValidValues(form, seriesFormSchema);
  const itemOptions = useItemOptions(priceList.items, series);

  const [choices, setChoices] = useState(DEFAULT_SAMPLE_CHOICES);
  const editedSeries = useMemo(() => values && { ...values, id: series.id }, [values, series.id]);
  const savedSample = useSample(priceList, series, choices);
  const editedSample = useSample(priceList, editedSeries, choices);

  const updateSeries = useCatalogMutation((api, body: Edit<SeriesValues>) =>
    api.call(catalogRoutes.updateSeries, { params: { seriesId: series.id }, body }),
  );

  function saveValues(submittedValues: SeriesValues, { overwrite = false } = {}): void {
    updateSeries.mutate(createEdit(submittedValues, defaultValues, overwrite), {
      onSuccess: () => markFormSaved(form, submittedValues),
    });
  }

  const fields = <SeriesFormFields form={form} options={itemOptions} />;
  const sample = (
    <SamplePane choices={choices} onChange={setChoices} saved={savedSample} edited={editedSample} />
  );
  const footer = (
    <SaveActions error={updateSeries.error} hasInvalidFields={isSubmitted && values === null}>
      {savedSample && editedSample?.problems.length === 0 && (
        <Stack gap="none" grow testID="sample-price">
          <Text variant="caption" color="textMuted">
            {t('samplePrice')}
          </Text>
          <ValueChange
            before={formatMoney(savedSample.subtotal)}
            after={formatMoney(editedSample.subtotal)}
            variant="title"
          />
        </Stack>
      )}
      {!isWide && <Button label={t('parts')} onPress={() => setIsSampleOpen(true)} />}
      <RequestButton
        label={commonTexts[language](updateSeries.isSuccess && !isDirty ? 'saved' : 'save')}
        variant="primary"
        disabled={!isDirty}
        isBusy={updateSeries.isPending}
        onPress={form.handleSubmit((submittedValues) => saveValues(submittedValues))}
      />
    </SaveActions>
  );

  return (
    <Screen
      title={getLocalizedName(series, language)}
      subtitle={t('series')}
      layout={isWide ? 'fill' : 'narrow'}
      actions={
        <Button
          label={t('copy')}
          variant="plain"
          icon={Copy}
          isLabelHidden={isPhone}
          disabled={values === null}
          onPress={() => setIsCopying(true)}
        />
      }
      footer={footer}
      hasUnsavedChanges={isDirty}
      submitsOnEnter
    >
      {isWide ? (
        <Row gap="none" align="stretch" grow>
          <Stack grow>
            <ScrollView keyboardShouldPersistTaps="handled">
              <Stack padding="lg">{fields}</Stack>
            </ScrollView>
          </Stack>
          <SidePane>
            <Text variant="heading" role="heading" aria-level={2}>
              {t('sample')}
            </Text>
            {sample}
          </SidePane>
        </Row>
      ) : (
        fields
      )}
      <EditConflictDialog
        request={updateSeries}
        onReload={form.reset}
        onOverwrite={form.handleSubmit((submittedValues) => saveValues(submittedValues, { overwrite: true }))}
      />
      {isSampleOpen && (
        <Dialog title={t('sample')} onClose={() => setIsSampleOpen(false)}>
          {sample}
        </Dialog>
      )}
      {isCopying && values !== null && (
        <CopySeriesDialog
          values={values}
          onCreated={(seriesId) => navigation.setParams({ seriesId })}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Screen>
  );
}
