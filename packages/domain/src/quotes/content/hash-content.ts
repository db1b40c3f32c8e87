import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';

import type { QuoteContent } from '../quote-copy';

/** Covers what the quote says. The rest only matters through the lines, which are covered. */
export function hashQuoteContent(content: QuoteContent): string {
  const { assemblies, priceList, adjustments, calcVersion, ...statedContent } = content;
  return bytesToHex(sha256(utf8ToBytes(stringify(statedContent))));
}
