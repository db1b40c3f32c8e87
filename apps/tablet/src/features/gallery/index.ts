export * from './snapshot-image';
export { useReadSnapshotImage } from './snapshot-files';
export * from './use-snapshots';
