import { ProblemError } from '@pergola/domain/problems';
import type { WorkOrder, WorkOrderSummary } from '@pergola/domain/workshop';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../../db/tables';
import { listWorkOrderBars } from '../bars/bar-rows';
import type { WorkshopContext } from '../lock-workshop';
import { loadJobDetails } from './job-details';

export interface WorkOrderRow extends WorkOrderSummary {
  projectId: string;
  quoteId: string;
  pieceCount: number;
}

export const NEEDS_REISSUE = sql<boolean>`(work_orders.status <> 'cancelled'
  and exists (select from quotes where quotes.id = work_orders.quote_id and quotes.status = 'rejected'))`;

export function selectWorkOrders({
  transaction,
}: WorkshopContext): SelectQueryBuilder<Tables, 'workOrders', WorkOrderRow> {
  return transaction
    .selectFrom('workOrders')
    .select(['id', 'number', 'revision', 'status', 'projectId', 'quoteId', 'pieceCount'])
    .select(NEEDS_REISSUE.as('needsReissue'));
}

export function loadWorkOrderRow(context: WorkshopContext, id: string): Promise<WorkOrderRow> {
  return selectWorkOrders(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
}

export function findProjectWorkOrder(
  context: WorkshopContext,
  projectId: string,
): Promise<WorkOrderRow | undefined> {
  return selectWorkOrders(context)
    .where('projectId', '=', projectId)
    .where('status', '!=', 'cancelled')
    .executeTakeFirst();
}

export function assertInProduction({ status, number, needsReissue }: WorkOrderSummary): void {
  if (status !== 'in_production') throw new ProblemError('work-order-closed', { number });
  if (needsReissue) throw new ProblemError('work-order-needs-reissue', { number });
}

export async function loadWorkOrder(context: WorkshopContext, id: string): Promise<WorkOrder> {
  const { transaction } = context;
  const { quoteId, pieceCount, ...summary } = await loadWorkOrderRow(context, id);
  const revision = await transaction
    .selectFrom('workOrderRevisions')
    .select(['quoteNumber', 'issuedAt', 'content', 'changes'])
    .where('workOrderId', '=', id)
    .where('revision', '=', summary.revision)
    .executeTakeFirstOrThrow();
  const job = await loadJobDetails(context, quoteId);
  const bars = await listWorkOrderBars(context, summary);
  const batches = await transaction
    .selectFrom('batches')
    .select(['id', 'number'])
    .where(sql<boolean>`id = any(${[...new Set(bars.map((bar) => bar.batchId))]})`)
    .orderBy('number')
    .execute();
  return { ...summary, ...revision, ...job, bars, batches };
}
