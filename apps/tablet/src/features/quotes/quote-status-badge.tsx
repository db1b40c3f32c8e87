import { getDisplayStatus, quoteStatusTexts, type DisplayStatus, type Quote } from '@pergola/domain/quotes';
import type { ReactNode } from 'react';

import { Badge, useTexts, type Tone } from '../../ui';

const TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  opened: 'info',
  expired: 'warning',
  accepted: 'success',
  invoiced: 'success',
  rejected: 'danger',
  declined: 'danger',
  cancelled: 'danger',
  replaced: 'neutral',
};

export function QuoteStatusBadge({ quote }: { quote: Quote }): ReactNode {
  const t = useTexts(quoteStatusTexts);
  const status = getDisplayStatus(quote, new Date());
  return <Badge label={t(status)} tone={TONES[status]} />;
}
