import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import type { SnapshotKey } from './read-snapshot-image';

/** Deleting a picture that is already gone succeeds, because the outbox may resend the call. */
export async function deleteSnapshot(
  context: MemberContext,
  { projectId, snapshotId }: SnapshotKey,
): Promise<void> {
  const deletedRow = await context.transaction
    .updateTable('snapshots')
    .set({ deletedAt: context.now.toISOString() })
    .where('projectId', '=', projectId)
    .where('id', '=', snapshotId)
    .where('deletedAt', 'is', null)
    .returning('kind')
    .executeTakeFirst();
  if (deletedRow !== undefined)
    await recordHistory(context, { action: 'snapshot.deleted', projectId, details: deletedRow });
}
