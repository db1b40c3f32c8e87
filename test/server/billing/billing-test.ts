import type { ApiClient } from '@pergola/api';

import { test as serverTest } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';
import type { TestServer } from '../../support/test-server';
import { getDayMs } from '../../support/billing';

export async function createUnsubscribedOwner(server: Parameters<typeof createTestCompany>[0]) {
  const company = await createTestCompany(server, { isEntitled: false });
  return { companyId: company.companyId, api: await company.signIn('owner') };
}

/** Moves the server's clock. A client that is signed in refreshes its token by itself. */
export function setDay(server: TestServer, day: number) {
  server.setTime(new Date(getDayMs(day)));
}

/** Vitest's `test` with the signed-in owner of a company that has no entitlement. */
export const test = serverTest.extend<{ owner: { companyId: string; api: ApiClient } }>({
  owner: async ({ server }, provide) => {
    await provide(await createUnsubscribedOwner(server));
    server.setTime(null);
  },
});
