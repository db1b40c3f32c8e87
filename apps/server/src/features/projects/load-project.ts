import { ProblemError } from '@pergola/domain/problems';
import {
  APPROVED_STATUSES,
  canViewAllProjects,
  type Project,
  type ProjectStatus,
} from '@pergola/domain/projects';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Tables } from '../../db/tables';
import type { Actor, ActorContext } from '../actor';

type ReadContext = Pick<ActorContext, 'transaction' | 'member'>;

export const PROJECT_COLUMNS = [
  'id',
  'companyId',
  'name',
  'customerName',
  'customerPhone',
  'siteAddress',
  'status',
  'createdBy',
  'createdAt',
  'updatedAt',
  'version',
  'archivedAt',
  'designs',
  'adjustments',
] as const;

/** The statuses at which `member` sees other users' projects; null for every status. */
export function getVisibleStatuses({ permissions }: Actor): ProjectStatus[] | null {
  return permissions === undefined || canViewAllProjects(permissions) ? null : APPROVED_STATUSES;
}

/** `canViewProject` as a condition on the `projects` table. */
function buildVisibilityCondition(member: Actor): Expression<SqlBool> {
  const statuses = getVisibleStatuses(member);
  return statuses === null
    ? sql`true`
    : sql`(projects.status = any(${statuses}) or projects.created_by = ${member.userId})`;
}

/** The rows are complete: pass them through `redactProject` before they reach a response. */
export function selectVisibleProjects({
  transaction,
  member,
}: ReadContext): SelectQueryBuilder<Tables, 'projects', Project> {
  return transaction
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where('companyId', '=', member.companyId)
    .where(buildVisibilityCondition(member));
}

export function loadProject(context: ReadContext, id: string): Promise<Project> {
  return selectVisibleProjects(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
}

/** Like `loadProject`, and other writers of the project wait until the transaction ends. */
export function lockProject(context: ReadContext, id: string): Promise<Project> {
  return selectVisibleProjects(context)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ProblemError('not-found'));
}
