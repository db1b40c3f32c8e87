import type { createStore, PrimitiveAtom } from 'jotai';

import type { AppServices } from '../../services';
import { languageAtom } from '../../ui';
import { accountAtom, lastCompanyIdAtom } from './atoms';

/** Loads the language, account and company from storage, and saves each whenever it changes. */
export async function restorePreferences(
  store: ReturnType<typeof createStore>,
  { storage, deviceLanguage }: AppServices,
): Promise<void> {
  async function persistAtom<Value>(key: string, valueAtom: PrimitiveAtom<Value>): Promise<void> {
    const storedValue = await storage.getItem(key);
    if (storedValue !== null) store.set(valueAtom, JSON.parse(storedValue));
    // On a full disk the value lasts until the app closes.
    store.sub(valueAtom, () =>
      Promise.allSettled([storage.setItem(key, JSON.stringify(store.get(valueAtom)))]),
    );
  }

  store.set(languageAtom, deviceLanguage);
  await Promise.all([
    persistAtom('preferences/language', languageAtom),
    persistAtom('preferences/lastCompanyId', lastCompanyIdAtom),
    persistAtom('preferences/account', accountAtom),
  ]);
}
