import type { RouteInput, RouteOutput } from '@pergola/api';
import type { projectRoutes } from '@pergola/api/routes/projects';
import { redactProject } from '@pergola/domain/projects';
import { sql, type SqlBool } from 'kysely';

import type { MemberContext } from '../../http/handle';
import { getVisibleStatuses, selectVisibleProjects } from './load-project';
import { getLikePatterns } from './search-text';

type ListRoute = typeof projectRoutes.listProjects;

const DEFAULT_PAGE_SIZE = 100;

export async function listProjects(
  context: MemberContext,
  {
    search = '',
    status,
    archived = false,
    limit = DEFAULT_PAGE_SIZE,
    cursor,
  }: RouteInput<ListRoute>['query'],
): Promise<RouteOutput<ListRoute>> {
  const { member } = context;
  const [cursorUpdatedAt = null, cursorId = null] = cursor?.split('_') ?? [];
  const rows = await selectVisibleProjects(context)
    .where(
      sql<SqlBool>`id = any(array(select find_project_ids(
        ${getLikePatterns(search)}, ${status ?? null}, ${archived}, ${getVisibleStatuses(member)},
        ${member.userId}, ${cursorUpdatedAt}, ${cursorId}, ${limit + 1}
      )))`,
    )
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .execute();

  const items = rows.slice(0, limit).map((project) => redactProject(project, member.permissions));
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > limit ? `${lastItem.updatedAt}_${lastItem.id}` : null,
  };
}
