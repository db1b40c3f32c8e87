import { createInstance } from 'i18next';

import { LANGUAGES, type Language } from './language';

export type TextValues = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: TextValues) => string;

/** One translate function per language: `texts.he('save')`. */
export type Texts<Key extends string> = Record<Language, Translate<Key>>;

/**
 * Declares texts in both languages, so a missing translation is a type error.
 * Texts use i18next syntax: `{{name}}` inserts a value, and with a `count` value the
 * key `bars_one` or `bars_two` is preferred over `bars`.
 */
export function defineTexts<Key extends string>(entries: Record<Key, Record<Language, string>>): Texts<Key> {
  const keys = Object.keys(entries) as Key[];
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [
        language,
        { translation: Object.fromEntries(keys.map((key) => [key, entries[key][language]])) },
      ]),
    ),
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React and the HTML templates escape at the point of output.
    interpolation: { escapeValue: false },
  });

  function createTranslate(language: Language): Translate<Key> {
    return (key, values) =>
      values === undefined
        ? entries[key][language]
        : i18n.t(key as string, {
            lng: language,
            replace: values,
            count: values.count as number | undefined,
          });
  }
  return { he: createTranslate('he'), en: createTranslate('en') };
}
