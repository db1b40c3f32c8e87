import type { WorkOrderContent } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import type { WorkshopContext } from '../lock-workshop';

interface BatchContent {
  number: number;
  content: WorkOrderContent;
  /** Whether an earlier batch's purchase list covers the job. */
  hasEarlierBatch: boolean;
}

/** The current revision of each of a batch's jobs. */
export async function listBatchContents(
  { transaction }: WorkshopContext,
  batchId: string,
): Promise<BatchContent[]> {
  const { rows } = await sql<BatchContent>`
    select work_orders.number, content,
      exists (
        select from batch_work_orders other
        join batches earlier on earlier.id = other.batch_id
        where other.work_order_id = work_orders.id
          and earlier.number < batches.number
          and (earlier.status in ('ready', 'finished')
            or earlier.ordered_at is not null
            or (earlier.status = 'planning' and earlier.revision > 1))
      ) as has_earlier_batch
    from batches
    join batch_work_orders on batch_work_orders.batch_id = batches.id
    join work_orders on work_orders.id = batch_work_orders.work_order_id
    join work_order_revisions revisions
      on (revisions.work_order_id, revisions.revision) = (work_orders.id, work_orders.revision)
    where batches.id = ${batchId} and work_orders.status <> 'cancelled'
    order by work_orders.number`.execute(transaction);
  return rows;
}
