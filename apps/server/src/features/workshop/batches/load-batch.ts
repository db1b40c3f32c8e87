import { ProblemError } from '@pergola/domain/problems';
import type { Batch, BatchJob, BatchSummary } from '@pergola/domain/workshop';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../../db/tables';
import { selectBars } from '../bars/bar-rows';
import type { WorkshopContext } from '../lock-workshop';
import { NEEDS_REISSUE } from '../work-orders/load-work-order';

const FINISHED_BATCH_COUNT = 10;

const BATCH_JOBS = sql<BatchJob[]>`(
  select coalesce(json_agg(json_build_object(
    'workOrderId', work_orders.id, 'workOrderNumber', work_orders.number,
    'projectName', projects.name, 'customerName', projects.customer_name, 'needsReissue', ${NEEDS_REISSUE}
  ) order by work_orders.number), '[]')
  from batch_work_orders
  join work_orders on work_orders.id = batch_work_orders.work_order_id
  join projects on projects.id = work_orders.project_id
  where batch_work_orders.batch_id = batches.id and work_orders.status <> 'cancelled')`;

function selectBatches({
  transaction,
}: WorkshopContext): SelectQueryBuilder<Tables, 'batches', BatchSummary> {
  return transaction
    .selectFrom('batches')
    .select(['id', 'number', 'status', 'progressPct', 'createdAt', 'orderedAt', 'hasPurchaseChanges'])
    .select(BATCH_JOBS.as('jobs'));
}

/** The open batches, the latest finished ones and any with purchase changes, newest first. */
export function listBatches(context: WorkshopContext): Promise<BatchSummary[]> {
  const recentlyFinishedIds = context.transaction
    .selectFrom('batches')
    .select('id')
    .where('status', '=', 'finished')
    .orderBy('number', 'desc')
    .limit(FINISHED_BATCH_COUNT);
  return selectBatches(context)
    .where((eb) =>
      eb('status', 'not in', ['finished', 'cancelled'])
        .or('id', 'in', recentlyFinishedIds)
        .or('hasPurchaseChanges', '=', true),
    )
    .orderBy('number', 'desc')
    .execute();
}

export async function loadBatch(context: WorkshopContext, id: string): Promise<Batch> {
  const batch = await selectBatches(context)
    .select(['revision', 'result', 'items'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
  const bars = await selectBars(context)
    .where('batchId', '=', id)
    .where('status', '!=', 'withdrawn')
    .execute();
  return { ...batch, bars };
}
