export const RTL_LETTER = /[\u05d0-\u05f2\u0620-\u064a]/;

const SIZE = /\d+(?:[.,]\d+)?(?: ?[×xX*] ?\d+(?:[.,]\d+)?)+/;
const PHONE_NUMBER = /(?:\+|\b0)\d[\d -]{6,14}\d/;
const RAL_CODE = /RAL \d{4}/;
const LTR_FIGURE = new RegExp([RAL_CODE, SIZE, PHONE_NUMBER].map(({ source }) => source).join('|'), 'g');

/** Keeps a size, phone number, code or amount in left-to-right order inside Hebrew text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Keeps user text, which may be in either language, from reordering the text around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Removes the invisible direction marks that pasted text often carries. */
export function stripBidiMarks(text: string): string {
  return text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Keeps each size, phone number and RAL code in Hebrew text on one line and in its own order. */
export function isolateNumbers(paragraph: string): string {
  if (!RTL_LETTER.test(paragraph)) return paragraph;
  return paragraph.replace(LTR_FIGURE, (match) => isolateLtr(match.replaceAll(' ', '\u00a0')));
}
