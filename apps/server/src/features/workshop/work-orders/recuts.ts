import type { Infer } from '@pergola/api';
import type { workshopRoutes } from '@pergola/api/routes/workshop';
import { ProblemError } from '@pergola/domain/problems';
import { planRecut } from '@pergola/domain/workshop';

import { recordHistory } from '../../history/record-history';
import { insertBars } from '../bars/bar-rows';
import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { loadRack } from '../rack/load-rack';
import { assertInProduction, loadWorkOrder, loadWorkOrderRow } from './load-work-order';

export async function addRecut(
  context: WorkshopContext,
  workOrderId: string,
  { revision, mark, count, rackItemId }: Infer<typeof workshopRoutes.addRecut.body>,
): Promise<void> {
  await lockWorkshop(context);
  const workOrder = await loadWorkOrder(context, workOrderId);
  assertInProduction(workOrder);
  if (workOrder.revision !== revision) throw new ProblemError('work-order-changed');
  const part = workOrder.content.sawParts.find((candidate) => candidate.mark === mark);
  if (part === undefined) throw new ProblemError('not-found');

  const { items: rackItems } = await loadRack(context);
  await insertBars(
    context,
    { workOrderId },
    planRecut(workOrder, { ...part, count }, { rackItems, rackItemId }),
  );
  await recordHistory(context, {
    action: 'work-order.recut-added',
    projectId: workOrder.projectId,
    details: { mark, pieceCount: count },
  });
}

export async function cancelRecuts(context: WorkshopContext, workOrderId: string): Promise<void> {
  await lockWorkshop(context);
  const { projectId } = await loadWorkOrderRow(context, workOrderId);
  const withdrawnBars = await context.transaction
    .updateTable('sawBars')
    .set({ status: 'withdrawn' })
    .where('workOrderId', '=', workOrderId)
    .where('isRecut', '=', true)
    .where('status', '=', 'planned')
    .returning('id')
    .execute();
  if (withdrawnBars.length > 0)
    await recordHistory(context, { action: 'work-order.recuts-cancelled', projectId });
}
