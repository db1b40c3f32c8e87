import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { ImportedItem } from '@pergola/domain/catalog';
import { planImport, type ImportAnswers } from '@pergola/domain/catalog-import';
import { hasProblemCode } from '@pergola/domain/problems';
import { isolateLtr } from '@pergola/locale';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo, useState, type ReactNode } from 'react';

import { Screen, useAppNavigation } from '../../../navigation';
import { Button, EmptyState, ErrorNotice, useLayout, useTexts } from '../../../ui';
import { OfflineNotice } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { useCatalogMutation } from '../use-catalog-mutation';
import { ApplyBar } from './apply-bar';
import { ImportReview } from './import-review';
import { OptionFields } from './option-fields';
import { importTexts } from './texts';
import { useImportPreview } from './use-import-preview';

const NO_ANSWERS: ImportAnswers = { forAllRows: {}, byCode: new Map() };

export function ImportScreen(): ReactNode {
  const t = useTexts(importTexts);
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const { result, isLoading, error, chooseFile, changeOptions } = useImportPreview(() =>
    setAnswers(NO_ANSWERS),
  );
  const plan = useMemo(() => result && planImport(result.preview, answers), [result, answers]);
  const applyImport = useCatalogMutation(
    (api, { items, revision }: { items: ImportedItem[]; revision: string }) =>
      api.call(catalogRoutes.applyImport, {
        file: new TextEncoder().encode(JSON.stringify(items)),
        query: { revision },
      }),
  );

  if (applyImport.isSuccess) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={CircleCheck} title={t('applied')} message={t('appliedCounts', applyImport.data)}>
          <Button
            label={t('openPriceList')}
            variant="primary"
            onPress={() => navigation.popTo('PriceList')}
          />
        </EmptyState>
      </Screen>
    );
  }

  if (result === null || plan === null) {
    return (
      <Screen title={t('title')}>
        <OfflineNotice />
        <ErrorNotice error={error} />
        <EmptyState icon={FileUp} title={t('introTitle')} message={t('intro')}>
          <RequestButton label={t('chooseFile')} variant="primary" isBusy={isLoading} onPress={chooseFile} />
        </EmptyState>
      </Screen>
    );
  }

  const { file, options, preview } = result;
  const isBusy = isLoading || applyImport.isPending;

  function applyItems(items: ImportedItem[]): void {
    applyImport.mutate(
      { items, revision: preview.revision },
      { onError: (applyError) => hasProblemCode(applyError, 'price-list-changed') && changeOptions(options) },
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={isolateLtr(file.name)}
      layout="fill"
      actions={
        <Button
          label={t('chooseOtherFile')}
          variant="plain"
          icon={FileUp}
          isLabelHidden={isPhone}
          disabled={isBusy}
          onPress={chooseFile}
        />
      }
      footer={
        <ApplyBar
          plan={plan}
          error={error ?? applyImport.error}
          isBusy={isBusy}
          onApply={() => applyItems(plan.items)}
        />
      }
      hasUnsavedChanges={answers !== NO_ANSWERS}
    >
      <ImportReview
        preview={preview}
        rows={plan.rows}
        optionFields={
          <OptionFields preview={preview} options={options} disabled={isBusy} onChange={changeOptions} />
        }
        answers={answers}
        onChangeAnswers={setAnswers}
      />
    </Screen>
  );
}
