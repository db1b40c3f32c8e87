import { hasProblemCode } from '@pergola/domain/problems';
import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services';
import { scheduleSync, synchronize } from '../../sync/schedule-sync';
import { createSyncEngine, type SyncEngine, type SyncEngineOptions } from '../../sync/sync-engine';
import { useCatalog } from '../catalog/use-catalog';
import { useLogoDataUri } from '../company/logo-query';
import { useTemplates } from '../editor/templates/template-queries';
import { useQuoteList } from '../quotes/list/use-quote-list';
import { useQuoteDefaults } from '../quotes/quote-queries';
import { useSession } from '../session';
import { QueryProvider } from './query-provider';
import { SyncContext } from './sync-context';

function createClients(options: Omit<SyncEngineOptions, 'refetchQueries'>): {
  engine: SyncEngine;
  queryClient: QueryClient;
} {
  const engine = createSyncEngine({
    ...options,
    refetchQueries: (queryKeys) =>
      Promise.all(
        queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey, refetchType: 'all' })),
      ),
  });

  /** One slow request is no proof that the server is unreachable, so a pull decides. */
  function checkConnection(error: unknown): void {
    const { isOnline } = options.atomStore.get(engine.statusAtom);
    if (isOnline && hasProblemCode(error, 'offline')) void engine.refreshProjects();
  }

  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError: checkConnection }),
    mutationCache: new MutationCache({ onError: checkConnection }),
    defaultOptions: {
      // A query that no screen shows stays cached, because it cannot be fetched again offline.
      queries: { retry: false, networkMode: 'offlineFirst', gcTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  return { engine, queryClient };
}

/** Keeps what offline screens need cached, whichever screens were opened while online. */
function OfflineDataLoader(): ReactNode {
  useCatalog();
  useQuoteDefaults();
  useQuoteList({ filter: undefined, search: '' });
  useTemplates();
  useLogoDataUri(useSession().company.logoUrl);
  return null;
}

/** Holds the cached reads and the outbox of one user in one company, and keeps them in step with the server. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const atomStore = useStore();
  const { api, scope, role, entitlement } = useSession();
  const [{ engine, queryClient }] = useState(() => createClients({ services, api, scope, atomStore }));
  const { isOnline } = useAtomValue(engine.statusAtom);

  // A change of `entitlement` restarts the schedule, which resumes an outbox that a 402 has paused.
  useEffect(() => {
    void engine.start(role.permissions);
    const stopSchedule = scheduleSync(engine, atomStore, services.network);
    return () => {
      stopSchedule();
      engine.stop();
    };
  }, [engine, atomStore, services, role.permissions, entitlement]);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // Also on leaving the app, which may be the last chance to send.
      void synchronize(engine);
    });
    return () => subscription.remove();
  }, [engine]);

  return (
    <SyncContext value={engine}>
      <QueryProvider queryClient={queryClient}>
        <OfflineDataLoader />
        {children}
      </QueryProvider>
    </SyncContext>
  );
}
