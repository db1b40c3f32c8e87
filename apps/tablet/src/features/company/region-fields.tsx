import { companyRoutes } from '@pergola/api/routes/company';
import { getCurrencySymbol, isolateLtr } from '@pergola/locale';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ChoiceGroup, FormSelect, Notice, useTexts } from '../../ui';
import { useSession } from '../session';
import { companyTexts } from './company-texts';
import type { ProfileValues } from './profile-form';

const CURRENCY_OPTIONS = ['ILS', 'USD', 'EUR', 'GBP'].map((currency) => ({
  value: currency,
  label: isolateLtr(`${getCurrencySymbol(currency)} ${currency}`),
}));

export function RegionFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const t = useTexts(companyTexts);
  const { api, company } = useSession();
  const currency = useController({ control, name: 'currency' });
  const timeZones = useQuery({
    queryKey: ['company', 'time-zones'],
    queryFn: () => api.call(companyRoutes.listTimeZones),
    staleTime: Infinity,
  });
  const timeZoneOptions = (timeZones.data?.items ?? [company.timeZone]).map((name) => ({
    value: name,
    label: name.replaceAll('_', ' '),
    description: name === 'Asia/Jerusalem' ? t('israel') : undefined,
  }));

  return (
    <>
      <ChoiceGroup
        label={t('currency')}
        options={CURRENCY_OPTIONS}
        value={currency.field.value}
        onChange={currency.field.onChange}
      />
      {currency.fieldState.isDirty && <Notice tone="warning" message={t('currencyWarning')} />}
      <FormSelect
        control={control}
        name="timeZone"
        label={t('timeZone')}
        hint={t('timeZoneHint')}
        options={timeZoneOptions}
      />
    </>
  );
}
