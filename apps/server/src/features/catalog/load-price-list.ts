import { MAX_ITEM_COUNT, removePrices, type WithRevision } from '@pergola/domain/catalog';
import type { Catalog, PriceList } from '@pergola/engine';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Transaction } from '../../db/database';

export interface CatalogContext {
  transaction: Transaction;
  member: { companyId: string };
}

/** The columns of catalog_items as the fields of a `PricedItem`. */
export const ITEM_FIELDS = sql`id, code, name_he as "nameHe", name_en as "nameEn", category, unit,
  stock_length_mm as "stockLengthMm", other_stock_lengths_mm as "otherStockLengthsMm", section,
  unit_weight_kg::text as "unitWeightKg", unit_price::text as "unitPrice", is_retired as "isRetired"`;

/** One statement, so that the revision, the items and the series come from one snapshot. */
function selectPriceList({ transaction, member }: CatalogContext): Promise<WithRevision<PriceList>> {
  return transaction
    .selectFrom('priceLists')
    .where('companyId', '=', member.companyId)
    .select([
      'revision',
      sql<PriceList['items']>`(
        select coalesce(json_agg(item order by code collate "C"), '[]')
        from (select ${ITEM_FIELDS} from catalog_items where company_id = ${member.companyId}) item
      )`.as('items'),
      sql<PriceList['series']>`(
        select json_agg(
          definition || jsonb_build_object(
            'id', id, 'code', code, 'nameHe', name_he, 'nameEn', name_en, 'isRetired', is_retired
          ) order by sort_order
        ) from series where company_id = ${member.companyId}
      )`.as('series'),
      sql<PriceList['settings']>`json_build_object(
        'endTrimMm', end_trim_mm, 'permitMaxAreaM2', permit_max_area_m2, 'permitMinOpenPct', permit_min_open_pct
      )`.as('settings'),
    ])
    .executeTakeFirstOrThrow();
}

const priceListByRevision = new LRUCache<string, WithRevision<PriceList>, CatalogContext>({
  max: 500,
  maxSize: MAX_ITEM_COUNT * 1.5,
  sizeCalculation: ({ items, series }) => items.length + series.length,
  fetchMethod: (_revision, _staleValue, { context }) => selectPriceList(context),
  // A load whose entry is evicted meanwhile still resolves.
  ignoreFetchAbort: true,
});

const catalogByPriceList = new WeakMap<PriceList, WithRevision<Catalog>>();

export async function loadPriceListRevision({ transaction, member }: CatalogContext): Promise<string> {
  const { revision } = await transaction
    .selectFrom('priceLists')
    .select('revision')
    .where('companyId', '=', member.companyId)
    .executeTakeFirstOrThrow();
  return revision;
}

/** Costs one small query while the revision is cached. Requests share the result, so never mutate it. */
export async function loadPriceList(context: CatalogContext): Promise<WithRevision<PriceList>> {
  return priceListByRevision.forceFetch(await loadPriceListRevision(context), { context });
}

/** The price list without its prices and rates, which any member may receive. */
export async function loadCatalog(context: CatalogContext): Promise<WithRevision<Catalog>> {
  const priceList = await loadPriceList(context);
  let catalog = catalogByPriceList.get(priceList);
  if (catalog === undefined) {
    catalog = { revision: priceList.revision, ...removePrices(priceList) };
    catalogByPriceList.set(priceList, catalog);
  }
  return catalog;
}
