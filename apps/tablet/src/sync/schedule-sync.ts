import type { NetworkMonitor } from '../services/storage';
import type { SyncEngine } from './sync-engine';
import type { AtomStore } from './sync-view';

/** With the 10 s request timeout, other users' changes arrive within 30 s. */
const POLL_INTERVAL_MS = 20_000;
const OFFLINE_POLL_INTERVAL_MS = 5000;
/** Keystrokes that are closer together than this are sent in one request. */
const SEND_DEBOUNCE_MS = 700;

export async function synchronize(engine: SyncEngine): Promise<void> {
  await Promise.all([engine.sendChanges(), engine.refreshProjects()]);
}

/** Synchronizes now, after each change, on reconnection and periodically. Returns the function that stops it. */
export function scheduleSync(engine: SyncEngine, atomStore: AtomStore, network: NetworkMonitor): () => void {
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let sendTimer: ReturnType<typeof setTimeout> | undefined;
  let { isOnline } = atomStore.get(engine.statusAtom);
  let lastReconnectionTime = 0;
  let isStopped = false;

  function schedulePoll(): void {
    clearTimeout(pollTimer);
    if (!isStopped)
      pollTimer = setTimeout(pollServer, isOnline ? POLL_INTERVAL_MS : OFFLINE_POLL_INTERVAL_MS);
  }

  function pollServer(): void {
    // The next poll does not wait for sending, which an upload can keep busy for minutes.
    void engine.sendChanges();
    void engine.refreshProjects().then(schedulePoll);
  }

  function handleStatusChange(): void {
    if (atomStore.get(engine.statusAtom).isOnline === isOnline) return;
    isOnline = !isOnline;
    // When some requests pass and others fail, the state flips on each response. That must not become a loop.
    const isFlapping = Date.now() - lastReconnectionTime < OFFLINE_POLL_INTERVAL_MS;
    if (!isOnline) schedulePoll();
    else if (!isFlapping) {
      lastReconnectionTime = Date.now();
      pollServer();
    }
  }

  function scheduleSend(): void {
    clearTimeout(sendTimer);
    sendTimer = setTimeout(engine.sendChanges, SEND_DEBOUNCE_MS);
  }

  const unsubscribeFunctions = [
    atomStore.sub(engine.statusAtom, handleStatusChange),
    atomStore.sub(engine.unsentChangesAtom, scheduleSend),
    network.subscribe(engine.setOnline),
  ];
  pollServer();

  return () => {
    isStopped = true;
    clearTimeout(pollTimer);
    clearTimeout(sendTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
