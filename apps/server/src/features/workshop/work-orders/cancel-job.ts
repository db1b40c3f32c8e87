import { isBatchOpen } from '@pergola/domain/workshop';

import { recordHistory } from '../../history/record-history';
import { reconcileWorkOrders } from '../bars/reconcile-work-orders';
import { settleClosedBars } from '../bars/settle-bars';
import { cancelBatch } from '../batches/cancel-batch';
import { listBatches } from '../batches/load-batch';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { findProjectWorkOrder, loadWorkOrder } from './load-work-order';

async function cancelEmptyBatches(context: WorkshopContext): Promise<void> {
  const emptyBatches = (await listBatches(context)).filter(
    (batch) => isBatchOpen(batch) && batch.jobs.length === 0,
  );
  for (const { id } of emptyBatches) await cancelBatch(context, id);
}

/** Removes the uncut parts of a cancelled order from every list. The project must be locked. */
export async function cancelJob(context: WorkshopContext, projectId: string): Promise<void> {
  const { transaction } = context;
  await lockWorkshop(context);
  await transaction.deleteFrom('jobDates').where('projectId', '=', projectId).execute();
  const row = await findProjectWorkOrder(context, projectId);
  if (row === undefined) return;

  const { id, number, content } = await loadWorkOrder(context, row.id);
  await transaction.updateTable('workOrders').set({ status: 'cancelled' }).where('id', '=', id).execute();
  await reconcileWorkOrders(context, [number]);
  await cancelEmptyBatches(context);
  await settleClosedBars(context, content.items);
  await recordHistory(context, { action: 'work-order.cancelled', projectId, details: { number } });
}
