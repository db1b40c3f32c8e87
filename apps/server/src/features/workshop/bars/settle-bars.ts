import { listKeptOffcuts } from '@pergola/domain/workshop';
import { findItem, type CatalogItem } from '@pergola/engine';
import { sql } from 'kysely';

import { loadCatalog } from '../../catalog/load-price-list';
import type { WorkshopContext } from '../lock-workshop';
import { loadMinOffcutMm } from '../rack/load-rack';
import { storeRackStock } from '../rack/store-rack-stock';
import { selectBars } from './bar-rows';

/** A condition on `saw_bars`: the bar's work order or batch is still being cut. */
export const IS_LIST_OPEN = sql<boolean>`(
  exists (select from work_orders where id = saw_bars.work_order_id and status = 'in_production')
  or exists (select from batches where id = saw_bars.batch_id and status in ('planning', 'ready')))`;

/**
 * Books the cut bars of every closed list on the rack: removes the items they used, and adds their offcuts.
 * `listItems` names the profiles of the list that has just closed, which the price list may no longer have.
 */
export async function settleClosedBars(context: WorkshopContext, listItems: CatalogItem[]): Promise<void> {
  const bars = await selectBars(context)
    .where('status', '=', 'cut')
    .where(IS_LIST_OPEN, 'is', false)
    .execute();
  await sql`
    with settled as (
      update saw_bars set status = 'settled' where id = any(${bars.map((bar) => bar.id)}) returning rack_item_id
    )
    update rack_items set count = greatest(0, count - used.bar_count)
    from (select rack_item_id, count(*) as bar_count from settled group by rack_item_id) used
    where rack_items.id = used.rack_item_id`.execute(context.transaction);

  const catalog = await loadCatalog(context);
  const offcuts = listKeptOffcuts(bars, await loadMinOffcutMm(context)).flatMap((offcut) => {
    const item = findItem(catalog.items, offcut.itemId) ?? findItem(listItems, offcut.itemId);
    return item ? { ...item, ...offcut } : [];
  });
  await storeRackStock(context, offcuts);
}
