import type { LocalFileStore } from '../../services/storage';
import { getPrefixRange, openDatabase, STRICT_DURABILITY } from './open-database';

export function openFileStore(directoryPath: string): LocalFileStore {
  const objectUrlByName = new Map<string, string>();

  function getKey(name: string): string {
    return `${directoryPath}/${name}`;
  }

  function revokeObjectUrl(name: string): void {
    const objectUrl = objectUrlByName.get(name);
    if (objectUrl !== undefined) URL.revokeObjectURL(objectUrl);
    objectUrlByName.delete(name);
  }

  async function readFile(name: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await (await openDatabase()).get('files', getKey(name))) ?? null;
  }

  return {
    async write(name, bytes) {
      const { store, done } = (await openDatabase()).transaction('files', 'readwrite', STRICT_DURABILITY);
      await Promise.all([store.put(new Uint8Array(bytes), getKey(name)), done]);
      revokeObjectUrl(name);
    },

    read: readFile,

    async getUri(name, contentType) {
      const bytes = await readFile(name);
      if (bytes === null) return null;
      const objectUrl =
        objectUrlByName.get(name) ?? URL.createObjectURL(new Blob([bytes], { type: contentType }));
      objectUrlByName.set(name, objectUrl);
      return objectUrl;
    },

    async remove(name) {
      await (await openDatabase()).delete('files', getKey(name));
      revokeObjectUrl(name);
    },

    clear: async () => (await openDatabase()).delete('files', getPrefixRange(`${directoryPath}/`)),
  };
}
