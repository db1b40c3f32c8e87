import { isolateLtr, type Direction } from '@pergola/locale';

const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a]/;
const FIRST_LETTER = /[A-Za-z\u05d0-\u05f2\u0620-\u064a]/;
const ISOLATED_RUN = /[\u2066-\u2068][^\u2069]*\u2069/g;

const SIZE = /\d+(?:[.,]\d+)?(?: ?[×xX*] ?\d+(?:[.,]\d+)?)+/;
const PHONE_NUMBER = /(?:\+|\b0)\d[\d -]{6,14}\d/;
const RAL_CODE = /RAL \d{4}/;
const LTR_FIGURE = new RegExp([RAL_CODE, SIZE, PHONE_NUMBER].map(({ source }) => source).join('|'), 'g');

/** Null for mixed text that starts in Latin letters, such as "RAL 9016 לבן": it follows the document. */
export function detectDirection(paragraph: string): Direction | null {
  if (!RTL_LETTER.test(paragraph)) return 'ltr';
  const firstLetter = FIRST_LETTER.exec(paragraph.replace(ISOLATED_RUN, ''))?.[0] ?? '';
  return RTL_LETTER.test(firstLetter) ? 'rtl' : null;
}

/** Keeps each size, phone number and RAL code in Hebrew text on one line and in its own order. */
export function isolateNumbers(paragraph: string): string {
  if (!RTL_LETTER.test(paragraph)) return paragraph;
  return paragraph.replace(LTR_FIGURE, (match) => isolateLtr(match.replaceAll(' ', '\u00a0')));
}
