import { trustMarkup } from '../html';
import { A4_HEIGHT_MM, A4_WIDTH_MM, PAPER_COLORS } from '../paper';

// All layout is in CSS pixels.
export const PX_PER_MM = 96 / 25.4;
const SIDE_MARGIN = 52;
const TOP_MARGIN = 52;
export const CONTENT_WIDTH = 690;
export const CONTENT_HEIGHT = 1038;

export const TEXT_STYLES = {
  title: { size: 26, lineHeight: 34, isBold: true },
  figure: { size: 18, lineHeight: 26, isBold: true },
  heading: { size: 15, lineHeight: 22, isBold: true },
  strong: { size: 12.5, lineHeight: 18, isBold: true },
  body: { size: 12.5, lineHeight: 18, isBold: false },
  label: { size: 11, lineHeight: 16, isBold: true },
  caption: { size: 11, lineHeight: 16, isBold: false },
};

export type TextStyleName = keyof typeof TEXT_STYLES;
export type ColorName = keyof typeof PAPER_COLORS;

const textRules = Object.entries(TEXT_STYLES).map(
  ([name, { size, lineHeight, isBold }]) =>
    `.${name}{font-size:${size}px;font-weight:${isBold ? 700 : 400};line-height:${lineHeight}px;height:${lineHeight}px}`,
);
const colorRules = Object.entries(PAPER_COLORS).map(
  ([name, color]) => `.text-${name}{color:${color}}.fill-${name}{background:${color}}`,
);

// A page is 1 mm short of the sheet, so that rounding never spills it onto a blank one.
export const STYLE_SHEET = trustMarkup(`
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0}
html{font-family:Heebo,sans-serif;font-variant-ligatures:none;-webkit-text-size-adjust:none;
-webkit-print-color-adjust:exact;print-color-adjust:exact}
.page{position:relative;width:${A4_WIDTH_MM}mm;height:${A4_HEIGHT_MM - 1}mm;padding:${TOP_MARGIN}px ${SIDE_MARGIN}px 0;
background:${PAPER_COLORS.paper};break-inside:avoid}
.page+.page{break-before:page;page-break-before:always}
p{white-space:pre}
svg,img{display:block}
svg{direction:ltr}
img{object-fit:contain}
img.cover{object-fit:cover;width:auto;min-width:75%;max-width:100%;margin:0 auto}
.columns{display:flex;justify-content:space-between}
.columns>div{flex:none}
.centre{text-align:center}
.right{text-align:right}
.ltr .start,.rtl .end{text-align:left;object-position:left}
.ltr .end,.rtl .start{text-align:right;object-position:right}
${textRules.join('')}
${colorRules.join('')}
@media screen{html{background:${PAPER_COLORS.shade}}.page{margin:14px auto;outline:1px solid ${PAPER_COLORS.rule}}}
`);
