import type { Infer } from '@pergola/api';
import type { workshopRoutes } from '@pergola/api/routes/workshop';
import { ProblemError } from '@pergola/domain/problems';
import { buildWorkOrderContent, compareRevisions } from '@pergola/domain/workshop';
import { sql } from 'kysely';

import type { MemberContext } from '../../../http/handle';
import { recordHistory } from '../../history/record-history';
import { lockProject } from '../../projects/load-project';
import { setProjectStatus } from '../../projects/update-project-as-server';
import { reconcileWorkOrders } from '../bars/reconcile-work-orders';
import { replanBatches } from '../batches/replan-batches';
import { lockWorkshop } from '../lock-workshop';
import { storeJobDates } from './job-dates';
import { loadJobDetails } from './job-details';
import { loadOrder } from './load-order';
import { findProjectWorkOrder, loadWorkOrder } from './load-work-order';

/** Issues a project's first work order revision, or its next one. A reissue reopens a job that is done. */
export async function releaseWorkOrder(
  context: MemberContext,
  projectId: string,
  { quoteId, revision, designs }: Infer<typeof workshopRoutes.releaseWorkOrder.body>,
): Promise<{ workOrderId: string }> {
  const { transaction, member, now } = context;
  await lockProject(context, projectId);
  await lockWorkshop(context);
  const order = await loadOrder(context, projectId);
  const previous = await findProjectWorkOrder(context, projectId);
  if (order.id !== quoteId || revision !== (previous?.revision ?? 0) + 1)
    throw new ProblemError('work-order-changed');

  const content = buildWorkOrderContent(order.copy.content, designs);
  const previousRevision = previous && (await loadWorkOrder(context, previous.id));
  const changes = previousRevision && compareRevisions(previousRevision, content);
  const pieceCount = content.sawParts.reduce((sum, part) => sum + part.count, 0);
  const columns = { status: 'in_production', revision, quoteId, pieceCount, finishedAt: null } as const;
  const { id: workOrderId, number } = await transaction
    .insertInto('workOrders')
    .values({
      ...columns,
      companyId: member.companyId,
      id: previous?.id,
      projectId,
      number: sql`(select coalesce(max(number), 0) + 1 from work_orders)`,
    })
    .onConflict((conflict) => conflict.columns(['companyId', 'id']).doUpdateSet(columns))
    .returning(['id', 'number'])
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('workOrderRevisions')
    .values({
      companyId: member.companyId,
      workOrderId,
      revision,
      quoteNumber: order.copy.issue.number,
      issuedAt: now.toISOString(),
      content: JSON.stringify(content),
      changes: changes ? JSON.stringify(changes) : null,
    })
    .execute();

  await reconcileWorkOrders(context, [number]);
  // A batch that lost no piece may still gain some, or have new marks or bar lengths.
  await replanBatches(context, previousRevision?.bars.filter((bar) => bar.status === 'planned') ?? []);
  // Once stored, the due date no longer moves with a change order.
  const { dueOn, installationOn } = await loadJobDetails(context, quoteId);
  await storeJobDates(context, projectId, { dueOn, installationOn });
  await recordHistory(context, {
    action: previous ? 'work-order.reissued' : 'work-order.released',
    projectId,
    details: { number, revision },
  });
  await setProjectStatus(context, projectId, 'in_production');
  return { workOrderId };
}
