export const SNAPSHOT_KINDS = ['ar', '3d', 'photo'] as const;
type SnapshotKind = (typeof SNAPSHOT_KINDS)[number];

/** One picture in a project's gallery. */
export interface Snapshot {
  id: string;
  projectId: string;
  kind: SnapshotKind;
  /** Whether an AR snapshot was placed with LiDAR. */
  lidar: boolean;
  /** `hashDesign` of the pergola as it was when captured; null for a site photo. */
  designHash: string | null;
  /** When it was taken, which may be long before its upload. */
  createdAt: string;
}

export const SNAPSHOT_SIZES = ['full', 'thumbnail'] as const;
export type SnapshotSize = (typeof SNAPSHOT_SIZES)[number];

/** The longer side of each stored JPEG. */
export const SNAPSHOT_SIZE_PX: Record<SnapshotSize, number> = { full: 1600, thumbnail: 640 };

export const MAX_SNAPSHOTS_PER_PROJECT = 200;
