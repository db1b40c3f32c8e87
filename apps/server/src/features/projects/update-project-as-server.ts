// Changes that follow from a quote or a work order. The calling route has checked its own permission.
import { hasSameContent, type Project, type ProjectStatus } from '@pergola/domain/projects';
import type { ProjectInput } from '@pergola/engine';

import type { ActorContext } from '../actor';
import { recordHistory } from '../history/record-history';
import { lockProject } from './load-project';
import { saveContent, saveVersion } from './save-project';
import { storeCalculation } from './store-calculation';

export async function setProjectStatus(
  context: ActorContext,
  projectId: string,
  status: ProjectStatus,
): Promise<Project> {
  const project = await lockProject(context, projectId);
  if (project.status === status) return project;
  await recordHistory(context, { action: 'project.status-changed', projectId, details: { status } });
  return saveVersion(context, project, { status });
}

/** Unlike a member's edit, this creates no quote draft. */
export async function replaceProjectDesigns(
  context: ActorContext,
  projectId: string,
  { designs, adjustments }: ProjectInput,
): Promise<Project> {
  const project = await lockProject(context, projectId);
  if (hasSameContent(project, { ...project, designs, adjustments })) return project;
  const savedProject = await saveContent(context, project, { designs, adjustments });
  await storeCalculation(context, savedProject);
  await recordHistory(context, { action: 'project.designs-replaced', projectId });
  return savedProject;
}
