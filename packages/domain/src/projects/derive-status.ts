import { isOrder, type Quote } from '../quotes/quote';
import type { ProjectStatus } from './records';

export function deriveProjectStatus(
  currentStatus: ProjectStatus,
  quotes: Pick<Quote, 'status'>[],
): ProjectStatus {
  if (!quotes.some(isOrder)) return quotes.some((quote) => quote.status === 'sent') ? 'quoted' : 'draft';
  // A change order leaves a job wherever the workshop has it.
  return currentStatus === 'in_production' || currentStatus === 'done' ? currentStatus : 'approved';
}
