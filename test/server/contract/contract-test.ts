import type { ApiClient } from '@pergola/api';
import type { SystemRoleKey } from '@pergola/domain/permissions';

import { createInMemoryClient, createTables } from '../../../dev/in-memory-api';
import { test } from '../../support/server-test';
import { createSignedInClient, createTestCompany, TEST_PASSWORD } from '../../support/test-company';
import type { TestServer } from '../../support/test-server';

interface Backend {
  companyId: string;
  signIn(role: SystemRoleKey, password?: string): Promise<ApiClient>;
}

async function createServerBackend(server: TestServer, isEntitled: boolean): Promise<Backend> {
  const { companyId, getEmail } = await createTestCompany(server, { isEntitled });
  return {
    companyId,
    signIn: (role, password) => createSignedInClient(server.url, getEmail(role), password),
  };
}

function createInMemoryBackend(isEntitled: boolean): Backend {
  const getEmail = (role: SystemRoleKey) => `${role}@memory.test`;
  const tables = createTables({ getEmail, password: TEST_PASSWORD, isEntitled });
  return {
    companyId: tables.company.id,
    async signIn(role, password = TEST_PASSWORD) {
      const api = createInMemoryClient(tables);
      await api.signIn({ email: getEmail(role), password });
      return api;
    },
  };
}

interface ContractFixtures {
  backend: Backend;
  unentitledBackend: Backend;
}

/** One `test` function for each implementation of `ApiClient`. */
export const IMPLEMENTATIONS = [
  {
    name: 'the HTTP client',
    test: test.extend<ContractFixtures>({
      backend: async ({ server }, provide) => provide(await createServerBackend(server, true)),
      unentitledBackend: async ({ server }, provide) => provide(await createServerBackend(server, false)),
    }),
  },
  {
    name: 'the in-memory client',
    test: test.extend<ContractFixtures>({
      backend: ({}, provide) => provide(createInMemoryBackend(true)),
      unentitledBackend: ({}, provide) => provide(createInMemoryBackend(false)),
    }),
  },
];
