import { atom, createStore } from 'jotai/vanilla';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { scheduleSync } from './schedule-sync';
import type { SyncEngine } from './sync-engine';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function startSchedule() {
  const atomStore = createStore();
  const statusAtom = atom({ isOnline: true });
  const engine = {
    statusAtom,
    unsentChangesAtom: atom<object[]>([]),
    setOnline: (isOnline: boolean) => atomStore.set(statusAtom, { isOnline }),
    sendChanges: vi.fn(async () => undefined),
    refreshProjects: vi.fn(async () => undefined),
  };
  const stopSchedule = scheduleSync(engine as unknown as SyncEngine, atomStore, {
    subscribe: () => () => undefined,
  });
  await vi.advanceTimersByTimeAsync(0);
  vi.clearAllMocks();
  return { engine, atomStore, stopSchedule };
}

test('changes are pulled every 20 s', async () => {
  const { engine } = await startSchedule();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(engine.refreshProjects).toHaveBeenCalledTimes(3);
});

test('a reconnection sends and pulls at once', async () => {
  const { engine } = await startSchedule();
  engine.setOnline(false);
  engine.setOnline(true);
  expect(engine.sendChanges).toHaveBeenCalledOnce();
  expect(engine.refreshProjects).toHaveBeenCalledOnce();
});

test('a flapping connection causes only one immediate poll', async () => {
  const { engine } = await startSchedule();
  for (const isOnline of [false, true, false, true, false, true]) engine.setOnline(isOnline);
  expect(engine.sendChanges).toHaveBeenCalledOnce();
});

test('a burst of keystrokes is sent once', async () => {
  const { engine, atomStore } = await startSchedule();
  for (let index = 0; index < 10; index++) {
    atomStore.set(engine.unsentChangesAtom, [{ index }]);
    await vi.advanceTimersByTimeAsync(200);
  }
  await vi.advanceTimersByTimeAsync(1000);
  expect(engine.sendChanges).toHaveBeenCalledOnce();
});

test('a stopped schedule leaves no timer', async () => {
  (await startSchedule()).stopSchedule();
  expect(vi.getTimerCount()).toBe(0);
});
