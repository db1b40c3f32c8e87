import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { vi } from 'vitest';

const CREDENTIALS = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const WAIT_OPTIONS = { timeout: 110_000, interval: 500 };

/** Starts an S3 server on loopback, with one empty bucket. */
export async function startSeaweedFs() {
  const port = await getPort();
  const directory = await mkdtemp(join(tmpdir(), 'pergola-s3-'));
  const args = [
    'server',
    `-dir=${directory}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=16',
    '-volume.max=32',
    '-s3',
    `-s3.port=${port}`,
    '-s3.port.iceberg=0',
    `-s3.port.grpc=${await getPort()}`,
  ];
  for (const component of ['master', 'volume', 'filer'])
    args.push(`-${component}.port=${await getPort()}`, `-${component}.port.grpc=${await getPort()}`);
  const child = spawn('weed', args, {
    cwd: directory,
    stdio: 'ignore',
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
  });
  const pendingExit = once(child, 'exit');

  const location = { endpoint: `http://127.0.0.1:${port}`, region: 'us-east-1' };
  const settings = { ...location, ...CREDENTIALS, bucket: 'pergola' };
  const client = new S3Client({ ...location, credentials: CREDENTIALS, forcePathStyle: true });
  const writeObject = () =>
    client.send(new PutObjectCommand({ Bucket: settings.bucket, Key: 'probe', Body: 'probe' }));
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: settings.bucket })), WAIT_OPTIONS);
  await vi.waitFor(writeObject, WAIT_OPTIONS);
  // Once the first write has created a volume, the master holds further writes until 15 s after its start.
  await vi.waitFor(writeObject, WAIT_OPTIONS);

  async function stop() {
    child.kill('SIGKILL');
    await pendingExit;
    await rm(directory, { recursive: true });
  }
  return { port, settings, stop };
}
