import type { BatchStatus } from '@pergola/domain/workshop';
import type { ReactNode } from 'react';

import { Badge, useTexts, type Tone } from '../../../ui';
import { batchTexts } from './texts';

const TONES: Record<BatchStatus, Tone> = {
  planning: 'warning',
  failed: 'danger',
  ready: 'info',
  finished: 'success',
  cancelled: 'neutral',
};

export function BatchStatusBadge({ status }: { status: BatchStatus }): ReactNode {
  const t = useTexts(batchTexts);
  return <Badge tone={TONES[status]} label={t(status)} />;
}
