import type { CuttingTask, MaterialPlan } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import { runCompanyTransaction } from '../../../db/database';
import type { Services } from '../../../services';

export interface BatchReference {
  companyId: string;
  batchId: string;
}

const HEARTBEAT_INTERVAL_MS = 400;

/** Returns whether the batch is still being planned. */
function storeHeartbeat(
  { database }: Services,
  { companyId, batchId }: BatchReference,
  progressPct: number,
): Promise<boolean> {
  return runCompanyTransaction(database, companyId, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('batches')
      .set({ progressPct, heartbeatAt: sql`now()` })
      .where('id', '=', batchId)
      .where('status', '=', 'planning')
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  });
}

/**
 * Plans one material at a time on a worker thread. Progress and cancellation go through the database, so any
 * server can answer for the batch. Resolves to null when it is cancelled or the database is unreachable.
 */
export async function optimiseBatch(
  services: Services,
  batch: BatchReference,
  tasks: CuttingTask[],
): Promise<MaterialPlan[] | null> {
  const fractions = new Float32Array(new SharedArrayBuffer(tasks.length * Float32Array.BYTES_PER_ELEMENT));
  const controller = new AbortController();

  async function sendHeartbeat(): Promise<void> {
    const progressPct = Math.floor(
      (100 * fractions.reduce((sum, fraction) => sum + fraction, 0)) / tasks.length,
    );
    const isPlanning = await storeHeartbeat(services, batch, progressPct).catch(() => false);
    if (!isPlanning) controller.abort();
  }

  const timer = setInterval(() => void sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
  try {
    const plans: MaterialPlan[] = [];
    for (const [index, task] of tasks.entries()) {
      const progress = fractions.subarray(index, index + 1);
      plans.push(
        await services.backgroundWorkerPool.run('optimiseMaterial', { task, progress }, controller.signal),
      );
      progress.fill(1);
    }
    return plans;
  } catch (error) {
    if (controller.signal.aborted) return null;
    throw error;
  } finally {
    clearInterval(timer);
  }
}
