import { isDeepStrictEqual } from 'node:util';

import {
  comparePlans,
  getItem,
  listCuttingTasks,
  packSeparately,
  releaseReservations,
  summarizeBatch,
  type CuttingTask,
  type MaterialPlan,
  type SawBar,
  type WorkOrder,
} from '@pergola/domain/workshop';

import { loadCatalog } from '../../catalog/load-price-list';
import { insertBars, selectBars, withdrawBars } from '../bars/bar-rows';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { flagPurchaseChanges } from '../purchases/flag-purchase-changes';
import { loadRack } from '../rack/load-rack';
import { listBatchContents } from './list-batch-contents';
import { loadBatch } from './load-batch';

interface BatchInput {
  /** On the batch's list and on its work orders' own lists. */
  uncutBars: SawBar[];
  workOrders: Pick<WorkOrder, 'number' | 'content'>[];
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
  const uncutBars = await selectBars(context)
    .where((eb) => eb('workOrderId', 'in', workOrderIds).or('batchId', '=', batchId))
    .where('status', '=', 'planned')
    .where('isRecut', '=', false)
    .execute();
  const supplierItems = batch.usesOtherStockLengths ? (await loadCatalog(context)).items : [];
  const workOrders = await listBatchContents(context, batchId);
  const rack = releaseReservations(await loadRack(context), uncutBars);
  const tasks = listCuttingTasks(packSeparately(uncutBars, workOrders), rack, supplierItems);
  return { uncutBars, workOrders, tasks };
}

/**
 * Moves the uncut pieces to the bars of `plans`, which also reserves their rack items. Stores
 * nothing if the parts or the rack no longer match `tasks`.
 */
export async function storeBatchPlan(
  context: WorkshopContext,
  batchId: string,
  { tasks, plans }: { tasks: CuttingTask[]; plans: MaterialPlan[] },
): Promise<void> {
  const input = await loadBatchInput(context, batchId);
  if (input === null || !isDeepStrictEqual(input.tasks, tasks)) return;

  const { uncutBars, workOrders } = input;
  const { removedBars, addedBars } = comparePlans(
    uncutBars,
    plans.flatMap((plan) => plan.bars),
  );
  await withdrawBars(context, removedBars);
  await insertBars(context, { batchId }, addedBars);

  const batch = await loadBatch(context, batchId);
  // A bar that is cut, or is withdrawn and ticked late, may be of a profile that no current revision uses.
  const knownItems = [...workOrders.flatMap(({ content }) => content.items), ...batch.items];
  const itemIds = new Set([...batch.bars.map((bar) => bar.itemId), ...batch.items.map((item) => item.id)]);
  const items = [...itemIds].map((itemId) => getItem(knownItems, itemId));
  const bars = batch.bars.filter((bar) => !bar.pieces.some((piece) => piece.isScrap));
  const result = summarizeBatch({
    bars,
    separateBars: packSeparately(bars, workOrders),
    tasks,
    plans,
    items,
  });
  await context.transaction
    .updateTable('batches')
    .set({ status: 'ready', progressPct: 100, result: JSON.stringify(result), items: JSON.stringify(items) })
    .where('id', '=', batchId)
    .execute();
  await flagPurchaseChanges(context, [batchId]);
}
