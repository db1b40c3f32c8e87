import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFileStore } from '../../services/storage';

/** Uses the documents directory, because the system may empty the cache directory. */
export function openFileStore(directoryPath: string): LocalFileStore {
  const directory = new Directory(Paths.document, directoryPath);
  return {
    async write(name, bytes) {
      directory.create({ idempotent: true, intermediates: true });
      // The rename keeps a write that is interrupted from leaving a truncated file under `name`.
      const temporaryFile = new File(directory, `${name}.tmp`);
      temporaryFile.write(bytes);
      temporaryFile.moveSync(new File(directory, name), { overwrite: true });
    },

    async read(name) {
      const file = new File(directory, name);
      return file.exists ? file.bytes() : null;
    },

    async getUri(name) {
      const file = new File(directory, name);
      return file.exists ? file.uri : null;
    },

    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },

    async clear() {
      if (directory.exists) directory.delete();
    },
  };
}
