import { s, type Infer } from '@pergola/api';
import { seriesFields } from '@pergola/api/routes/series-fields';
import { PROFILE_ROLES, type PricedSeries } from '@pergola/engine';
import type { UseFormReturn } from 'react-hook-form';

export const seriesFormSchema = s.object(seriesFields);
export type SeriesValues = Infer<typeof seriesFormSchema>;
export type SeriesForm = UseFormReturn<SeriesValues>;

export function createSeriesValues({ id, ...values }: PricedSeries): SeriesValues {
  const allowances = PROFILE_ROLES.map((role) => [role, values.cutAllowancesMm[role] ?? 0]);
  return { ...values, cutAllowancesMm: Object.fromEntries(allowances) };
}
