import { listTotalSteps } from '@pergola/documents/quote';
import { quoteFieldTexts, type QuoteContent } from '@pergola/domain/quotes';
import { formatMoney } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Divider, Stack, useLanguage, useTexts, ValueRow } from '../../ui';

/** The PDF's totals, in the interface's language. */
export function TotalsRows({ content }: { content: QuoteContent }): ReactNode {
  const t = useTexts(quoteFieldTexts);
  const language = useLanguage();
  const { currency } = content.company;
  return (
    <Stack gap="sm">
      {listTotalSteps({ ...content, language }).map(({ label, amount }) => (
        <ValueRow key={label} label={label} value={formatMoney(amount, currency)} />
      ))}
      <Divider />
      <ValueRow
        label={t('total')}
        value={formatMoney(content.totals.total, currency)}
        isTotal
        testID="quote-total"
      />
    </Stack>
  );
}
