import { workshopRoutes } from '@pergola/api/routes/workshop';
import type { Batch } from '@pergola/domain/workshop';
import { formatDecimal } from '@pergola/locale';
import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';

import { Badge, Notice, Row, Stack, Text, useTexts } from '../../../ui';
import { Figure, FigureRow } from '../../cut-list/figure';
import { useApi, useFormatters, usePermission } from '../../session';
import { WORKSHOP_KEY } from '../workshop-queries';
import { batchTexts } from './texts';

/** The amount reveals costs, so it is never written to the device and leaves memory with this component. */
function SavedCost({ batchId, revision }: { batchId: string; revision: number }): ReactNode {
  const t = useTexts(batchTexts);
  const api = useApi();
  const { formatMoney } = useFormatters();
  const { data } = useQuery({
    queryKey: [WORKSHOP_KEY, 'saved-cost', batchId, revision],
    queryFn: () => api.call(workshopRoutes.getBatchSavedCost, { params: { id: batchId } }),
    gcTime: 0,
    meta: { persist: false },
  });
  if (data === undefined) return null;
  return (
    <Figure
      label={t(data.uncostedItemCount > 0 ? 'partialCostSaved' : 'costSaved')}
      value={formatMoney(data.amount)}
    />
  );
}

export function BatchFigures({ batch: { id, revision, status, bars, result } }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  const canViewCosts = usePermission('boq.pricelist');
  const newBarCount = bars.filter((bar) => bar.source === 'new').length;
  return (
    <Stack padding="lg">
      <FigureRow>
        <Figure label={t('newBars')} value={newBarCount} />
        <Figure label={t('fromRack')} value={bars.length - newBarCount} />
        {result && (
          <Figure
            label={t('barsSaved')}
            value={formatDecimal(result.separateBarCount - result.wholeBarCount)}
          />
        )}
        {result && <Figure label={t('kgSaved')} value={formatDecimal(result.savedKg)} />}
        {result && canViewCosts && <SavedCost batchId={id} revision={revision} />}
      </FigureRow>
      {status === 'ready' && revision > 1 && <Notice tone="warning" message={t('replanned')} />}
      {result && (
        <Row gap="sm" wrap>
          {result.provenMinimum && (
            <Badge tone="success" icon={BadgeCheck} label={t(`proven-${result.provenMinimum}`)} />
          )}
          <Text variant="label" color="textMuted">
            {t('comparison', { barCount: result.separateBarCount })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
