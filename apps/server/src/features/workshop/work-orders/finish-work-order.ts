import { ProblemError } from '@pergola/domain/problems';
import { findPendingBatch } from '@pergola/domain/workshop';

import type { MemberContext } from '../../../http/handle';
import { recordHistory } from '../../history/record-history';
import { lockProject } from '../../projects/load-project';
import { setProjectStatus } from '../../projects/update-project-as-server';
import { settleClosedBars } from '../bars/settle-bars';
import { lockWorkshop } from '../lock-workshop';
import { assertInProduction, loadWorkOrder, loadWorkOrderRow } from './load-work-order';

/** Bars on its own list count as cut even when unticked, because many workshops tick a printed list. */
export async function finishWorkOrder(context: MemberContext, id: string, revision: number): Promise<void> {
  const { transaction, now } = context;
  const { projectId, number } = await loadWorkOrderRow(context, id);
  await lockProject(context, projectId);
  await lockWorkshop(context);
  const workOrder = await loadWorkOrder(context, id);
  if (workOrder.revision !== revision) throw new ProblemError('work-order-changed');
  if (workOrder.status === 'done') return;
  assertInProduction(workOrder);
  const pendingBatch = findPendingBatch(workOrder);
  if (pendingBatch)
    throw new ProblemError('work-order-in-batch', { number, batchNumber: pendingBatch.number });

  await transaction
    .updateTable('sawBars')
    .set({ status: 'cut' })
    .where('workOrderId', '=', id)
    .where('status', '=', 'planned')
    .execute();
  await transaction
    .updateTable('workOrders')
    .set({ status: 'done', finishedAt: now.toISOString() })
    .where('id', '=', id)
    .execute();
  await settleClosedBars(context, workOrder.content.items);
  await recordHistory(context, { action: 'work-order.finished', projectId, details: { number } });
  await setProjectStatus(context, projectId, 'done');
}
