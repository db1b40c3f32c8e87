import { projectRoutes } from '@pergola/api/routes/projects';
import { SYSTEM_ROLES } from '@pergola/domain/permissions';
import { runCompanyTransaction } from '@pergola/server/db/database';
import { setProjectStatus } from '@pergola/server/features/projects/update-project-as-server';
import { describe, expect } from 'vitest';

import {
  changeDesign,
  createTestProject,
  getProject,
  setRolePermissions,
  updateProject,
} from '../../support/projects';
import type { SyncDevice } from '../../support/sync-device';
import { test } from './sync-test';

const HOUR_MS = 60 * 60 * 1000;

function listPatchBodies({ network }: SyncDevice) {
  return network.exchanges
    .filter(({ request }) => request.method === 'PATCH')
    .map(({ request }) => JSON.parse(request.body.toString()));
}

describe('saving', () => {
  test('an edit shows before it is saved', ({ app, project }) => {
    app.editProject(project.id, { name: 'Patio' });
    expect(app.getState(project.id)).toMatchObject({ project: { name: 'Patio' }, saveState: 'saving' });
  });

  test('an edit that is reported as saved survives the app being killed', async ({
    app,
    device,
    project,
  }) => {
    for (const name of ['P', 'Pa', 'Patio']) app.editProject(project.id, { name });
    await app.waitForSave(project.id);
    app.kill();
    expect((await device.launchApp()).getProject(project.id)?.name).toBe('Patio');
  });

  test('a full disk is reported, and the edit stays on screen', async ({ app, device, project }) => {
    device.disk.setFull(true);
    app.editProject(project.id, { name: 'Patio' });
    await app.waitForSave(project.id);
    expect(app.getState(project.id)).toMatchObject({ project: { name: 'Patio' }, saveState: 'disk-full' });
  });

  test('an edit that did not fit on the disk arrives once there is space', async ({
    app,
    device,
    owner,
    project,
  }) => {
    device.disk.setFull(true);
    app.editProject(project.id, { name: 'Patio' });
    await app.waitForSave(project.id);
    device.disk.setFull(false);
    await app.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });

  test('an app that started on a full disk loads its projects once there is space', async ({
    device,
    project,
  }) => {
    device.disk.setFull(true);
    const app = await device.launchApp();
    device.disk.setFull(false);
    await app.synchronize();
    expect(app.listProjects()).toEqual([project]);
  });

  test('an unchanged design keeps its identity through a save and a send', async ({ app, project }) => {
    const { designs } = app.getState(project.id).project!;
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(app.getProject(project.id)?.designs).toBe(designs);
  });
});

