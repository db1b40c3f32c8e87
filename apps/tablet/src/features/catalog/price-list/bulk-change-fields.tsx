import {
  BULK_TARGETS,
  getAluminiumKg,
  type AluminiumPriceChange,
  type PercentageChange,
} from '@pergola/domain/catalog';
import { itemFieldTerms } from '@pergola/domain/catalog-import';
import { CATEGORIES, type PricedItem } from '@pergola/engine';
import { categoryTerms, commonTexts, getCurrencySymbol } from '@pergola/locale';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { createOptions, FormField, FormSelect, Notice, Row, useLanguage, useTexts } from '../../../ui';
import { useSession } from '../../session';
import { SIGNED_NUMBER_KEYBOARD } from '../signed-number-keyboard';
import { priceListTexts } from './texts';

export function PercentageFields({ control }: { control: Control<PercentageChange> }): ReactNode {
  const language = useLanguage();
  const t = priceListTexts[language];
  return (
    <>
      <Row align="flex-start">
        <FormSelect
          control={control}
          name="category"
          label={itemFieldTerms[language]('category')}
          options={[
            { value: null, label: commonTexts[language]('all') },
            ...createOptions(CATEGORIES, categoryTerms[language]),
          ]}
          grow
        />
        <FormSelect
          control={control}
          name="target"
          label={t('target')}
          options={createOptions(BULK_TARGETS, (target) => t(target === 'cost' ? 'costTarget' : target))}
          grow
        />
      </Row>
      <FormField
        {...SIGNED_NUMBER_KEYBOARD}
        control={control}
        name="changePct"
        kind="decimal"
        label={t('changePct')}
        hint={t('changePctHint')}
        unit="%"
      />
    </>
  );
}

interface AluminiumPriceFieldsProps {
  control: Control<AluminiumPriceChange>;
  items: PricedItem[];
}

export function AluminiumPriceFields({ control, items }: AluminiumPriceFieldsProps): ReactNode {
  const t = useTexts(priceListTexts);
  const { currency } = useSession().company;
  const unweighedCount = items.filter(
    (item) => item.category === 'profiles' && getAluminiumKg(item) === null,
  ).length;
  return (
    <>
      <Row align="flex-start">
        <FormField
          control={control}
          name="costPerKg"
          kind="decimal"
          label={t('costPerKg')}
          hint={t('aluminiumHint')}
          unit={getCurrencySymbol(currency)}
          grow
        />
        <FormField control={control} name="markupPct" kind="decimal" label={t('markupPct')} unit="%" grow />
      </Row>
      {unweighedCount > 0 && (
        <Notice tone="warning" message={t('unweighedProfiles', { count: unweighedCount })} />
      )}
    </>
  );
}
