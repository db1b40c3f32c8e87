import { useStore } from 'jotai';

import { useServices } from '../../services';
import { accountAtom, sessionErrorAtom, shouldOpenFirstSectionAtom } from './atoms';

/** The returned function also works with no connection, and never rejects for the lack of one. */
export function useSignOut(): () => Promise<void> {
  const { api } = useServices();
  const store = useStore();
  return async () => {
    await api.signOut();
    store.set(shouldOpenFirstSectionAtom, true);
    store.set(sessionErrorAtom, null);
    store.set(accountAtom, null);
  };
}
