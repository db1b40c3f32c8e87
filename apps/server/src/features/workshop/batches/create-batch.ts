import type { Infer } from '@pergola/api';
import type { workshopRoutes } from '@pergola/api/routes/workshop';
import { ProblemError } from '@pergola/domain/problems';
import { MAX_BATCH_PIECE_COUNT } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import type { MemberContext } from '../../../http/handle';
import { enqueueJob } from '../../../jobs/job';
import { lockWorkshop } from '../lock-workshop';
import { countUncutPieces } from '../work-orders/list-jobs';
import { assertInProduction, selectWorkOrders, type WorkOrderRow } from '../work-orders/load-work-order';
import { listBatches } from './load-batch';
import { planBatchJob } from './plan-batch-job';
import { recordBatchHistory } from './record-batch-history';

async function assertCanBatch(context: MemberContext, workOrders: WorkOrderRow[]): Promise<void> {
  const uncutCounts = await countUncutPieces(context);
  const batches = await listBatches(context);
  let totalPieceCount = 0;
  for (const workOrder of workOrders) {
    const { id, number } = workOrder;
    assertInProduction(workOrder);
    for (const batch of batches.filter(({ jobs }) => jobs.some((job) => job.workOrderId === id))) {
      const batchNumber = batch.number;
      if (batch.status === 'planning') throw new ProblemError('work-order-in-batch', { number, batchNumber });
      // Its surplus bars are not on the rack yet, so the new batch would buy them again.
      if (batch.status === 'cancelled' && batch.hasPurchaseChanges)
        throw new ProblemError('batch-order-unconfirmed', { batchNumber });
    }
    const pieceCount = uncutCounts.get(number)?.unbatchedPieceCount ?? 0;
    if (pieceCount === 0) throw new ProblemError('nothing-to-batch', { number });
    totalPieceCount += pieceCount;
  }
  if (totalPieceCount > MAX_BATCH_PIECE_COUNT)
    throw new ProblemError('batch-too-large', { limit: MAX_BATCH_PIECE_COUNT });
}

/** The work orders keep their own lists until the job has stored the plan. */
export async function createBatch(
  context: MemberContext,
  { id, workOrderIds, usesOtherStockLengths }: Infer<typeof workshopRoutes.createBatch.body>,
): Promise<void> {
  const { transaction, now } = context;
  const { companyId } = context.member;
  if (workOrderIds.length === 0)
    throw new ProblemError('invalid-request', { reason: 'workOrderIds is empty' });
  await lockWorkshop(context);
  if (await transaction.selectFrom('batches').select('id').where('id', '=', id).executeTakeFirst()) return;

  const workOrders = await selectWorkOrders(context).where('id', 'in', workOrderIds).execute();
  if (workOrders.length < new Set(workOrderIds).size) throw new ProblemError('not-found');
  await assertCanBatch(context, workOrders);

  const { number } = await transaction
    .insertInto('batches')
    .values({
      companyId,
      id,
      number: sql`(select coalesce(max(number), 0) + 1 from batches)`,
      status: 'planning',
      createdAt: now.toISOString(),
      usesOtherStockLengths,
    })
    .returning('number')
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('batchWorkOrders')
    .values(workOrders.map((workOrder) => ({ companyId, batchId: id, workOrderId: workOrder.id })))
    .execute();
  await enqueueJob(transaction, planBatchJob, { companyId, batchId: id });
  await recordBatchHistory(context, { id, number }, 'batch.created');
}
