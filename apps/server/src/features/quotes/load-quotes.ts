import { ProblemError } from '@pergola/domain/problems';
import { calculateBalance, type LedgerEntry, type Quote, type QuoteDetails } from '@pergola/domain/quotes';
import { quoteTotals, type QuoteTotals } from '@pergola/engine';

import type { Transaction } from '../../db/database';
import { loadProject } from '../projects/load-project';
import { priceDraft } from './price-draft';
import type { QuoteContext } from './quote-context';
import { getLinkUrl } from './quote-links';
import { loadQuoteRow, type QuoteRow } from './quote-rows';

export function loadLedgerEntries(
  transaction: Transaction,
  quoteIds: string[],
): Promise<(LedgerEntry & { quoteId: string })[]> {
  return transaction
    .selectFrom('ledgerEntries')
    .select(['id', 'quoteId', 'kind', 'date', 'amount', 'reference', 'allocationNumber'])
    .where('quoteId', 'in', quoteIds)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

async function loadTotals(
  context: QuoteContext,
  { projectId, subtotal, total, discountPct, vatPct }: QuoteRow,
): Promise<Pick<QuoteTotals, 'subtotal' | 'total'>> {
  if (subtotal !== null && total !== null) return { subtotal, total };
  const { pricing } = await priceDraft(context, await loadProject(context, projectId));
  return quoteTotals({ lineTotals: [pricing.calculation.subtotal], discountPct, vatPct });
}

/** Adds each row's project names, link and balance, and prices the unnumbered drafts. */
export async function completeQuotes(context: QuoteContext, rows: QuoteRow[]): Promise<Quote[]> {
  if (rows.length === 0) return [];
  const { transaction, services } = context;
  const quoteIds = rows.map((row) => row.id);
  const projectIds = rows.map((row) => row.projectId);
  const entries = await loadLedgerEntries(transaction, quoteIds);
  const projects = await transaction
    .selectFrom('projects')
    .select(['id', 'name', 'customerName'])
    .where('id', 'in', projectIds)
    .execute();

  const quotes: Quote[] = [];
  for (const row of rows) {
    const project = projects.find(({ id }) => id === row.projectId);
    // The project, and so the quote, was deleted after `rows` were read.
    if (project === undefined) continue;
    const { sequence, picturePath, repUserId, linkToken, pdfSha256, ...fields } = row;
    const { subtotal, total } = await loadTotals(context, row);
    const quoteEntries = entries.filter((entry) => entry.quoteId === row.id);
    quotes.push({
      ...fields,
      projectName: project.name,
      customerName: project.customerName,
      subtotal,
      total,
      linkUrl: getLinkUrl(services.settings, linkToken),
      balance: calculateBalance({ status: row.status, total }, quoteEntries),
    });
  }
  return quotes;
}

export async function loadQuote(context: QuoteContext, quoteId: string): Promise<Quote> {
  const [quote] = await completeQuotes(context, [await loadQuoteRow(context.transaction, quoteId)]);
  if (quote === undefined) throw new ProblemError('not-found');
  return quote;
}

export async function loadQuoteDetails(context: QuoteContext, quoteId: string): Promise<QuoteDetails> {
  const { transaction } = context;
  const quote = await loadQuote(context, quoteId);
  const { copy, signedAcceptance, displacedDesigns } = await transaction
    .selectFrom('quotes')
    .select(['copy', 'signedAcceptance', 'displacedDesigns'])
    .where('id', '=', quoteId)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  const entries = await loadLedgerEntries(transaction, [quoteId]);
  return {
    ...quote,
    copy,
    signedAcceptance,
    ledgerEntries: entries.map(({ quoteId: _quoteId, ...entry }) => entry),
    hasDisplacedDesigns: displacedDesigns !== null,
  };
}
