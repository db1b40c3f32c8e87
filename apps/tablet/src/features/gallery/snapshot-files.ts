import type { ApiClient } from '@pergola/api';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { SNAPSHOT_SIZES, type Snapshot, type SnapshotSize } from '@pergola/domain/snapshots';

import type { LocalFileStore } from '../../services/storage';
import { useApi } from '../session';
import { useSync } from '../sync';

// A picture never changes, so each one that is taken or viewed is kept on the device for use offline.

export const SNAPSHOT_CONTENT_TYPE = 'image/jpeg';

export type SnapshotReference = Pick<Snapshot, 'id' | 'projectId'>;

interface ImageSources {
  api: ApiClient;
  files: LocalFileStore;
}

export function getSnapshotFileName(id: string, size: SnapshotSize): string {
  return `snapshot-${id}-${size}.jpg`;
}

export async function removeSnapshotFiles(files: LocalFileStore, id: string): Promise<void> {
  await Promise.all(SNAPSHOT_SIZES.map((size) => files.remove(getSnapshotFileName(id, size))));
}

async function downloadImage(
  { api, files }: ImageSources,
  { id, projectId }: SnapshotReference,
  size: SnapshotSize,
): Promise<Uint8Array> {
  const { bytes } = await api.call(snapshotRoutes.getSnapshotImage, {
    params: { projectId, snapshotId: id },
    query: { size },
  });
  await files.write(getSnapshotFileName(id, size), bytes);
  return bytes;
}

/** A stored full-size image also serves as its thumbnail. */
export async function loadSnapshotUri(
  sources: ImageSources,
  snapshot: SnapshotReference,
  size: SnapshotSize,
): Promise<string | null> {
  const getUri = (storedSize: SnapshotSize): Promise<string | null> =>
    sources.files.getUri(getSnapshotFileName(snapshot.id, storedSize), SNAPSHOT_CONTENT_TYPE);
  const storedUri = (await getUri(size)) ?? (await getUri('full'));
  if (storedUri !== null) return storedUri;
  await downloadImage(sources, snapshot, size);
  return getUri(size);
}

/** Returns a function that reads a picture's full-size JPEG, from the device when it is there. */
export function useReadSnapshotImage(): (snapshot: SnapshotReference) => Promise<Uint8Array> {
  const api = useApi();
  const { getProjectFiles } = useSync();
  return async (snapshot) => {
    const files = getProjectFiles(snapshot.projectId);
    return (
      (await files.read(getSnapshotFileName(snapshot.id, 'full'))) ??
      downloadImage({ api, files }, snapshot, 'full')
    );
  };
}
