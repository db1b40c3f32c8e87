import { ProblemError } from '@pergola/domain/problems';
import { canViewProject, type Project, type ProjectRevision } from '@pergola/domain/projects';

import type { CallContext } from './handler';
import { getRow } from './tables';

function isVisible({ user, role }: CallContext, project: Project): boolean {
  return canViewProject({ userId: user.id, permissions: role.permissions }, project);
}

/** The latest revision of each project that changed after `cursor`. A hidden project reads as deleted. */
export function listRevisions(context: CallContext, cursor = 0): ProjectRevision[] {
  const revisionsById = new Map<string, ProjectRevision>();
  for (const { id, version, project } of context.tables.projectRevisions.slice(cursor)) {
    revisionsById.set(id, { id, version, project: project && isVisible(context, project) ? project : null });
  }
  return [...revisionsById.values()];
}

export function getProject(context: CallContext, projectId: string): Project {
  const { project } = getRow(listRevisions(context), projectId);
  if (project === null) throw new ProblemError('not-found');
  return project;
}

export function saveNextVersion({ tables }: CallContext, fields: Omit<Project, 'updatedAt'>): Project {
  const project = { ...fields, version: fields.version + 1, updatedAt: new Date().toISOString() };
  tables.projectRevisions.push({ id: project.id, version: project.version, project });
  return project;
}
