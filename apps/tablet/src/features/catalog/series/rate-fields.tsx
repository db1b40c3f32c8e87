import { ROOF_TYPES, type RoofType } from '@pergola/engine';
import { getCurrencySymbol, roofTypeTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormField, Panel, Row, Stack, Text, Toggle, useTexts } from '../../../ui';
import { useSession } from '../../session';
import type { SeriesForm } from './series-form';
import { seriesTexts } from './texts';

const RATE_FIELDS = ['ratePerM2', 'minimum'] as const;

function RoofRateFields({ form, roofType }: { form: SeriesForm; roofType: RoofType }): ReactNode {
  const t = useTexts(seriesTexts);
  const roofName = useTexts(roofTypeTerms)(roofType);
  const { currency } = useSession().company;
  const hasRate = useWatch({ control: form.control, name: `rates.${roofType}` }) !== null;

  function setHasRate(isEnabled: boolean): void {
    const rate = { ratePerM2: '', minimum: '0', ...form.formState.defaultValues?.rates?.[roofType] };
    form.setValue(`rates.${roofType}`, isEnabled ? rate : null, { shouldDirty: true });
  }

  return (
    <Stack gap="xs">
      <Toggle
        label={roofName}
        description={t(hasRate ? 'soldByArea' : 'soldByMaterials')}
        value={hasRate}
        onChange={setHasRate}
      />
      {hasRate && (
        <Row align="flex-start">
          {RATE_FIELDS.map((field) => (
            <FormField
              key={field}
              control={form.control}
              name={`rates.${roofType}.${field}`}
              kind="decimal"
              label={t(field)}
              aria-label={`${roofName}: ${t(field)}`}
              unit={getCurrencySymbol(currency)}
              grow
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function RateFields({ form }: { form: SeriesForm }): ReactNode {
  const t = useTexts(seriesTexts);
  return (
    <Panel title={t('rates')}>
      <Text variant="caption" color="textMuted">
        {t('ratesHint')}
      </Text>
      {ROOF_TYPES.map((roofType) => (
        <RoofRateFields key={roofType} form={form} roofType={roofType} />
      ))}
    </Panel>
  );
}
