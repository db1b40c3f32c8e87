import type { QuoteDocument } from '@pergola/domain/quotes';
import { create as createQrCode } from 'qrcode';

import { html } from '../html';
import {
  CAPTION,
  CONTENT_WIDTH,
  createRule,
  createSpace,
  layOutColumns,
  layOutHeading,
  layOutText,
  type Block,
} from '../page';
import { getAcceptanceStatement } from './quote-rows';
import { quoteTexts } from './texts';

const QR_CODE_SIZE = 124;
const QR_QUIET_ZONE_MODULES = 4;
const GAP = 24;
const SIGNATURE_FIELDS = ['signerName', 'signedOn', 'signature'] as const;

/** A QR code that is also a link, for a customer who reads the PDF on a phone. */
function createQrCodeBlock(url: string): Block {
  const { size, data } = createQrCode(url).modules;
  const pathData = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const boxSize = size + 2 * QR_QUIET_ZONE_MODULES;
  const viewBox = [-QR_QUIET_ZONE_MODULES, -QR_QUIET_ZONE_MODULES, boxSize, boxSize].join(' ');
  const svg = html`<svg width="${QR_CODE_SIZE}" height="${QR_CODE_SIZE}" viewBox="${viewBox}"><path d="${pathData}" /></svg>`;
  return { height: QR_CODE_SIZE, markup: html`<a style="display:block" href="${url}">${svg}</a>` };
}

/** The lines to sign on, beside the customer's link. */
export function layOutAcceptance({ content, issue, linkUrl }: QuoteDocument, title: string): Block[] {
  const t = quoteTexts[content.language];
  const statement = issue === null ? t('acceptanceText') : getAcceptanceStatement(content, title);
  const width = linkUrl === null ? CONTENT_WIDTH : CONTENT_WIDTH - QR_CODE_SIZE - GAP;
  const signatureLines = SIGNATURE_FIELDS.map((field) => ({
    width: (width + GAP) / SIGNATURE_FIELDS.length - GAP,
    blocks: [createSpace(70), createRule('ink'), createSpace(4), ...layOutText(t(field), CAPTION)],
  }));
  const columns = [
    { width, blocks: [...layOutText(statement, { width }), ...layOutColumns(signatureLines)] },
  ];
  if (linkUrl !== null) {
    const caption = layOutText(t('scanLink'), { ...CAPTION, width: QR_CODE_SIZE, align: 'centre' });
    columns.push({ width: QR_CODE_SIZE, blocks: [createQrCodeBlock(linkUrl), ...caption] });
  }
  return [...layOutHeading(t('acceptance')), ...layOutColumns(columns)];
}
