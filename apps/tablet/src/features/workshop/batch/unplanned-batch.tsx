import type { Batch } from '@pergola/domain/workshop';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { EmptyState, Text, useTexts } from '../../../ui';
import { ProgressBar } from '../progress-bar';
import { batchTexts } from './texts';

/** The state of a batch that has no list to cut from. */
export function UnplannedBatch({ batch: { status, progressPct } }: { batch: Batch }): ReactNode {
  const t = useTexts(batchTexts);
  if (status === 'failed')
    return <EmptyState icon={CircleAlert} title={t(status)} message={t('failedHint')} />;
  if (status === 'cancelled') return <EmptyState icon={Ban} title={t(status)} message={t('cancelledHint')} />;
  return (
    <EmptyState icon={Layers} title={t('planningTitle')} message={t('planningHint')}>
      <ProgressBar label={t('planning')} value={progressPct} max={100} />
      <Text variant="display">{`${progressPct}%`}</Text>
    </EmptyState>
  );
}
