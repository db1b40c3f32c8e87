import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { isQuoteOpen } from '@pergola/domain/quotes';

import { lockProject } from '../projects/load-project';
import type { QuoteContext } from './quote-context';
import { loadQuoteRow, type QuoteRow } from './quote-rows';

/** Every change to a project's quotes holds the project's row lock, so they run one at a time. */
export async function lockQuote(
  context: QuoteContext,
  quoteId: string,
): Promise<{ quote: QuoteRow; project: Project }> {
  const { projectId } = await loadQuoteRow(context.transaction, quoteId);
  const project = await lockProject(context, projectId);
  // Read again: the quote may have changed while this transaction waited for the lock.
  return { quote: await loadQuoteRow(context.transaction, quoteId), project };
}

export function assertQuoteOpen(quote: QuoteRow): void {
  if (quote.number === null) throw new ProblemError('quote-not-numbered');
  if (!isQuoteOpen(quote)) throw new ProblemError('quote-not-open');
}
