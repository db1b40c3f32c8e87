import { quoteRoutes } from '@pergola/api/routes/quotes';
import { renderQuoteHtml } from '@pergola/documents/quote';
import {
  getQuoteTitle,
  type Quote,
  type QuoteContent,
  type QuoteDetails,
  type QuoteDocument,
} from '@pergola/domain/quotes';
import { useQueryClient } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';

import { useServices } from '../../../services';
import type { NamedFile } from '../../../services/documents';
import { getLogoQuery } from '../../company/logo-query';
import { useReadSnapshotImage } from '../../gallery';
import { useApi } from '../../session';
import { useSync } from '../../sync';
import { createQuotePdfStore } from './quote-pdf-store';

interface QuoteDocuments {
  /** Leaves out a logo or picture that cannot be loaded, as can happen offline. */
  renderPreviewHtml(document: Omit<QuoteDocument, 'images'>, numberedQuoteId?: string): Promise<string>;
  /** After numbering: a device prints and uploads the PDF, and a browser downloads the server's. */
  preparePdf(quote: QuoteDetails): Promise<void>;
  loadPdf(quote: Quote): Promise<NamedFile>;
}

export function toPdfFile(title: string, customerName: string, bytes: Uint8Array): NamedFile {
  const name = customerName === '' ? title : `${title} - ${customerName}`;
  return { name: `${name}.pdf`, contentType: 'application/pdf', bytes };
}

function toJpegDataUri(bytes: Uint8Array): string {
  return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
}

export function useQuoteDocuments(projectId: string): QuoteDocuments {
  const api = useApi();
  const queryClient = useQueryClient();
  const { printer } = useServices();
  const readSnapshotImage = useReadSnapshotImage();
  const pdfStore = createQuotePdfStore(api, useSync());

  function loadLogo({ company }: QuoteContent): Promise<string | null> {
    return queryClient.fetchQuery(getLogoQuery(api, company.logoUrl));
  }

  async function loadPicture({ snapshotId }: QuoteContent): Promise<string | null> {
    if (snapshotId === null) return null;
    return toJpegDataUri(await readSnapshotImage({ id: snapshotId, projectId }));
  }

  /** A numbered quote's own file needs no `design.view` and outlives the snapshot, which serves only offline. */
  async function loadPreviewPicture(content: QuoteContent, numberedQuoteId?: string): Promise<string | null> {
    if (numberedQuoteId === undefined || content.snapshotId === null) return loadPicture(content);
    try {
      const { bytes } = await api.call(quoteRoutes.getQuotePicture, { params: { id: numberedQuoteId } });
      return toJpegDataUri(bytes);
    } catch {
      return loadPicture(content);
    }
  }

  return {
    async renderPreviewHtml({ content, issue, linkUrl }, numberedQuoteId) {
      const images = {
        logoDataUri: await loadLogo(content).catch(() => null),
        pictureDataUri: await loadPreviewPicture(content, numberedQuoteId).catch(() => null),
      };
      return renderQuoteHtml({ content, issue, linkUrl, images });
    },

    async preparePdf(quote) {
      if (printer === null || quote.copy === null) {
        await pdfStore.load(quote);
        return;
      }
      const { content, issue } = quote.copy;
      const images = { logoDataUri: await loadLogo(content), pictureDataUri: await loadPicture(content) };
      const html = renderQuoteHtml({ content, issue, linkUrl: quote.linkUrl, images });
      await pdfStore.upload(quote, await printer.printToPdf(html));
    },

    async loadPdf(quote) {
      return toPdfFile(getQuoteTitle(quote, quote.language), quote.customerName, await pdfStore.load(quote));
    },
  };
}
