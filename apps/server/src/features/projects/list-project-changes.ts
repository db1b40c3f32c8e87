import type { RouteOutput } from '@pergola/api';
import type { projectRoutes } from '@pergola/api/routes/projects';
import { ProblemError } from '@pergola/domain/problems';
import { redactProject, type ProjectRevision } from '@pergola/domain/projects';

import type { MemberContext } from '../../http/handle';
import { selectVisibleProjects } from './load-project';

const PAGE_SIZE = 200;

async function assertCursorIssued({ transaction, member }: MemberContext, cursor: number): Promise<void> {
  await transaction
    .selectFrom('issuedChangeNumbers')
    .select('changeNumber')
    .where('companyId', '=', member.companyId)
    .where('changeNumber', '=', cursor)
    .executeTakeFirstOrThrow(() => new ProblemError('change-cursor-expired'));
}

export async function listProjectChanges(
  context: MemberContext,
  since = 0,
): Promise<RouteOutput<typeof projectRoutes.listProjectChanges>> {
  const { transaction, member } = context;
  if (since !== 0) await assertCursorIssued(context, since);
  const changes = await transaction
    .selectFrom('projectChanges')
    .select(['projectId', 'changeNumber', 'version'])
    .where('companyId', '=', member.companyId)
    .where('changeNumber', '>', since)
    .orderBy('changeNumber')
    .limit(PAGE_SIZE)
    .execute();
  const lastChange = changes.at(-1);
  if (lastChange === undefined) return { items: [], cursor: since, hasMore: false };

  const changedIds = changes.map(({ projectId }) => projectId);
  const projects = await selectVisibleProjects(context).where('id', 'in', changedIds).execute();
  const projectsById = new Map(
    projects.map((project) => [project.id, redactProject(project, member.permissions)]),
  );
  const items = changes.map(({ projectId, version }): ProjectRevision => {
    const project = projectsById.get(projectId) ?? null;
    return { id: projectId, version: project?.version ?? version, project };
  });
  return { items, cursor: lastChange.changeNumber, hasMore: changes.length === PAGE_SIZE };
}
