import { reconcileBars, type SawDemand } from '@pergola/domain/workshop';
import { sql } from 'kysely';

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
  const { changedBars, addedBars } = reconcileBars(
    bars,
    number,
    status === 'cancelled' ? NO_DEMAND : content,
  );
  await updateBars(context, changedBars);
  await insertBars(context, { workOrderId: id }, addedBars);

  // A batch that has lost pieces is no longer proven minimal, and its savings no longer apply.
  const pieceCountByBarId = new Map(bars.map((bar) => [bar.id, bar.pieces.length]));
  const reducedBatchIds = changedBars
    .filter((bar) => bar.status === 'withdrawn' || bar.pieces.length !== pieceCountByBarId.get(bar.id))
    .flatMap((bar) => bar.batchId ?? []);
  await transaction
    .updateTable('batches')
    .set({ result: null })
    .where(sql<boolean>`id = any(${reducedBatchIds})`)
    .execute();
}
