import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServer } from '@pergola/server/create-server';
import { closeServices } from '@pergola/server/services';
import type { Settings } from '@pergola/server/settings';

import { createDevServices } from '../../dev/server/create-dev-services';
import { registerLocalStore } from '../../dev/server/local-store';
import { startMailbox } from '../../dev/server/mailbox';
import { createTestDatabase } from './template-database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free loopback port, with its own database, file directory, mailbox and local store. */
export async function startTestServer(settings: Partial<Settings> = {}) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'pergola-files-'));
  let fixedTime: Date | null = null;
  const services = await createDevServices(
    { databaseUrl: database.url, publicUrl: '', fileDirectory, smtpUrl: mailbox.smtpUrl, ...settings },
    () => fixedTime ?? new Date(),
  );
  const server = await createServer(services);
  registerLocalStore(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  services.settings.publicUrl = url;

  return {
    url,
    services,
    mailbox,
    /** Fixes the server's clock; null returns it to the real time. */
    setTime(time: Date | null) {
      fixedTime = time;
    },
    async stop() {
      const closing = server.close();
      server.server.closeAllConnections();
      await closing;
      await Promise.all([closeServices(services), mailbox.close()]);
      await Promise.all([database.drop(), rm(fileDirectory, { recursive: true })]);
    },
  };
}
