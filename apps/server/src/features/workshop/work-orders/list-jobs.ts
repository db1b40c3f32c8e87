import { ORDER_STATUSES } from '@pergola/domain/quotes';
import { getCalendarDate } from '@pergola/domain/quotes/dates';
import type { Job } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import type { MemberContext } from '../../../http/handle';
import { loadCompany } from '../../company/load-company';
import { listJobDetails } from './job-details';
import { NEEDS_REISSUE, selectWorkOrders, type WorkOrderRow } from './load-work-order';

const DONE_JOB_COUNT = 30;

interface UncutCount {
  workOrderNumber: number;
  uncutPieceCount: number;
  unbatchedPieceCount: number;
}

export async function countUncutPieces({ transaction }: MemberContext): Promise<Map<number, UncutCount>> {
  const { rows } = await sql<UncutCount>`
    select (piece -> 'workOrderNumber')::integer as work_order_number,
      count(*) as uncut_piece_count,
      count(*) filter (where batch_id is null and not is_recut) as unbatched_piece_count
    from saw_bars, jsonb_array_elements(pieces) piece
    where status = 'planned'
    group by 1`.execute(transaction);
  return new Map(rows.map((row) => [row.workOrderNumber, row]));
}

function summarizeWorkOrder(
  { projectId, quoteId, ...summary }: WorkOrderRow,
  uncut: UncutCount | undefined,
): Job['workOrder'] {
  return {
    ...summary,
    cutPieceCount: Math.max(0, summary.pieceCount - (uncut?.uncutPieceCount ?? 0)),
    unbatchedPieceCount: uncut?.unbatchedPieceCount ?? 0,
  };
}

function getStage(workOrder: WorkOrderRow | undefined): Job['stage'] {
  if (workOrder === undefined) return 'approved';
  return workOrder.status === 'done' ? 'done' : 'in_production';
}

/** Those in production or awaiting a reissue, and the most recently finished. */
function listBoardWorkOrders(context: MemberContext): Promise<WorkOrderRow[]> {
  const recentlyDoneIds = context.transaction
    .selectFrom('workOrders')
    .select('id')
    .where('status', '=', 'done')
    .orderBy('finishedAt', 'desc')
    .limit(DONE_JOB_COUNT);
  return selectWorkOrders(context)
    .where((eb) =>
      eb.or([eb('status', '=', 'in_production'), eb('id', 'in', recentlyDoneIds), NEEDS_REISSUE]),
    )
    .execute();
}

/** By due date. An archived project is left out unless it is in production. */
export async function listJobs(context: MemberContext): Promise<Job[]> {
  const workOrders = new Map((await listBoardWorkOrders(context)).map((row) => [row.projectId, row]));
  const uncutCounts = await countUncutPieces(context);
  const { timeZone } = await loadCompany(context);
  const today = getCalendarDate(context.now, timeZone);
  const details = await listJobDetails(
    context,
    sql`quotes.status = any(${ORDER_STATUSES})
      and (projects.status = 'approved' or projects.id = any(${[...workOrders.keys()]}))
      and (projects.archived_at is null or projects.status = 'in_production')`,
  );

  const jobs = details.map((job): Job => {
    const workOrder = workOrders.get(job.projectId);
    const stage = getStage(workOrder);
    return {
      ...job,
      stage,
      isOverdue: stage !== 'done' && job.dueOn < today,
      workOrder: workOrder ? summarizeWorkOrder(workOrder, uncutCounts.get(workOrder.number)) : null,
    };
  });
  return jobs.sort((first, second) => first.dueOn.localeCompare(second.dueOn));
}
