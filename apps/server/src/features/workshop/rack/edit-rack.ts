import { ProblemError } from '@pergola/domain/problems';
import type { RackStock } from '@pergola/domain/workshop';
import { findItem } from '@pergola/engine';

import { loadCatalog } from '../../catalog/load-price-list';
import { recordHistory } from '../../history/record-history';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { loadReservedCounts } from './load-rack';
import { storeRackStock } from './store-rack-stock';

export async function addRackStock(context: WorkshopContext, stock: RackStock): Promise<void> {
  const item = findItem((await loadCatalog(context)).items, stock.itemId);
  if (item === undefined || item.stockLengthMm === null) throw new ProblemError('rack-item-not-profile');
  await lockWorkshop(context);
  await storeRackStock(context, [{ ...item, ...stock }]);
  await recordHistory(context, { action: 'rack.stocked', details: { ...stock } });
}

export async function setRackCount(
  context: WorkshopContext,
  rackItemId: string,
  count: number,
): Promise<void> {
  await lockWorkshop(context);
  const reservedCount = (await loadReservedCounts(context)).get(rackItemId) ?? 0;
  if (count < reservedCount) throw new ProblemError('rack-item-reserved', { reservedCount });
  await context.transaction
    .updateTable('rackItems')
    .set({ count })
    .where('id', '=', rackItemId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  await recordHistory(context, { action: 'rack.corrected', details: { rackItemId, count } });
}

export async function setMinOffcutMm(context: WorkshopContext, minOffcutMm: number): Promise<void> {
  await context.transaction
    .insertInto('rackSettings')
    .values({ companyId: context.member.companyId, minOffcutMm })
    .onConflict((conflict) => conflict.column('companyId').doUpdateSet({ minOffcutMm }))
    .execute();
  await recordHistory(context, { action: 'rack.settings-updated', details: { minOffcutMm } });
}
