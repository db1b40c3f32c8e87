import { priceSchema } from '@pergola/api/routes/catalog-schemas';
import { calculateMarginPct, getWeightUnit } from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { CATEGORIES, UNITS, type Unit } from '@pergola/engine';
import { categoryTerms, getCurrencySymbol, isolateLtr, unitTerms } from '@pergola/locale';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { createOptions, Divider, FormField, FormSelect, Toggle, useLanguage } from '../../../ui';
import { useSession } from '../../session';
import { FieldGrid } from '../field-grid';
import type { ItemForm } from './item-form-schema';
import { SectionFields } from './section-fields';
import { StockLengthFields } from './stock-length-fields';
import { priceListTexts } from './texts';

function isAmount(value: string | null): value is string {
  return priceSchema.validate(value).error === undefined;
}

export function ItemFields({ form }: { form: ItemForm }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  const getLabel = itemFieldTerms[language];
  const { currency } = useSession().company;
  const { control } = form;
  const [unit, section, unitPrice, unitCost, isRetired] = useWatch({
    control,
    name: ['unit', 'section', 'unitPrice', 'unitCost', 'isRetired'],
  });
  // A new item has no unit until the user chooses one.
  const describePerUnit = (perUnit: Unit | undefined): string => (perUnit ? t(`per-${perUnit}`) : '');
  const amountUnit = `${getCurrencySymbol(currency)} ${describePerUnit(unit)}`;
  const marginPct =
    isAmount(unitPrice) && isAmount(unitCost) ? calculateMarginPct(unitPrice, unitCost) : null;
  return (
    <>
      <FieldGrid>
        <FormField
          control={control}
          name="code"
          label={getLabel('code')}
          isLtr
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField control={control} name="nameHe" label={getLabel('nameHe')} />
        <FormField control={control} name="nameEn" label={getLabel('nameEn')} isLtr />
      </FieldGrid>
      <FieldGrid>
        <FormSelect
          control={control}
          name="category"
          label={getLabel('category')}
          options={createOptions(CATEGORIES, categoryTerms[language])}
        />
        <FormSelect
          control={control}
          name="unit"
          label={getLabel('unit')}
          options={createOptions(UNITS, unitTerms[language])}
        />
        <FormField
          control={control}
          name="unitWeightKg"
          kind="decimal"
          decimalPlaces={3}
          isNullable
          label={t('unitWeight')}
          unit={describePerUnit(getWeightUnit({ unit, section }))}
        />
      </FieldGrid>
      <FieldGrid>
        <FormField
          control={control}
          name="unitCost"
          kind="decimal"
          isNullable
          label={getLabel('unitCost')}
          unit={amountUnit}
        />
        <FormField
          control={control}
          name="unitPrice"
          kind="decimal"
          label={getLabel('unitPrice')}
          unit={amountUnit}
          hint={marginPct === null ? undefined : t('margin', { percentage: isolateLtr(`${marginPct}%`) })}
        />
      </FieldGrid>
      <Divider />
      <SectionFields form={form} />
      <StockLengthFields form={form} />
      <Divider />
      <Toggle
        label={t('retired')}
        description={t('retiredHint')}
        value={isRetired}
        onChange={(value) => form.setValue('isRetired', value, { shouldDirty: true })}
      />
    </>
  );
}
