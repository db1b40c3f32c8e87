import { randomBytes } from 'node:crypto';

import type { Company } from '@pergola/domain/accounts';
import { SYSTEM_ROLE_KEYS, type SystemRoleKey } from '@pergola/domain/permissions';
import { hashPassword } from '@pergola/server/features/auth/passwords';
import type { Services } from '@pergola/server/services';

import { insertCompany } from '../../dev/demo/insert-company';
import { createClient } from '../../dev/server/create-client';

export const TEST_PASSWORD = 'test-password-2027';
const pendingPasswordHash = hashPassword(TEST_PASSWORD);

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

export async function createSignedInClient(serverUrl: string, email: string, password = TEST_PASSWORD) {
  const api = createClient(serverUrl);
  await api.signIn({ email, password });
  return api;
}

/** A new company with one active member in each system role. */
export async function createTestCompany(
  server: { url: string; services: Pick<Services, 'database'> },
  { isEntitled = true, ...profile }: Partial<Company> & { isEntitled?: boolean } = {},
) {
  const emailDomain = `c${randomBytes(4).toString('hex')}.test`;
  const getEmail = (role: SystemRoleKey) => `${role}@${emailDomain}`;
  const passwordHash = await pendingPasswordHash;
  const company = await server.services.database.transaction().execute((transaction) =>
    insertCompany(transaction, {
      profile: { name: 'Test Pergolas', ...profile },
      members: SYSTEM_ROLE_KEYS.map((role) => ({ role, email: getEmail(role), name: `Test ${role}` })),
      passwordHash,
      isEntitled,
    }),
  );
  return {
    ...company,
    getEmail,
    signIn: (role: SystemRoleKey) => createSignedInClient(server.url, getEmail(role)),
  };
}
