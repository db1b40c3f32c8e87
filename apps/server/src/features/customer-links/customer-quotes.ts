import { ProblemError } from '@pergola/domain/problems';
import {
  isOrder,
  isQuoteExpired,
  type QuoteCopy,
  type RejectionReason,
  type SignedAcceptance,
} from '@pergola/domain/quotes';
import { sql } from 'kysely';

import type { QuoteContext } from '../quotes/quote-context';
import type { QuoteRow } from '../quotes/quote-rows';

export interface LinkParams {
  token: string;
  /** Omitted for the link's own quote. */
  number?: number;
}

/** `archived` is a quote that would be open, but for its archived project. */
type CustomerQuoteState = 'open' | 'expired' | 'archived' | 'accepted' | RejectionReason;

export interface CustomerQuote extends Pick<
  QuoteRow,
  'id' | 'status' | 'expiresAt' | 'acceptedAt' | 'rejectionReason' | 'replacesQuoteId' | 'picturePath'
> {
  companyId: string;
  number: number;
  copy: QuoteCopy;
  signedAcceptance: SignedAcceptance | null;
  projectArchivedAt: string | null;
  /** The token of the request. An option's own token is never disclosed, so revoking a link ends all access by it. */
  token: string;
  state: CustomerQuoteState;
}

/** Besides its own quote, a link reaches those sent to the same customer that the workshop has not withdrawn. */
const IS_REACHABLE = sql<boolean>`(quotes.id = linked.id or (
  quotes.sent_at is not null
  and quotes.link_token is not null
  and (quotes.status <> 'rejected' or quotes.rejection_reason = 'declined')
  and (quotes.copy #>> '{content,customer,name}' = linked.copy #>> '{content,customer,name}'
    or nullif(quotes.copy #>> '{content,customer,phone}', '') = linked.copy #>> '{content,customer,phone}')
))`;

function getState(quote: Omit<CustomerQuote, 'token' | 'state'>, now: Date): CustomerQuoteState {
  if (quote.rejectionReason !== null) return quote.rejectionReason;
  if (isOrder(quote)) return 'accepted';
  if (isQuoteExpired(quote, now)) return 'expired';
  return quote.projectArchivedAt === null ? 'open' : 'archived';
}

/** The quotes that `token` reaches and that meet `condition`, by number. */
export async function listCustomerQuotes(
  { transaction, now }: QuoteContext,
  token: string,
  condition = sql<boolean>`true`,
): Promise<CustomerQuote[]> {
  const rows = await transaction
    .selectFrom('quotes as linked')
    .innerJoin('quotes', 'quotes.projectId', 'linked.projectId')
    .innerJoin('projects', 'projects.id', 'linked.projectId')
    .select([
      'quotes.companyId',
      'quotes.id',
      'quotes.number',
      'quotes.status',
      'quotes.expiresAt',
      'quotes.acceptedAt',
      'quotes.rejectionReason',
      'quotes.replacesQuoteId',
      'quotes.picturePath',
      'quotes.copy',
      'quotes.signedAcceptance',
      'projects.archivedAt as projectArchivedAt',
    ])
    .where('linked.linkToken', '=', token)
    .where(IS_REACHABLE)
    .where(condition)
    .orderBy('quotes.number')
    .$narrowType<{ number: number; copy: QuoteCopy }>()
    .execute();
  return rows.map((row) => ({ ...row, token, state: getState(row, now) }));
}

export async function loadCustomerQuote(
  context: QuoteContext,
  { token, number }: LinkParams,
): Promise<CustomerQuote> {
  const isRequested = sql<boolean>`quotes.number = coalesce(${number ?? null}, linked.number)`;
  const [quote] = await listCustomerQuotes(context, token, isRequested);
  if (quote === undefined) throw new ProblemError('quote-link-inactive');
  return quote;
}
