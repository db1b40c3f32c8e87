import { quoteDefaultsSchema } from '@pergola/api/routes/quote-schemas';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { Edit } from '@pergola/domain/edits';
import { QUOTE_LAYOUTS, quoteFieldTexts, type QuoteDefaults } from '@pergola/domain/quotes';
import { LANGUAGES } from '@pergola/locale';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Screen } from '../../../navigation';
import {
  ChoiceGroup,
  createOptions,
  FormChoiceGroup,
  FormField,
  Notice,
  Panel,
  useLanguage,
  useTexts,
} from '../../../ui';
import { createEdit } from '../../requests/create-edit';
import { EditConflictDialog } from '../../requests/edit-conflict-dialog';
import { markFormSaved } from '../../requests/mark-form-saved';
import { PendingScreen } from '../../requests/pending-screen';
import { SaveBar } from '../../requests/save-bar';
import { useRecordForm } from '../../requests/use-record-form';
import { useQuoteDefaults } from '../quote-queries';
import { useQuoteMutation } from '../use-quote-mutation';
import { TermsFields } from './terms-fields';
import { termsTexts } from './terms-texts';

function DefaultsForm({ defaults, isStarter }: { defaults: QuoteDefaults; isStarter: boolean }): ReactNode {
  const t = useTexts(termsTexts);
  const tField = useTexts(quoteFieldTexts);
  const [textLanguage, setTextLanguage] = useState(useLanguage());
  const form = useRecordForm(quoteDefaultsSchema, defaults);
  const { isDirty, defaultValues = {} } = form.formState;
  const save = useQuoteMutation<Edit<QuoteDefaults>>((api, body) =>
    api.call(quoteRoutes.saveQuoteDefaults, { body }),
  );

  function saveValues(values: QuoteDefaults, { overwrite = false } = {}): void {
    save.mutate(createEdit(values, defaultValues, overwrite), {
      onSuccess: () => markFormSaved(form, values),
    });
  }

  const footer = (
    <SaveBar
      request={save}
      hasUnsavedChanges={isDirty}
      onSave={form.handleSubmit((values) => saveValues(values))}
    />
  );

  return (
    <Screen
      title={t('defaultsTitle')}
      subtitle={t('defaultsSubtitle')}
      footer={footer}
      hasUnsavedChanges={isDirty}
    >
      {isStarter && <Notice tone="warning" message={t('starter')} />}
      <Panel>
        <FormField control={form.control} name="validDays" kind="integer" label={tField('validDays')} />
        <FormChoiceGroup
          control={form.control}
          name="layout"
          label={tField('layout')}
          options={createOptions(QUOTE_LAYOUTS, tField)}
        />
      </Panel>
      <Panel title={t('terms')}>
        <ChoiceGroup
          label={t('textLanguage')}
          options={createOptions(LANGUAGES, tField)}
          value={textLanguage}
          onChange={setTextLanguage}
        />
        <FormProvider {...form}>
          <TermsFields textLanguage={textLanguage} />
        </FormProvider>
      </Panel>
      <EditConflictDialog
        request={save}
        onReload={form.reset}
        onOverwrite={form.handleSubmit((values) => saveValues(values, { overwrite: true }))}
      />
    </Screen>
  );
}

export function QuoteDefaultsScreen(): ReactNode {
  const t = useTexts(termsTexts);
  const query = useQuoteDefaults();
  if (query.data === undefined) return <PendingScreen title={t('defaultsTitle')} query={query} />;
  return <DefaultsForm {...query.data} />;
}
