import { randomBytes } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';

import type { Database } from '../../db/database';
import type { Settings } from '../../settings';
import { lockQuote } from './lock-quote';
import type { QuoteContext } from './quote-context';
import { updateQuote } from './update-quote';

const LINK_TOKEN_BYTE_COUNT = 18;

export function createLinkToken(): string {
  // Hex, because chat apps drop a trailing "-" or "_" from a link, and read "_text_" as italics.
  return randomBytes(LINK_TOKEN_BYTE_COUNT).toString('hex');
}

export function getLinkUrl({ publicUrl }: Settings, linkToken: string | null): string | null {
  return linkToken === null ? null : `${publicUrl}/q/${linkToken}`;
}

/** Searches every company, so `database` must be the owner's connection. Undefined for a revoked link. */
export function findQuoteByLinkToken(
  database: Database,
  linkToken: string,
): Promise<{ companyId: string; quoteId: string } | undefined> {
  return database
    .selectFrom('quotes')
    .select(['companyId', 'id as quoteId'])
    .where('linkToken', '=', linkToken)
    .executeTakeFirst();
}

/** Records only the first opening. */
export async function markQuoteOpened(context: QuoteContext, quoteId: string): Promise<void> {
  const { quote } = await lockQuote(context, quoteId);
  if (quote.openedAt !== null) return;
  await updateQuote(context, quote, {
    action: 'quote.opened',
    columns: { openedAt: context.now.toISOString() },
  });
}

export async function revokeQuoteLink(context: QuoteContext, quoteId: string): Promise<void> {
  const { quote } = await lockQuote(context, quoteId);
  if (quote.linkToken === null) return;
  await updateQuote(context, quote, { action: 'quote.link-revoked', columns: { linkToken: null } });
}

export async function createQuoteLink(context: QuoteContext, quoteId: string): Promise<void> {
  const { quote } = await lockQuote(context, quoteId);
  if (quote.number === null) throw new ProblemError('quote-not-numbered');
  if (quote.linkToken !== null) return;
  await updateQuote(context, quote, {
    action: 'quote.link-created',
    columns: { linkToken: createLinkToken() },
  });
}
