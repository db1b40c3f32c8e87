import { quoteRoutes } from '@pergola/api/routes/quotes';
import { QUOTE_LAYOUTS, quoteFieldTexts, type QuoteDefaults } from '@pergola/domain/quotes';
import { commonTexts, LANGUAGES } from '@pergola/locale';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { Screen } from '../../../navigation';
import {
  Button,
  ChoiceGroup,
  ErrorNotice,
  FormField,
  Notice,
  Panel,
  Row,
  Stack,
  Text,
  useLanguage,
  useSchemaForm,
  useTexts,
} from '../../../ui';
import { useIsOnline } from '../../sync';
import { PendingScreen } from '../pending-screen';
import { useQuoteDefaults } from '../quote-queries';
import { useQuoteMutation } from '../use-quote-mutation';
import { TermsFields } from './terms-fields';
import { termsTexts } from './terms-texts';

function DefaultsForm({ defaults, isStarter }: { defaults: QuoteDefaults; isStarter: boolean }): ReactNode {
  const t = useTexts(termsTexts);
  const tField = useTexts(quoteFieldTexts);
  const tCommon = useTexts(commonTexts);
  const isOnline = useIsOnline();
  const [textLanguage, setTextLanguage] = useState(useLanguage());
  const form = useSchemaForm(quoteRoutes.saveQuoteDefaults.body, defaults);
  const { isDirty } = form.formState;
  const save = useQuoteMutation<QuoteDefaults>(
    (api, body) => api.call(quoteRoutes.saveQuoteDefaults, { body }),
    (savedDefaults) => form.reset(savedDefaults),
  );

  const footer = (
    <Stack>
      <ErrorNotice error={save.error} />
      <Row justify="flex-end">
        {!isOnline && <Text color="textMuted">{tCommon('needsConnection')}</Text>}
        {save.isSuccess && !isDirty && (
          <Text role="status" color="success">
            {tCommon('saved')}
          </Text>
        )}
        <Button
          label={tCommon('save')}
          variant="primary"
          disabled={!isOnline}
          isBusy={save.isPending}
          onPress={form.handleSubmit((values) => save.mutate(values))}
        />
      </Row>
    </Stack>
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
        <Controller
          control={form.control}
          name="layout"
          render={({ field: { value, onChange } }) => (
            <ChoiceGroup
              label={tField('layout')}
              options={QUOTE_LAYOUTS.map((layout) => ({ value: layout, label: tField(layout) }))}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Panel>
      <Panel title={t('terms')}>
        <ChoiceGroup
          label={t('textLanguage')}
          options={LANGUAGES.map((language) => ({ value: language, label: tField(language) }))}
          value={textLanguage}
          onChange={setTextLanguage}
        />
        <FormProvider {...form}>
          <TermsFields textLanguage={textLanguage} />
        </FormProvider>
      </Panel>
    </Screen>
  );
}

export function QuoteDefaultsScreen(): ReactNode {
  const t = useTexts(termsTexts);
  const query = useQuoteDefaults();
  // The form takes its values once, so it waits for a refetch of cached ones.
  if (query.data === undefined || (query.isFetching && !query.isFetchedAfterMount)) {
    return <PendingScreen title={t('defaultsTitle')} query={query} />;
  }
  return <DefaultsForm {...query.data} />;
}
