import { randomUUID } from 'node:crypto';

import { ProblemError } from '@pergola/domain/problems';
import { MAX_SNAPSHOTS_PER_PROJECT, SNAPSHOT_SIZE_PX, type Snapshot } from '@pergola/domain/snapshots';
import { addHours } from 'date-fns/addHours';

import { getCompanyFilePath } from '../../files/file-store';
import type { LongRunningContext, MemberContext } from '../../http/handle';
import { normalizeImage } from '../../images/normalize-image';
import { enqueueJob } from '../../jobs/job';
import { recordHistory } from '../history/record-history';
import { loadProject, lockProject } from '../projects/load-project';
import { listSnapshots } from './list-snapshots';
import { removeSnapshotFilesJob } from './remove-snapshot-files';

/** Far longer than storing two files takes. */
const ORPHAN_CHECK_DELAY_HOURS = 1;

async function insertSnapshot(
  context: MemberContext,
  row: Snapshot & { imagePath: string; thumbnailPath: string },
): Promise<void> {
  const { transaction, member } = context;
  const { projectId, kind } = row;
  await lockProject(context, projectId);
  const insertedRow = await transaction
    .insertInto('snapshots')
    .values({ ...row, companyId: member.companyId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow === undefined) return;
  if ((await listSnapshots(transaction, projectId)).length > MAX_SNAPSHOTS_PER_PROJECT) {
    throw new ProblemError('gallery-full', { limit: MAX_SNAPSHOTS_PER_PROJECT });
  }
  await recordHistory(context, { action: 'snapshot.added', projectId, details: { kind } });
}

/** A device's clock can be wrong, so a time before 1970 or in the future is replaced by `now`. */
function getCreationTime(reportedTime: string, now: Date): string {
  const time = new Date(reportedTime);
  return (time.getTime() > 0 && time < now ? time : now).toISOString();
}

/** Stores the files before the row, so a listed picture always has them. */
export async function addSnapshot(
  context: LongRunningContext,
  snapshot: Snapshot,
  upload: Uint8Array,
): Promise<void> {
  const { services, member, now } = context;
  const image = await normalizeImage(upload, { maxSizePx: SNAPSHOT_SIZE_PX.full, format: 'jpeg' });
  const thumbnail = await normalizeImage(image.bytes, {
    maxSizePx: SNAPSHOT_SIZE_PX.thumbnail,
    format: 'jpeg',
  });

  // Each attempt has its own files, so a resent upload cannot replace a stored picture.
  const fileId = randomUUID();
  const imagePath = getCompanyFilePath(member.companyId, 'snapshots', `${fileId}.jpg`);
  const thumbnailPath = getCompanyFilePath(member.companyId, 'snapshots', `${fileId}-thumbnail.jpg`);
  await context.runTransaction(async (memberContext) => {
    await loadProject(memberContext, snapshot.projectId);
    // The queue runs on the database's clock, not on `now`.
    const runAt = addHours(new Date(), ORPHAN_CHECK_DELAY_HOURS);
    await enqueueJob(
      memberContext.transaction,
      removeSnapshotFilesJob,
      { companyId: member.companyId, imagePath, thumbnailPath },
      runAt,
    );
  });
  await Promise.all([
    services.fileStore.write(imagePath, image.bytes),
    services.fileStore.write(thumbnailPath, thumbnail.bytes),
  ]);

  const createdAt = getCreationTime(snapshot.createdAt, now);
  await context.runTransaction((memberContext) =>
    insertSnapshot(memberContext, { ...snapshot, createdAt, imagePath, thumbnailPath }),
  );
}
