import { deriveProjectStatus, type Project } from '@pergola/domain/projects';

import { setProjectStatus } from '../projects/update-project-as-server';
import type { QuoteContext } from './quote-context';
import { selectQuoteRows } from './quote-rows';

/** Call after the status of any of the project's quotes has changed. */
export async function refreshProjectStatus(context: QuoteContext, project: Project): Promise<void> {
  const quotes = await selectQuoteRows(context.transaction).where('projectId', '=', project.id).execute();
  const status = deriveProjectStatus(project.status, quotes);
  if (status !== project.status) await setProjectStatus(context, project.id, status);
}
