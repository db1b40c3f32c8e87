import { getQuoteTitle, type Quote } from '@pergola/domain/quotes';

import type { QueueOptions } from '../../sync/call-outbox';
import { QUOTES_KEY } from './query-keys';

export function getQueueOptions(
  quote: Pick<Quote, 'id' | 'projectId' | 'number' | 'replacesQuoteId'>,
): QueueOptions {
  return {
    subjectId: quote.id,
    projectId: quote.projectId,
    label: { he: getQuoteTitle(quote, 'he'), en: getQuoteTitle(quote, 'en') },
    queryKeys: [[QUOTES_KEY]],
  };
}
