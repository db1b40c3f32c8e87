import { isOrderOutdated } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import { loadBatch } from '../batches/load-batch';
import type { WorkshopContext } from '../lock-workshop';
import { loadPurchaseList } from './load-purchase-list';

/**
 * Updates `hasPurchaseChanges` of the ordered batches among `batchIds`. Call after any change to their bars or
 * jobs. A batch that is being planned is skipped, and is flagged when planning ends.
 */
export async function flagPurchaseChanges(context: WorkshopContext, batchIds: string[]): Promise<void> {
  const { transaction } = context;
  const orderedBatches = await transaction
    .selectFrom('batches')
    .select('id')
    .where(sql<boolean>`id = any(${batchIds})`)
    .where('orderedAt', 'is not', null)
    .where('status', '!=', 'planning')
    .execute();
  for (const { id } of orderedBatches) {
    const { order } = await loadPurchaseList(context, await loadBatch(context, id));
    await transaction
      .updateTable('batches')
      .set({ hasPurchaseChanges: isOrderOutdated(order) })
      .where('id', '=', id)
      .execute();
  }
}
