import type { QuoteContent } from '@pergola/domain/quotes';
import Big from 'big.js';
import type { ReactNode } from 'react';

import { Panel, Text, useTexts, ValueRow } from '../../../ui';
import { useFormatters } from '../../session';
import { ChangeList } from '../change-list';
import { quoteEditorTexts } from './editor-texts';

/** Renders nothing unless `content` is a change order. */
export function OrderChangesPanel({
  content: { replacedOrder, totals },
}: {
  content: QuoteContent;
}): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const { formatMoney } = useFormatters();
  if (replacedOrder === null) return null;
  const difference = new Big(totals.total).minus(replacedOrder.total).toFixed(2);
  return (
    <Panel title={t('orderChanges', { number: replacedOrder.number })}>
      <ChangeList changes={replacedOrder.changes} />
      <ValueRow label={t('difference')} value={formatMoney(difference)} isTotal testID="order-difference" />
      <Text variant="caption" color="textMuted">
        {t('agreedPrices')}
      </Text>
    </Panel>
  );
}
