import { getQuoteTitle, type Quote } from '@pergola/domain/quotes';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../navigation';
import { ListRow, Panel, useLanguage } from '../../ui';
import { useFormatters } from '../session';
import { QuoteStatusBadge } from './quote-status-badge';

/** Renders nothing for no quotes. */
export function QuoteListPanel({ title, quotes }: { title: string; quotes: Quote[] }): ReactNode {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatMoney, formatDate } = useFormatters();
  if (quotes.length === 0) return null;
  return (
    <Panel title={title} isList>
      {quotes.map((quote) => (
        <ListRow
          key={quote.id}
          title={getQuoteTitle(quote, language)}
          subtitle={`${formatMoney(quote.total)} · ${formatDate(quote.createdAt)}`}
          trailing={<QuoteStatusBadge quote={quote} />}
          onPress={() => navigation.push('Quote', { quoteId: quote.id })}
        />
      ))}
    </Panel>
  );
}
