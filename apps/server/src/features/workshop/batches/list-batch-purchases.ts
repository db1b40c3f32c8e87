import { ProblemError } from '@pergola/domain/problems';
import { listPurchases, type Batch, type PurchaseLine } from '@pergola/domain/workshop';

import type { WorkshopContext } from '../lock-workshop';
import { listBatchContents } from './list-batch-contents';

export function assertBatchPlanned({ status }: Batch): void {
  if (status !== 'ready' && status !== 'finished') throw new ProblemError('batch-not-ready');
}

/** A job's sheets and hardware are listed only with its first batch, so they are not ordered twice. */
export async function listBatchPurchases(context: WorkshopContext, batch: Batch): Promise<PurchaseLine[]> {
  assertBatchPlanned(batch);
  const contents = await listBatchContents(context, batch.id);
  return listPurchases(
    batch,
    contents.filter((job) => !job.hasEarlierBatch).map((job) => job.content),
  );
}
