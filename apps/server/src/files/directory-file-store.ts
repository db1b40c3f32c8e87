import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, relative, sep } from 'node:path';

import { ProblemError } from '@pergola/domain/problems';

import type { FileStore } from './file-store';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    async write(path, bytes) {
      const targetPath = join(rootDirectory, path);
      const temporaryPath = join(rootDirectory, `${randomUUID()}.partial`);
      try {
        await mkdir(dirname(targetPath), { recursive: true });
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, targetPath);
      } catch (cause) {
        await Promise.allSettled([rm(temporaryPath)]);
        throw new ProblemError('storage-unavailable', {}, { cause });
      }
    },

    read: (path) => readFile(join(rootDirectory, path)).catch(ignoreMissingFile),

    remove: (path) => rm(join(rootDirectory, path), { force: true }),

    async listPaths(companyId) {
      const entries = await readdir(join(rootDirectory, companyId), {
        recursive: true,
        withFileTypes: true,
      }).catch(ignoreMissingFile);
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map((entry) => relative(rootDirectory, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));
    },
  };
}
