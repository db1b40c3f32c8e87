import { isQuoteAcceptable, type Quote } from '../quote';
import type { QuoteContent } from '../quote-copy';
import { hashQuoteContent } from './hash-content';

/** The quote that already holds `content` and can still be accepted. */
export function findIdenticalQuote(quotes: Quote[], content: QuoteContent, now: Date): Quote | undefined {
  // Totals are compared first, because hashing is slow and this runs on each edit.
  return quotes
    .filter((quote) => isQuoteAcceptable(quote, now) && quote.total === content.totals.total)
    .find((quote) => quote.contentHash === hashQuoteContent(content));
}
