import type { AccountScope } from '@pergola/api';
import { ProblemError } from '@pergola/domain/problems';
import pLimit from 'p-limit';

import type { StorageServices, StoredValues } from '../services/storage';
import type { Records } from './records';

type Collection = keyof Records;
export type RecordIds = Partial<Record<Collection, string[]>>;

// A cache reset removes keys under `cache/` only.
const PATH_BY_COLLECTION: Record<Collection, string> = {
  pendingProjects: 'outbox/projects/',
  callQueues: 'outbox/calls/',
  cachedProjects: 'cache/projects/',
  cacheStates: 'cache/state/',
};
const COLLECTIONS = Object.keys(PATH_BY_COLLECTION) as Collection[];

/** One user's records in one company: a storage key each, and a copy in memory that follows the disk. */
export interface RecordStore {
  /** The records that have been loaded. Change them only through `update`. */
  records: Records;
  listIds(collection: Collection): Promise<string[]>;
  load(ids: RecordIds): Promise<void>;
  /** Atomically reads `ids` from disk, lets `mutate` change them, and writes them back. */
  update(ids: RecordIds, mutate: (records: Records) => void): Promise<void>;
  /** Loads the records that other tabs change. Returns the unsubscribe function. */
  subscribeToOtherTabs(): () => void;
}

export function getScopePrefix({ userId, companyId }: AccountScope): string {
  return `${userId}/${companyId}/`;
}

function createEmptyRecords(): Records {
  return {
    pendingProjects: new Map(),
    callQueues: new Map(),
    cachedProjects: new Map(),
    cacheStates: new Map(),
  };
}

function listAddresses(ids: RecordIds): { collection: Collection; id: string }[] {
  return COLLECTIONS.flatMap((collection) => (ids[collection] ?? []).map((id) => ({ collection, id })));
}

function parseValues(ids: RecordIds, values: StoredValues, target: Records): void {
  listAddresses(ids).forEach(({ collection, id }, index) => {
    const value = values[index] ?? null;
    if (value === null) target[collection].delete(id);
    else target[collection].set(id, JSON.parse(value));
  });
}

function serializeValues(ids: RecordIds, source: Records): StoredValues {
  return listAddresses(ids).map(({ collection, id }) =>
    source[collection].has(id) ? JSON.stringify(source[collection].get(id)) : null,
  );
}

export function createRecordStore(
  { storage, tabChannel }: Pick<StorageServices, 'storage' | 'tabChannel'>,
  scope: AccountScope,
  onChange: (ids: RecordIds) => void,
): RecordStore {
  const records = createEmptyRecords();
  // Operations run in order, so a slow read cannot replace a later write's result in memory.
  const runInOrder = pLimit(1);

  function getPrefix(collection: Collection): string {
    return getScopePrefix(scope) + PATH_BY_COLLECTION[collection];
  }

  function getKeys(ids: RecordIds): string[] {
    return listAddresses(ids).map(({ collection, id }) => getPrefix(collection) + id);
  }

  function selectIds(collection: Collection, keys: string[]): string[] {
    const prefix = getPrefix(collection);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function loadRecords(ids: RecordIds): Promise<void> {
    parseValues(ids, await storage.getItems(getKeys(ids)), records);
    onChange(ids);
  }

  async function updateRecords(ids: RecordIds, mutate: (records: Records) => void): Promise<void> {
    const keys = getKeys(ids);
    let newValues: StoredValues = [];
    try {
      await storage.updateItems(keys, (oldValues) => {
        const draft = createEmptyRecords();
        parseValues(ids, oldValues, draft);
        mutate(draft);
        newValues = serializeValues(ids, draft);
        return newValues;
      });
    } catch (cause) {
      throw new ProblemError('device-storage-full', {}, { cause });
    }
    parseValues(ids, newValues, records);
    onChange(ids);
    tabChannel.publish(keys);
  }

  return {
    records,
    listIds: async (collection) => selectIds(collection, await storage.listKeys(getPrefix(collection))),
    load: (ids) => runInOrder(loadRecords, ids),
    update: (ids, mutate) => runInOrder(updateRecords, ids, mutate),
    subscribeToOtherTabs: () =>
      tabChannel.subscribe((keys) => {
        const ids = Object.fromEntries(
          COLLECTIONS.map((collection) => [collection, selectIds(collection, keys)]),
        );
        void runInOrder(loadRecords, ids);
      }),
  };
}
