import type { KeyValueStorage, LocalFileStore, TabChannel } from '@pergola/tablet/src/services/storage';

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;

/** A device's storage in memory. It outlives the app instances that use it, and can be made full. */
export function createMemoryDisk() {
  const values = new Map<string, string>();
  const files = new Map<string, Uint8Array>();
  const listenersByTab = new Map<TabChannel, (changedKeys: string[]) => void>();
  let isFull = false;

  function assertFreeSpace() {
    if (isFull) throw new Error('database or disk is full');
  }

  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.updateItems([key], () => [value]),
    removeItem: async (key) => void values.delete(key),
    getItems: async (keys) => keys.map((key) => values.get(key) ?? null),
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    async updateItems(keys, update) {
      assertFreeSpace();
      update(keys.map((key) => values.get(key) ?? null)).forEach((value, index) => {
        if (value === null) values.delete(keys[index]!);
        else values.set(keys[index]!, value);
      });
    },
  };

  function openFileStore(directoryPath: string): LocalFileStore {
    const getPath = (name: string) => `${directoryPath}/${name}`;
    return {
      async write(name, bytes) {
        assertFreeSpace();
        files.set(getPath(name), bytes);
      },
      read: async (name) => files.get(getPath(name)) ?? null,
      getUri: async (name) => (files.has(getPath(name)) ? `file:///${getPath(name)}` : null),
      remove: async (name) => void files.delete(getPath(name)),
      async clear() {
        for (const path of files.keys()) if (path.startsWith(getPath(''))) files.delete(path);
      },
    };
  }

  function openTabChannel() {
    const channel: TabChannel = {
      publish(changedKeys) {
        for (const [tab, listener] of listenersByTab) if (tab !== channel) listener(changedKeys);
      },
      subscribe(listener) {
        listenersByTab.set(channel, listener);
        return () => listenersByTab.delete(channel);
      },
    };
    return channel;
  }

  return {
    values,
    files,
    storage,
    openFileStore,
    openTabChannel,
    setFull(value: boolean) {
      isFull = value;
    },
  };
}
