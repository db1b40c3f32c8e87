import type { ApiClient } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import { hasProblemCode } from '@pergola/domain/problems';
import type { Quote } from '@pergola/domain/quotes';

import type { SyncEngine } from '../../../sync/sync-engine';
import { getQueueOptions } from '../queue-options';

/** A numbered quote's PDF, kept on the device so that it can be shared offline. */
interface QuotePdfStore {
  load(quote: Quote): Promise<Uint8Array>;
  /** Offers a PDF that this device printed. If the server already has one, that one is kept instead. */
  upload(quote: Quote, printedPdf: Uint8Array): Promise<void>;
}

export function createQuotePdfStore(
  api: ApiClient,
  sync: Pick<SyncEngine, 'getProjectFiles' | 'queueCall'>,
): QuotePdfStore {
  function getFileName(quote: Quote): string {
    // After a database restore, the same draft can be numbered again.
    return `quote-${quote.id}-${Date.parse(quote.createdAt)}.pdf`;
  }

  async function cachePdf(quote: Quote, bytes: Uint8Array): Promise<void> {
    // Full storage must not stop a share: the server has the PDF too.
    await Promise.allSettled([sync.getProjectFiles(quote.projectId).write(getFileName(quote), bytes)]);
  }

  async function downloadPdf(quote: Quote): Promise<Uint8Array> {
    const { bytes } = await api.call(quoteRoutes.getQuotePdf, { params: { id: quote.id } });
    await cachePdf(quote, bytes);
    return bytes;
  }

  return {
    load: async (quote) =>
      (await sync.getProjectFiles(quote.projectId).read(getFileName(quote))) ?? downloadPdf(quote),

    async upload(quote, file) {
      const input = { params: { id: quote.id }, file };
      try {
        const { isStored } = await api.call(quoteRoutes.uploadQuotePdf, input);
        await (isStored ? cachePdf(quote, file) : downloadPdf(quote));
      } catch (error) {
        if (!hasProblemCode(error, 'offline')) throw error;
        await sync.queueCall(quoteRoutes.uploadQuotePdf, input, getQueueOptions(quote));
        await cachePdf(quote, file);
      }
    },
  };
}
