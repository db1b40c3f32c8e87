import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { createS3FileStore } from '@pergola/server/files/s3-file-store';
import getPort from 'get-port';
import { beforeAll, expect, test, vi } from 'vitest';

const credentials = { accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const s3Port = await getPort();
const settings = {
  endpoint: `http://127.0.0.1:${s3Port}`,
  region: 'us-east-1',
  bucket: 'pergola',
  ...credentials,
};
const fileStore = createS3FileStore(settings);

beforeAll(async () => {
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
    `-s3.port=${s3Port}`,
    '-s3.port.iceberg=0',
    `-s3.port.grpc=${await getPort()}`,
  ];
  for (const component of ['master', 'volume', 'filer'])
    args.push(`-${component}.port=${await getPort()}`, `-${component}.port.grpc=${await getPort()}`);
  const seaweed = spawn('weed', args, {
    cwd: directory,
    stdio: 'ignore',
    env: {
      PATH: process.env.PATH,
      AWS_ACCESS_KEY_ID: credentials.accessKeyId,
      AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
  });
  const pendingExit = once(seaweed, 'exit');

  const client = new S3Client({
    endpoint: settings.endpoint,
    region: settings.region,
    credentials,
    forcePathStyle: true,
  });
  await vi.waitFor(() => client.send(new CreateBucketCommand({ Bucket: settings.bucket })), {
    timeout: 110_000,
    interval: 500,
  });

  return async () => {
    seaweed.kill('SIGKILL');
    await pendingExit;
    await rm(directory, { recursive: true });
  };
}, 120_000);

test('a file that one server writes is read by another', async () => {
  await fileStore.write('company-a/quotes/1.pdf', Buffer.from([0, 255, 7]));
  expect(await createS3FileStore(settings).read('company-a/quotes/1.pdf')).toEqual(Buffer.from([0, 255, 7]));
});

test('a removed file reads as null', async () => {
  await fileStore.write('company-b/logo.png', Buffer.from('logo'));
  await fileStore.remove('company-b/logo.png');
  expect(await fileStore.read('company-b/logo.png')).toBeNull();
});

test("a listing holds one company's files only", async () => {
  await fileStore.write('company-c/snapshots/1.jpg', Buffer.from('1'));
  await fileStore.write('company-c2/snapshots/2.jpg', Buffer.from('2'));
  expect(await fileStore.listPaths('company-c')).toEqual(['company-c/snapshots/1.jpg']);
});

test('a refused write is reported as unavailable storage', async () => {
  const misconfiguredStore = createS3FileStore({ ...settings, secretAccessKey: 'wrong' });
  await expect(misconfiguredStore.write('company-d/a.pdf', Buffer.from('a'))).rejects.toMatchObject({
    code: 'storage-unavailable',
  });
});
