import { randomUUID } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import { getQuoteSettings, ORDER_STATUSES } from '@pergola/domain/quotes';

import type { QuoteContext } from './quote-context';
import { selectQuoteRows, toSettingsColumns } from './quote-rows';
import { enqueueQuoteFileRemoval } from './remove-quote-files';

/** Refuses a project that has had an order, and otherwise queues the removal of its quotes' files. */
export async function prepareQuotesForProjectDeletion(
  { transaction }: Pick<QuoteContext, 'transaction'>,
  projectId: string,
): Promise<void> {
  const quotes = await selectQuoteRows(transaction).where('projectId', '=', projectId).execute();
  if (quotes.some((quote) => quote.acceptedAt !== null)) throw new ProblemError('project-has-order');
  await enqueueQuoteFileRemoval(transaction, quotes);
}

/** After an edit, gives a project with a sent or accepted quote one unnumbered draft. The project must be locked. */
export async function ensureQuoteDraft(
  context: Omit<QuoteContext, 'services'>,
  projectId: string,
): Promise<void> {
  const { transaction, member, now } = context;
  const quotes = await selectQuoteRows(transaction).where('projectId', '=', projectId).execute();
  const source = quotes.find((quote) => ['sent', ...ORDER_STATUSES].includes(quote.status));
  if (source === undefined || quotes.some((quote) => quote.number === null)) return;

  await transaction
    .insertInto('quotes')
    .values({
      companyId: member.companyId,
      id: randomUUID(),
      projectId,
      createdAt: now.toISOString(),
      isAutomatic: true,
      ...toSettingsColumns(getQuoteSettings(source)),
    })
    .execute();
}
