export type SnapshotTables = object;
