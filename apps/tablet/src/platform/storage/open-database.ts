import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface BrowserSchema extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: Uint8Array<ArrayBuffer> };
}

/** Without it, a browser may report a transaction as complete before it has reached the disk. */
export const STRICT_DURABILITY = { durability: 'strict' } as const;

let pendingDatabase: Promise<IDBPDatabase<BrowserSchema>> | null = null;

/** The browser's IndexedDB connection. It is opened again after the browser closes it, as Safari does. */
export function openDatabase(): Promise<IDBPDatabase<BrowserSchema>> {
  pendingDatabase ??= openDB<BrowserSchema>('pergola', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files');
    },
    terminated() {
      pendingDatabase = null;
    },
  });
  return pendingDatabase;
}

export function getPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
