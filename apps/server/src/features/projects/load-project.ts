import type { Permission } from '@pergola/domain/permissions';
import { ProblemError } from '@pergola/domain/problems';
import {
  APPROVED_STATUSES,
  canViewAllProjects,
  type Project,
  type ProjectStatus,
} from '@pergola/domain/projects';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';

interface ProjectActor {
  companyId: string;
  /** Null when a customer or the server itself acts. */
  userId: string | null;
  /** Omitted when no member acts; every project of the company is then visible. */
  permissions?: readonly Permission[];
}

export interface ProjectContext {
  transaction: Transaction;
  now: Date;
  member: ProjectActor;
}

type ReadContext = Pick<ProjectContext, 'transaction' | 'member'>;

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
export function getVisibleStatuses({ permissions }: ProjectActor): ProjectStatus[] | null {
  return permissions === undefined || canViewAllProjects(permissions) ? null : APPROVED_STATUSES;
}

/** A condition on the `projects` table. */
export function isProjectVisible(member: ProjectActor): Expression<SqlBool> {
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
    .where(isProjectVisible(member));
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
