import type { Snapshot } from '@pergola/domain/snapshots';

export interface SnapshotTables {
  snapshots: Snapshot & {
    companyId: string;
    imagePath: string;
    thumbnailPath: string;
    deletedAt: string | null;
  };
}
