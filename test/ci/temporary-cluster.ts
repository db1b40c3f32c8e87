import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import getPort from 'get-port';

const PASSWORD = 'test-password';

async function readSuperuserUrl(child) {
  for await (const line of createInterface({ input: child.stdout })) {
    if (line.startsWith('postgres://')) return line;
  }
  throw new Error('pg_virtualenv exited before it started a cluster');
}

/** Starts a new PostgreSQL cluster, with an empty database that `login` owns. It needs Debian's pg_virtualenv. */
export async function startTemporaryCluster(login: string) {
  const port = await getPort();
  // pg_virtualenv drops the cluster when `cat` reaches the end of its input.
  const script = 'echo "postgres://$PGUSER:$PGPASSWORD@127.0.0.1:$PGPORT/postgres" && cat';
  const child = spawn('pg_virtualenv', ['-t', 'sh', '-c', script], {
    cwd: '/',
    env: { PATH: process.env.PATH, LANG: 'C.UTF-8', PGPORT: String(port) },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const pendingExit = once(child, 'exit');
  execFileSync('psql', [
    await readSuperuserUrl(child),
    `--command=create role ${login} login createrole password '${PASSWORD}'`,
    `--command=create database pergola owner ${login}`,
  ]);

  async function stop() {
    child.stdin.end();
    await pendingExit;
  }
  return { databaseUrl: `postgres://${login}:${PASSWORD}@127.0.0.1:${port}/pergola`, stop };
}
