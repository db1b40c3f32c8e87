/** Durable text storage: AsyncStorage on devices, IndexedDB in browsers. A write resolves once it is on disk. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageServices {
  storage: KeyValueStorage;
}
