import { defineTexts } from '@pergola/locale';
import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { Screen } from '../../navigation';
import { ChoiceGroup, languageAtom, Panel, useTexts } from '../../ui';

const texts = defineTexts({
  title: { en: 'Settings', he: 'הגדרות' },
  language: { en: 'Language', he: 'שפה' },
});

const LANGUAGE_OPTIONS = [
  { value: 'he', label: 'עברית' },
  { value: 'en', label: 'English' },
] as const;

export default function SettingsScreen(): ReactNode {
  const t = useTexts(texts);
  const [language, setLanguage] = useAtom(languageAtom);
  return (
    <Screen title={t('title')}>
      <Panel>
        <ChoiceGroup
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Panel>
    </Screen>
  );
}
