import { runCompanyTransaction } from '../../db/database';
import type { Job } from '../../jobs/job';

/**
 * Removes a picture's files unless it is in a gallery. A trigger on the snapshots table enqueues it by name after
 * a deletion, and every upload enqueues it in case its row is never inserted.
 */
export const removeSnapshotFilesJob: Job<{ companyId: string; imagePath: string; thumbnailPath: string }> = {
  name: 'remove_snapshot_files',
  async run({ companyId, imagePath, thumbnailPath }, { database, fileStore }) {
    const snapshot = await runCompanyTransaction(database, companyId, (transaction) =>
      transaction
        .selectFrom('snapshots')
        .select('id')
        .where('imagePath', '=', imagePath)
        .where('deletedAt', 'is', null)
        .executeTakeFirst(),
    );
    if (snapshot === undefined)
      await Promise.all([fileStore.remove(imagePath), fileStore.remove(thumbnailPath)]);
  },
};
