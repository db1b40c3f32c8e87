import { replanRecut, type SawBar } from '@pergola/domain/workshop';

import { insertBars, selectBars, withdrawBars } from '../bars/bar-rows';
import { replanBatches } from '../batches/replan-batches';
import type { WorkshopContext } from '../lock-workshop';
import { loadWorkOrder } from '../work-orders/load-work-order';
import { loadRack } from './load-rack';

async function moveRecut(context: WorkshopContext, workOrderId: string, bar: SawBar): Promise<void> {
  const workOrder = await loadWorkOrder(context, workOrderId);
  const { items } = await loadRack(context);
  await withdrawBars(context, [bar]);
  await insertBars(context, { workOrderId }, replanRecut(workOrder, bar, items));
}

/**
 * Moves planned bars off a rack item that has more reservations than pieces. Batches are planned again, and if
 * that cannot free enough, the newest recuts move too.
 */
export async function resolveOverbooking(context: WorkshopContext, rackItemId: string): Promise<void> {
  const plannedBars = await selectBars(context)
    .select('workOrderId')
    .where('rackItemId', '=', rackItemId)
    .where('status', '=', 'planned')
    .execute();
  const item = (await loadRack(context)).items.find(({ id }) => id === rackItemId);
  const excessCount = item === undefined ? plannedBars.length : item.reservedCount - item.count;
  if (excessCount <= 0) return;

  await replanBatches(context, plannedBars);
  const uncutStockCount = Math.max(0, plannedBars.length - excessCount);
  // On a work order's own list, only recuts use the rack.
  const recuts = plannedBars.flatMap(({ workOrderId, ...bar }) => (workOrderId ? { workOrderId, bar } : []));
  for (const { workOrderId, bar } of recuts.slice(uncutStockCount))
    await moveRecut(context, workOrderId, bar);
}
