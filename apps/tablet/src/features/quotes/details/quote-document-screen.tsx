import { getQuoteTitle } from '@pergola/domain/quotes';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { Screen, type ScreenProps } from '../../../navigation';
import { EmptyState, useLanguage, useTexts } from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { QuotePreview } from '../quote-preview';
import { useQuote } from '../quote-queries';
import { detailsTexts } from './details-texts';

export function QuoteDocumentScreen({ quoteId }: ScreenProps<'QuoteDocument'>): ReactNode {
  const t = useTexts(detailsTexts);
  const language = useLanguage();
  const query = useQuote(quoteId);
  const quote = query.data;
  if (quote === undefined) return <PendingScreen title={t('title')} query={query} />;
  return (
    <Screen title={getQuoteTitle(quote, language)} subtitle={quote.customerName} layout="fill">
      {quote.copy ? (
        <QuotePreview projectId={quote.projectId} content={quote.copy.content} numberedQuoteId={quoteId} />
      ) : (
        <EmptyState icon={FileText} title={t('followsProject')} />
      )}
    </Screen>
  );
}
