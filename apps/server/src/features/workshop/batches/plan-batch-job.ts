import { sql } from 'kysely';

import { runCompanyTransaction } from '../../../db/database';
import { enqueueJob, type Job } from '../../../jobs/job';
import type { Services } from '../../../services';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { flagPurchaseChanges } from '../purchases/flag-purchase-changes';
import { optimiseBatch, type BatchReference } from './optimise-batch';
import { loadBatchInput, storeBatchPlan } from './store-batch-plan';

const HEARTBEAT_TIMEOUT_MS = 15_000;
const MAX_ATTEMPT_COUNT = 3;

/**
 * Returns the attempt's number, or null if the batch is planned already or another server is planning it.
 * The queue would lock a crashed server's job for hours, so each run queues a later run that can take over.
 */
async function claimBatch(
  { transaction }: WorkshopContext,
  reference: BatchReference,
): Promise<number | null> {
  const batch = await transaction
    .selectFrom('batches')
    .select('attemptCount')
    .select(
      sql<boolean | null>`heartbeat_at > now() - ${HEARTBEAT_TIMEOUT_MS} * interval '1 ms'`.as('isClaimed'),
    )
    .where('id', '=', reference.batchId)
    .where('status', '=', 'planning')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (batch === undefined) return null;
  await enqueueJob(transaction, planBatchJob, reference, new Date(Date.now() + HEARTBEAT_TIMEOUT_MS));
  if (batch.isClaimed) return null;

  const attemptCount = batch.attemptCount + 1;
  await transaction
    .updateTable('batches')
    .set({ attemptCount, heartbeatAt: sql`now()` })
    .where('id', '=', reference.batchId)
    .execute();
  return attemptCount;
}

/** A batch that was planned before keeps its bars, which still hold each of its pieces once. */
async function abandonPlanning(context: WorkshopContext, batchId: string): Promise<void> {
  await lockWorkshop(context);
  await context.transaction
    .updateTable('batches')
    .set({ status: sql`case when revision > 1 then 'ready' else 'failed' end` })
    .where('id', '=', batchId)
    .where('status', '=', 'planning')
    .execute();
  await flagPurchaseChanges(context, [batchId]);
}

async function planBatch(reference: BatchReference, services: Services): Promise<void> {
  const { companyId, batchId } = reference;

  function runTransaction<Result>(callback: (context: WorkshopContext) => Promise<Result>): Promise<Result> {
    return runCompanyTransaction(services.database, companyId, (transaction) =>
      callback({ transaction, member: { companyId, userId: null } }),
    );
  }

  const attemptNumber = await runTransaction((context) => claimBatch(context, reference));
  if (attemptNumber === null) return;
  try {
    if (attemptNumber > MAX_ATTEMPT_COUNT)
      throw new Error(`Planning of batch ${batchId} was interrupted ${MAX_ATTEMPT_COUNT} times`);
    // A plan is discarded when the parts or the rack change meanwhile, and the batch is then planned again.
    for (;;) {
      const input = await runTransaction((context) => loadBatchInput(context, batchId));
      if (input === null) return;
      const plans = await optimiseBatch(services, reference, input.tasks);
      if (plans === null) return;
      await runTransaction((context) => storeBatchPlan(context, batchId, { tasks: input.tasks, plans }));
    }
  } catch (error) {
    await runTransaction((context) => abandonPlanning(context, batchId));
    throw error;
  }
}

export const planBatchJob: Job<BatchReference> = { name: 'plan_batch', isLongRunning: true, run: planBatch };
