import { attachCosts, ITEM_LIMITS, listBulkChanges, type BulkChange } from '@pergola/domain/catalog';
import { ProblemError } from '@pergola/domain/problems';

import type { MemberContext } from '../../http/handle';
import { lockPriceList, recordPriceListChange } from './change-price-list';
import { upsertCostedItems } from './costed-items';
import { listItemCosts } from './list-item-costs';
import { loadPriceList } from './load-price-list';

interface BulkChangeRequest {
  /** The revision that the user previewed, so that a resent percentage is never applied twice. */
  revision: string;
  change: BulkChange;
  excludedItemIds?: string[];
}

export async function applyBulkChange(
  context: MemberContext,
  { revision, change, excludedItemIds = [] }: BulkChangeRequest,
): Promise<{ changedCount: number }> {
  await lockPriceList(context, revision);
  const { items } = await loadPriceList(context);
  const changedItems = listBulkChanges(attachCosts(items, await listItemCosts(context)), change)
    .map(({ after }) => after)
    .filter(({ id }) => !excludedItemIds.includes(id));
  for (const { code, unitPrice, unitCost } of changedItems) {
    if (Math.max(Number(unitPrice), Number(unitCost)) > ITEM_LIMITS.maxUnitPrice) {
      throw new ProblemError('invalid-request', {
        reason: `The price of ${code} exceeds ${ITEM_LIMITS.maxUnitPrice}`,
      });
    }
  }
  await upsertCostedItems(context, JSON.stringify(changedItems));
  const changedCount = changedItems.length;
  await recordPriceListChange(context, 'prices.changed', { kind: change.kind, changedCount });
  return { changedCount };
}
