import type { QuoteStatus } from '@pergola/domain/quotes';

import { cancelJob } from '../workshop/work-orders/cancel-job';
import type { QuoteContext } from './quote-context';
import { selectQuoteRows, type QuoteRow } from './quote-rows';
import { markQuoteRejected } from './update-quote';

type OrderEnd = { reason: 'cancelled'; note: string } | { reason: 'replaced' };

/** Every order that ends passes through here, in the transaction that ends it and with its project locked. */
export async function closeOrder(context: QuoteContext, order: QuoteRow, end: OrderEnd): Promise<void> {
  await markQuoteRejected(context, order, end.reason, end.reason === 'cancelled' ? end.note : '');
  if (end.reason === 'cancelled') await cancelJob(context, order.projectId);
}

/** Rejects the other numbered quotes of `quote`'s project that have one of `statuses`. */
export async function closeOtherQuotes(
  context: QuoteContext,
  quote: QuoteRow,
  {
    statuses,
    reason,
    maxNumber,
  }: { statuses: QuoteStatus[]; reason: OrderEnd['reason']; maxNumber?: number },
): Promise<void> {
  const otherQuotes = await selectQuoteRows(context.transaction)
    .where('projectId', '=', quote.projectId)
    .where('id', '!=', quote.id)
    .where((eb) => (maxNumber === undefined ? eb('number', 'is not', null) : eb('number', '<=', maxNumber)))
    .where('status', 'in', statuses)
    .execute();
  for (const otherQuote of otherQuotes) await markQuoteRejected(context, otherQuote, reason);
}
