import { hash } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import {
  comparePurchases,
  hasPurchaseList,
  listPurchases,
  type Batch,
  type PurchaseList,
} from '@pergola/domain/workshop';

import { listBatchContents } from '../batches/list-batch-contents';
import type { WorkshopContext } from '../lock-workshop';

/** A job's sheets and hardware are listed only with its first batch, so they are not ordered twice. */
export async function loadPurchaseList(context: WorkshopContext, batch: Batch): Promise<PurchaseList> {
  if (!hasPurchaseList(batch)) throw new ProblemError('batch-not-ready');
  const contents = await listBatchContents(context, batch.id);
  const items = listPurchases(
    batch,
    contents.filter((job) => !job.hasEarlierBatch).map((job) => job.content),
  );
  const { orderedLines } = await context.transaction
    .selectFrom('batches')
    .select('orderedLines')
    .where('id', '=', batch.id)
    .executeTakeFirstOrThrow();
  const list = { items, order: orderedLines && comparePurchases(orderedLines, items) };
  return { ...list, contentHash: hash('sha256', JSON.stringify(list)) };
}
