import { ProblemError } from '@pergola/domain/problems';
import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../../navigation';
import { ErrorState, QueryView, useTexts } from '../../../ui';
import { usePriceList } from '../use-catalog';
import { SeriesEditor } from './series-editor';
import { seriesTexts } from './texts';

export function SeriesEditorScreen({ seriesId }: ScreenProps<'SeriesEditor'>): ReactNode {
  const t = useTexts(seriesTexts);
  const query = usePriceList();
  const { data: priceList, refetch } = query;
  const series = priceList?.series.find(({ id }) => id === seriesId);
  if (priceList && series) return <SeriesEditor key={seriesId} priceList={priceList} series={series} />;
  return (
    <Screen title={t('series')}>
      <QueryView query={query}>
        {() => <ErrorState error={new ProblemError('not-found')} onRetry={refetch} />}
      </QueryView>
    </Screen>
  );
}
