import type { LocalFileStore, StorageServices } from '../services/storage';

export interface ProjectFiles {
  /** The pictures and PDFs of a project. They are removed when it is deleted, or hidden from the member. */
  getProjectFiles(projectId: string): LocalFileStore;
  removeProjectFiles(projectId: string): Promise<void>;
}

export function createProjectFiles(
  services: Pick<StorageServices, 'openFileStore'>,
  scopeDirectory: string,
): ProjectFiles {
  // A browser's store owns the object URLs of its files, so each is opened once.
  const storesByProjectId = new Map<string, LocalFileStore>();

  function getProjectFiles(projectId: string): LocalFileStore {
    const store =
      storesByProjectId.get(projectId) ?? services.openFileStore(`${scopeDirectory}/projects/${projectId}`);
    storesByProjectId.set(projectId, store);
    return store;
  }

  return {
    getProjectFiles,
    async removeProjectFiles(projectId) {
      await getProjectFiles(projectId).clear();
      storesByProjectId.delete(projectId);
    },
  };
}
