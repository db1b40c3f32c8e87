import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';

import type { KeyValueStorage, StoredValues } from '../../services/storage';

const runExclusively = pLimit(1);

async function getItems(keys: string[]): Promise<StoredValues> {
  if (keys.length === 0) return [];
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null);
}

async function updateItems(keys: string[], update: (values: StoredValues) => StoredValues): Promise<void> {
  const oldValues = await getItems(keys);
  const newValues = update(oldValues);
  const writtenPairs: [string, string][] = [];
  const removedKeys: string[] = [];
  keys.forEach((key, index) => {
    const value = newValues[index] ?? null;
    if (value === oldValues[index]) return;
    if (value === null) removedKeys.push(key);
    else writtenPairs.push([key, value]);
  });
  // Removals come last: if the app is killed in between, an acknowledged request is resent, not forgotten.
  if (writtenPairs.length > 0) await AsyncStorage.multiSet(writtenPairs);
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getItems,
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  updateItems: (keys, update) => runExclusively(updateItems, keys, update),
};
