import type { Project } from '@pergola/domain/projects';
import { ORDER_STATUSES } from '@pergola/domain/quotes';
import { priceQuote, type Order, type QuotePricing } from '@pergola/domain/quotes/content';
import type { NotNull } from 'kysely';

import { loadPriceList } from '../catalog/load-price-list';
import type { QuoteContext } from './quote-context';

/** Prices the project as it is now; with an order, at that order's prices. */
export async function priceDraft(
  context: QuoteContext,
  project: Project,
): Promise<{ pricing: QuotePricing; order: Order | null }> {
  const [order = null] = await context.transaction
    .selectFrom('quotes')
    .select(['id', 'copy'])
    .where('projectId', '=', project.id)
    .where('status', 'in', ORDER_STATUSES)
    .$narrowType<{ copy: NotNull }>()
    .execute();
  return { pricing: priceQuote(project, await loadPriceList(context), order), order };
}
