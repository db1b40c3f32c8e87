import type { AccountScope } from '@pergola/api';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type Query, type QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services/storage';
import { createChunkedStorage } from './chunked-storage';
import { getScopePrefix } from './record-store';

const UNUSED_QUERY_MAX_AGE_MS = 45 * 24 * 60 * 60 * 1000;

interface QueryPersistence {
  /** Loads the queries that were stored under `signature`, and deletes all others. */
  restore(signature: string): Promise<void>;
  /** Deletes the old queries that nothing observes. The price list is always observed, whatever its age. */
  removeUnusedQueries(): void;
  /** Stores each query when its data changes. Returns the unsubscribe function. */
  subscribe(signature: string): () => void;
}

/**
 * Gives each query its own persister and storage key. With one key for the whole cache, every change would
 * rewrite the price list, and one unreadable value would lose every query.
 */
export function createQueryPersistence(
  queryClient: QueryClient,
  keyValueStorage: KeyValueStorage,
  scope: AccountScope,
): QueryPersistence {
  const storage = createChunkedStorage(keyValueStorage);
  const prefix = `${getScopePrefix(scope)}cache/queries/`;
  const persistersByKey = new Map<string, Persister>();

  function getPersister(key: string): Persister {
    const persister = persistersByKey.get(key) ?? createAsyncStoragePersister({ storage, key });
    persistersByKey.set(key, persister);
    return persister;
  }

  async function restoreQuery(key: string, signature: string): Promise<void> {
    const stored = await getPersister(key).restoreClient();
    if (stored?.buster === signature) hydrate(queryClient, stored.clientState);
    else await getPersister(key).removeClient();
  }

  function persistQuery(query: Query, signature: string): void {
    const clientState = dehydrate(queryClient, {
      shouldDehydrateQuery: (candidate) => candidate === query,
      shouldDehydrateMutation: () => false,
    });
    void getPersister(prefix + query.queryHash).persistClient({
      buster: signature,
      timestamp: Date.now(),
      clientState,
    });
  }

  return {
    async restore(signature) {
      // An unreadable query is fetched again like one that was never stored.
      await Promise.allSettled((await storage.listKeys(prefix)).map((key) => restoreQuery(key, signature)));
    },

    removeUnusedQueries() {
      const oldestKeptTime = Date.now() - UNUSED_QUERY_MAX_AGE_MS;
      queryClient.removeQueries({
        predicate: (query) =>
          query.getObserversCount() === 0 &&
          query.state.status === 'success' &&
          query.state.dataUpdatedAt < oldestKeptTime,
      });
    },

    subscribe(signature) {
      const storedDataByQuery = new WeakMap<Query, unknown>();
      return queryClient.getQueryCache().subscribe((event) => {
        const { query } = event;
        if (query.meta?.persist === false) return;
        if (event.type === 'removed') void getPersister(prefix + query.queryHash).removeClient();
        // Only a success is stored, so a failed refetch leaves the last good data on disk.
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        if (storedDataByQuery.get(query) === query.state.data) return;
        storedDataByQuery.set(query, query.state.data);
        persistQuery(query, signature);
      });
    },
  };
}
