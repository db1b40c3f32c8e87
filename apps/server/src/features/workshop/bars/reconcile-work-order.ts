import { reconcileBars, type SawDemand } from '@pergola/domain/workshop';

import { replanBatches } from '../batches/replan-batches';
import type { WorkshopContext } from '../lock-workshop';
import { insertBars, listWorkOrderBars, updateBars } from './bar-rows';

const NO_DEMAND: SawDemand = { sawParts: [], endTrimMm: 0 };

/** Call after any change to a work order's parts or bars. Afterwards each piece it needs is on exactly one bar. */
export async function reconcileWorkOrder(context: WorkshopContext, number: number): Promise<void> {
  const { transaction } = context;
  const { id, status, content } = await transaction
    .selectFrom('workOrders')
    .innerJoin('workOrderRevisions as current', 'current.workOrderId', 'workOrders.id')
    .whereRef('current.revision', '=', 'workOrders.revision')
    .where('number', '=', number)
    .select(['id', 'status', 'content'])
    .executeTakeFirstOrThrow();
  const bars = await listWorkOrderBars(context, { id, number });
  const { changedBars, addedBars, batchRemainders } = reconcileBars(
    bars,
    number,
    status === 'cancelled' ? NO_DEMAND : content,
  );
  await updateBars(context, changedBars);
  await insertBars(context, { workOrderId: id }, addedBars);
  for (const { batchId, bars: remainders } of batchRemainders)
    await insertBars(context, { batchId }, remainders);
  await replanBatches(
    context,
    changedBars.filter((bar) => bar.status === 'withdrawn'),
  );
}
