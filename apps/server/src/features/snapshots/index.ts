import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { ProblemError } from '@pergola/domain/problems';

import { handle, handleLongRunning } from '../../http/handle';
import type { Feature } from '../feature';
import { loadProject } from '../projects/load-project';
import { addSnapshot } from './add-snapshot';
import { deleteSnapshot } from './delete-snapshot';
import { listSnapshots } from './list-snapshots';
import { readSnapshotImage } from './read-snapshot-image';
import { removeSnapshotFilesJob } from './remove-snapshot-files';

// Each handler loads the project first, which refuses one that the member may not see.
export const snapshotsFeature: Feature = {
  jobs: [removeSnapshotFilesJob],
  handlers: [
    handle(snapshotRoutes.listSnapshots, async (context) => {
      const project = await loadProject(context, context.params.projectId);
      return { items: await listSnapshots(context.transaction, project.id) };
    }),

    handle(snapshotRoutes.getSnapshotImage, async (context) => {
      await loadProject(context, context.params.projectId);
      const bytes = await readSnapshotImage(context, context.params, context.query.size);
      if (bytes === null) throw new ProblemError('not-found');
      return { bytes, contentType: 'image/jpeg' };
    }),

    handleLongRunning(snapshotRoutes.uploadArSnapshot, ({ params, query, file, ...context }) =>
      addSnapshot(
        context,
        { id: params.snapshotId, projectId: params.projectId, kind: 'ar', ...query },
        file,
      ),
    ),

    handleLongRunning(snapshotRoutes.uploadPhoto, ({ params, query, file, ...context }) =>
      addSnapshot(
        context,
        { id: params.snapshotId, projectId: params.projectId, lidar: false, designHash: null, ...query },
        file,
      ),
    ),

    handle(snapshotRoutes.deleteSnapshot, async (context) => {
      await loadProject(context, context.params.projectId);
      await deleteSnapshot(context, context.params);
    }),
  ],
};
