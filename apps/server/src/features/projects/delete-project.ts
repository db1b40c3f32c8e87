import type { MemberContext } from '../../http/handle';
import { recordHistory } from '../history/record-history';
import { prepareQuotesForProjectDeletion } from '../quotes/project-hooks';
import { lockProject } from './load-project';

export async function deleteProject(context: MemberContext, projectId: string): Promise<void> {
  const { name } = await lockProject(context, projectId);
  await prepareQuotesForProjectDeletion(context, projectId);
  await context.transaction.deleteFrom('projects').where('id', '=', projectId).execute();
  await recordHistory(context, { action: 'project.deleted', projectId, details: { name } });
}
