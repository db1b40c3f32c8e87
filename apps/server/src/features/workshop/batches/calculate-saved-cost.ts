import type { RouteOutput } from '@pergola/api';
import type { workshopRoutes } from '@pergola/api/routes/workshop';
import { indexCosts } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';
import { sumDecimals } from '@pergola/engine';
import Big from 'big.js';

import { assertAccess } from '../../../http/guard';
import type { MemberContext } from '../../../http/handle';
import { listItemCosts } from '../../catalog/list-item-costs';
import { loadBatch } from './load-batch';

/** Calculated on each request, so that no cost is stored with the batch. */
export async function calculateSavedCost(
  context: MemberContext,
  batchId: string,
): Promise<RouteOutput<typeof workshopRoutes.getBatchSavedCost>> {
  assertAccess(context.member, 'manufacturing.view');
  const { result } = await loadBatch(context, batchId);
  if (result === null) throw new ProblemError('batch-not-ready');
  const costByItemId = indexCosts(await listItemCosts(context));
  const amount = sumDecimals(
    result.savedQuantities.map(({ itemId, qty }) => new Big(qty).times(costByItemId.get(itemId) ?? 0)),
  );
  return {
    amount: amount.toFixed(2, Big.roundHalfUp),
    uncostedItemCount: result.savedQuantities.filter(({ itemId }) => !costByItemId.has(itemId)).length,
  };
}
