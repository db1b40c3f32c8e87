import { projectRoutes } from '@pergola/api/routes/projects';
import { expect } from 'vitest';

import { createTestProject } from '../../support/projects';
import { test } from './sync-test';

const BYTES = new Uint8Array([1]);

test('deleting a project removes its files from the device', async ({ app, device, project }) => {
  await app.getProjectFiles(project.id).write('quote.pdf', BYTES);
  app.deleteProject(project.id);
  await app.sendChanges();
  expect(device.disk.files.size).toBe(0);
});

test("another member's deletion removes that project's files only", async ({
  app,
  device,
  owner,
  project,
}) => {
  await app.getProjectFiles(project.id).write('deleted.pdf', BYTES);
  await app.getProjectFiles((await createTestProject(owner)).id).write('kept.pdf', BYTES);
  await owner.call(projectRoutes.deleteProject, { params: { id: project.id } });
  await app.synchronize();
  expect([...device.disk.files.keys()]).toEqual([expect.stringMatching(/kept\.pdf$/)]);
});
