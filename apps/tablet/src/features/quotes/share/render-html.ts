import type { QuoteDocument } from '@pergola/domain/quotes';

/** Loads the templates on first use. */
export async function renderHtml(document: QuoteDocument): Promise<string> {
  const { renderQuoteHtml } = await import('@pergola/documents/templates');
  return renderQuoteHtml(document);
}
