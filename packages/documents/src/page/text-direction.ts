import { RTL_LETTER, type Direction } from '@pergola/locale';

const FIRST_LETTER = /[A-Za-z\u05d0-\u05f2\u0620-\u064a]/;
const ISOLATED_RUN = /[\u2066-\u2068][^\u2069]*\u2069/g;

/** Null for mixed text that starts in Latin letters, such as "RAL 9016 לבן": it follows the document. */
export function detectDirection(paragraph: string): Direction | null {
  if (!RTL_LETTER.test(paragraph)) return 'ltr';
  const firstLetter = FIRST_LETTER.exec(paragraph.replace(ISOLATED_RUN, ''))?.[0] ?? '';
  return RTL_LETTER.test(firstLetter) ? 'rtl' : null;
}
