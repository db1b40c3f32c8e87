import { workshopRoutes } from '@pergola/api/routes/workshop';
import { DXF_CONTENT_TYPE } from '@pergola/documents/dxf';
import { renderPurchaseListHtml, type PrintContext } from '@pergola/documents/production';
import { ProblemError } from '@pergola/domain/problems';
import type { Language } from '@pergola/locale';

import {
  handleLongRunning,
  type FileResponse,
  type LongRunningContext,
  type RouteHandler,
} from '../../http/handle';
import type { Services } from '../../services';
import { writeSpreadsheet } from '../../spreadsheets/write-spreadsheet';
import { loadCompany } from '../company/load-company';
import { loadBatch } from './batches/load-batch';
import { createPurchaseSheet } from './purchases/create-purchase-sheet';
import { loadPurchaseList } from './purchases/load-purchase-list';
import { loadWorkOrder } from './work-orders/load-work-order';

async function loadPrintContext(
  { runTransaction, now }: LongRunningContext,
  language: Language,
): Promise<PrintContext> {
  const company = await runTransaction(loadCompany);
  return { company, language, now };
}

async function renderPdf({ pdfRenderer }: Services, html: string, fileStem: string): Promise<FileResponse> {
  return {
    bytes: await pdfRenderer.render(html),
    contentType: 'application/pdf',
    fileName: `${fileStem}.pdf`,
  };
}

export const exportHandlers: RouteHandler[] = [
  handleLongRunning(workshopRoutes.getWorkOrderPdf, async (context) => {
    const { runTransaction, services, params, query } = context;
    const workOrder = await runTransaction((memberContext) => loadWorkOrder(memberContext, params.id));
    const printContext = await loadPrintContext(context, query.language);
    const html = await services.workerPool.run('renderWorkOrderHtml', {
      ...printContext,
      ...query,
      workOrder,
    });
    return renderPdf(services, html, `work-order-${workOrder.number}-${query.document}`);
  }),

  handleLongRunning(workshopRoutes.getWorkOrderDxf, async ({ runTransaction, services, params }) => {
    const workOrder = await runTransaction((context) => loadWorkOrder(context, params.id));
    const bytes = await services.workerPool.run('writeWorkOrderDxf', workOrder);
    return { bytes, contentType: DXF_CONTENT_TYPE, fileName: `work-order-${workOrder.number}.dxf` };
  }),

  handleLongRunning(workshopRoutes.getBatchPdf, async (context) => {
    const { runTransaction, services, params, query } = context;
    const batch = await runTransaction((memberContext) => loadBatch(memberContext, params.id));
    if (batch.status !== 'ready' && batch.status !== 'finished') throw new ProblemError('batch-not-ready');
    const printContext = await loadPrintContext(context, query.language);
    const html = await services.workerPool.run('renderBatchHtml', { ...printContext, ...query, batch });
    return renderPdf(services, html, `batch-${batch.number}-${query.document}`);
  }),

  handleLongRunning(workshopRoutes.exportBatchPurchases, async (context) => {
    const { runTransaction, services, params, query } = context;
    const batch = await runTransaction((memberContext) => loadBatch(memberContext, params.id));
    const list = await runTransaction((memberContext) => loadPurchaseList(memberContext, batch));
    if (query.format !== 'pdf')
      return writeSpreadsheet(createPurchaseSheet(batch, list, query.language), query.format);
    const html = renderPurchaseListHtml({
      ...(await loadPrintContext(context, query.language)),
      batch,
      list,
    });
    return renderPdf(services, html, `batch-${batch.number}-purchases`);
  }),
];
