import { formatPct, quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { formatMoney } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Divider, Stack, useTexts, ValueRow } from '../../ui';

export function TotalsRows({ content }: { content: QuoteContent }): ReactNode {
  const t = useTexts(quoteFieldTexts);
  const { totals, discountPct, vatPct } = content;
  const { currency } = content.company;
  return (
    <Stack gap="sm">
      <ValueRow label={t('subtotal')} value={formatMoney(totals.subtotal, currency)} />
      {totals.afterDiscount !== totals.subtotal && (
        <ValueRow
          label={`${t('discount')} ${formatPct(discountPct)}`}
          value={formatMoney(`-${totals.discount}`, currency)}
        />
      )}
      <ValueRow label={`${t('vat')} ${formatPct(vatPct)}`} value={formatMoney(totals.vat, currency)} />
      <Divider />
      <ValueRow label={t('total')} value={formatMoney(totals.total, currency)} isTotal testID="quote-total" />
    </Stack>
  );
}
