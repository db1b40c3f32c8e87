import {
  DECIMAL_SEPARATORS,
  PRICE_BASES,
  PRICE_KINDS,
  type ImportOptions,
  type ImportPreview,
  type PriceKind,
} from '@pergola/domain/catalog';
import { formatDecimal } from '@pergola/locale';
import type { ReactNode } from 'react';

import { ChoiceGroup, createOptions, Select, useLayout, useTexts } from '../../../ui';
import { useSession } from '../../session';
import { ColumnFields } from './column-fields';
import { importTexts } from './texts';

interface OptionFieldsProps {
  preview: ImportPreview;
  options: ImportOptions;
  disabled: boolean;
  onChange: (options: ImportOptions) => void;
}

export function OptionFields({ preview, options, disabled, onChange }: OptionFieldsProps): ReactNode {
  const t = useTexts(importTexts);
  const { isWide } = useLayout();
  const vatPct = formatDecimal(useSession().company.defaultVatPct);
  const fields = preview.columns.map(({ field }) => field);
  const hasBothPrices = fields.includes('unitPrice') && fields.includes('unitCost');
  const hasAmbiguousNumbers = preview.problems.some(({ code }) => code === 'ambiguous-number');
  const isVatUndecided = preview.problems.some(({ code }) => code === 'vat-included');
  return (
    <>
      {preview.sheetNames.length > 1 && (
        <Select
          label={t('sheet')}
          options={preview.sheetNames.map((label, value) => ({ value, label }))}
          value={preview.sheetIndex}
          disabled={disabled}
          onChange={(sheetIndex) => onChange({ sheetIndex })}
        />
      )}
      {!hasBothPrices && (
        <ChoiceGroup<PriceKind>
          label={t('priceKind')}
          options={createOptions(PRICE_KINDS, t)}
          value={fields.includes('unitCost') ? 'cost' : 'selling'}
          disabled={disabled}
          onChange={(priceKind) => onChange({ ...options, priceKind })}
        />
      )}
      <ChoiceGroup
        label={t('priceBasis')}
        hint={t('priceBasisHint')}
        options={createOptions(PRICE_BASES, t)}
        value={preview.priceBasis}
        disabled={disabled}
        onChange={(priceBasis) => onChange({ ...options, priceBasis })}
      />
      <ChoiceGroup<boolean | undefined>
        label={t('vat')}
        options={[
          { value: false, label: t('beforeVat') },
          { value: true, label: t('withVat', { vatPct }) },
        ]}
        value={isVatUndecided ? undefined : (options.includesVat ?? false)}
        disabled={disabled}
        onChange={(includesVat) => onChange({ ...options, includesVat })}
      />
      {(hasAmbiguousNumbers || options.decimalSeparator !== undefined) && (
        <ChoiceGroup<ImportOptions['decimalSeparator']>
          label={t('decimalSeparator')}
          options={createOptions(DECIMAL_SEPARATORS, t)}
          value={options.decimalSeparator}
          disabled={disabled}
          onChange={(decimalSeparator) => onChange({ ...options, decimalSeparator })}
        />
      )}
      <ColumnFields
        columns={preview.columns}
        isInitiallyExpanded={isWide || preview.items.length === 0}
        disabled={disabled}
        onChange={(columns) => onChange({ ...options, columns, priceKind: undefined })}
      />
    </>
  );
}