describe('sending', () => {
  test('edits that were never sent count as one change and go in one request', async ({
    app,
    device,
    project,
  }) => {
    app.editProject(project.id, { name: 'Pat' });
    await app.waitForSave(project.id);
    app.editProject(project.id, { name: 'Patio', siteAddress: 'Haifa' });
    expect(app.listUnsentChanges()).toHaveLength(1);
    await app.synchronize();
    expect(listPatchBodies(device)).toEqual([{ version: 1, name: 'Patio', siteAddress: 'Haifa' }]);
  });

  test('an edit is not merged into a request whose response was lost', async ({ app, device, project }) => {
    app.editProject(project.id, { name: 'First' });
    device.network.setFault('drop-response');
    await app.sendChanges();
    app.editProject(project.id, { name: 'Second' });
    device.network.setFault('none');
    await app.synchronize();
    expect(listPatchBodies(device)).toEqual([
      { version: 1, name: 'First' },
      { version: 1, name: 'First' },
      { version: 2, name: 'Second' },
    ]);
  });

  test('two syncs that start together create one project', async ({ device, owner }) => {
    const app = await device.launchApp();
    app.createProject();
    await Promise.all([app.synchronize(), app.synchronize()]);
    expect((await owner.call(projectRoutes.listProjects, { query: {} })).items).toHaveLength(1);
    expect(app.listUnsentChanges()).toEqual([]);
  });

  test('a creation that is resent after a lost response does not conflict with itself', async ({
    device,
    owner,
  }) => {
    const app = await device.launchApp();
    const id = app.createProject();
    device.network.setFault('drop-response');
    await app.sendChanges();
    device.network.setFault('none');
    await app.synchronize();
    expect((await owner.call(projectRoutes.listProjects, { query: {} })).items).toMatchObject([
      { id, version: 1 },
    ]);
    expect(app.listUnsentChanges()).toEqual([]);
  });

  test('a project that is created and deleted offline is never sent', async ({ app, device }) => {
    app.deleteProject(app.createProject());
    await app.synchronize();
    expect(device.network.exchanges.filter(({ request }) => request.path === '/projects')).toEqual([]);
    expect(app.listUnsentChanges()).toEqual([]);
  });

  test('the outbox survives a cache reset', async ({ app, device, owner, project }) => {
    app.editProject(project.id, { name: 'Patio' });
    await app.waitForSave(project.id);
    app.kill();
    for (const key of device.disk.values.keys()) if (key.includes('/cache/')) device.disk.values.delete(key);

    const updatedApp = await device.launchApp();
    expect(updatedApp.listUnsentChanges()).toHaveLength(1);
    await updatedApp.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });

  test('waitForProject returns the version that holds the edit', async ({ app, project }) => {
    app.editProject(project.id, { name: 'Patio' });
    expect(await app.waitForProject(project.id)).toMatchObject({ name: 'Patio', version: 2 });
  });

  test('waitForProject rejects while offline', async ({ app, device, project }) => {
    device.network.setFault('drop-request');
    app.editProject(project.id, { name: 'Patio' });
    await expect(app.waitForProject(project.id)).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('conflicts', () => {
  test('a conflict holds both versions and names the other editor', async ({ app, owner, project }) => {
    await updateProject(owner, project.id, { name: 'Remote' });
    app.editProject(project.id, { name: 'Local' });
    await app.synchronize();
    expect(app.getState(project.id)).toMatchObject({
      project: { name: 'Local' },
      failure: { kind: 'conflict', project: { name: 'Remote' }, editorNames: { name: 'Test owner' } },
    });
  });

  test('Reload shows the server’s version and sends nothing', async ({ app, owner, project }) => {
    await updateProject(owner, project.id, { name: 'Remote' });
    app.editProject(project.id, { name: 'Local' });
    await app.sendChanges();
    await app.revertFailedChange({ kind: 'project', id: project.id });
    expect(app.getState(project.id)).toMatchObject({ project: { name: 'Remote' }, isUnsent: false });
  });

  test('Overwrite sends only the fields that this user changed', async ({ app, device, owner, project }) => {
    await updateProject(owner, project.id, { name: 'Remote', siteAddress: 'Haifa' });
    app.editProject(project.id, { name: 'Local' });
    await app.synchronize();
    await app.keepFailedChange({ kind: 'project', id: project.id });
    await app.synchronize();
    expect(listPatchBodies(device).at(-1)).toEqual({ version: 2, name: 'Local' });
  });

  test('Overwrite keeps the other user’s change to another field of the same design', async ({
    app,
    owner,
    project,
  }) => {
    await updateProject(owner, project.id, changeDesign({ depthMm: 3500 }));
    app.editProject(project.id, changeDesign({ widthMm: 5000 }));
    await app.synchronize();
    await app.keepFailedChange({ kind: 'project', id: project.id });
    await app.synchronize();
    expect((await getProject(owner, project.id)).designs).toMatchObject([{ widthMm: 5000, depthMm: 3500 }]);
  });

  test('a status change on the server is no conflict', async ({ app, owner, project, server }) => {
    const member = { companyId: project.companyId, userId: null };
    await runCompanyTransaction(server.services.database, project.companyId, (transaction) =>
      setProjectStatus({ transaction, member, now: new Date() }, project.id, 'quoted'),
    );
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(await getProject(owner, project.id)).toMatchObject({ name: 'Patio', status: 'quoted' });
  });

  test('the same change by two users is no conflict', async ({ app, owner, project }) => {
    await updateProject(owner, project.id, { name: 'Patio', siteAddress: 'Haifa' });
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(app.listUnsentChanges()).toEqual([]);
  });

  test('archiving does not hide another user’s edit from a later conflict check', async ({
    app,
    device,
    owner,
    project,
  }) => {
    await updateProject(owner, project.id, { name: 'Remote' });
    app.setProjectArchived(project.id, true);
    device.network.setFault('drop-response');
    await app.sendChanges();
    app.editProject(project.id, { name: 'Local' });
    device.network.setFault('none');
    await app.synchronize();
    expect(app.getState(project.id).failure?.kind).toBe('conflict');
  });
});

describe('refusals', () => {
  test('a refused edit keeps what was typed and holds up no other project', async ({
    app,
    company,
    owner,
    project,
    server,
  }) => {
    const otherProject = await createTestProject(owner);
    await app.synchronize();
    await setRolePermissions(
      server,
      company.roleIds.sales,
      SYSTEM_ROLES.sales.permissions.filter((permission) => permission !== 'project.edit'),
    );
    app.editProject(project.id, { name: 'Patio' });
    app.editProject(otherProject.id, changeDesign({ widthMm: 5000 }));
    await app.synchronize();
    expect(app.getState(project.id)).toMatchObject({
      project: { name: 'Patio' },
      failure: { code: 'not-permitted' },
    });
    expect((await getProject(owner, otherProject.id)).designs[0]?.widthMm).toBe(5000);
  });

  test('an edit of a deleted project keeps what was typed', async ({ app, owner, project }) => {
    await owner.call(projectRoutes.deleteProject, { params: { id: project.id } });
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(app.getState(project.id)).toMatchObject({
      project: { name: 'Patio' },
      failure: { code: 'project-deleted' },
    });
  });

  test('correcting an invalid edit sends it again', async ({ app, owner, project }) => {
    app.editProject(project.id, { name: ' ', siteAddress: 'Haifa' });
    await app.synchronize();
    expect(app.getState(project.id).failure).toMatchObject({ code: 'invalid-request' });
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(await getProject(owner, project.id)).toMatchObject({ name: 'Patio', siteAddress: 'Haifa' });
  });

  test('discarding a refused deletion keeps the edits made before it', async ({
    app,
    company,
    owner,
    project,
    server,
  }) => {
    await setRolePermissions(
      server,
      company.roleIds.sales,
      SYSTEM_ROLES.sales.permissions.filter((permission) => permission !== 'project.delete'),
    );
    app.editProject(project.id, { name: 'Patio' });
    app.deleteProject(project.id);
    await app.synchronize();
    await app.revertFailedChange({ kind: 'project', id: project.id });
    await app.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });
});

describe('accounts', () => {
  test('five requests that get 401 together share one refresh', async ({ device, project, server }) => {
    server.setTime(new Date(Date.now() + HOUR_MS));
    const projects = await Promise.all(Array.from({ length: 5 }, () => getProject(device.api, project.id)));
    const { exchanges } = device.network;
    expect(projects).toHaveLength(5);
    expect(exchanges.filter(({ response }) => response.status === 401)).toHaveLength(5);
    expect(exchanges.filter(({ request }) => request.path === '/auth/refresh')).toHaveLength(1);
  });

  test('the outbox survives the end of a sign-in', async ({ app, device, owner, project, server }) => {
    await server.services.database.deleteFrom('sessions').where('userId', '=', device.scope.userId).execute();
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(app.getStatus().sendError).toMatchObject({ code: 'unauthenticated' });
    await device.signIn();
    await app.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });

  test('an expired subscription pauses the outbox until it is renewed', async ({
    app,
    owner,
    project,
    server,
  }) => {
    const entitlement = server.services.database
      .updateTable('entitlements')
      .where('companyId', '=', project.companyId);
    await entitlement.set({ active: false }).execute();
    app.editProject(project.id, { name: 'Patio' });
    await app.synchronize();
    expect(app.getState(project.id)).toMatchObject({ isUnsent: true, failure: null });
    await entitlement.set({ active: true }).execute();
    await app.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });

  test('the next user of a device sees and sends none of the last user’s work', async ({
    app,
    createDevice,
    device,
    owner,
    project,
  }) => {
    app.editProject(project.id, { name: 'Patio' });
    await app.waitForSave(project.id);
    app.kill();
    const nextApp = await (await createDevice('owner', device.disk)).launchApp();
    expect(nextApp.listProjects()).toEqual([]);
    await nextApp.synchronize();
    expect((await getProject(owner, project.id)).name).toBe(project.name);
  });

  test('a role change empties the cached projects', async ({ app, device, project }) => {
    await app.start(SYSTEM_ROLES.production.permissions);
    expect(app.listProjects()).toEqual([]);
    expect([...device.disk.values.values()].join()).not.toContain(project.name);
  });
});

describe('other users’ changes', () => {
  test('a pull fetches only what changed', async ({ app, device, owner }) => {
    const newProject = await createTestProject(owner);
    await app.refreshProjects();
    expect(JSON.parse(device.network.exchanges.at(-1)!.response.body.toString()).items).toMatchObject([
      { id: newProject.id },
    ]);
    expect(app.listProjects()).toHaveLength(2);
  });

  test('a pull removes a deleted project', async ({ app, owner, project }) => {
    await owner.call(projectRoutes.deleteProject, { params: { id: project.id } });
    await app.refreshProjects();
    expect(app.listProjects()).toEqual([]);
  });
});

describe('two tabs', () => {
  test('simultaneous edits in two tabs are both sent, in one write', async ({
    app,
    device,
    owner,
    project,
  }) => {
    const otherTab = await device.launchApp();
    app.editProject(project.id, changeDesign({ widthMm: 5000 }));
    otherTab.editProject(project.id, changeDesign({ depthMm: 3500 }));
    await Promise.all([app.waitForSave(project.id), otherTab.waitForSave(project.id)]);
    await Promise.all([app.synchronize(), otherTab.synchronize()]);
    expect(await getProject(owner, project.id)).toMatchObject({
      version: 2,
      designs: [{ widthMm: 5000, depthMm: 3500 }],
    });
  });

  test('a tab sends the edit of a tab that was closed', async ({ app, device, owner, project }) => {
    const otherTab = await device.launchApp();
    otherTab.editProject(project.id, { name: 'Patio' });
    await otherTab.waitForSave(project.id);
    otherTab.kill();
    await expect.poll(app.listUnsentChanges).toHaveLength(1);
    await app.synchronize();
    expect((await getProject(owner, project.id)).name).toBe('Patio');
  });
});
