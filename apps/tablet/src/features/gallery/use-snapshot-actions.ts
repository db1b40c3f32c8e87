import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import type { SnapshotKind } from '@pergola/domain/snapshots';
import { isolateText } from '@pergola/locale';

import { useServices } from '../../services';
import type { QueueOptions } from '../../sync/call-outbox';
import { useSync } from '../sync';
import { getSnapshotFileName, removeSnapshotFiles } from './snapshot-files';
import { snapshotTexts } from './snapshot-texts';
import { getSnapshotsQueryKey } from './use-snapshots';

export interface SnapshotSource {
  kind: SnapshotKind;
  lidar?: boolean;
}

/** Both actions resolve once the change is on disk. The outbox sends it, also after a restart. */
interface SnapshotActions {
  addSnapshot(source: SnapshotSource, jpeg: Uint8Array): Promise<void>;
  deleteSnapshot(snapshotId: string): Promise<void>;
}

export function useSnapshotActions({ id: projectId, name }: Project): SnapshotActions {
  const { createId } = useServices();
  const { getProjectFiles, queueCall, discardChange } = useSync();
  const files = getProjectFiles(projectId);

  function getQueueOptions(snapshotId: string, labelKey: 'addedChange' | 'deletedChange'): QueueOptions {
    const values = { project: isolateText(name) };
    return {
      subjectId: snapshotId,
      projectId,
      label: { en: snapshotTexts.en(labelKey, values), he: snapshotTexts.he(labelKey, values) },
      queryKeys: [getSnapshotsQueryKey(projectId)],
    };
  }

  return {
    async addSnapshot({ kind, lidar = false }, file) {
      const params = { projectId, snapshotId: createId() };
      const createdAt = new Date().toISOString();
      const options = getQueueOptions(params.snapshotId, 'addedChange');
      await files.write(getSnapshotFileName(params.snapshotId, 'full'), file).catch((cause: unknown) => {
        throw new ProblemError('device-storage-full', {}, { cause });
      });
      await (kind === 'ar'
        ? queueCall(snapshotRoutes.uploadArSnapshot, { params, query: { lidar, createdAt }, file }, options)
        : queueCall(snapshotRoutes.uploadPhoto, { params, query: { kind, createdAt }, file }, options));
    },

    async deleteSnapshot(snapshotId) {
      // A discarded upload may have reached the server already, so the deletion is sent all the same.
      await discardChange(snapshotId);
      await queueCall(
        snapshotRoutes.deleteSnapshot,
        { params: { projectId, snapshotId } },
        getQueueOptions(snapshotId, 'deletedChange'),
      );
      await removeSnapshotFiles(files, snapshotId);
    },
  };
}
