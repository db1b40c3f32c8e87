import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { hasProblemCode } from '@pergola/domain/problems';
import type { Snapshot } from '@pergola/domain/snapshots';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi, usePermission } from '../session';
import { useIsOnline, useQueuedCalls, useSync } from '../sync';
import { removeSnapshotFiles } from './snapshot-files';

const POLL_INTERVAL_MS = 30_000;

export interface GallerySnapshot extends Snapshot {
  /** The server does not have it yet. */
  isPending: boolean;
  isRefused: boolean;
}

export function getSnapshotsQueryKey(projectId: string): string[] {
  return ['snapshots', projectId];
}

function useUploadedSnapshots(projectId: string): UseQueryResult<Snapshot[]> {
  const api = useApi();
  const files = useSync().getProjectFiles(projectId);
  return useQuery({
    queryKey: getSnapshotsQueryKey(projectId),
    enabled: usePermission('design.view'),
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn({ client, queryKey }) {
      const { items } = await api.call(snapshotRoutes.listSnapshots, { params: { projectId } });
      for (const { id } of client.getQueryData<Snapshot[]>(queryKey) ?? []) {
        if (!items.some((item) => item.id === id)) await removeSnapshotFiles(files, id);
      }
      return items;
    },
  });
}

function useQueuedSnapshots(projectId: string): GallerySnapshot[] {
  const calls = [
    ...useQueuedCalls(snapshotRoutes.uploadArSnapshot),
    ...useQueuedCalls(snapshotRoutes.uploadPhoto),
  ];
  return calls
    .filter(({ input }) => input.params.projectId === projectId)
    .map(({ input, isRefused }) => ({
      id: input.params.snapshotId,
      projectId,
      kind: 'ar',
      lidar: false,
      designHash: null,
      ...input.query,
      isPending: true,
      isRefused,
    }));
}

/** A project's pictures, newest first, with this device's queued uploads and deletions applied. */
export function useSnapshots(projectId: string): {
  data: GallerySnapshot[] | undefined;
  error: unknown;
  refetch(): unknown;
} {
  const { data: uploaded, error, refetch } = useUploadedSnapshots(projectId);
  const queued = useQueuedSnapshots(projectId);
  const deletions = useQueuedCalls(snapshotRoutes.deleteSnapshot);
  const isOnline = useIsOnline();
  // The server answers not-found for a project that is still in the outbox.
  const isLocalOnly = !isOnline || hasProblemCode(error, 'offline') || hasProblemCode(error, 'not-found');
  if (uploaded === undefined && !isLocalOnly) return { data: undefined, error, refetch };

  const snapshots = new Map(queued.map((snapshot) => [snapshot.id, snapshot]));
  for (const snapshot of uploaded ?? [])
    snapshots.set(snapshot.id, { ...snapshot, isPending: false, isRefused: false });
  for (const { input, isRefused } of deletions) if (!isRefused) snapshots.delete(input.params.snapshotId);
  const data = [...snapshots.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return { data, error, refetch };
}
