import { hashJson } from '../../hash-json';
import type { QuoteContent } from '../quote-copy';

/** Covers what the quote says. The rest only matters through the lines, which are covered. */
export function hashQuoteContent(content: QuoteContent): string {
  const { assemblies, priceList, adjustments, calcVersion, ...statedContent } = content;
  return hashJson(statedContent);
}
