import type { KeyValueStorage, StoredValues } from '../../services/storage';
import { getPrefixRange, openDatabase, STRICT_DURABILITY } from './open-database';

async function getItems(keys: string[]): Promise<StoredValues> {
  const { store } = (await openDatabase()).transaction('values');
  return (await Promise.all(keys.map((key) => store.get(key)))).map((value) => value ?? null);
}

// IndexedDB runs one read-write transaction on a store at a time, across all tabs.
async function updateItems(keys: string[], update: (values: StoredValues) => StoredValues): Promise<void> {
  const { store, done } = (await openDatabase()).transaction('values', 'readwrite', STRICT_DURABILITY);

  async function writeValues(): Promise<void> {
    const oldValues = (await Promise.all(keys.map((key) => store.get(key)))).map((value) => value ?? null);
    const newValues = update(oldValues);
    const requests = keys.map((key, index) => {
      const value = newValues[index] ?? null;
      if (value === oldValues[index]) return undefined;
      return value === null ? store.delete(key) : store.put(value, key);
    });
    await Promise.all(requests);
  }
  await Promise.all([writeValues(), done]);
}

/** Commits at once. Leaving the page aborts a transaction that is still waiting to commit by itself. */
async function writeItem(key: string, value: string | null): Promise<void> {
  const transaction = (await openDatabase()).transaction('values', 'readwrite', STRICT_DURABILITY);
  const request = value === null ? transaction.store.delete(key) : transaction.store.put(value, key);
  transaction.commit();
  await Promise.all([request, transaction.done]);
}

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await (await openDatabase()).get('values', key)) ?? null,
  setItem: writeItem,
  removeItem: (key) => writeItem(key, null),
  getItems,
  listKeys: async (prefix) => (await openDatabase()).getAllKeys('values', getPrefixRange(prefix)),
  updateItems,
};
