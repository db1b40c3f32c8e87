import type { AccountScope } from '@pergola/api';
import { getContent, type Project, type ProjectChanges, type ProjectContent } from '@pergola/domain/projects';

import type { EditBuffer } from './edit-buffer';
import type { LocalProject } from './records';

/** Each action shows at once, and is then saved to disk and sent in the background. */
export interface ProjectActions {
  /** Returns the new project's id. */
  createProject(content: ProjectContent): string;
  editProject(id: string, changes: ProjectChanges | ((project: Project) => ProjectChanges)): void;
  setProjectArchived(id: string, isArchived: boolean): void;
  deleteProject(id: string): void;
}

interface ProjectActionOptions {
  scope: AccountScope;
  editBuffer: EditBuffer;
  createId(): string;
  getProject(id: string): Project | undefined;
}

export function createProjectActions({
  scope,
  editBuffer,
  createId,
  getProject,
}: ProjectActionOptions): ProjectActions {
  function changeProject(id: string, getChanges: (project: Project) => Partial<LocalProject>): void {
    const before = getProject(id);
    // A screen can act on a project in the moment that its deletion arrives.
    if (before === undefined) return;
    const after = { ...before, isDeleted: false, updatedAt: new Date().toISOString(), ...getChanges(before) };
    editBuffer.add({ before, after });
  }

  return {
    createProject(content) {
      const createdAt = new Date().toISOString();
      const project: Project = {
        ...getContent(content),
        id: createId(),
        companyId: scope.companyId,
        status: 'draft',
        createdBy: scope.userId,
        createdAt,
        updatedAt: createdAt,
        version: 0,
        archivedAt: null,
      };
      editBuffer.add({ before: project, after: { ...project, isDeleted: false } });
      return project.id;
    },

    editProject: (id, changes) =>
      changeProject(id, (project) =>
        getContent({ ...project, ...(typeof changes === 'function' ? changes(project) : changes) }),
      ),

    setProjectArchived: (id, isArchived) =>
      changeProject(id, () => ({ archivedAt: isArchived ? new Date().toISOString() : null })),

    deleteProject: (id) => changeProject(id, () => ({ isDeleted: true })),
  };
}
