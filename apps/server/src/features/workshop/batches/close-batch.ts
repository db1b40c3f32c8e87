import type { Batch } from '@pergola/domain/workshop';

import { settleClosedBars } from '../bars/settle-bars';
import type { WorkshopContext } from '../lock-workshop';
import { flagPurchaseChanges } from '../purchases/flag-purchase-changes';
import { recordBatchHistory } from './record-batch-history';

/** Unticked bars count as cut when the batch is finished, and are withdrawn when it is cancelled. */
export async function closeBatch(
  context: WorkshopContext,
  batch: Batch,
  status: 'finished' | 'cancelled',
): Promise<void> {
  const { transaction } = context;
  await transaction
    .updateTable('sawBars')
    .set({ status: status === 'finished' ? 'cut' : 'withdrawn' })
    .where('batchId', '=', batch.id)
    .where('status', '=', 'planned')
    .execute();
  await transaction.updateTable('batches').set({ status }).where('id', '=', batch.id).execute();
  await settleClosedBars(context, batch.items);
  await flagPurchaseChanges(context, [batch.id]);
  await recordBatchHistory(context, batch, `batch.${status}`);
}
