import { ProblemError } from '@pergola/domain/problems';
import { isOrder } from '@pergola/domain/quotes';

import { closeOrder, closeOtherQuotes } from './close-quotes';
import { lockQuote } from './lock-quote';
import { refreshProjectStatus } from './project-status';
import type { QuoteContext } from './quote-context';

/** The order keeps its invoices and payments, so that a refund can follow. Its open change orders close too. */
export async function cancelOrder(context: QuoteContext, quoteId: string, note: string): Promise<void> {
  const { quote, project } = await lockQuote(context, quoteId);
  if (!isOrder(quote)) throw new ProblemError('quote-not-accepted');
  await closeOrder(context, quote, { reason: 'cancelled', note });
  await closeOtherQuotes(context, quote, { statuses: ['draft', 'sent'], reason: 'cancelled' });
  await refreshProjectStatus(context, project);
}
