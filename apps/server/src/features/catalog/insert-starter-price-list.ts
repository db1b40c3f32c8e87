import { randomUUID } from 'node:crypto';

import type { CostedItem } from '@pergola/domain/catalog';
import { createStarterPriceList, STARTER_COSTS } from '@pergola/engine/starter';

import { upsertCostedItems } from './costed-items';
import type { CatalogContext } from './load-price-list';
import { upsertSeries } from './upsert-series';

export async function insertStarterPriceList(context: CatalogContext): Promise<void> {
  const { items, series, settings } = createStarterPriceList(() => randomUUID());
  const costedItems = items.map((item): CostedItem => ({
    ...item,
    unitCost: STARTER_COSTS[item.code] ?? null,
  }));
  await context.transaction
    .insertInto('priceLists')
    .values({ companyId: context.member.companyId, ...settings })
    .execute();
  await upsertCostedItems(context, JSON.stringify(costedItems));
  await upsertSeries(context, series);
}
