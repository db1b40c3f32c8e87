import { ProblemError } from '@pergola/domain/problems';

import { lockWorkshop, type WorkshopContext } from '../lock-workshop';
import { closeBatch } from './close-batch';
import { loadBatch } from './load-batch';

export async function finishBatch(context: WorkshopContext, id: string, revision: number): Promise<void> {
  await lockWorkshop(context);
  const batch = await loadBatch(context, id);
  if (batch.revision !== revision) throw new ProblemError('batch-changed');
  if (batch.status === 'finished') return;
  if (batch.status !== 'ready') throw new ProblemError('batch-not-ready');
  await closeBatch(context, batch, 'finished');
}
