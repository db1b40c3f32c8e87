import { ProblemError } from '@pergola/domain/problems';

import { reconcileWorkOrders } from '../bars/reconcile-work-orders';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { closeBatch } from './close-batch';
import { loadBatch } from './load-batch';

/** Bars that are already cut stay cut. A server that is planning the batch stops at its next heartbeat. */
export async function cancelBatch(context: WorkshopContext, id: string): Promise<void> {
  await lockWorkshop(context);
  const batch = await loadBatch(context, id);
  if (batch.status === 'cancelled') return;
  if (batch.status === 'finished') throw new ProblemError('batch-finished');
  await closeBatch(context, batch, 'cancelled');
  await reconcileWorkOrders(
    context,
    batch.jobs.map((job) => job.workOrderNumber),
  );
}
