import { MAX_DESIGN_COUNT } from '@pergola/domain/projects';
import {
  JOB_STAGES,
  MAX_RECUT_COUNT,
  WORK_ORDER_STATUSES,
  type BatchSummary,
  type Deposit,
  type Job,
  type RevisionChanges,
  type SawBar,
  type WorkOrder,
  type WorkOrderContent,
} from '@pergola/domain/workshop';
import { designSchema, type Catalog, type Design } from '@pergola/engine';
import { LANGUAGES } from '@pergola/locale';

import { defineRoute } from '../route';
import * as s from '../schema';

const params = s.object({ id: s.uuid() });
const dateFields = { dueOn: s.calendarDate(), installationOn: s.nullable(s.calendarDate()) };
const jobFields = {
  projectId: s.uuid(),
  projectName: s.text(200),
  customerName: s.text(200),
  siteAddress: s.nullable(s.text(500)),
  ...dateFields,
};
const summaryFields = {
  id: s.uuid(),
  number: s.integer(1),
  revision: s.integer(1),
  status: s.oneOf(WORK_ORDER_STATUSES),
  needsReissue: s.boolean(),
};
const progressFields = {
  pieceCount: s.integer(),
  cutPieceCount: s.integer(),
  unbatchedPieceCount: s.integer(),
};

export const sawBarsSchema = s.array(
  s.described<SawBar>('A bar: `id`, `status`, `source`, `stockMm` and `pieces`'),
);

export const printQuerySchema = s.object({
  document: s.oneOf(['list', 'labels']),
  labelFileIndex: s.optional(s.integer(0, 1000)).description('Labels are split into files of 40 sheets.'),
  language: s.oneOf(LANGUAGES),
});

const workOrderSchema = s.record<WorkOrder>({
  ...summaryFields,
  ...jobFields,
  quoteNumber: s.integer(),
  issuedAt: s.timestamp(),
  content: s.described<WorkOrderContent>('The frozen `designs`, `assemblies`, `quantities` and `sawParts`'),
  changes: s.nullable(
    s.described<RevisionChanges>('`keptPieceCount`, `addedParts`, `scrapParts` and `relabelledParts`'),
  ),
  bars: sawBarsSchema,
  batches: s.array(s.object({ id: s.uuid(), number: s.integer(1) })),
});

const releaseDraftSchema = s.object({
  ...jobFields,
  quoteId: s.uuid(),
  quoteNumber: s.integer(),
  agreedDesigns: s.array(s.described<Design>('A design of the accepted quote')),
  designs: s.array(s.described<Design>('The same design with any measurements that were released before')),
  catalog: s.described<Catalog>("The series and items in the quote's copy, without prices"),
  deposit: s.record<Deposit>({ isPaid: s.boolean(), unpaidAmount: s.nullable(s.decimal()) }),
  workOrder: s.nullable(workOrderSchema),
});

export type ReleaseDraft = s.Infer<typeof releaseDraftSchema>;

export const workOrderRoutes = {
  getBoard: defineRoute({
    method: 'GET',
    path: '/workshop/board',
    summary: 'The open and recently finished jobs, by due date, and batches, newest first',
    access: 'manufacturing.view',
    response: s.object({
      jobs: s.array(
        s.record<Job>({
          ...jobFields,
          stage: s.oneOf(JOB_STAGES),
          isOverdue: s.boolean(),
          workOrder: s.nullable(s.object({ ...summaryFields, ...progressFields })),
        }),
      ),
      batches: s.array(s.described<BatchSummary>('A batch: `id`, `number`, `status` and `jobs`')),
    }),
  }),
  setJobDates: defineRoute({
    method: 'PUT',
    path: '/projects/:id/job-dates',
    summary: "Set an order's due and installation dates",
    access: { anyOf: ['manufacturing.edit', 'manufacturing.release'] },
    params,
    body: s.object(dateFields),
  }),
  getReleaseDraft: defineRoute({
    method: 'GET',
    path: '/projects/:id/release',
    summary:
      "What a release starts from: the accepted quote's designs, its deposit and any current work order",
    access: 'manufacturing.release',
    params,
    response: releaseDraftSchema,
  }),
  releaseWorkOrder: defineRoute({
    method: 'POST',
    path: '/projects/:id/release',
    summary:
      "Freeze the accepted quote's designs, with their final measurements, as the next work order revision",
    access: 'manufacturing.release',
    acceptsIdempotencyKey: true,
    params,
    body: s.object({
      quoteId: s.uuid(),
      revision: s.integer(1).description('1 for a first release; otherwise the current revision plus one.'),
      designs: s.array(s.fromJoi<Design>(designSchema), MAX_DESIGN_COUNT),
    }),
    response: s.object({ workOrderId: s.uuid() }),
  }),
  getProjectWorkOrderId: defineRoute({
    method: 'GET',
    path: '/projects/:id/work-order',
    summary: "The id of a released project's work order",
    access: 'manufacturing.view',
    params,
    response: s.object({ workOrderId: s.uuid() }),
  }),
  getWorkOrder: defineRoute({
    method: 'GET',
    path: '/work-orders/:id',
    summary: "A work order's current revision and its bars",
    access: 'manufacturing.view',
    params,
    response: workOrderSchema,
  }),
  getWorkOrderPdf: defineRoute({
    method: 'GET',
    path: '/work-orders/:id/pdf',
    summary: "Print a work order's plans with its uncut bars, or the labels of its own list",
    access: 'manufacturing.view',
    maxRequestsPerMinute: 60,
    params,
    query: printQuerySchema,
    response: 'file',
  }),
  getWorkOrderDxf: defineRoute({
    method: 'GET',
    path: '/work-orders/:id/dxf',
    summary: "Export a work order's drawings at full size, in millimetres",
    access: 'manufacturing.view',
    maxRequestsPerMinute: 60,
    params,
    response: 'file',
  }),
  addRecut: defineRoute({
    method: 'POST',
    path: '/work-orders/:id/recuts',
    summary: 'Plan replacements for miscut pieces, from a rack item or from new bars',
    access: 'manufacturing.edit',
    acceptsIdempotencyKey: true,
    params,
    body: s.object({
      revision: s.integer(1),
      mark: s.nonBlankText(20),
      count: s.integer(1, MAX_RECUT_COUNT),
      rackItemId: s.nullable(s.uuid()),
    }),
  }),
  cancelRecuts: defineRoute({
    method: 'DELETE',
    path: '/work-orders/:id/recuts',
    summary: "Withdraw a work order's recuts that are not cut yet",
    access: 'manufacturing.edit',
    params,
  }),
  finishWorkOrder: defineRoute({
    method: 'POST',
    path: '/work-orders/:id/finish',
    summary:
      "Record a work order's own bars as cut, put their offcuts on the rack and mark the project as done",
    access: 'manufacturing.edit',
    params,
    body: s.object({ revision: s.integer(1) }),
  }),
  setBarCut: defineRoute({
    method: 'PUT',
    path: '/saw-bars/:id/cut',
    summary: 'Record that a bar of a work order or a batch is cut, or is not',
    access: 'manufacturing.edit',
    acceptsIdempotencyKey: true,
    params,
    body: s.object({ isCut: s.boolean() }),
  }),
};
