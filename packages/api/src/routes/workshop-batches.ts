import {
  BATCH_STATUSES,
  MAX_BATCH_JOB_COUNT,
  type Batch,
  type BatchJob,
  type BatchResult,
  type PurchaseLine,
  type PurchaseList,
  type PurchaseOrder,
} from '@pergola/domain/workshop';
import type { CatalogItem } from '@pergola/engine';
import { LANGUAGES } from '@pergola/locale';

import { defineRoute } from '../route';
import * as s from '../schema';
import { SPREADSHEET_FORMATS } from './spreadsheet-fields';
import { printQuerySchema, sawBarsSchema } from './workshop-work-orders';

const params = s.object({ id: s.uuid() });
const purchaseLinesSchema = s.array(
  s.described<PurchaseLine>('`kind`, `code`, `coating`, `lengthMm`, `qty` and `weightKg`'),
);

export const batchRoutes = {
  createBatch: defineRoute({
    method: 'POST',
    path: '/batches',
    summary: 'Start planning the uncut parts of work orders together. A repeated `id` has no effect',
    access: 'manufacturing.create',
    maxRequestsPerMinute: 60,
    body: s.object({
      id: s.uuid(),
      workOrderIds: s.array(s.uuid(), MAX_BATCH_JOB_COUNT),
      usesOtherStockLengths: s.boolean().description("Also plan with the supplier's other bar lengths."),
    }),
  }),
  getBatch: defineRoute({
    method: 'GET',
    path: '/batches/:id',
    summary: "A batch's progress while it is planned, and then its bars and savings",
    access: 'manufacturing.view',
    params,
    response: s.record<Batch>({
      id: s.uuid(),
      number: s.integer(1),
      revision: s.integer(1),
      status: s.oneOf(BATCH_STATUSES),
      progressPct: s.integer(0, 100),
      createdAt: s.timestamp(),
      orderedAt: s.nullable(s.timestamp()),
      hasPurchaseChanges: s.boolean(),
      jobs: s.array(
        s.described<BatchJob>('`workOrderId`, `workOrderNumber`, `projectName` and `customerName`'),
      ),
      result: s.nullable(
        s.described<BatchResult>('`separateBarCount`, `wholeBarCount`, `savedKg` and `provenMinimum`'),
      ),
      bars: sawBarsSchema,
      items: s.array(s.described<CatalogItem>('A profile that the bars name')),
    }),
  }),
  getBatchSavedCost: defineRoute({
    method: 'GET',
    path: '/batches/:id/saved-cost',
    summary: "The bars that a batch saves, at the price list's costs",
    access: 'boq.pricelist',
    params,
    response: s.object({ amount: s.decimal({ min: -999_999_999 }), uncostedItemCount: s.integer() }),
  }),
  getBatchPdf: defineRoute({
    method: 'GET',
    path: '/batches/:id/pdf',
    summary: "Print a batch's uncut bars, or its labels",
    access: 'manufacturing.view',
    maxRequestsPerMinute: 60,
    params,
    query: printQuerySchema,
    response: 'file',
  }),
  listBatchPurchases: defineRoute({
    method: 'GET',
    path: '/batches/:id/purchases',
    summary: "The bars that the rack lacks for a batch, and its jobs' sheets, motors and hardware",
    access: 'manufacturing.create',
    params,
    response: s.record<PurchaseList>({
      items: purchaseLinesSchema,
      order: s.nullable(
        s.record<PurchaseOrder>({
          ordered: purchaseLinesSchema,
          missing: purchaseLinesSchema,
          surplus: purchaseLinesSchema,
        }),
      ),
      contentHash: s.text(64),
    }),
  }),
  markBatchOrdered: defineRoute({
    method: 'POST',
    path: '/batches/:id/purchases/order',
    summary: "Record a batch's current purchase list as ordered. Later lists are compared with it",
    access: 'manufacturing.create',
    params,
    body: s.object({
      contentHash: s.text(64).description('Of the purchase list that the user saw.'),
      addsSurplusToRack: s.boolean().description('Add the bars that are no longer needed to the rack.'),
    }),
  }),
  exportBatchPurchases: defineRoute({
    method: 'GET',
    path: '/batches/:id/purchases/export',
    summary: "A batch's purchase list as a PDF or a spreadsheet",
    access: 'manufacturing.create',
    maxRequestsPerMinute: 60,
    params,
    query: s.object({ format: s.oneOf(['pdf', ...SPREADSHEET_FORMATS]), language: s.oneOf(LANGUAGES) }),
    response: 'file',
  }),
  finishBatch: defineRoute({
    method: 'POST',
    path: '/batches/:id/finish',
    summary: 'Record every bar as cut, take the used items off the rack and add the new offcuts',
    access: 'manufacturing.edit',
    params,
    body: s.object({ revision: s.integer(1).description('The revision whose bars were cut.') }),
  }),
  cancelBatch: defineRoute({
    method: 'POST',
    path: '/batches/:id/cancel',
    summary:
      "Stop a batch. Its uncut parts return to their work orders' own lists, and their rack items are freed",
    access: 'manufacturing.delete',
    params,
  }),
};
