import { reconcileBars, type SawDemand } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import { replanBatches } from '../batches/replan-batches';
import type { WorkshopContext } from '../lock-workshop';
import { flagPurchaseChanges } from '../purchases/flag-purchase-changes';
import { insertBars, listWorkOrderBars, updateBars } from './bar-rows';

const NO_DEMAND: SawDemand = { sawParts: [], endTrimMm: 0 };

async function reconcileWorkOrder(context: WorkshopContext, number: number): Promise<void> {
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

/**
 * Call after any change to the parts or bars of work orders. Afterwards each piece they need is on exactly one
 * bar, and their batches are flagged if their purchases differ from what was ordered.
 */
export async function reconcileWorkOrders(context: WorkshopContext, numbers: number[]): Promise<void> {
  for (const number of new Set(numbers)) await reconcileWorkOrder(context, number);
  const rows = await context.transaction
    .selectFrom('batchWorkOrders')
    .innerJoin('workOrders', 'workOrders.id', 'batchWorkOrders.workOrderId')
    .select('batchId')
    .where(sql<boolean>`number = any(${numbers})`)
    .execute();
  await flagPurchaseChanges(
    context,
    rows.map((row) => row.batchId),
  );
}
