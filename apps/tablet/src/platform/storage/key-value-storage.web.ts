import { del, get, set } from 'idb-keyval';

import type { KeyValueStorage } from '../../services/storage';

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};
