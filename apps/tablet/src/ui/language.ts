import { getDirection, type Direction, type Language, type Texts, type Translate } from '@pergola/locale';
import { atom, useAtomValue } from 'jotai';

export const languageAtom = atom<Language>('he');

export function useLanguage(): Language {
  return useAtomValue(languageAtom);
}

export function useDirection(): Direction {
  return getDirection(useLanguage());
}

export function useTexts<Key extends string>(texts: Texts<Key>): Translate<Key> {
  return texts[useLanguage()];
}
