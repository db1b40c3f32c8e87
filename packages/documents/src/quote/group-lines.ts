import type { QuoteContent } from '@pergola/domain/quotes';
import { getPrintedLines, type PrintedLine } from '@pergola/domain/quotes/prices';
import { getPergolaName } from '@pergola/locale';

import { quoteTexts } from './texts';

/** An itemised quote of several pergolas has a titled group for each. Any other has one untitled group. */
export function groupPrintedLines(content: QuoteContent): { title: string | null; lines: PrintedLine[] }[] {
  const { designs, layout, language } = content;
  const lines = getPrintedLines(content);
  if (layout !== 'itemised' || designs.length === 1) return [{ title: null, lines }];

  return [...new Set(lines.map((line) => line.designId))].map((designId) => ({
    title: designId ? getPergolaName(designs, designId, language) : quoteTexts[language]('otherLines'),
    lines: lines.filter((line) => line.designId === designId),
  }));
}
