import { s, type Infer } from '@pergola/api';
import { seriesFields } from '@pergola/api/routes/series-fields';
import { PROFILE_ROLES, type PricedSeries } from '@pergola/engine';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useSchemaForm } from '../../../ui';

export const seriesFormSchema = s.object(seriesFields);
export type SeriesValues = Infer<typeof seriesFormSchema>;
export type SeriesForm = UseFormReturn<SeriesValues>;

function createSeriesValues({ id, ...values }: PricedSeries): SeriesValues {
  const allowances = PROFILE_ROLES.map((role) => [role, values.cutAllowancesMm[role] ?? 0]);
  return { ...values, cutAllowancesMm: Object.fromEntries(allowances) };
}

export function useSeriesForm(series: PricedSeries): SeriesForm {
  const form = useSchemaForm(seriesFormSchema, createSeriesValues(series));

  // An untouched form follows the stored series, which may be newer than the cached one it opened with.
  useEffect(() => {
    if (!form.formState.isDirty) form.reset(createSeriesValues(series));
  }, [form, series]);

  return form;
}
