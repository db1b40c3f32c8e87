import { defineTexts, getDirection, type Language } from '@pergola/locale';

import { html, type Markup } from '../html';
import { PREVIEW_WIDTH_PX } from '../paper';
import { createRule, createSpace, layOutColumns, padBlock, stackBlocks, type Block } from './blocks';
import { paginate } from './paginate';
import { CONTENT_HEIGHT, CONTENT_WIDTH, STYLE_SHEET } from './styles';
import { CAPTION, layOutText } from './text';

const PAGE_NUMBER_WIDTH = 110;
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src 'self' data:; style-src 'unsafe-inline'";

const texts = defineTexts({
  pageNumber: { en: 'Page {{number}} of {{total}}', he: 'עמוד {{number}} מתוך {{total}}' },
});

interface PagedDocument {
  language: Language;
  title: string;
  /** Printed at the foot of every page, beside its number. */
  footer: string;
  /** A warning across the top of every page. */
  stamp: string | null;
  blocks: Block[];
}

/** A complete HTML document of A4 pages, with no script. A printer adds the font. */
export function renderPages(pages: Markup[], language: Language, title: string): string {
  const direction = getDirection(language);
  return String(html`<!doctype html>
    <html lang="${language}" dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH_PX}" />
        <meta name="format-detection" content="telephone=no" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body class="${direction}">${pages.map((page) => html`<section class="page">${page}</section>`)}</body>
    </html>`);
}

function layOutFooter(text: string, pageNumber: string): Block {
  const textWidth = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  const columns = layOutColumns([
    { width: textWidth, blocks: layOutText(text, { ...CAPTION, width: textWidth }) },
    { width: PAGE_NUMBER_WIDTH, blocks: layOutText(pageNumber, { ...CAPTION, align: 'end' }) },
  ]);
  return stackBlocks([createSpace(10), createRule(), createSpace(6), ...columns]);
}

function layOutStamp(stamp: string | null): Block {
  if (stamp === null) return stackBlocks([]);
  const text = stackBlocks(layOutText(stamp, { style: 'strong', color: 'accent', align: 'centre' }));
  return stackBlocks([padBlock(text, { x: 0, y: 2 }, 'accentSoft'), createSpace(10)]);
}

/** Breaks the blocks into numbered pages. */
export function renderDocument({ language, title, footer, stamp, blocks }: PagedDocument): string {
  // The stamp stands in the top margin, so a draft breaks into the same pages as the final document.
  const stampBlock = layOutStamp(stamp);
  const bodyHeight = CONTENT_HEIGHT - layOutFooter(footer, '1').height;
  const pages = paginate(blocks, bodyHeight).map((pageBlocks, index, { length: total }) => {
    const pageNumber = texts[language]('pageNumber', { number: index + 1, total });
    return html`<header style="margin-top:-${stampBlock.height}px">${stampBlock.markup}</header>
      <article style="height:${bodyHeight}px">${stackBlocks(pageBlocks).markup}</article>
      <footer>${layOutFooter(footer, pageNumber).markup}</footer>`;
  });
  return renderPages(pages, language, title);
}
