import type { SnapshotSize } from '@pergola/domain/snapshots';

import type { MemberContext } from '../../http/handle';

export interface SnapshotKey {
  projectId: string;
  snapshotId: string;
}

/** A picture's JPEG, or null when the project has no such picture. The caller checks access to the project. */
export async function readSnapshotImage(
  { services, transaction }: Pick<MemberContext, 'services' | 'transaction'>,
  { projectId, snapshotId }: SnapshotKey,
  size: SnapshotSize = 'full',
): Promise<Buffer | null> {
  const row = await transaction
    .selectFrom('snapshots')
    .select(['imagePath', 'thumbnailPath'])
    .where('projectId', '=', projectId)
    .where('id', '=', snapshotId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (row === undefined) return null;
  return services.fileStore.read(size === 'full' ? row.imagePath : row.thumbnailPath);
}
