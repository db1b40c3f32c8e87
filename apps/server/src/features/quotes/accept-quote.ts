import { ProblemError } from '@pergola/domain/problems';
import { isOrder, isQuoteExpired, type SignedAcceptance, type Signer } from '@pergola/domain/quotes';

import { closeOrder, closeOtherQuotes } from './close-quotes';
import { enqueueRepMail } from './enqueue-rep-mail';
import { assertQuoteOpen, lockQuote } from './lock-quote';
import { refreshProjectStatus } from './project-status';
import type { QuoteContext } from './quote-context';
import { selectQuoteRows, type QuoteRow } from './quote-rows';
import { restoreQuoteDesigns } from './restore-quote-designs';
import { updateQuote } from './update-quote';

function createSignedAcceptance({ id, pdfSha256 }: QuoteRow, signer: Signer): SignedAcceptance {
  if (pdfSha256 === null) throw new Error(`Quote ${id} has no PDF: call ensureQuotePdf before signing`);
  return { signerName: signer.signerName.trim(), signature: signer.signature, pdfSha256 };
}

/** Moves the invoices and payments of the project's earlier orders, and returns whether any is an invoice. */
async function transferLedgerEntries({ transaction }: QuoteContext, quote: QuoteRow): Promise<boolean> {
  const entries = await transaction
    .updateTable('ledgerEntries')
    .set({ quoteId: quote.id })
    .where(
      'quoteId',
      'in',
      transaction.selectFrom('quotes').select('id').where('projectId', '=', quote.projectId),
    )
    .returning('kind')
    .execute();
  return entries.some((entry) => entry.kind === 'invoice');
}

/**
 * Makes a quote its project's one order. It also works with no member, for a customer.
 * With a `signer`, the quote must already have its PDF.
 */
export async function acceptQuote(context: QuoteContext, quoteId: string, signer?: Signer): Promise<void> {
  const { transaction, now } = context;
  const { quote, project } = await lockQuote(context, quoteId);
  assertQuoteOpen(quote);
  if (isQuoteExpired(quote, now)) throw new ProblemError('quote-expired');
  if (project.archivedAt !== null) throw new ProblemError('quote-project-archived');

  const projectQuotes = await selectQuoteRows(transaction).where('projectId', '=', project.id).execute();
  const previousOrder = projectQuotes.find(isOrder);
  if (previousOrder !== undefined) await closeOrder(context, previousOrder, { reason: 'replaced' });
  await closeOtherQuotes(context, quote, { statuses: ['draft', 'sent'], reason: 'replaced' });
  await transaction
    .deleteFrom('quotes')
    .where('projectId', '=', project.id)
    .where('number', 'is', null)
    .execute();

  const hasInvoice = await transferLedgerEntries(context, quote);
  await updateQuote(context, quote, {
    action: 'quote.accepted',
    details: { signerName: signer?.signerName },
    columns: {
      status: hasInvoice ? 'invoiced' : 'accepted',
      sentAt: quote.sentAt ?? now.toISOString(),
      acceptedAt: now.toISOString(),
      signedAcceptance: signer ? JSON.stringify(createSignedAcceptance(quote, signer)) : null,
    },
  });
  await restoreQuoteDesigns(context, quoteId, 'quoted');
  await refreshProjectStatus(context, project);

  const isRecordedByRep = context.member.userId === quote.repUserId && signer === undefined;
  if (!isRecordedByRep)
    await enqueueRepMail(context, { quote, project, answer: 'accepted', detail: signer?.signerName });
}
