import {
  getChanges,
  getRequiredPermissions,
  type Project,
  type ProjectChanges,
} from '@pergola/domain/projects';

import { assertAccess } from '../../http/guard';
import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { ensureQuoteDraft } from '../quotes/project-hooks';
import { createConflictError } from './create-conflict-error';
import { lockProject } from './load-project';
import { saveContent } from './save-project';
import { storeCalculation } from './store-calculation';

export async function updateProject(
  context: MemberContext,
  projectId: string,
  { version, ...changes }: ProjectChanges & { version: number },
): Promise<Project> {
  const project = await lockProject(context, projectId);
  if (version !== project.version) throw await createConflictError(context, project);

  const content = { ...project, ...changes };
  const fields = Object.keys(getChanges(project, content));
  if (fields.length === 0) return project;
  for (const permission of getRequiredPermissions(project, content)) assertAccess(context.member, permission);

  const savedProject = await saveContent(context, project, changes);
  await storeCalculation(context, savedProject);
  await recordHistory(context, { action: 'project.updated', projectId, details: { fields } });
  if (fields.includes('designs') || fields.includes('adjustments'))
    await ensureQuoteDraft(context, projectId);
  return savedProject;
}
