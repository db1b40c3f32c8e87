import type { Snapshot } from '@pergola/domain/snapshots';

import type { Transaction } from '../../db/database';

export function listSnapshots(transaction: Transaction, projectId: string): Promise<Snapshot[]> {
  return transaction
    .selectFrom('snapshots')
    .select(['id', 'projectId', 'kind', 'lidar', 'designHash', 'createdAt'])
    .where('projectId', '=', projectId)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();
}
