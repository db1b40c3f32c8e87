import { s, type Infer } from '@pergola/api';
import { seriesFields } from '@pergola/api/routes/series-fields';
import { completeCutAllowances } from '@pergola/domain/catalog';
import type { PricedSeries } from '@pergola/engine';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useRecordForm } from '../../requests/use-record-form';

export const seriesFormSchema = s.object(seriesFields);
export type SeriesValues = Infer<typeof seriesFormSchema>;
export type SeriesForm = UseFormReturn<SeriesValues>;

function createSeriesValues(series: PricedSeries): SeriesValues {
  const { id, ...values } = completeCutAllowances(series);
  return values;
}

export function useSeriesForm(series: PricedSeries): SeriesForm {
  const storedValues = useMemo(() => createSeriesValues(series), [series]);
  return useRecordForm(seriesFormSchema, storedValues);
}
