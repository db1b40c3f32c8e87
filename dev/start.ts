import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createServer } from '@pergola/server/create-server';
import { migrateDatabase } from '@pergola/server/db/migrate';
import { findChromium } from '@pergola/server/pdf/find-chromium';
import { closeServices } from '@pergola/server/services';

import { DEMO_PASSWORD } from './demo/seed-accounts';
import { seedDemo } from './demo/seed-demo';
import { spawnExpo } from './expo-cli';
import { createDevServices } from './server/create-dev-services';
import { createDevDatabaseIfMissing } from './server/databases';
import { DATABASE_URL, ROOT_DIRECTORY } from './server/environment';
import { registerLocalStore } from './server/local-store';
import { startMailbox } from './server/mailbox';
import { startMailboxPage } from './server/mailbox-page';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (lanInterface === undefined) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

async function runDevEnvironment(): Promise<void> {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  const { PORT: apiPort = '3000', WEB_PORT: webPort = '8081' } = process.env;
  const hostName = isLan ? findLanAddress() : 'localhost';
  const apiUrl = `http://${hostName}:${apiPort}`;
  const appUrl = `http://${hostName}:${webPort}`;

  findChromium();
  await createDevDatabaseIfMissing();
  await migrateDatabase(DATABASE_URL);

  const mailbox = await startMailbox();
  const mailboxPage = await startMailboxPage(mailbox);
  const settings = {
    databaseUrl: DATABASE_URL,
    publicUrl: apiUrl,
    corsOrigins: [appUrl],
    fileDirectory: join(ROOT_DIRECTORY, '.data/files'),
    smtpUrl: mailbox.smtpUrl,
  };
  await seedDemo(settings);

  const services = await createDevServices(settings);
  const server = await createServer(services);
  registerLocalStore(server);
  server.get('/', (_request, reply) => reply.redirect(appUrl));
  await server.listen({ port: Number(apiPort), host: isLan ? '0.0.0.0' : 'localhost' });

  const expo = spawnExpo('dev/app', ['start', '--web', '--port', webPort, isLan ? '--lan' : '--localhost'], {
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill());

  console.log(`
  App       ${appUrl}
  API       ${apiUrl}
  Mail      ${mailboxPage.url}

  Sign in with the password ${DEMO_PASSWORD} as
    owner@demo.test, sales@demo.test, production@demo.test or bookkeeper@demo.test
    new@demo.test      an empty company with no subscription
    nobody@demo.test   no membership
`);

  const [exitCode] = await once(expo, 'exit');
  server.server.closeAllConnections();
  await server.close();
  await Promise.all([closeServices(services), mailbox.close(), mailboxPage.close()]);
  process.exit(exitCode ?? 0);
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
