import type { Project } from '@pergola/domain/projects';

import type { ActorContext } from '../actor';
import { recordHistory } from '../history/record-history';
import { lockProject } from './load-project';
import { saveVersion } from './save-project';

export async function setProjectArchived(
  context: ActorContext,
  projectId: string,
  isArchived: boolean,
): Promise<Project> {
  const project = await lockProject(context, projectId);
  if ((project.archivedAt !== null) === isArchived) return project;
  await recordHistory(context, { action: isArchived ? 'project.archived' : 'project.restored', projectId });
  return saveVersion(context, project, { archivedAt: isArchived ? context.now.toISOString() : null });
}
