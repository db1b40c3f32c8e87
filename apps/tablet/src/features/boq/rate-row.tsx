import { s } from '@pergola/api';
import { overrideRate, resetRate } from '@pergola/domain/adjustments';
import type { DecimalString, PricingAdjustments } from '@pergola/engine';
import { getCurrencySymbol } from '@pergola/locale';
import { useState, type ReactNode } from 'react';

import { Badge, FormField, ListRow, Text, useSchemaForm, useTexts } from '../../ui';
import { useFormatters, usePermission, useSession } from '../session';
import { EditDialog } from './edit-dialog';
import { getPriceDecimalPlaces, PRICE_FIELD } from './line-fields';
import { boqTexts } from './texts';

const SCHEMA = s.object({ ratePerM2: PRICE_FIELD });

interface RateDialogProps {
  listRate: DecimalString | undefined;
  overriddenRate: DecimalString | undefined;
  onSave: (ratePerM2: DecimalString) => void;
  onReset: () => void;
  onClose: () => void;
}

function RateDialog({ listRate, overriddenRate, onSave, onReset, onClose }: RateDialogProps): ReactNode {
  const t = useTexts(boqTexts);
  const { currency } = useSession().company;
  const { formatUnitPrice } = useFormatters();
  const currentRate = overriddenRate ?? listRate ?? '';
  const form = useSchemaForm(SCHEMA, { ratePerM2: currentRate });
  const saveRate = form.handleSubmit(({ ratePerM2 }) => onSave(ratePerM2));
  return (
    <EditDialog
      title={t('rate')}
      isDirty={form.formState.isDirty}
      onSubmit={saveRate}
      onReset={overriddenRate !== undefined && onReset}
      onClose={onClose}
    >
      <Text>{t('rateNote')}</Text>
      <FormField
        autoFocus
        control={form.control}
        name="ratePerM2"
        kind="decimal"
        decimalPlaces={getPriceDecimalPlaces(currentRate)}
        label={t('rate')}
        unit={getCurrencySymbol(currency)}
        hint={t('listRate', { value: listRate === undefined ? t('noRate') : formatUnitPrice(listRate) })}
        onSubmitEditing={() => saveRate()}
      />
    </EditDialog>
  );
}

interface RateRowProps {
  designId: string;
  pergolaName: string | undefined;
  /** Undefined where the series sells this roof for the sum of its materials. */
  listRate: DecimalString | undefined;
  adjustments: PricingAdjustments;
  onSave: (adjustments: PricingAdjustments) => void;
}

/** One pergola's rate per m², which `boq.edit` can override. */
export function RateRow({ designId, pergolaName, listRate, adjustments, onSave }: RateRowProps): ReactNode {
  const t = useTexts(boqTexts);
  const { formatUnitPrice } = useFormatters();
  const canEdit = usePermission('boq.edit');
  const [isEditing, setIsEditing] = useState(false);
  const overriddenRate = adjustments.rateOverrides.find(
    (override) => override.designId === designId,
  )?.ratePerM2;
  const rate = overriddenRate ?? listRate;

  function saveAndClose(editedAdjustments: PricingAdjustments): void {
    onSave(editedAdjustments);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        title={t('rate')}
        subtitle={pergolaName}
        onPress={canEdit ? () => setIsEditing(true) : undefined}
        trailing={
          <>
            {overriddenRate !== undefined && <Badge tone="accent" label={t('overridden')} />}
            <Text variant="strong">{rate === undefined ? t('noRate') : formatUnitPrice(rate)}</Text>
          </>
        }
      />
      {isEditing && (
        <RateDialog
          listRate={listRate}
          overriddenRate={overriddenRate}
          onSave={(ratePerM2) =>
            saveAndClose(overrideRate(adjustments, { designId, ratePerM2, replaced: listRate ?? null }))
          }
          onReset={() => saveAndClose(resetRate(adjustments, designId))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
