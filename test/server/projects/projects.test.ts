import { randomUUID } from 'node:crypto';

import type { ApiClient, RouteInput } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import type { Project, ProjectStatus } from '@pergola/domain/projects';
import { calculateProject, EMPTY_ADJUSTMENTS } from '@pergola/engine';
import { runCompanyTransaction } from '@pergola/server/db/database';
import { setProjectStatus } from '@pergola/server/features/projects/update-project-as-server';
import { describe, expect } from 'vitest';

import { seedProjects } from '../../../dev/demo/seed-projects';
import {
  addFreeLine,
  changeDesign,
  createTestProject,
  getProject,
  setRolePermissions,
  updateProject,
} from '../../support/projects';
import { test as serverTest } from '../../support/server-test';
import { createTestCompany } from '../../support/test-company';
import type { TestServer } from '../../support/test-server';

const test = serverTest.extend<{ owner: ApiClient; project: Project }>({
  owner: async ({ company }, provide) => provide(await company.signIn('owner')),
  project: async ({ owner }, provide) => provide(await createTestProject(owner)),
});

/** `beforeCommit` runs while the transaction is open. */
function changeStatus(
  server: TestServer,
  { id, companyId }: Project,
  status: ProjectStatus,
  beforeCommit?: () => Promise<void>,
) {
  return runCompanyTransaction(server.services.database, companyId, async (transaction) => {
    await setProjectStatus({ transaction, member: { companyId, userId: null }, now: new Date() }, id, status);
    await beforeCommit?.();
  });
}

async function listNames(api: ApiClient, query: RouteInput<typeof projectRoutes.listProjects>['query'] = {}) {
  return (await api.call(projectRoutes.listProjects, { query })).items.map(({ name }) => name);
}

function listChanges(api: ApiClient, since = 0) {
  return api.call(projectRoutes.listProjectChanges, { query: { since } });
}

