import { test as baseTest } from 'vitest';

import { createTestCompany, type TestCompany } from './test-company';
import { startTestServer, type TestServer } from './test-server';

/** Vitest's `test` with a server per file and a new company per test. */
export const test = baseTest.extend<{ server: TestServer; company: TestCompany }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  company: async ({ server }, provide) => {
    await provide(await createTestCompany(server));
    server.setTime(null);
  },
});
