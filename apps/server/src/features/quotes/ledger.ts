import { ProblemError } from '@pergola/domain/problems';
import { calculateBalance, hasLedger, isOrder, type LedgerEntry } from '@pergola/domain/quotes';
import Big from 'big.js';

import { loadLedgerEntries } from './load-quotes';
import { lockQuote } from './lock-quote';
import type { QuoteContext } from './quote-context';
import type { QuoteRow } from './quote-rows';
import { recordQuoteHistory } from './update-quote';

/** Checks the changed ledger, and keeps an order `invoiced` exactly while it has an invoice. */
async function reconcileLedger({ transaction }: QuoteContext, quote: QuoteRow): Promise<void> {
  const entries = await loadLedgerEntries(transaction, [quote.id]);
  const { received } = calculateBalance({ status: quote.status, total: quote.total ?? '0' }, entries);
  if (new Big(received).lt(0)) throw new ProblemError('refund-exceeds-payments');
  if (!isOrder(quote)) return;

  const status = entries.some((entry) => entry.kind === 'invoice') ? 'invoiced' : 'accepted';
  await transaction.updateTable('quotes').set({ status }).where('id', '=', quote.id).execute();
}

export async function addLedgerEntry(
  context: QuoteContext,
  quoteId: string,
  entry: LedgerEntry,
): Promise<void> {
  const { transaction, member } = context;
  const { quote } = await lockQuote(context, quoteId);
  if (!hasLedger(quote)) throw new ProblemError('quote-not-accepted');

  const reference = entry.reference.trim();
  const entries = await loadLedgerEntries(transaction, [quoteId]);
  if (
    entry.kind === 'invoice' &&
    entries.some((other) => other.kind === 'invoice' && other.reference === reference)
  ) {
    throw new ProblemError('invoice-already-recorded', { reference });
  }

  await transaction
    .insertInto('ledgerEntries')
    .values({ ...entry, reference, companyId: member.companyId, quoteId })
    .execute();
  await reconcileLedger(context, quote);
  await recordQuoteHistory(context, quote, {
    action: `quote.${entry.kind}-recorded`,
    details: { amount: entry.amount, note: reference },
  });
}

export async function removeLedgerEntry(
  context: QuoteContext,
  quoteId: string,
  entryId: string,
): Promise<void> {
  const { quote } = await lockQuote(context, quoteId);
  const entry = await context.transaction
    .deleteFrom('ledgerEntries')
    .where('quoteId', '=', quoteId)
    .where('id', '=', entryId)
    .returning(['kind', 'amount', 'reference'])
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  await reconcileLedger(context, quote);
  await recordQuoteHistory(context, quote, {
    action: `quote.${entry.kind}-removed`,
    details: { amount: entry.amount, note: entry.reference },
  });
}
