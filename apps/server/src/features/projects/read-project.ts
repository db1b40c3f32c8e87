import { ProblemError } from '@pergola/domain/problems';
import { redactProject, type Project } from '@pergola/domain/projects';
import { sql, type RawBuilder } from 'kysely';

import type { AuthorizedMember } from '../../http/guard';
import { getVisibleStatuses, PROJECT_COLUMNS } from './load-project';

const columnList = sql.join(PROJECT_COLUMNS.map((column) => sql.id(column)));

export function selectProject(id: string): RawBuilder<Project> {
  return sql`select ${columnList} from get_project(membership.company_id, ${id})`;
}

export function presentProject(project: Project, member: AuthorizedMember): Project {
  const isStatusVisible = getVisibleStatuses(member)?.includes(project.status) ?? true;
  if (!isStatusVisible && project.createdBy !== member.userId) throw new ProblemError('not-found');
  return redactProject(project, member.permissions);
}
