import type { RouteOutput } from '@pergola/api';
import type { MonthlyTotal, quoteRoutes } from '@pergola/api/routes/quotes';
import { ORDER_STATUSES, type QuoteFilter } from '@pergola/domain/quotes';
import { sql } from 'kysely';

import { buildFilterCondition } from './list-quotes';
import type { QuoteContext } from './quote-context';

const MONTH_COUNT = 6;

/**
 * Options and revisions would inflate a plain sum, so a project counts once a month: as its order if that was
 * sent in the month, else as its latest quote. An order is won in the month of its project's first acceptance.
 */
async function loadMonthlyTotals({ transaction, now }: QuoteContext): Promise<MonthlyTotal[]> {
  const { rows } = await sql<MonthlyTotal>`
    with months as (
      select to_char(first_day, 'YYYY-MM') as month,
        first_day at time zone time_zone as start_time,
        (first_day + interval '1 month') at time zone time_zone as end_time
      from companies, generate_series(0, ${MONTH_COUNT - 1}) as month_offset,
        lateral (select date_trunc('month', ${now}::timestamptz at time zone time_zone)
          - make_interval(months => month_offset) as first_day) as first_days
    ), orders as materialized (
      select total, (select min(accepted_at) from quotes where project_id = current_order.project_id) as won_at
      from quotes as current_order
      where status = any(${ORDER_STATUSES}) and accepted_at >= (select min(start_time) from months)
    )
    select month,
      (select round(coalesce(sum(total), 0), 2) from (
        select distinct on (project_id) total from quotes
        where sent_at >= start_time and sent_at < end_time and replaces_quote_id is null
        order by project_id, accepted_at is null, sent_at desc, sequence desc
      ) as project_totals) as quoted,
      (select round(coalesce(sum(total), 0), 2) from orders
        where won_at >= start_time and won_at < end_time) as won
    from months order by month`.execute(transaction);
  return rows;
}

async function countQuotes({ transaction, now }: QuoteContext, filter: QuoteFilter): Promise<number> {
  const { count } = await transaction
    .selectFrom('quotes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(buildFilterCondition(filter, now))
    .executeTakeFirstOrThrow();
  return count;
}

export async function loadQuoteOverview(
  context: QuoteContext,
): Promise<RouteOutput<typeof quoteRoutes.getQuoteOverview>> {
  return {
    months: await loadMonthlyTotals(context),
    expiringCount: await countQuotes(context, 'expiring'),
    uninvoicedCount: await countQuotes(context, 'accepted'),
  };
}
