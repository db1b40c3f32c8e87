import { quoteRoutes } from '@pergola/api/routes/quotes';
import {
  getOutstandingAmount,
  getStageAmounts,
  type LedgerEntry,
  type LedgerEntryKind,
  type QuoteDetails,
} from '@pergola/domain/quotes';
import { commonTexts, formatDate, formatPct, getCurrencySymbol, parseCalendarDate } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../../services';
import { Button, Dialog, ErrorNotice, Field, FormField, Row, useSchemaForm, useTexts } from '../../../ui';
import { useSession } from '../../session';
import { useQuoteMutation } from '../use-quote-mutation';
import { ledgerTexts } from './ledger-texts';

interface LedgerEntryDialogProps {
  quote: QuoteDetails;
  kind: LedgerEntryKind;
  onClose: () => void;
}

export function LedgerEntryDialog({ quote, kind, onClose }: LedgerEntryDialogProps): ReactNode {
  const t = useTexts(ledgerTexts);
  const tCommon = useTexts(commonTexts);
  const { currency, timeZone } = useSession().company;
  const [entryId] = useState(useServices().createId);
  const { control, handleSubmit, setValue, formState } = useSchemaForm(quoteRoutes.addLedgerEntry.body, {
    id: entryId,
    kind,
    date: parseCalendarDate(formatDate(new Date().toISOString(), 'he', timeZone)) ?? '',
    amount: getOutstandingAmount(quote.balance, kind) ?? '',
    reference: '',
    allocationNumber: null,
  });
  const save = useQuoteMutation<LedgerEntry>(
    (api, body) =>
      api.call(quoteRoutes.addLedgerEntry, { params: { id: quote.id }, body, idempotencyKey: entryId }),
    onClose,
  );
  const stages =
    kind === 'refund' ? [] : getStageAmounts(quote.copy?.content.terms.paymentStages ?? [], quote.total);
  const isInvoice = kind === 'invoice';

  return (
    <Dialog
      title={t(`${kind}Action`)}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
      actions={
        <Button
          label={tCommon('save')}
          variant="primary"
          isBusy={save.isPending}
          onPress={handleSubmit((entry) => save.mutate(entry))}
        />
      }
    >
      <FormField
        control={control}
        name="reference"
        label={t(isInvoice ? 'invoiceNumber' : 'note')}
        hint={isInvoice ? t('invoiceNumberHint') : undefined}
      />
      <Row align="flex-start">
        <FormField control={control} name="date" kind="date" label={t('date')} grow />
        <FormField
          control={control}
          name="amount"
          kind="decimal"
          label={t('amount')}
          unit={getCurrencySymbol(currency)}
          grow
        />
      </Row>
      {stages.length > 1 && (
        <Field label={t('stageAmount')}>
          <Row gap="sm" wrap>
            {stages.map((stage, index) => (
              <Button
                key={index}
                label={formatPct(stage.pct)}
                onPress={() => setValue('amount', stage.amount, { shouldValidate: true })}
              />
            ))}
          </Row>
        </Field>
      )}
      {isInvoice && (
        <FormField
          control={control}
          name="allocationNumber"
          label={t('allocationNumber')}
          inputMode="numeric"
          isLtr
          isNullable
        />
      )}
      <ErrorNotice error={save.error} />
    </Dialog>
  );
}
