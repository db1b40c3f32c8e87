import { ProblemError } from '@pergola/domain/problems';

import { lockQuote } from './lock-quote';
import type { QuoteContext } from './quote-context';
import { enqueueQuoteFileRemoval } from './remove-quote-files';
import { recordQuoteHistory } from './update-quote';

/** The history keeps the number of a deleted draft, which is never used again. */
export async function deleteQuote(context: QuoteContext, quoteId: string): Promise<void> {
  const { quote } = await lockQuote(context, quoteId);
  if (quote.status !== 'draft') throw new ProblemError('quote-not-draft');
  await context.transaction.deleteFrom('quotes').where('id', '=', quoteId).execute();
  await enqueueQuoteFileRemoval(context.transaction, [quote]);
  await recordQuoteHistory(context, quote, {
    action: 'quote.deleted',
    details: { note: quote.number?.toString() },
  });
}
