import { getOutstandingAmount, getQuoteTitle, isQuoteOpen, type Quote } from '@pergola/domain/quotes';
import { formatCalendarDate, isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { ListRow, Stack, Text, useLanguage, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { QuoteStatusBadge } from '../quote-status-badge';
import { listTexts } from './list-texts';

export function QuoteRow({ quote }: { quote: Quote }): ReactNode {
  const t = useTexts(listTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters();

  function describeProgress(): string {
    const owed = getOutstandingAmount(quote.balance, 'payment');
    if (owed !== null) return t('owedAmount', { amount: formatMoney(owed) });
    if (!isQuoteOpen(quote) || quote.validUntil === null) return formatDate(quote.createdAt);
    return t('validUntil', { date: formatCalendarDate(quote.validUntil, language) });
  }

  const names = new Set([quote.customerName, quote.projectName].filter((name) => name !== ''));
  return (
    <ListRow
      title={[...names].map(isolateText).join(' · ')}
      subtitle={`${getQuoteTitle(quote, language)} · ${describeProgress()}`}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="strong">{formatMoney(quote.total)}</Text>
          <QuoteStatusBadge quote={quote} />
        </Stack>
      }
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}
