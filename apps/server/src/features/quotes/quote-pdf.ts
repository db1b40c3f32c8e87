import { hash } from 'node:crypto';

import { renderQuoteHtml } from '@pergola/documents/quote';
import { hasProblemCode, ProblemError } from '@pergola/domain/problems';
import { getQuoteTitle, type QuoteCopy, type QuoteDocument } from '@pergola/domain/quotes';

import { runCompanyTransaction } from '../../db/database';
import { getCompanyFilePath } from '../../files/file-store';
import type { FileResponse } from '../../http/handle';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';
import { isSlowToDraw } from '../../workers/is-slow-to-draw';
import { readLogoDataUri } from '../company/logo-files';
import { recordHistory } from '../history/record-history';
import { getLinkUrl } from './quote-links';
import { loadQuoteRow, type QuoteRow } from './quote-rows';

interface QuoteKey {
  companyId: string;
  quoteId: string;
}

interface NewPdf {
  bytes: Uint8Array;
  /** Who uploaded it; null when the server rendered it. */
  userId: string | null;
}

const PDF_HEADER = '%PDF-';
const PDF_TRAILER = /startxref\s+\d+\s+%%EOF/;
const PDF_TRAILER_MAX_BYTES = 1024;

async function loadNumberedQuote({ database }: Services, key: QuoteKey): Promise<QuoteRow> {
  const quote = await runCompanyTransaction(database, key.companyId, (transaction) =>
    loadQuoteRow(transaction, key.quoteId),
  );
  if (quote.number === null) throw new ProblemError('quote-not-numbered');
  return quote;
}

async function readStoredFile({ fileStore }: Services, path: string): Promise<Buffer> {
  const bytes = await fileStore.read(path);
  if (bytes === null) throw new Error(`The file store has no file at ${path}`);
  return bytes;
}

async function loadQuoteDocument(
  services: Services,
  companyId: string,
  quote: QuoteRow,
): Promise<QuoteDocument> {
  const { copy } = await runCompanyTransaction(services.database, companyId, (transaction) =>
    transaction
      .selectFrom('quotes')
      .select('copy')
      .where('id', '=', quote.id)
      .$narrowType<{ copy: QuoteCopy }>()
      .executeTakeFirstOrThrow(),
  );
  const picture = quote.picturePath === null ? null : await readStoredFile(services, quote.picturePath);
  return {
    content: copy.content,
    issue: copy.issue,
    linkUrl: getLinkUrl(services.settings, quote.linkToken),
    images: {
      logoDataUri: await readLogoDataUri(services.fileStore, companyId, copy.content.company.logoUrl),
      pictureDataUri: picture && `data:image/jpeg;base64,${picture.toString('base64')}`,
    },
  };
}

/**
 * Makes `bytes` the quote's PDF unless it has one, and returns whether its PDF is now `bytes`.
 * The path holds the content's hash, so a writer that loses a race never touches the winner's file.
 */
async function storePdfOnce(services: Services, key: QuoteKey, { bytes, userId }: NewPdf): Promise<boolean> {
  const pdfSha256 = hash('sha256', bytes);
  const pdfPath = getCompanyFilePath(key.companyId, 'quotes', `${key.quoteId}-${pdfSha256}.pdf`);
  await services.fileStore.write(pdfPath, bytes);
  const stored = await runCompanyTransaction(services.database, key.companyId, async (transaction) => {
    const updatedQuote = await transaction
      .updateTable('quotes')
      .set({ pdfPath, pdfSha256 })
      .where('id', '=', key.quoteId)
      .where('pdfPath', 'is', null)
      .returning(['id as quoteId', 'number', 'pdfSha256'])
      .executeTakeFirst();
    if (updatedQuote !== undefined) {
      const member = { companyId: key.companyId, userId };
      await recordHistory({ transaction, member }, { action: 'quote.pdf-stored', details: updatedQuote });
    }
    return transaction
      .selectFrom('quotes')
      .select('pdfPath')
      .where('id', '=', key.quoteId)
      .executeTakeFirst();
  });
  const isStored = stored?.pdfPath === pdfPath;
  if (!isStored) await services.fileStore.remove(pdfPath);
  return isStored;
}

export async function storeUploadedPdf(services: Services, key: QuoteKey, upload: NewPdf): Promise<boolean> {
  const header = Buffer.from(upload.bytes.subarray(0, PDF_HEADER.length)).toString('latin1');
  const trailer = Buffer.from(upload.bytes.subarray(-PDF_TRAILER_MAX_BYTES)).toString('latin1');
  if (header !== PDF_HEADER || !PDF_TRAILER.test(trailer)) throw new ProblemError('invalid-pdf');
  await loadNumberedQuote(services, key);
  return storePdfOnce(services, key, upload);
}

/** The quote's one PDF, rendered now if it has none. Call it outside any transaction. */
export async function ensureQuotePdf(
  services: Services,
  key: QuoteKey,
): Promise<{ bytes: Buffer; quote: QuoteRow }> {
  const quote = await loadNumberedQuote(services, key);
  if (quote.pdfPath !== null) return { bytes: await readStoredFile(services, quote.pdfPath), quote };

  const document = await loadQuoteDocument(services, key.companyId, quote);
  const html = isSlowToDraw(document.content.assemblies)
    ? await services.workerPool.run('renderQuoteHtml', document)
    : renderQuoteHtml(document);
  const bytes = await services.pdfRenderer.render(html);
  await storePdfOnce(services, key, { bytes, userId: null });
  return ensureQuotePdf(services, key);
}

export async function loadQuotePdfFile(services: Services, key: QuoteKey): Promise<FileResponse> {
  const { bytes, quote } = await ensureQuotePdf(services, key);
  return { bytes, contentType: 'application/pdf', fileName: `${getQuoteTitle(quote, quote.language)}.pdf` };
}

export const ensureQuotePdfJob: Job<QuoteKey> = {
  name: 'ensure_quote_pdf',
  async run(key, services) {
    try {
      await ensureQuotePdf(services, key);
    } catch (error) {
      // The quote was deleted with its project.
      if (!hasProblemCode(error, 'not-found')) throw error;
    }
  },
};
