import { isDeepStrictEqual } from 'node:util';

import {
  getItem,
  listCuttingTasks,
  summarizeBatch,
  type CuttingTask,
  type MaterialPlan,
  type SawBar,
} from '@pergola/domain/workshop';

import { loadCatalog } from '../../catalog/load-price-list';
import { insertBars, selectBars, updateBars } from '../bars/bar-rows';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { loadRack } from '../rack/load-rack';
import { listBatchContents } from './list-batch-contents';

interface BatchInput {
  /** The uncut bars on the work orders' own lists. */
  separateBars: SawBar[];
  tasks: CuttingTask[];
}

/** Null once the batch is no longer being planned. */
export async function loadBatchInput(context: WorkshopContext, batchId: string): Promise<BatchInput | null> {
  const { transaction } = context;
  await lockWorkshop(context);
  const batch = await transaction
    .selectFrom('batches')
    .select('usesOtherStockLengths')
    .where('id', '=', batchId)
    .where('status', '=', 'planning')
    .executeTakeFirst();
  if (batch === undefined) return null;

  const workOrderIds = transaction
    .selectFrom('batchWorkOrders')
    .select('workOrderId')
    .where('batchId', '=', batchId);
  const separateBars = await selectBars(context)
    .where('workOrderId', 'in', workOrderIds)
    .where('status', '=', 'planned')
    .where('isRecut', '=', false)
    .execute();
  const supplierItems = batch.usesOtherStockLengths ? (await loadCatalog(context)).items : [];
  return { separateBars, tasks: listCuttingTasks(separateBars, await loadRack(context), supplierItems) };
}

/**
 * Moves the pieces from the work orders' own lists to the batch, which also reserves its rack items. Stores
 * nothing if the parts or the rack no longer match `tasks`.
 */
export async function storeBatchPlan(
  context: WorkshopContext,
  batchId: string,
  { tasks, plans }: { tasks: CuttingTask[]; plans: MaterialPlan[] },
): Promise<void> {
  const input = await loadBatchInput(context, batchId);
  if (input === null || !isDeepStrictEqual(input.tasks, tasks)) return;

  const { separateBars } = input;
  await updateBars(
    context,
    separateBars.map((bar) => ({ ...bar, status: 'withdrawn' })),
  );
  await insertBars(
    context,
    { batchId },
    plans.flatMap((plan) => plan.bars),
  );

  const jobItems = (await listBatchContents(context, batchId)).flatMap(({ content }) => content.items);
  const items = [...new Set(separateBars.map((bar) => bar.itemId))].map((itemId) =>
    getItem(jobItems, itemId),
  );
  const result = summarizeBatch({ separateBars, tasks, plans, items });
  await context.transaction
    .updateTable('batches')
    .set({ status: 'ready', progressPct: 100, result: JSON.stringify(result), items: JSON.stringify(items) })
    .where('id', '=', batchId)
    .execute();
}
