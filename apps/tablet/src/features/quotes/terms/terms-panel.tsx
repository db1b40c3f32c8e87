import { quoteTermsSchema } from '@pergola/api/routes/quote-schemas';
import { findTermOverrides, type QuoteTerms } from '@pergola/domain/quotes';
import { commonTexts, isolateLtr } from '@pergola/locale';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Badge, Button, Dialog, ListRow, Panel, Text, useSchemaForm, useTexts } from '../../../ui';
import { TermsFields } from './terms-fields';
import { termsTexts } from './terms-texts';

interface TermsPanelProps {
  defaultTerms: QuoteTerms;
  overrides: Partial<QuoteTerms>;
  onChange: (overrides: Partial<QuoteTerms>) => void;
}

function TermsDialog({
  defaultTerms,
  overrides,
  onChange,
  onClose,
}: TermsPanelProps & { onClose: () => void }): ReactNode {
  const t = useTexts(termsTexts);
  const tCommon = useTexts(commonTexts);
  const form = useSchemaForm(quoteTermsSchema, { ...defaultTerms, ...overrides });

  function applyTerms(terms: QuoteTerms): void {
    onChange(findTermOverrides(terms, defaultTerms));
    onClose();
  }

  const actions = (
    <>
      <Button
        label={t('useDefaults')}
        variant="plain"
        onPress={() => form.reset(defaultTerms, { keepDefaultValues: true })}
      />
      <Button label={tCommon('save')} variant="primary" onPress={form.handleSubmit(applyTerms)} />
    </>
  );
  return (
    <Dialog title={t('terms')} onClose={onClose} actions={actions} hasUnsavedChanges={form.formState.isDirty}>
      <Text color="textMuted">{t('forThisQuote')}</Text>
      <FormProvider {...form}>
        <TermsFields />
      </FormProvider>
    </Dialog>
  );
}

export function TermsPanel(props: TermsPanelProps): ReactNode {
  const t = useTexts(termsTexts);
  const [isOpen, setIsOpen] = useState(false);
  const { paymentStages, deliveryWorkingDays } = { ...props.defaultTerms, ...props.overrides };
  const percentages = isolateLtr(paymentStages.map((stage) => stage.pct).join('/'));
  return (
    <>
      <Panel isList>
        <ListRow
          title={t('terms')}
          subtitle={`${percentages} · ${t('workingDays', { days: deliveryWorkingDays })}`}
          trailing={
            Object.keys(props.overrides).length > 0 && <Badge label={t('overridden')} tone="accent" />
          }
          onPress={() => setIsOpen(true)}
        />
      </Panel>
      {isOpen && <TermsDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
