import { randomUUID } from 'node:crypto';

import type { RouteInput } from '@pergola/api';
import type { projectRoutes } from '@pergola/api/routes/projects';
import { getRequiredPermissions, type Project, type ProjectContent } from '@pergola/domain/projects';
import { createDesign, EMPTY_ADJUSTMENTS } from '@pergola/engine';

import { assertAccess } from '../../http/guard';
import type { MemberContext } from '../../http/handle';
import { loadPriceList } from '../catalog/load-price-list';
import { recordHistory } from '../history/record-history';
import { createConflictError } from './create-conflict-error';
import { loadProject, PROJECT_COLUMNS } from './load-project';
import { getIndexedText } from './search-text';
import { storeCalculation } from './store-calculation';

/** The id of an existing project answers `project-conflict`; that of a deleted one, `not-found`. */
async function assertIdUnused(context: MemberContext, id: string): Promise<void> {
  const change = await context.transaction
    .selectFrom('projectChanges')
    .select('version')
    .where('projectId', '=', id)
    .executeTakeFirst();
  if (change !== undefined) throw await createConflictError(context, await loadProject(context, id));
}

export async function createProject(
  context: MemberContext,
  { id, designs, ...fields }: RouteInput<typeof projectRoutes.createProject>['body'],
): Promise<Project> {
  const { transaction, member, now } = context;
  await assertIdUnused(context, id);
  const content: ProjectContent = {
    customerPhone: null,
    siteAddress: null,
    adjustments: EMPTY_ADJUSTMENTS,
    ...fields,
    designs: designs ?? [createDesign({ id: randomUUID(), catalog: await loadPriceList(context) })],
  };
  for (const permission of getRequiredPermissions({ ...content, adjustments: EMPTY_ADJUSTMENTS }, content)) {
    assertAccess(member, permission);
  }

  const project = await transaction
    .insertInto('projects')
    .values({
      ...content,
      id,
      companyId: member.companyId,
      status: 'draft',
      createdBy: member.userId,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      version: 1,
      searchText: getIndexedText(content),
      designs: JSON.stringify(content.designs),
      adjustments: JSON.stringify(content.adjustments),
    })
    .returning(PROJECT_COLUMNS)
    .executeTakeFirstOrThrow();
  await storeCalculation(context, project);
  await recordHistory(context, { action: 'project.created', projectId: id });
  return project;
}
