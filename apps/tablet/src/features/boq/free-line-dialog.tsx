import { s } from '@pergola/api';
import { removeAddedLine, saveFreeLine } from '@pergola/domain/adjustments';
import { UNITS } from '@pergola/engine';
import { getCurrencySymbol, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';

import { createOptions, FormChoiceGroup, FormField, Row, useSchemaForm, useTexts } from '../../ui';
import { usePermission, useSession } from '../session';
import { EditDialog, type AdjustmentDialogProps } from './edit-dialog';
import { DESCRIPTION_FIELD, getPriceDecimalPlaces, PRICE_FIELD, QTY_FIELD } from './line-fields';
import { boqTexts } from './texts';

const SCHEMA = s.object({
  id: s.uuid(),
  name: DESCRIPTION_FIELD,
  unit: s.oneOf(UNITS),
  qty: QTY_FIELD,
  unitPrice: PRICE_FIELD,
});

/** Edits the free line `lineId`, or adds it if there is none. */
export function FreeLineDialog({
  lineId,
  adjustments,
  onSave,
  onClose,
}: AdjustmentDialogProps & { lineId: string }): ReactNode {
  const t = useTexts(boqTexts);
  const tUnit = useTexts(unitTerms);
  const { currency } = useSession().company;
  const storedLine = adjustments.freeLines.find(({ id }) => id === lineId);
  const canSave = usePermission(storedLine ? 'boq.edit' : 'boq.create');
  const canRemove = usePermission('boq.delete') && storedLine !== undefined;
  const form = useSchemaForm(
    SCHEMA,
    storedLine ?? { id: lineId, name: '', unit: 'pc', qty: '1', unitPrice: '' },
  );
  const fieldProps = { control: form.control, readOnly: !canSave };

  const saveLine = form.handleSubmit((line) => onSave(saveFreeLine(adjustments, line)));

  return (
    <EditDialog
      title={t('freeLine')}
      isDirty={form.formState.isDirty}
      onRemove={canRemove && (() => onSave(removeAddedLine(adjustments, lineId)))}
      onSubmit={canSave && saveLine}
      onClose={onClose}
    >
      <FormField {...fieldProps} name="name" label={t('description')} autoFocus={storedLine === undefined} />
      <Row align="flex-start">
        <FormField {...fieldProps} grow name="qty" kind="decimal" decimalPlaces={3} label={t('qty')} />
        <FormField
          {...fieldProps}
          grow
          name="unitPrice"
          kind="decimal"
          decimalPlaces={getPriceDecimalPlaces(storedLine?.unitPrice ?? '')}
          label={t('unitPrice')}
          unit={getCurrencySymbol(currency)}
        />
      </Row>
      <FormChoiceGroup
        control={form.control}
        name="unit"
        label={t('unit')}
        options={createOptions(UNITS, tUnit)}
        disabled={!canSave}
      />
    </EditDialog>
  );
}
