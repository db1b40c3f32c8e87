import { ProblemError } from '@pergola/domain/problems';

import { reconcileWorkOrder } from '../bars/reconcile-work-order';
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
  for (const job of batch.jobs) await reconcileWorkOrder(context, job.workOrderNumber);
}
