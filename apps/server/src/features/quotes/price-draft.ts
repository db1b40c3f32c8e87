import type { Project } from '@pergola/domain/projects';
import { priceQuote, type Order, type QuotePricing } from '@pergola/domain/quotes/content';

import { loadPriceList } from '../catalog/load-price-list';
import { findOrder } from './find-order';
import type { QuoteContext } from './quote-context';

/** Prices the project as it is now; with an order, at that order's prices. */
export async function priceDraft(
  context: QuoteContext,
  project: Project,
): Promise<{ pricing: QuotePricing; order: Order | null }> {
  const order = (await findOrder(context.transaction, project.id)) ?? null;
  return { pricing: priceQuote(project, await loadPriceList(context), order), order };
}
