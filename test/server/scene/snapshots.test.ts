import { randomUUID } from 'node:crypto';

import { projectRoutes } from '@pergola/api/routes/projects';
import { snapshotRoutes } from '@pergola/api/routes/snapshots';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { addTestPhoto, createPhoto, listSnapshots } from '../../support/scene';
import { test as serverTest } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';

const test = serverTest.extend({
  api: async ({ company }, provide) => provide(await company.signIn('owner')),
  project: async ({ api }, provide) => provide(await createTestProject(api)),
});

function expectFileCount(server, { companyId }, count) {
  return expect
    .poll(() => server.services.fileStore.listPaths(companyId), { timeout: 20_000 })
    .toHaveLength(count);
}

test('an AR snapshot is listed with its LiDAR flag, design hash and the time it was taken', async ({
  api,
  project,
}) => {
  const params = { projectId: project.id, snapshotId: randomUUID() };
  const query = { lidar: true, designHash: 'a'.repeat(64), createdAt: '2026-05-01T09:00:00.000Z' };
  await api.call(snapshotRoutes.uploadArSnapshot, { params, query, file: await createPhoto() });
  expect(await listSnapshots(api, project.id)).toEqual([
    { id: params.snapshotId, projectId: project.id, kind: 'ar', ...query },
  ]);
});

test('a 3D picture without a design hash is refused', async ({ api, project }) => {
  const params = { projectId: project.id, snapshotId: randomUUID() };
  const query = { kind: '3d', createdAt: '2026-05-01T09:00:00.000Z' };
  await expect(
    api.call(snapshotRoutes.uploadPhoto, { params, query, file: await createPhoto() }),
  ).rejects.toThrow('invalid-request');
});

test.for([
  ['full', 1600],
  ['thumbnail', 640],
])('the %s image is a JPEG %d px wide', async ([size, width], { api, project }) => {
  const params = await addTestPhoto(api, project.id, { file: await createPhoto(2400, 1200) });
  const { bytes } = await api.call(snapshotRoutes.getSnapshotImage, { params, query: { size } });
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width, height: width / 2 });
});

test('a resent upload adds nothing', async ({ api, project }) => {
  await addTestPhoto(api, project.id, await addTestPhoto(api, project.id));
  expect(await listSnapshots(api, project.id)).toHaveLength(1);
});

test("a resent upload's files are removed later, and the first upload's are kept", async ({
  server,
  api,
  project,
}) => {
  const params = await addTestPhoto(api, project.id, await addTestPhoto(api, project.id));
  await sql`select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`.execute(
    server.services.database,
  );
  await expectFileCount(server, project, 2);
  await expect(api.call(snapshotRoutes.getSnapshotImage, { params, query: {} })).resolves.toMatchObject({
    contentType: 'image/jpeg',
  });
});

test('a resent upload does not bring a deleted picture back', async ({ api, project }) => {
  const params = await addTestPhoto(api, project.id);
  await api.call(snapshotRoutes.deleteSnapshot, { params });
  await addTestPhoto(api, project.id, params);
  expect(await listSnapshots(api, project.id)).toEqual([]);
});

test('deleting a picture removes its files', async ({ server, api, project }) => {
  await api.call(snapshotRoutes.deleteSnapshot, { params: await addTestPhoto(api, project.id) });
  await expectFileCount(server, project, 0);
});

test("deleting a project removes its pictures' files", async ({ server, api, project }) => {
  await addTestPhoto(api, project.id);
  await api.call(projectRoutes.deleteProject, { params: { id: project.id } });
  await expectFileCount(server, project, 0);
});

test('a time in the future is replaced by the time of the upload', async ({ api, project }) => {
  await addTestPhoto(api, project.id, { createdAt: '2099-01-01T00:00:00.000Z' });
  const [{ createdAt }] = await listSnapshots(api, project.id);
  expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
});

test('a file that is not an image is refused', async ({ api, project }) => {
  await expect(addTestPhoto(api, project.id, { file: Buffer.from('%PDF-1.7') })).rejects.toMatchObject({
    code: 'image-unreadable',
  });
});

test('the 201st picture of a project is refused', async ({ server, api, project }) => {
  await sql`insert into snapshots (company_id, project_id, id, kind, image_path, thumbnail_path, lidar, created_at)
    select ${project.companyId}, ${project.id}, gen_random_uuid(), 'photo', index, index, false, now()
    from generate_series(1, 200) index`.execute(server.services.database);
  await expect(addTestPhoto(api, project.id)).rejects.toMatchObject({ code: 'gallery-full' });
});

test('another company cannot read a picture', async ({ server, api, project }) => {
  const params = await addTestPhoto(api, project.id);
  const otherApi = await (await createTestCompany(server)).signIn('owner');
  await expect(otherApi.call(snapshotRoutes.getSnapshotImage, { params, query: {} })).rejects.toMatchObject({
    code: 'not-found',
  });
});

test('a production worker cannot list the pictures of a project that is not approved', async ({
  company,
  project,
}) => {
  await expect(listSnapshots(await company.signIn('production'), project.id)).rejects.toMatchObject({
    code: 'not-found',
  });
});
