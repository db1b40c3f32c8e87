import { expect } from 'vitest';

import { createDatabaseSnapshot } from '../../support/database-snapshot';
import { createTestProject, updateProject } from '../../support/projects';
import { test } from './sync-test';

test('a device reloads after a restore, even when the server has had more changes since', async ({
  server,
  owner,
  project,
  app,
}) => {
  const backup = await createDatabaseSnapshot(server.services.database);
  await updateProject(owner, project.id, { name: 'Lost name' });
  await app.synchronize();
  await backup.restoreRows();
  await createTestProject(owner, { name: 'First' });
  await createTestProject(owner, { name: 'Second' });

  await app.synchronize();

  expect(app.listProjects().map(({ name }) => name)).toEqual(['Second', 'First', project.name]);
});

test('a device reloads after a restore that lost a write made since its last pull', async ({
  server,
  project,
  app,
}) => {
  const backup = await createDatabaseSnapshot(server.services.database);
  app.editProject(project.id, { name: 'Lost name' });
  await app.waitForProject(project.id);
  await backup.restoreRows();

  await app.synchronize();

  expect(app.getProject(project.id)).toMatchObject({ name: project.name, version: 1 });
});

test('a device does not reload after its own writes', async ({ device, project, app }) => {
  app.deleteProject(project.id);
  app.createProject();
  await app.sendChanges();
  await app.refreshProjects();
  expect(device.network.exchanges.filter(({ request }) => request.path.endsWith('since=0'))).toHaveLength(1);
});
