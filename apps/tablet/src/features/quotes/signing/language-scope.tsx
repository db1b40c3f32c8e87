import type { Language } from '@pergola/locale';
import { createStore, Provider } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { DirectionView, languageAtom } from '../../../ui';

/** Renders UI kit components in `language` and its direction. Its children can read no other atom of the app. */
export function LanguageScope({ language, ...viewProps }: ViewProps & { language: Language }): ReactNode {
  const store = useMemo(() => {
    const languageStore = createStore();
    languageStore.set(languageAtom, language);
    return languageStore;
  }, [language]);
  return (
    <Provider store={store}>
      <DirectionView {...viewProps} />
    </Provider>
  );
}
