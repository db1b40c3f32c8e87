import { quoteRoutes } from '@pergola/api/routes/quotes';

import { assertAccess } from '../../http/guard';
import { handle, handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { acceptQuote } from './accept-quote';
import { cancelOrder } from './cancel-order';
import { declineQuote } from './decline-quote';
import { deleteQuote } from './delete-quote';
import { exportQuotes } from './export-quotes';
import { addLedgerEntry, removeLedgerEntry } from './ledger';
import { listProjectHistory } from './list-project-history';
import { listQuotes } from './list-quotes';
import { loadQuoteOverview } from './load-quote-overview';
import { loadQuotePicture } from './load-quote-picture';
import { loadQuote, loadQuoteDetails } from './load-quotes';
import { numberQuote } from './number-quote';
import { loadQuoteDefaults, saveQuoteDefaults } from './quote-defaults';
import { createQuoteLink, revokeQuoteLink } from './quote-links';
import { ensureQuotePdf, ensureQuotePdfJob, loadQuotePdfFile, storeUploadedPdf } from './quote-pdf';
import { removeQuoteFilesJob } from './remove-quote-files';
import { restoreQuoteDesigns } from './restore-quote-designs';
import { saveQuoteDraft } from './save-quote-draft';
import { sendQuote } from './send-quote';

export const quotesFeature: Feature = {
  jobs: [ensureQuotePdfJob, removeQuoteFilesJob],
  handlers: [
    handle(quoteRoutes.getQuoteDefaults, ({ transaction }) => loadQuoteDefaults(transaction)),
    handle(quoteRoutes.saveQuoteDefaults, (context) => saveQuoteDefaults(context, context.body)),

    handle(quoteRoutes.listQuotes, (context) => listQuotes(context, context.query)),
    handle(quoteRoutes.getQuoteOverview, loadQuoteOverview),
    handleLongRunning(quoteRoutes.exportQuotes, (context) => exportQuotes(context, context.query)),
    handle(quoteRoutes.getQuote, (context) => loadQuoteDetails(context, context.params.id)),
    handle(quoteRoutes.listProjectHistory, (context) =>
      listProjectHistory(context, context.params.id, context.query.cursor),
    ),

    handle(quoteRoutes.saveQuoteDraft, async (context) => {
      await saveQuoteDraft(context, context.body);
      return loadQuote(context, context.body.id);
    }),
    handle(quoteRoutes.numberQuote, async (context) => ({
      number: await numberQuote(context, context.body),
      quote: await loadQuoteDetails(context, context.body.quoteId),
    })),
    handle(quoteRoutes.deleteQuote, (context) => deleteQuote(context, context.params.id)),

    handle(quoteRoutes.getQuotePicture, (context) => loadQuotePicture(context, context.params.id)),
    handleLongRunning(quoteRoutes.getQuotePdf, ({ services, member, params }) =>
      loadQuotePdfFile(services, { companyId: member.companyId, quoteId: params.id }),
    ),
    handleLongRunning(quoteRoutes.uploadQuotePdf, async ({ services, member, params, file }) => ({
      isStored: await storeUploadedPdf(
        services,
        { companyId: member.companyId, quoteId: params.id },
        { bytes: file, userId: member.userId },
      ),
    })),

    handle(quoteRoutes.sendQuote, (context) => sendQuote(context, context.params.id, context.body)),
    handleLongRunning(quoteRoutes.acceptQuote, async ({ services, member, params, body, runTransaction }) => {
      if (body.signer) await ensureQuotePdf(services, { companyId: member.companyId, quoteId: params.id });
      await runTransaction((context) => acceptQuote(context, params.id, body.signer));
    }),
    handle(quoteRoutes.rejectQuote, (context) => declineQuote(context, context.params.id, context.body.note)),
    handle(quoteRoutes.cancelOrder, (context) => cancelOrder(context, context.params.id, context.body.note)),
    handle(quoteRoutes.restoreQuoteDesigns, (context) => {
      assertAccess(context.member, 'design.edit');
      return restoreQuoteDesigns(context, context.params.id, context.body.source);
    }),
    handle(quoteRoutes.revokeQuoteLink, (context) => revokeQuoteLink(context, context.params.id)),
    handle(quoteRoutes.createQuoteLink, (context) => createQuoteLink(context, context.params.id)),

    handle(quoteRoutes.addLedgerEntry, (context) => addLedgerEntry(context, context.params.id, context.body)),
    handle(quoteRoutes.removeLedgerEntry, (context) =>
      removeLedgerEntry(context, context.params.id, context.params.entryId),
    ),
  ],
};
