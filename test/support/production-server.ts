import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { connectDatabase } from '@pergola/server/db/database';
import getPort from 'get-port';

import { ROOT_DIRECTORY } from '../../dev/server/environment';
import { buildServer } from '../../scripts/build-server';
import { createTestDatabase } from './template-database';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** The production server bundle, with one database and file directory for any number of processes. */
export async function createDeployment() {
  // The bundle resolves its dependencies from the server workspace.
  const parentDirectory = join(ROOT_DIRECTORY, 'apps/server/.data');
  await mkdir(parentDirectory, { recursive: true });
  const directory = await mkdtemp(join(parentDirectory, 'deployment-'));
  await mkdir(join(directory, 'web'));
  await buildServer(directory);

  const testDatabase = await createTestDatabase();
  const database = connectDatabase(testDatabase.url);
  const fileDirectory = join(directory, 'files');
  const smtpPort = await getPort();
  const killFunctions: (() => Promise<unknown>)[] = [];

  async function startProcess(variables: Record<string, string> = {}, { isDiskFull = false } = {}) {
    const port = variables.PORT ?? String(await getPort());
    const url = `http://127.0.0.1:${port}`;
    // With a file size limit of zero, the process can create a file but write nothing to it, as on a full disk.
    const wrapper = isDiskFull ? ['sh', '-c', 'ulimit -f 0 && exec "$0" "$@"'] : [];
    const [command, ...args] = [...wrapper, process.execPath, join(directory, 'main.js')];
    const child = spawn(command as string, args, {
      env: {
        NODE_ENV: 'production',
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        CHROMIUM_PATH: process.env.CHROMIUM_PATH,
        PGPASSWORD: process.env.PGPASSWORD,
        DATABASE_URL: testDatabase.url,
        PUBLIC_URL: url,
        HOST: '127.0.0.1',
        PORT: port,
        TOKEN_SECRET: 'a-token-secret-for-tests-0123456789',
        SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
        MAIL_FROM: 'server@pergola.test',
        FILE_DIRECTORY: fileDirectory,
        ...variables,
      },
    });
    const pendingExit = once(child, 'close');
    /** Resolves to the exit code. */
    async function kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await pendingExit)[0];
    }
    killFunctions.push(kill);

    let output = '';
    await new Promise<void>((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
          output += chunk;
          if (String(chunk).includes('Server listening')) resolve();
        });
      }
      child.on('close', () => reject(new Error(`The server exited before listening:\n${output}`)));
    });
    return { url, port, pid: child.pid as number, services: { database }, kill, getOutput: () => output };
  }

  const killProcesses = () => Promise.all(killFunctions.splice(0).map((kill) => kill()));

  async function remove() {
    await killProcesses();
    await database.destroy();
    await Promise.all([testDatabase.drop(), rm(directory, { recursive: true })]);
  }

  return {
    databaseUrl: testDatabase.url,
    database,
    fileDirectory,
    smtpPort,
    startProcess,
    killProcesses,
    remove,
  };
}
