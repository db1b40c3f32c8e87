import type { Project, ProjectStatus } from '@pergola/domain/projects';
import { isOrder } from '@pergola/domain/quotes';

import { setProjectStatus } from '../projects/update-project-as-server';
import type { QuoteContext } from './quote-context';
import { selectQuoteRows, type QuoteRow } from './quote-rows';

function deriveStatus(currentStatus: ProjectStatus, quotes: QuoteRow[]): ProjectStatus {
  if (!quotes.some(isOrder)) return quotes.some((quote) => quote.status === 'sent') ? 'quoted' : 'draft';
  // A change order leaves a job wherever the workshop has it.
  return currentStatus === 'in_production' || currentStatus === 'done' ? currentStatus : 'approved';
}

/** Call after the status of any of the project's quotes has changed. */
export async function refreshProjectStatus(context: QuoteContext, project: Project): Promise<void> {
  const quotes = await selectQuoteRows(context.transaction).where('projectId', '=', project.id).execute();
  const status = deriveStatus(project.status, quotes);
  if (status !== project.status) await setProjectStatus(context, project.id, status);
}
