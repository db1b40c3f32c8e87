import { enqueueRepMail } from './enqueue-rep-mail';
import { assertQuoteOpen, lockQuote } from './lock-quote';
import { refreshProjectStatus } from './project-status';
import type { QuoteContext } from './quote-context';
import { markQuoteRejected } from './update-quote';

/** It also works with no member, for a customer. The project's other options stay open. */
export async function declineQuote(context: QuoteContext, quoteId: string, note: string): Promise<void> {
  const { quote, project } = await lockQuote(context, quoteId);
  assertQuoteOpen(quote);
  await markQuoteRejected(context, quote, 'declined', note);
  await refreshProjectStatus(context, project);
  if (context.member.userId !== quote.repUserId) {
    await enqueueRepMail(context, { quote, project, answer: 'declined', detail: note });
  }
}
