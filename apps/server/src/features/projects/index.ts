import { projectRoutes } from '@pergola/api/routes/projects';
import { redactProject } from '@pergola/domain/projects';

import { handle, handleRowRead } from '../../http/handle';
import type { Feature } from '../feature';
import { createProject } from './create-project';
import { deleteProject } from './delete-project';
import { listBoqLines, listCutBars } from './list-calculated-rows';
import { listProjectChanges } from './list-project-changes';
import { listProjects } from './list-projects';
import { buildProjectResponse, selectProject } from './read-project';
import { setProjectArchived } from './set-project-archived';
import { updateProject } from './update-project';

export const projectsFeature: Feature = {
  handlers: [
    handle(projectRoutes.listProjects, (context) => listProjects(context, context.query)),
    handle(projectRoutes.listProjectChanges, (context) => listProjectChanges(context, context.query.since)),
    handleRowRead(projectRoutes.getProject, ({ params }) => selectProject(params.id), buildProjectResponse),
    handle(projectRoutes.createProject, async (context) =>
      redactProject(await createProject(context, context.body), context.member.permissions),
    ),
    handle(projectRoutes.updateProject, async (context) =>
      redactProject(
        await updateProject(context, context.params.id, context.body),
        context.member.permissions,
      ),
    ),
    handle(projectRoutes.archiveProject, async (context) =>
      redactProject(await setProjectArchived(context, context.params.id, true), context.member.permissions),
    ),
    handle(projectRoutes.restoreProject, async (context) =>
      redactProject(await setProjectArchived(context, context.params.id, false), context.member.permissions),
    ),
    handle(projectRoutes.deleteProject, (context) => deleteProject(context, context.params.id)),
    handle(projectRoutes.listBoqLines, (context) => listBoqLines(context, context.params.id)),
    handle(projectRoutes.listCutBars, (context) => listCutBars(context, context.params.id)),
  ],
};
