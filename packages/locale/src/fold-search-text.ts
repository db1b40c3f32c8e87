import { stripBidiMarks } from './bidi';

const REGULAR_FORM_BY_FINAL_LETTER: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

/** Normalises stored text and queries alike: case, accents, vowel points, final letters, punctuation. */
export function foldSearchText(text: string): string {
  return stripBidiMarks(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7'"׳״‘’“”()-]/g, '')
    .replace(/[ךםןףץ]/g, (letter) => REGULAR_FORM_BY_FINAL_LETTER[letter] ?? letter)
    .replaceAll('×', 'x')
    .replace(/\s+/g, ' ')
    .trim();
}
