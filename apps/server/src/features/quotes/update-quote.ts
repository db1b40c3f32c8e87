import type { RejectionReason } from '@pergola/domain/quotes';
import type { Updateable } from 'kysely';

import type { Tables } from '../../db/tables';
import { recordHistory } from '../history/record-history';
import type { QuoteContext } from './quote-context';
import type { QuoteRow } from './quote-rows';

type QuoteIdentity = Pick<QuoteRow, 'id' | 'projectId' | 'number'>;

interface QuoteEvent {
  action: `quote.${string}`;
  details?: Record<string, unknown>;
}

export function recordQuoteHistory(
  context: QuoteContext,
  quote: QuoteIdentity,
  { action, details }: QuoteEvent,
): Promise<void> {
  return recordHistory(context, {
    action,
    projectId: quote.projectId,
    details: {
      quoteId: quote.id,
      number: quote.number,
      isByCustomer: context.member.userId === null,
      ...details,
    },
  });
}

/** Writes `columns` together with the history entry that explains them. */
export async function updateQuote(
  context: QuoteContext,
  quote: QuoteIdentity,
  { columns, ...event }: QuoteEvent & { columns: Updateable<Tables['quotes']> },
): Promise<void> {
  await context.transaction.updateTable('quotes').set(columns).where('id', '=', quote.id).execute();
  await recordQuoteHistory(context, quote, event);
}

export function markQuoteRejected(
  context: QuoteContext,
  quote: QuoteIdentity,
  reason: RejectionReason,
  note = '',
): Promise<void> {
  return updateQuote(context, quote, {
    action: `quote.${reason}`,
    details: { note },
    columns: {
      status: 'rejected',
      rejectedAt: context.now.toISOString(),
      rejectionReason: reason,
      rejectionNote: note,
    },
  });
}
