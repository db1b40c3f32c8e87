import { createQueryPersistence } from '@pergola/tablet/src/sync/query-persistence';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createMemoryDisk, type MemoryDisk } from '../../support/memory-storage';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const DAY_MS = 24 * 60 * 60 * 1000;
const queryKey = ['catalog'];

let disk: MemoryDisk;

beforeEach(() => {
  disk = createMemoryDisk();
  vi.useFakeTimers();
});
afterEach(() => void vi.useRealTimers());

async function launchClient({ signature = 'sales', userId = 'dana' } = {}) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const persistence = createQueryPersistence(queryClient, disk.storage, { userId, companyId: 'company' });
  persistence.subscribe(signature);
  await persistence.restore(signature);
  return Object.assign(queryClient, { removeUnusedQueries: persistence.removeUnusedQueries });
}

async function fetchAndStore(queryClient: QueryClient, data: unknown, meta?: { persist: boolean }) {
  await queryClient.fetchQuery({ queryKey, meta, queryFn: () => data });
  await vi.runAllTimersAsync();
}

test('a query is restored after a week without a connection', async () => {
  await fetchAndStore(await launchClient(), ['slat']);
  vi.advanceTimersByTime(7 * DAY_MS);
  expect((await launchClient()).getQueryData(queryKey)).toEqual(['slat']);
});

test('a failed refetch leaves the stored data', async () => {
  const queryClient = await launchClient();
  await fetchAndStore(queryClient, ['slat']);
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('offline')) });
  await vi.runAllTimersAsync();
  expect((await launchClient()).getQueryData(queryKey)).toEqual(['slat']);
});

test('a query with persist: false is never stored', async () => {
  await fetchAndStore(await launchClient(), { unitCost: '26.00' }, { persist: false });
  expect(disk.values.size).toBe(0);
});

test('unchanged data is not written again', async () => {
  const queryClient = await launchClient();
  await fetchAndStore(queryClient, ['slat']);
  const updateItems = vi.spyOn(disk.storage, 'updateItems');
  await fetchAndStore(queryClient, ['slat']);
  expect(updateItems).not.toHaveBeenCalled();
});

test('a large query is stored in values that Android can read back', async () => {
  const text = '₪😀'.repeat(1_000_000);
  await fetchAndStore(await launchClient(), text);
  for (const [key, value] of disk.values) {
    expect(Buffer.byteLength(value)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
    // Native storage encodes each value as UTF-8.
    disk.values.set(key, Buffer.from(value).toString());
  }
  expect((await launchClient()).getQueryData(queryKey) === text).toBe(true);
});

test('a role change deletes the stored queries', async () => {
  await fetchAndStore(await launchClient(), ['slat']);
  await launchClient({ signature: 'production' });
  expect(disk.values.size).toBe(0);
});

test('another user restores none of the stored queries', async () => {
  await fetchAndStore(await launchClient(), ['slat']);
  expect((await launchClient({ userId: 'yoav' })).getQueryData(queryKey)).toBeUndefined();
});

test('an old query is kept while it is observed, and deleted afterwards', async () => {
  await fetchAndStore(await launchClient(), ['slat']);
  vi.advanceTimersByTime(365 * DAY_MS);
  const queryClient = await launchClient();
  const unsubscribe = new QueryObserver(queryClient, { queryKey, staleTime: Infinity }).subscribe(vi.fn());

  queryClient.removeUnusedQueries();
  expect(queryClient.getQueryData(queryKey)).toEqual(['slat']);
  unsubscribe();
  queryClient.removeUnusedQueries();
  await vi.runAllTimersAsync();
  expect(disk.values.size).toBe(0);
});
