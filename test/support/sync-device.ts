import { randomUUID } from 'node:crypto';

import { bindScope } from '@pergola/api';
import { authRoutes } from '@pergola/api/routes/auth';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import type { ProjectChanges } from '@pergola/domain/projects';
import { createDesign, EMPTY_ADJUSTMENTS } from '@pergola/engine';
import type { KeyValueStorage } from '@pergola/tablet/src/services/storage';
import { synchronize } from '@pergola/tablet/src/sync/schedule-sync';
import { createSyncEngine } from '@pergola/tablet/src/sync/sync-engine';
import { createStore } from 'jotai/vanilla';

import { startFaultProxy } from './fault-proxy';
import { createMemoryDisk } from './memory-storage';
import { createSignedInClient, TEST_PASSWORD } from './test-company';

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;
export type SyncApp = Awaited<ReturnType<SyncDevice['launchApp']>>;

/** A signed-in device with its own disk and network, which runs the app's real sync code and HTTP client. */
export async function createSyncDevice(serverUrl: string, email: string, disk = createMemoryDisk()) {
  const network = await startFaultProxy(serverUrl);
  const client = await createSignedInClient(network.url, email);
  const { user, memberships } = await client.call(authRoutes.getAccount);
  const { company, role } = memberships[0]!;
  const scope = { userId: user.id, companyId: company.id };
  const api = bindScope(client, scope);
  const catalog = await api.call(catalogRoutes.getCatalog);

  /** Starts an instance of the app. Two instances at once are two browser tabs. */
  async function launchApp(permissions = role.permissions) {
    let isKilled = false;
    const storage: KeyValueStorage = {
      ...disk.storage,
      updateItems: (keys, update) =>
        isKilled ? Promise.reject(new Error('The app was killed')) : disk.storage.updateItems(keys, update),
    };
    const services = {
      storage,
      openFileStore: disk.openFileStore,
      tabChannel: disk.openTabChannel(),
      createId: randomUUID,
    };
    const atomStore = createStore();
    const engine = createSyncEngine({
      services,
      api,
      scope,
      atomStore,
      refetchQueries: async () => undefined,
    });
    await engine.start(permissions);
    const getState = (id: string) => atomStore.get(engine.getProjectAtom(id));

    return {
      ...engine,
      atomStore,
      getState,
      getStatus: () => atomStore.get(engine.statusAtom),
      listUnsentChanges: () => atomStore.get(engine.unsentChangesAtom),
      synchronize: () => synchronize(engine),
      createProject: (content: ProjectChanges = {}) =>
        engine.createProject({
          name: 'Garden pergola',
          customerName: 'Dana Cohen',
          customerPhone: null,
          siteAddress: null,
          designs: [createDesign({ id: randomUUID(), catalog })],
          adjustments: EMPTY_ADJUSTMENTS,
          ...content,
        }),
      /** Resolves when the screen stops saying "Saving". */
      waitForSave: (id: string) =>
        new Promise<void>((resolve) => {
          const unsubscribe = atomStore.sub(engine.getProjectAtom(id), resolveWhenSaved);
          function resolveWhenSaved() {
            if (getState(id).saveState === 'saving') return;
            unsubscribe();
            resolve();
          }
          resolveWhenSaved();
        }),
      /** Nothing that is in progress reaches the disk afterwards. */
      kill() {
        isKilled = true;
        engine.stop();
      },
    };
  }

  return {
    disk,
    network,
    api,
    scope,
    launchApp,
    signIn: () => client.signIn({ email, password: TEST_PASSWORD }),
  };
}
