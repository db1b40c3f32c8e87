import { defineTexts } from '@pergola/locale';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { ChoiceGroup, languageAtom, useTexts } from '../../ui';

const texts = defineTexts({ language: { en: 'Language', he: 'שפה' } });

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'he', label: 'עברית' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch({ isLabelHidden }: { isLabelHidden?: boolean }): ReactNode {
  const t = useTexts(texts);
  const [language, setLanguage] = useAtom(languageAtom);
  return (
    <ChoiceGroup
      label={t('language')}
      isLabelHidden={isLabelHidden}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
