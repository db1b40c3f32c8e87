import { workshopRoutes as routes } from '@pergola/api/routes/workshop';
import { ProblemError } from '@pergola/domain/problems';

import { handle } from '../../http/handle';
import type { Feature } from '../feature';
import { setBarCut } from './bars/set-bar-cut';
import { calculateSavedCost } from './batches/calculate-saved-cost';
import { cancelBatch } from './batches/cancel-batch';
import { createBatch } from './batches/create-batch';
import { finishBatch } from './batches/finish-batch';
import { listBatches, loadBatch } from './batches/load-batch';
import { planBatchJob } from './batches/plan-batch-job';
import { exportHandlers } from './export-handlers';
import { loadPurchaseList } from './purchases/load-purchase-list';
import { markBatchOrdered } from './purchases/mark-batch-ordered';
import { addRackStock, setMinOffcutMm, setRackCount } from './rack/edit-rack';
import { loadRack } from './rack/load-rack';
import { finishWorkOrder } from './work-orders/finish-work-order';
import { setJobDates } from './work-orders/job-dates';
import { listJobs } from './work-orders/list-jobs';
import { loadReleaseDraft } from './work-orders/load-release-draft';
import { findProjectWorkOrder, loadWorkOrder } from './work-orders/load-work-order';
import { addRecut, cancelRecuts } from './work-orders/recuts';
import { releaseWorkOrder } from './work-orders/release-work-order';

export const workshopFeature: Feature = {
  jobs: [planBatchJob],
  handlers: [
    handle(routes.getBoard, async (context) => ({
      jobs: await listJobs(context),
      batches: await listBatches(context),
    })),
    handle(routes.setJobDates, (context) => setJobDates(context, context.params.id, context.body)),
    handle(routes.getReleaseDraft, (context) => loadReleaseDraft(context, context.params.id)),
    handle(routes.releaseWorkOrder, (context) => releaseWorkOrder(context, context.params.id, context.body)),
    handle(routes.getProjectWorkOrderId, async (context) => {
      const row = await findProjectWorkOrder(context, context.params.id);
      if (row === undefined) throw new ProblemError('not-found');
      return { workOrderId: row.id };
    }),
    handle(routes.getWorkOrder, (context) => loadWorkOrder(context, context.params.id)),
    handle(routes.addRecut, (context) => addRecut(context, context.params.id, context.body)),
    handle(routes.cancelRecuts, (context) => cancelRecuts(context, context.params.id)),
    handle(routes.finishWorkOrder, (context) =>
      finishWorkOrder(context, context.params.id, context.body.revision),
    ),
    handle(routes.setBarCut, (context) => setBarCut(context, context.params.id, context.body.isCut)),

    handle(routes.createBatch, (context) => createBatch(context, context.body)),
    handle(routes.getBatch, (context) => loadBatch(context, context.params.id)),
    handle(routes.getBatchSavedCost, (context) => calculateSavedCost(context, context.params.id)),
    handle(routes.listBatchPurchases, async (context) =>
      loadPurchaseList(context, await loadBatch(context, context.params.id)),
    ),
    handle(routes.markBatchOrdered, (context) => markBatchOrdered(context, context.params.id, context.body)),
    handle(routes.finishBatch, (context) => finishBatch(context, context.params.id, context.body.revision)),
    handle(routes.cancelBatch, (context) => cancelBatch(context, context.params.id)),

    handle(routes.getRack, loadRack),
    handle(routes.addRackStock, (context) => addRackStock(context, context.body)),
    handle(routes.setRackCount, (context) => setRackCount(context, context.params.id, context.body.count)),
    handle(routes.updateRackSettings, (context) => setMinOffcutMm(context, context.body.minOffcutMm)),
    ...exportHandlers,
  ],
};
