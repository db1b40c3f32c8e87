import { recordHistory } from '../../history/record-history';
import type { WorkshopContext } from '../lock-workshop';

/** Records `action` for the project of each of the batch's jobs. */
export async function recordBatchHistory(
  context: WorkshopContext,
  { id, number }: { id: string; number: number },
  action: `batch.${'created' | 'finished' | 'cancelled'}`,
): Promise<void> {
  const workOrders = await context.transaction
    .selectFrom('batchWorkOrders')
    .innerJoin('workOrders', 'workOrders.id', 'batchWorkOrders.workOrderId')
    .select('projectId')
    .where('batchId', '=', id)
    .execute();
  for (const { projectId } of workOrders)
    await recordHistory(context, { action, projectId, details: { number } });
}
