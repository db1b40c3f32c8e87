import { randomUUID } from 'node:crypto';

import { projectRoutes } from '@pergola/api/routes/projects';
import { ProblemError } from '@pergola/domain/problems';
import {
  getChanges,
  getRequiredPermissions,
  getSearchTerms,
  getSearchText,
  redactProject,
  type Project,
  type ProjectContent,
} from '@pergola/domain/projects';
import { createDesign, EMPTY_ADJUSTMENTS } from '@pergola/engine';

import { handle, type CallContext } from './handler';
import { getProject, listRevisions, saveNextVersion } from './project-rows';
import { ensureDraft } from './quote-rows';

function assertCanChange({ role }: CallContext, before: ProjectContent, after: ProjectContent): void {
  if (getRequiredPermissions(before, after).some((permission) => !role.permissions.includes(permission))) {
    throw new ProblemError('not-permitted');
  }
}

function createConflictError({ role }: CallContext, project: Project): ProblemError {
  return new ProblemError('project-conflict', {
    project: redactProject(project, role.permissions),
    editorNames: {},
  });
}

function setArchivedAt(context: CallContext, projectId: string, archivedAt: string | null): Project {
  const project = saveNextVersion(context, { ...getProject(context, projectId), archivedAt });
  return redactProject(project, context.role.permissions);
}

export const projectHandlers = [
  handle(projectRoutes.listProjects, (context) => {
    const { search = '', status, archived = false } = context.query;
    const items = listRevisions(context)
      .flatMap(({ project }) => project ?? [])
      .filter((project) => (project.archivedAt !== null) === archived)
      .filter((project) => status === undefined || project.status === status)
      .filter((project) => getSearchTerms(search).every((term) => getSearchText(project).includes(term)))
      .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt))
      .map((project) => redactProject(project, context.role.permissions));
    return { items, nextCursor: null };
  }),

  handle(projectRoutes.listProjectChanges, (context) => ({
    items: listRevisions(context, context.query.since).map(({ project, ...revision }) => ({
      ...revision,
      project: project && redactProject(project, context.role.permissions),
    })),
    cursor: context.tables.projectRevisions.length,
    hasMore: false,
  })),

  handle(projectRoutes.getProject, (context) =>
    redactProject(getProject(context, context.params.id), context.role.permissions),
  ),

  handle(projectRoutes.createProject, (context) => {
    const { tables, user, role, body } = context;
    if (tables.projectRevisions.some(({ id }) => id === body.id)) {
      throw createConflictError(context, getProject(context, body.id));
    }
    const project: Omit<Project, 'updatedAt'> = {
      customerPhone: null,
      siteAddress: null,
      designs: [createDesign({ id: randomUUID(), catalog: tables.priceList })],
      adjustments: EMPTY_ADJUSTMENTS,
      ...body,
      companyId: tables.company.id,
      status: 'draft',
      createdBy: user.id,
      createdAt: new Date().toISOString(),
      version: 0,
      archivedAt: null,
    };
    assertCanChange(context, { ...project, adjustments: EMPTY_ADJUSTMENTS }, project);
    return redactProject(saveNextVersion(context, project), role.permissions);
  }),

  handle(projectRoutes.updateProject, (context) => {
    const project = getProject(context, context.params.id);
    if (context.body.version !== project.version) throw createConflictError(context, project);
    const changedProject = { ...project, ...context.body };
    assertCanChange(context, project, changedProject);
    const changes = getChanges(project, changedProject);
    const savedProject =
      Object.keys(changes).length === 0 ? project : saveNextVersion(context, changedProject);
    if (changes.designs || changes.adjustments) ensureDraft(context, project.id);
    return redactProject(savedProject, context.role.permissions);
  }),

  handle(projectRoutes.archiveProject, (context) =>
    setArchivedAt(context, context.params.id, new Date().toISOString()),
  ),

  handle(projectRoutes.restoreProject, (context) => setArchivedAt(context, context.params.id, null)),

  handle(projectRoutes.deleteProject, (context) => {
    const { tables } = context;
    const { id, version } = getProject(context, context.params.id);
    if (tables.quotes.some((quote) => quote.projectId === id && quote.acceptedAt !== null)) {
      throw new ProblemError('project-has-order');
    }
    tables.quotes = tables.quotes.filter((quote) => quote.projectId !== id);
    tables.projectRevisions.push({ id, version: version + 1, project: null });
  }),
];
