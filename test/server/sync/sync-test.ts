import type { ApiClient } from '@pergola/api';
import type { SystemRoleKey } from '@pergola/domain/permissions';
import type { Project } from '@pergola/domain/projects';

import type { MemoryDisk } from '../../support/memory-storage';
import { createTestProject } from '../../support/projects';
import { test as serverTest } from '../../support/server-test';
import { createSyncDevice, type SyncApp, type SyncDevice } from '../../support/sync-device';

interface Fixtures {
  /** The owner's API client, which is always online. */
  owner: ApiClient;
  project: Project;
  createDevice: (role: SystemRoleKey, disk?: MemoryDisk) => Promise<SyncDevice>;
  /** The sales rep's device. */
  device: SyncDevice;
  /** The app on `device`, with `project` cached. */
  app: SyncApp;
}

export const test = serverTest.extend<Fixtures>({
  owner: async ({ company }, provide) => provide(await company.signIn('owner')),
  project: async ({ owner }, provide) => provide(await createTestProject(owner)),
  createDevice: async ({ server, company }, provide) => {
    const devices: SyncDevice[] = [];
    await provide(async (role, disk) => {
      const device = await createSyncDevice(server.url, company.getEmail(role), disk);
      devices.push(device);
      return device;
    });
    for (const device of devices) device.network.close();
  },
  device: async ({ createDevice }, provide) => provide(await createDevice('sales')),
  app: async ({ device, project: _project }, provide) => {
    const app = await device.launchApp();
    await app.synchronize();
    await provide(app);
  },
});
