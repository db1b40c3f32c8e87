import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { ProblemError } from '@pergola/domain/problems';
import type { Project } from '@pergola/domain/projects';
import { isolateText } from '@pergola/locale';

import { useServices } from '../../services';
import type { QueueOptions } from '../../sync/call-outbox';
import { useSync } from '../sync';
import { getSnapshotFileName, removeSnapshotFiles } from './snapshot-files';
import { snapshotTexts } from './snapshot-texts';
import { getSnapshotsQueryKey } from './use-snapshots';

type SnapshotSource =
  { kind: 'photo' } | { kind: '3d'; designHash: string } | { kind: 'ar'; designHash: string; lidar: boolean };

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
    async addSnapshot(source, file) {
      const params = { projectId, snapshotId: createId() };
      const createdAt = new Date().toISOString();
      const options = getQueueOptions(params.snapshotId, 'addedChange');
      await files.write(getSnapshotFileName(params.snapshotId, 'full'), file).catch((cause: unknown) => {
        throw new ProblemError('device-storage-full', {}, { cause });
      });
      if (source.kind === 'ar') {
        const query = { lidar: source.lidar, designHash: source.designHash, createdAt };
        await queueCall(snapshotRoutes.uploadArSnapshot, { params, query, file }, options);
      } else {
        const query = { ...source, createdAt };
        await queueCall(snapshotRoutes.uploadPhoto, { params, query, file }, options);
      }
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
