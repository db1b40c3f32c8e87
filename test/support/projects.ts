import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import type { Permission } from '@pergola/domain/permissions';
import type { Project, ProjectChanges } from '@pergola/domain/projects';
import { completeDesign, type Design, type FreeLine } from '@pergola/engine';

import type { TestServer } from './test-server';

/** Creates a project. `design` overrides fields of the default 4000 × 3000 pergola. */
export async function createTestProject(
  api: ApiClient,
  { design, ...content }: ProjectChanges & { design?: Partial<Design> } = {},
) {
  const designs = design && [
    completeDesign({ id: randomUUID(), ...design }, await api.call(catalogRoutes.getCatalog)),
  ];
  return api.call(projectRoutes.createProject, {
    body: { id: randomUUID(), name: 'Garden pergola', customerName: 'Dana Cohen', designs, ...content },
  });
}

export function getProject(api: ApiClient, id: string) {
  return api.call(projectRoutes.getProject, { params: { id } });
}

/** Changes the latest version of a project. */
export async function updateProject(
  api: ApiClient,
  id: string,
  changes: ProjectChanges | ((project: Project) => ProjectChanges),
) {
  const project = await getProject(api, id);
  const body = { version: project.version, ...(typeof changes === 'function' ? changes(project) : changes) };
  return api.call(projectRoutes.updateProject, { params: { id }, body });
}

/** The changes that set `fields` on a project's first design. */
export function changeDesign(fields: Partial<Design>) {
  return ({ designs: [first, ...others] }: Project): ProjectChanges => ({
    designs: [{ ...first!, ...fields }, ...others],
  });
}

/** Changes a role in the database, which the API does not allow for a system role. */
export async function setRolePermissions(
  { services }: TestServer,
  roleId: string,
  permissions: Permission[],
) {
  await services.database.updateTable('roles').set({ permissions }).where('id', '=', roleId).execute();
}

/** The changes that add a free line to a project. */
export function addFreeLine(fields: Partial<FreeLine> = {}) {
  const line: FreeLine = {
    id: randomUUID(),
    name: 'Crane',
    unit: 'pc',
    qty: '1',
    unitPrice: '850.00',
    ...fields,
  };
  return ({ adjustments }: Pick<Project, 'adjustments'>): ProjectChanges => ({
    adjustments: { ...adjustments, freeLines: [...adjustments.freeLines, line] },
  });
}
