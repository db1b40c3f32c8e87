import type { ApiClient } from '@pergola/api';
import { createServer } from '@pergola/server/create-server';
import { closeServices } from '@pergola/server/services';

import { createClient } from '../server/create-client';
import { createDevServices, type DevSettings } from '../server/create-dev-services';
import { DEMO_PASSWORD, hasDemoAccounts, seedAccounts } from './seed-accounts';
import { seedLogo } from './seed-logo';
import { seedProjects } from './seed-projects';
import { seedQuotes } from './seed-quotes';
import { seedWorkshop } from './seed-workshop';

async function signIn(serverUrl: string, email: string): Promise<ApiClient> {
  const api = createClient(serverUrl);
  await api.signIn({ email, password: DEMO_PASSWORD });
  return api;
}

/** Creates the demo data once, through a temporary server whose clock can be moved into the past. */
export async function seedDemo(settings: DevSettings): Promise<void> {
  let serverTime: Date | null = null;
  const services = await createDevServices(settings, () => serverTime ?? new Date());
  if (!(await hasDemoAccounts(services.database))) {
    const server = await createServer(services);
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    await seedAccounts(services.database);
    const ownerApi = await signIn(serverUrl, 'owner@demo.test');
    await seedLogo(ownerApi);
    await seedProjects(await signIn(serverUrl, 'sales@demo.test'));
    await seedQuotes(ownerApi, (time) => (serverTime = time));
    await seedWorkshop(ownerApi);
    await server.close();
  }
  await closeServices(services);
}
