import { customerLinkRoutes as routes } from '@pergola/api/routes/customer-links';

import { handlePublic, type RouteHandler } from '../../http/handle';
import { getAssetFile } from '../../pages/page-assets';
import { isSlowToDraw } from '../../workers/is-slow-to-draw';
import type { Feature } from '../feature';
import { acceptQuote } from '../quotes/accept-quote';
import { declineQuote } from '../quotes/decline-quote';
import { markQuoteOpened } from '../quotes/quote-links';
import { ensureQuotePdf } from '../quotes/quote-pdf';
import { loadQuotedAssembly, readCustomerLogo, readCustomerPdf, readCustomerPhoto } from './customer-files';
import { loadRequestedQuote, runAsCustomer } from './run-as-customer';
import { serveCustomerPage } from './serve-customer-page';
import { renderDrawingFile, renderSceneFile } from './worker-tasks';

function forbidIndexing({ route, run }: RouteHandler): RouteHandler {
  return {
    route,
    run(context) {
      context.reply.header('x-robots-tag', 'noindex, nofollow');
      return run(context);
    },
  };
}

const handlers = [
  handlePublic(routes.getCustomerPage, serveCustomerPage),
  handlePublic(routes.getCustomerOptionPage, serveCustomerPage),
  handlePublic(routes.getPageAsset, async ({ services, params, reply }) => {
    const file = getAssetFile(await services.loadPageAssets(), params.fileName);
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return file;
  }),

  handlePublic(routes.getCustomerLogo, readCustomerLogo),
  handlePublic(routes.getCustomerPhoto, readCustomerPhoto),
  handlePublic(routes.getCustomerPdf, readCustomerPdf),
  handlePublic(routes.getCustomerDrawing, async (request) => {
    const input = { assembly: await loadQuotedAssembly(request), drawingName: request.params.drawingName };
    return isSlowToDraw([input.assembly])
      ? request.services.workerPool.run('renderDrawingFile', input)
      : renderDrawingFile(input);
  }),
  handlePublic(routes.getCustomerScene, async (request) => {
    const assembly = await loadQuotedAssembly(request);
    return isSlowToDraw([assembly])
      ? request.services.workerPool.run('renderSceneFile', assembly)
      : renderSceneFile(assembly);
  }),
  handlePublic(routes.getCustomerModel, async (request) =>
    request.services.workerPool.run('exportModel', {
      assembly: await loadQuotedAssembly(request),
      fileName: request.params.fileName,
    }),
  ),

  handlePublic(routes.reportQuoteOpened, (request) =>
    runAsCustomer(request, async (context, quote) => {
      // Before a quote is sent, the visitor is usually its rep.
      if (quote.status === 'sent') await markQuoteOpened(context, quote.id);
    }),
  ),
  handlePublic(routes.acceptQuoteAsCustomer, async (request) => {
    const { companyId, id } = await loadRequestedQuote(request);
    await ensureQuotePdf(request.services, { companyId, quoteId: id });
    await runAsCustomer(request, (context, quote) => acceptQuote(context, quote.id, request.body));
  }),
  handlePublic(routes.declineQuoteAsCustomer, (request) =>
    runAsCustomer(request, (context, quote) => declineQuote(context, quote.id, request.body.reason.trim())),
  ),
];

export const customerLinksFeature: Feature = { handlers: handlers.map(forbidIndexing) };
