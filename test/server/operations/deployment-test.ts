import { sql } from 'kysely';
import { test as baseTest, expect, vi } from 'vitest';

import { createDeployment, type Deployment } from '../../support/production-server';
import { createTestCompany } from '../../support/test-company';

export const WAIT_OPTIONS = { timeout: 40_000, interval: 50 };

/** Vitest's `test` with the production bundle. Processes that a test starts are killed after it. */
export const test = baseTest.extend<{ fileDeployment: Deployment; deployment: Deployment }>({
  fileDeployment: [
    async ({}, provide) => {
      const deployment = await createDeployment();
      await provide(deployment);
      await deployment.remove();
    },
    { scope: 'file' },
  ],
  deployment: async ({ fileDeployment }, provide) => {
    await provide(fileDeployment);
    await fileDeployment.killProcesses();
  },
});

export async function startServerWithOwner(deployment: Deployment, variables?: Record<string, string>) {
  const server = await deployment.startProcess(variables);
  const company = await createTestCompany(server, { nextQuoteNo: 41 });
  return { server, company, api: await company.signIn('owner') };
}

/**
 * Blocks `write` at its history row, the last statement before it commits, and runs `interrupt` meanwhile.
 * Resolves to the settled result of `write`.
 */
export async function interruptWrite(
  { database }: Deployment,
  write: () => Promise<unknown>,
  interrupt: () => unknown,
) {
  const { pendingResults } = await database.transaction().execute(async (transaction) => {
    await sql`lock table history_entries in share mode`.execute(transaction);
    const results = Promise.allSettled([write()]);
    await vi.waitFor(async () => {
      const { rows } =
        await sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`.execute(
          transaction,
        );
      expect(rows).not.toEqual([]);
    }, WAIT_OPTIONS);
    await interrupt();
    return { pendingResults: results };
  });
  return (await pendingResults)[0];
}