describe('writes', () => {
  test('a new project is a draft with a 4000 × 3000 design', ({ project }) => {
    expect(project).toMatchObject({
      status: 'draft',
      version: 1,
      designs: [{ widthMm: 4000, depthMm: 3000 }],
    });
  });

  test('a stale version answers 409 and changes nothing', async ({ owner, project }) => {
    await updateProject(owner, project.id, { name: 'First' });
    const staleWrite = owner.call(projectRoutes.updateProject, {
      params: { id: project.id },
      body: { version: 1, name: 'Second' },
    });
    await expect(staleWrite).rejects.toMatchObject({ status: 409, details: { project: { name: 'First' } } });
  });

  test('an idempotency key that is reused with another body is refused', async ({ owner, project }) => {
    const input = { params: { id: project.id }, idempotencyKey: randomUUID() };
    await owner.call(projectRoutes.updateProject, { ...input, body: { version: 1, name: 'First' } });
    const secondWrite = owner.call(projectRoutes.updateProject, {
      ...input,
      body: { version: 2, name: 'Second' },
    });
    await expect(secondWrite).rejects.toMatchObject({ code: 'idempotency-key-reused' });
  });

  test('a width outside the limits is stored as typed', async ({ owner, project }) => {
    expect((await updateProject(owner, project.id, changeDesign({ widthMm: 500 }))).designs[0]?.widthMm).toBe(
      500,
    );
  });

  test('a design whose series no longer exists is stored', async ({ owner, project }) => {
    expect((await updateProject(owner, project.id, changeDesign({ seriesId: randomUUID() }))).version).toBe(
      2,
    );
  });

  test('a client cannot set the status', async ({ owner, project }) => {
    const body = { version: 1, status: 'approved' };
    await expect(
      owner.call(projectRoutes.updateProject, { params: { id: project.id }, body }),
    ).rejects.toMatchObject({ status: 400 });
  });

  test('the id of a deleted project cannot be used again', async ({ owner, project: { id } }) => {
    await owner.call(projectRoutes.deleteProject, { params: { id } });
    const creation = owner.call(projectRoutes.createProject, {
      body: { id, name: 'Again', customerName: '' },
    });
    await expect(creation).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('calculated rows', () => {
  test('the stored cut bars follow an edit', async ({ owner, project }) => {
    await updateProject(owner, project.id, changeDesign({ widthMm: 5000 }));
    const { items } = await owner.call(projectRoutes.listCutBars, { params: { id: project.id } });
    expect(items.flatMap(({ cutsMm }) => cutsMm).filter((lengthMm) => lengthMm >= 4000)).toEqual([
      5000, 5000,
    ]);
  });

  test('the stored lines are refreshed when read after a price change', async ({ owner, project }) => {
    const listLines = async () =>
      (await owner.call(projectRoutes.listBoqLines, { params: { id: project.id } })).items;
    const itemId = (await listLines())[0]!.itemId!;
    await owner.call(catalogRoutes.updateItem, { params: { itemId }, body: { unitPrice: '123.45' } });
    expect((await listLines())[0]).toMatchObject({ itemId, unitPrice: '123.45' });
  });
});

describe('access', () => {
  test('a production worker sees a project only once it is approved', async ({
    company,
    project,
    server,
  }) => {
    const production = await company.signIn('production');
    expect(await listNames(production)).toEqual([]);
    await changeStatus(server, project, 'approved');
    expect(await listNames(production)).toEqual([project.name]);
  });

  test('a hidden project cannot be read by id or through the changes', async ({ company, project }) => {
    const production = await company.signIn('production');
    await expect(getProject(production, project.id)).rejects.toMatchObject({ code: 'not-found' });
    expect((await listChanges(production)).items).toMatchObject([{ project: null }]);
  });

  test('a member who sees only approved projects also sees their own drafts', async ({ company, server }) => {
    await setRolePermissions(server, company.roleIds.production, ['project.view', 'project.create']);
    const production = await company.signIn('production');
    await createTestProject(production, { name: 'Own' });
    expect(await listNames(production)).toEqual(['Own']);
  });

  test('no response holds a price for a member without boq.view or quotes.view', async ({
    company,
    owner,
    project,
    server,
  }) => {
    await updateProject(owner, project.id, addFreeLine({ unitPrice: '987.65' }));
    await setRolePermissions(server, company.roleIds.sales, [
      'project.view',
      'project.edit',
      'project.archive',
      'design.view',
    ]);
    const sales = await company.signIn('sales');
    const params = { id: project.id };
    const responses = [
      await getProject(sales, project.id),
      await sales.call(projectRoutes.listProjects, { query: {} }),
      await listChanges(sales),
      await updateProject(sales, project.id, { name: 'Patio' }),
      await sales
        .call(projectRoutes.updateProject, { params, body: { version: 1 } })
        .catch((error) => error.details),
      await sales.call(projectRoutes.archiveProject, { params }),
      await sales.call(projectRoutes.restoreProject, { params }),
    ];
    expect(JSON.stringify(responses)).not.toContain('987.65');
  });

  test('creating a project with a free line needs boq.create', async ({ company, server }) => {
    await setRolePermissions(server, company.roleIds.sales, ['project.view', 'project.create', 'boq.view']);
    const creation = createTestProject(
      await company.signIn('sales'),
      addFreeLine()({ adjustments: EMPTY_ADJUSTMENTS }),
    );
    await expect(creation).rejects.toMatchObject({ code: 'not-permitted' });
  });

  test('a search finds no project of another company', async ({ project, server }) => {
    const otherOwner = await (await createTestCompany(server)).signIn('owner');
    expect(await listNames(otherOwner, { search: project.name })).toEqual([]);
  });
});

describe('list', () => {
  test('a search ignores case, vowel points, final letters, word order and phone grouping', async ({
    owner,
  }) => {
    await createTestProject(owner, {
      name: 'Roof 100%',
      customerName: 'אַבְרָהָם כֹּהֵן',
      customerPhone: '+972 50 000 1234',
    });
    await createTestProject(owner, { name: 'Other' });
    for (const search of ['ROOF', 'כהן', 'כהנ', 'כהן אברהם', '050-0001234', '%']) {
      expect(await listNames(owner, { search }), search).toEqual(['Roof 100%']);
    }
  });

  test('an archived project is listed only in the archive', async ({ owner, project }) => {
    await owner.call(projectRoutes.archiveProject, { params: { id: project.id } });
    expect(await listNames(owner)).toEqual([]);
    expect(await listNames(owner, { archived: true })).toEqual([project.name]);
  });

  test('the status filter lists only that status', async ({ owner, project, server }) => {
    await createTestProject(owner, { name: 'Other' });
    await changeStatus(server, project, 'quoted');
    expect(await listNames(owner, { status: 'quoted' })).toEqual([project.name]);
  });

  test('pages hold each project once, also when their update times are equal', async ({ owner, server }) => {
    server.setTime(new Date());
    for (const name of ['A', 'B', 'C']) await createTestProject(owner, { name });
    const { items, nextCursor } = await owner.call(projectRoutes.listProjects, { query: { limit: 2 } });
    const names = [...items.map(({ name }) => name), ...(await listNames(owner, { cursor: nextCursor! }))];
    expect(names.sort()).toEqual(['A', 'B', 'C']);
  });
});

describe('changes', () => {
  test('a cursor does not pass a transaction that commits later', async ({ owner, project, server }) => {
    let cursor = 0;
    await changeStatus(server, project, 'quoted', async () => {
      await createTestProject(owner);
      ({ cursor } = await listChanges(owner));
    });
    expect((await listChanges(owner, cursor)).items).toMatchObject([
      { id: project.id, project: { status: 'quoted' } },
    ]);
  });

  test('a deletion is a change with no project', async ({ owner, project }) => {
    const { cursor } = await listChanges(owner);
    await owner.call(projectRoutes.deleteProject, { params: { id: project.id } });
    expect((await listChanges(owner, cursor)).items).toEqual([{ id: project.id, version: 2, project: null }]);
  });
});

test('every demo project can be quoted', async ({ owner }) => {
  const priceList = await owner.call(catalogRoutes.getPriceList);
  for (const project of await seedProjects(owner)) {
    expect(calculateProject(project, priceList).problems, project.name).toEqual([]);
  }
});
