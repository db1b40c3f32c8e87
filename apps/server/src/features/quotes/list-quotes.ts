import { EXPIRING_DAY_COUNT, ORDER_STATUSES, type Quote, type QuoteFilter } from '@pergola/domain/quotes';
import { sql, type Expression, type SqlBool } from 'kysely';

import { getLikePatterns } from '../projects/search-text';
import { completeQuotes } from './load-quotes';
import type { QuoteContext } from './quote-context';
import { selectQuoteRows } from './quote-rows';

export interface QuoteSelection {
  projectId?: string;
  filter?: QuoteFilter;
  search?: string;
}

const DEFAULT_PAGE_SIZE = 40;

export function buildFilterCondition(filter: QuoteFilter, now: Date): Expression<SqlBool> {
  if (filter === 'expiring') {
    return sql`status = 'sent' and expires_at > ${now}
      and expires_at <= ${now}::timestamptz + make_interval(days => ${EXPIRING_DAY_COUNT})`;
  }
  if (filter === 'owed') {
    return sql`accepted_at is not null and case when status = any(${ORDER_STATUSES}) then total else 0 end <> (
      select coalesce(sum(case kind when 'payment' then amount when 'refund' then -amount end), 0)
      from ledger_entries where quote_id = quotes.id)`;
  }
  return sql`status = ${filter}`;
}

function buildSearchCondition(search: string): Expression<SqlBool> {
  return sql`(number::text = ${search.trim()}
    or project_id in (select id from projects where search_text like all(${getLikePatterns(search)})))`;
}

export async function listQuotes(
  context: QuoteContext,
  query: QuoteSelection & { cursor?: number; limit?: number },
): Promise<{ items: Quote[]; nextCursor: number | null }> {
  const { projectId, filter, search, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  let selection = selectQuoteRows(context.transaction).limit(limit + 1);
  if (projectId !== undefined) selection = selection.where('projectId', '=', projectId);
  if (filter !== undefined) selection = selection.where(buildFilterCondition(filter, context.now));
  if (search) selection = selection.where(buildSearchCondition(search));
  if (cursor !== undefined) selection = selection.where('sequence', '<=', cursor);

  const rows = await selection.execute();
  return {
    items: await completeQuotes(context, rows.slice(0, limit)),
    nextCursor: rows[limit]?.sequence ?? null,
  };
}
