import { workshopRoutes } from '@pergola/api/routes/workshop';
import { removePrices } from '@pergola/domain/catalog';
import { buildWorkOrderContent, reconcileBars, type Batch, type WorkOrder } from '@pergola/domain/workshop';

import { handle, type Tables } from '../../dev/in-memory-api';

export const WORK_ORDER_ID = '00000000-0000-4000-8000-000000000002';
export const BATCH_ID = '00000000-0000-4000-8000-000000000003';

const JOB = {
  projectName: 'Poolside pergola',
  customerName: 'Noa Levi',
  siteAddress: null,
  dueOn: '2027-02-01',
  installationOn: null,
};
const CUT_PROGRESS = { pieceCount: 140, cutPieceCount: 0, unbatchedPieceCount: 140 };

/** A work order for the newest quote, which must be numbered. */
function createWorkOrder({ quotes }: Tables): WorkOrder {
  const { projectId, createdAt, copy } = quotes[0]!;
  const content = buildWorkOrderContent(copy!.content, copy!.content.designs);
  const { addedBars } = reconcileBars([], 1, content);
  return {
    ...JOB,
    id: WORK_ORDER_ID,
    projectId,
    number: 1,
    quoteNumber: 1,
    revision: 1,
    status: 'in_production',
    needsReissue: false,
    issuedAt: createdAt,
    content,
    changes: null,
    bars: addedBars.map((bar, index) => ({ ...bar, id: `bar-${index}`, status: 'planned', batchId: null })),
    batches: [],
  };
}

function createBatch({ issuedAt, bars, content }: WorkOrder): Batch {
  return {
    id: BATCH_ID,
    number: 1,
    revision: 1,
    status: 'ready',
    progressPct: 100,
    createdAt: issuedAt,
    orderedAt: null,
    hasPurchaseChanges: false,
    jobs: [{ ...JOB, workOrderId: WORK_ORDER_ID, workOrderNumber: 1, needsReissue: false }],
    result: null,
    bars: bars.map((bar) => ({ ...bar, batchId: BATCH_ID })),
    items: content.items,
  };
}

export const WORKSHOP_REPLIES = [
  handle(workshopRoutes.getWorkOrder, ({ tables }) => createWorkOrder(tables)),

  handle(workshopRoutes.getBatch, ({ tables }) => createBatch(createWorkOrder(tables))),

  handle(workshopRoutes.getBoard, ({ tables }) => {
    const workOrder = { ...createWorkOrder(tables), ...CUT_PROGRESS };
    const job = {
      ...JOB,
      projectId: workOrder.projectId,
      stage: 'in_production',
      isOverdue: false,
      workOrder,
    };
    return { jobs: [job], batches: [createBatch(workOrder)] };
  }),

  handle(workshopRoutes.getReleaseDraft, ({ tables }) => {
    const { id, projectId, copy } = tables.quotes[0]!;
    const { designs, priceList } = copy!.content;
    return {
      ...JOB,
      projectId,
      quoteId: id,
      quoteNumber: 1,
      agreedDesigns: designs,
      designs,
      catalog: removePrices(priceList),
      deposit: { isPaid: true, unpaidAmount: null },
      workOrder: null,
    };
  }),

  handle(workshopRoutes.getRack, ({ tables }) => {
    const { id, code, nameHe, nameEn } = tables.priceList.items.find((item) => item.code === 'SL-70')!;
    const stock = { itemId: id, coating: null, lengthMm: 1200, isOffcut: true, count: 2 };
    return { items: [{ ...stock, id, code, nameHe, nameEn, reservedCount: 0 }], minOffcutMm: 500 };
  }),
];
