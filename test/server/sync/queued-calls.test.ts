import { randomUUID } from 'node:crypto';

import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import sharp from 'sharp';
import { expect } from 'vitest';

import type { Fault } from '../../support/fault-proxy';
import { getProject } from '../../support/projects';
import type { SyncApp, SyncDevice } from '../../support/sync-device';
import { test } from './sync-test';

const image = await sharp({ create: { width: 32, height: 24, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();

async function queueSnapshot(app: SyncApp, projectId: string, file: Uint8Array = image) {
  const snapshotId = randomUUID();
  await app.queueCall(
    snapshotRoutes.uploadArSnapshot,
    {
      params: { projectId, snapshotId },
      query: { lidar: true, designHash: 'a'.repeat(64), createdAt: new Date().toISOString() },
      file,
    },
    { subjectId: snapshotId, projectId, label: { en: 'Snapshot', he: 'צילום' } },
  );
  return snapshotId;
}

async function listSnapshotIds({ api }: SyncDevice, projectId: string) {
  return (await api.call(snapshotRoutes.listSnapshots, { params: { projectId } })).items.map(({ id }) => id);
}

test('a snapshot that was captured before the app was killed uploads the same image', async ({
  app,
  device,
  project,
}) => {
  const snapshotId = await queueSnapshot(app, project.id);
  app.kill();
  await (await device.launchApp()).synchronize();
  expect(device.network.exchanges.find(({ request }) => request.method === 'PUT')?.request.body).toEqual(
    image,
  );
  expect(await listSnapshotIds(device, project.id)).toEqual([snapshotId]);
});

test('an upload leaves no file and no pending mark behind', async ({ app, device, project }) => {
  await app.waitForChange(await queueSnapshot(app, project.id));
  expect(device.disk.files.size).toBe(0);
  expect(app.listUnsentChanges()).toEqual([]);
});

test('an upload waits for the creation of its project', async ({ device }) => {
  const app = await device.launchApp();
  const projectId = app.createProject();
  const snapshotId = await queueSnapshot(app, projectId);
  await app.synchronize();
  expect(await listSnapshotIds(device, projectId)).toEqual([snapshotId]);
});

test('a stalled upload does not hold up an edit', async ({ app, device, owner, project }) => {
  device.network.setFault(({ method }) => (method === 'PUT' ? new Promise<Fault>(() => undefined) : 'none'));
  await queueSnapshot(app, project.id);
  void app.sendChanges();
  app.editProject(project.id, { name: 'Patio' });
  void app.sendChanges();
  await expect.poll(async () => (await getProject(owner, project.id)).name, { timeout: 9000 }).toBe('Patio');
});

test('a refused upload says why, and keeps its file', async ({ app, device, project }) => {
  await queueSnapshot(app, project.id, Buffer.from('not an image'));
  await app.synchronize();
  expect(app.listUnsentChanges()).toMatchObject([{ failure: { kind: 'refusal' } }]);
  expect(device.disk.files.size).toBe(1);
});

test('deleting a project discards its queued uploads', async ({ device }) => {
  const app = await device.launchApp();
  const projectId = app.createProject();
  await queueSnapshot(app, projectId);
  app.deleteProject(projectId);
  await app.waitForSave(projectId);
  expect(app.listUnsentChanges()).toEqual([]);
});

test('queueing rejects when the disk is full', async ({ app, device, project }) => {
  device.disk.setFull(true);
  await expect(queueSnapshot(app, project.id)).rejects.toMatchObject({ code: 'device-storage-full' });
});

test('eraseLocalData leaves no record and no file', async ({ app, device, project }) => {
  await queueSnapshot(app, project.id);
  await app.eraseLocalData();
  expect([...device.disk.values.keys(), ...device.disk.files.keys()]).toEqual([]);
});
