import { s } from '@pergola/api';
import { editLine, removeAddedLine } from '@pergola/domain/adjustments';
import { explainQuantity } from '@pergola/domain/descriptions';
import { resetOverride, type BoqLine } from '@pergola/engine';
import { formatDecimal, getCurrencySymbol, getLocalizedName, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { FormField, Notice, Row, Text, useLanguage, useSchemaForm, useTexts } from '../../ui';
import { useFormatters, usePermission, useSession } from '../session';
import { EditDialog, type AdjustmentDialogProps } from './edit-dialog';
import { getPriceDecimalPlaces, PRICE_FIELD, QTY_FIELD } from './line-fields';
import { boqTexts } from './texts';

const SCHEMA = s.object({ qty: QTY_FIELD, unitPrice: PRICE_FIELD });

/** Edits a calculated line or a service. */
export function OverrideDialog({
  line,
  adjustments,
  onSave,
  onClose,
}: AdjustmentDialogProps & { line: BoqLine }): ReactNode {
  const t = useTexts(boqTexts);
  const tUnit = useTexts(unitTerms);
  const language = useLanguage();
  const { currency } = useSession().company;
  const { formatUnitPrice } = useFormatters();
  const canEdit = usePermission('boq.edit');
  const canRemove = usePermission('boq.delete');
  const form = useSchemaForm(SCHEMA, { qty: line.qty, unitPrice: line.unitPrice });
  const calculatedUnitPrice = line.override?.calculatedUnitPrice ?? line.unitPrice;
  const isService = line.scope === 'service';
  const fieldProps = { control: form.control, kind: 'decimal', readOnly: !canEdit, grow: true } as const;

  const saveLine = form.handleSubmit((values) => onSave(editLine(adjustments, line, values)));

  return (
    <EditDialog
      title={getLocalizedName(line, language)}
      isDirty={form.formState.isDirty}
      onRemove={isService && canRemove && (() => onSave(removeAddedLine(adjustments, line.key)))}
      onReset={canEdit && line.override !== null && (() => onSave(resetOverride(adjustments, line.key)))}
      onSubmit={canEdit && saveLine}
      onClose={onClose}
    >
      <Text>{explainQuantity(line, language)}</Text>
      {line.override?.isStale && <Notice tone="warning" message={t('staleOverrideMessage')} />}
      <Row align="flex-start">
        <FormField
          {...fieldProps}
          name="qty"
          decimalPlaces={3}
          label={t('qty')}
          unit={tUnit(line.unit)}
          hint={
            isService
              ? undefined
              : t('calculated', { value: formatDecimal(line.override?.calculatedQty ?? line.qty) })
          }
        />
        <FormField
          {...fieldProps}
          name="unitPrice"
          decimalPlaces={getPriceDecimalPlaces(line.unitPrice)}
          label={t('unitPrice')}
          unit={getCurrencySymbol(currency)}
          hint={t('calculated', { value: formatUnitPrice(calculatedUnitPrice) })}
        />
      </Row>
      {line.explanation.kind === 'bars' && (
        <Text variant="caption" color="textMuted">
          {t('overrideNote')}
        </Text>
      )}
    </EditDialog>
  );
}
