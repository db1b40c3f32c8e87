import type { SawBar } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import { enqueueJob } from '../../../jobs/job';
import type { WorkshopContext } from '../lock-workshop';
import { planBatchJob } from './plan-batch-job';

/**
 * Queues a new plan for the uncut pieces of each ready batch that owns one of `bars`. A batch that is being
 * planned needs none, because its job detects the change.
 */
export async function replanBatches({ transaction, member }: WorkshopContext, bars: SawBar[]): Promise<void> {
  const batchIds = [...new Set(bars.flatMap((bar) => bar.batchId ?? []))];
  if (batchIds.length === 0) return;
  const batches = await transaction
    .updateTable('batches')
    .set({ status: 'planning', revision: sql`revision + 1`, result: null })
    .set({ progressPct: 0, attemptCount: 0, heartbeatAt: null })
    .where('id', 'in', batchIds)
    .where('status', '=', 'ready')
    .returning('id')
    .execute();
  for (const { id } of batches)
    await enqueueJob(transaction, planBatchJob, { companyId: member.companyId, batchId: id });
}
