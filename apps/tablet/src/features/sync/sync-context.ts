import type { Route, RouteInput } from '@pergola/api';
import { useAtomValue } from 'jotai';
import { createContext, useContext, useMemo } from 'react';

import type { SyncEngine, SyncStatus } from '../../sync/sync-engine';
import type { ProjectState, UnsentChange } from '../../sync/sync-view';
import { useAtomSlice } from '../../ui';

export const SyncContext = createContext<SyncEngine | null>(null);

/** The signed-in user's projects, outbox and files. The object and its methods keep their identity. */
export function useSync(): SyncEngine {
  const engine = useContext(SyncContext);
  if (engine === null) throw new Error('useSync was called outside SyncProvider');
  return engine;
}

export function useSyncStatus(): SyncStatus {
  return useAtomValue(useSync().statusAtom);
}

export function useIsOnline(): boolean {
  return useSyncStatus().isOnline;
}

export function useUnsentChanges(): UnsentChange[] {
  return useAtomValue(useSync().unsentChangesAtom);
}

export function useUnsentCount(): number {
  return useUnsentChanges().length;
}

export function useProject(projectId: string): ProjectState & { isLoading: boolean } {
  const state = useAtomValue(useSync().getProjectAtom(projectId));
  const { isCacheLoaded, hasPulled } = useSyncStatus();
  return { ...state, isLoading: state.project === undefined && (!isCacheLoaded || !hasPulled) };
}

/** See `useAtomSlice`. */
export function useProjectValue<Value>(projectId: string, select: (state: ProjectState) => Value): Value {
  return useAtomSlice(useSync().getProjectAtom(projectId), select);
}

export interface PendingCall<R extends Route> {
  id: string;
  input: Omit<RouteInput<R>, 'file'>;
  isRefused: boolean;
}

/** The calls of `route` that the server has not accepted yet, for pending marks and optimistic rows. */
export function useQueuedCalls<R extends Route>({ method, path }: R): PendingCall<R>[] {
  const queues = useAtomValue(useSync().callQueuesAtom);
  return useMemo(
    () =>
      queues
        .flatMap(({ calls }) => calls)
        .filter(({ route }) => route.method === method && route.path === path)
        .map(({ id, input, refusal }) => ({
          id,
          input: input as PendingCall<R>['input'],
          isRefused: refusal !== null,
        })),
    [queues, method, path],
  );
}
