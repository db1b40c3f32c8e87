import type { KeyValueStorage } from '../services/storage';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, and Android cannot read a value over 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SUFFIX = /#\d+$/;
const ENDS_IN_HIGH_SURROGATE = /[\ud800-\udbff]$/;

type ChunkedStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem' | 'listKeys'>;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let offset = 0; offset < text.length;) {
    let chunk = text.slice(offset, offset + MAX_CHUNK_LENGTH);
    // Half of a surrogate pair does not survive native storage.
    if (ENDS_IN_HIGH_SURROGATE.test(chunk.slice(-1)))
      chunk = text.slice(offset, offset + MAX_CHUNK_LENGTH + 1);
    chunks.push(chunk);
    offset += chunk.length;
  }
  return chunks;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_value, index) => `${key}#${index}`);
}

/** Stores values of any length: `key` holds the number of chunks, and `key#0`, `key#1`… hold the text. */
export function createChunkedStorage(storage: KeyValueStorage): ChunkedStorage {
  async function getChunkCount(key: string): Promise<number> {
    return Number(await storage.getItem(key));
  }

  async function writeChunks(key: string, chunks: string[]): Promise<void> {
    const chunkKeys = getChunkKeys(key, Math.max(chunks.length, await getChunkCount(key)));
    const header = chunks.length === 0 ? null : String(chunks.length);
    await storage.updateItems([key, ...chunkKeys], () => [
      header,
      ...chunkKeys.map((_key, index) => chunks[index] ?? null),
    ]);
  }

  return {
    async getItem(key) {
      const chunks = await storage.getItems(getChunkKeys(key, await getChunkCount(key)));
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },
    setItem: (key, value) => writeChunks(key, splitIntoChunks(value)),
    removeItem: (key) => writeChunks(key, []),
    listKeys: async (prefix) => (await storage.listKeys(prefix)).filter((key) => !CHUNK_SUFFIX.test(key)),
  };
}
