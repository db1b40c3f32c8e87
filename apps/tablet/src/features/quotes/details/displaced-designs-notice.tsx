import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { QuoteDetails } from '@pergola/domain/quotes';
import type { ReactNode } from 'react';

import { ErrorNotice, Notice, useTexts } from '../../../ui';
import { OfflineText } from '../../requests/offline-reason';
import { RequestButton } from '../../requests/request-button';
import { usePermission } from '../../session';
import { useQuoteMutation } from '../use-quote-mutation';
import { detailsTexts } from './details-texts';

export function DisplacedDesignsNotice({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(detailsTexts);
  const canEditQuote = usePermission('quotes.edit');
  const canEditDesign = usePermission('design.edit');
  const restore = useQuoteMutation((api) =>
    api.call(quoteRoutes.restoreQuoteDesigns, { params: { id: quote.id }, body: { source: 'displaced' } }),
  );
  if (!quote.hasDisplacedDesigns || !canEditQuote || !canEditDesign) return null;
  return (
    <>
      <Notice message={t('displacedDesigns')}>
        <OfflineText />
        <RequestButton label={t('restoreDisplaced')} isBusy={restore.isPending} onPress={restore.mutate} />
      </Notice>
      <ErrorNotice error={restore.error} />
    </>
  );
}
