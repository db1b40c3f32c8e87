import { ProblemError } from '@pergola/domain/problems';
import { canViewProject, redactProject, type Project } from '@pergola/domain/projects';
import { sql, type RawBuilder } from 'kysely';

import type { AuthorizedMember } from '../../http/guard';
import { PROJECT_COLUMNS } from './load-project';

const columnList = sql.join(PROJECT_COLUMNS.map((column) => sql.id(column)));

export function selectProject(id: string): RawBuilder<Project> {
  return sql`select ${columnList} from get_project(membership.company_id, ${id})`;
}

export function buildProjectResponse(project: Project, member: AuthorizedMember): Project {
  if (!canViewProject(member, project)) throw new ProblemError('not-found');
  return redactProject(project, member.permissions);
}
