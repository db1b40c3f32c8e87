import { getSearchTerms, getSearchText } from '@pergola/domain/projects';

const HEBREW_LETTERS = 'אבגדהוזחטיכלמנסעפצקרשת';
const LATIN_CAPITALS = 'ABCDEFGHIJKLMNOPQRSTUV';

/**
 * pg_trgm indexes no Hebrew letter in a database with the C locale. Folded text has neither final letters
 * nor capitals, so each Hebrew letter can be stored as a capital without ambiguity.
 */
function encodeHebrewLetters(foldedText: string): string {
  return foldedText.replace(/[א-ת]/g, (letter) => LATIN_CAPITALS.charAt(HEBREW_LETTERS.indexOf(letter)));
}

/** The value of `projects.search_text`. */
export function getIndexedText(details: Parameters<typeof getSearchText>[0]): string {
  return encodeHebrewLetters(getSearchText(details));
}

export function getLikePatterns(query: string): string[] {
  return getSearchTerms(query).map((term) => `%${encodeHebrewLetters(term).replace(/[\\%_]/g, '\\$&')}%`);
}
