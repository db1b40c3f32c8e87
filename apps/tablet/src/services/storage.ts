/** The values of a list of keys, in the same order. Null stands for an absent key. */
export type StoredValues = (string | null)[];

/** Durable text storage: AsyncStorage on devices, IndexedDB in browsers. A write resolves once it is on disk. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getItems(keys: string[]): Promise<StoredValues>;
  listKeys(prefix: string): Promise<string[]>;
  /** Reads `keys` and writes what `update` returns; null removes a key. No other update runs in between. */
  updateItems(keys: string[], update: (values: StoredValues) => StoredValues): Promise<void>;
}

/** A directory of images and PDFs. Names are flat, such as `quote-<id>.pdf`. */
export interface LocalFileStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  /** A URI for an image view or a share sheet; null when there is no such file. */
  getUri(name: string, contentType: string): Promise<string | null>;
  remove(name: string): Promise<void>;
  /** Removes every file of the directory and of its subdirectories. */
  clear(): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports when the backend becomes reachable or unreachable. Returns the unsubscribe function. */
  subscribe(listener: (isReachable: boolean) => void): () => void;
}

/** Tells the app's other browser tabs which storage keys have changed. A device has no other tabs. */
export interface TabChannel {
  publish(changedKeys: string[]): void;
  subscribe(listener: (changedKeys: string[]) => void): () => void;
}

export interface StorageServices {
  storage: KeyValueStorage;
  openFileStore(directoryPath: string): LocalFileStore;
  network: NetworkMonitor;
  tabChannel: TabChannel;
}
