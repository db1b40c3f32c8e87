import type { Infer } from '@pergola/api';
import type { workshopRoutes } from '@pergola/api/routes/workshop';
import { ProblemError } from '@pergola/domain/problems';
import { listSurplusBars } from '@pergola/domain/workshop';

import type { MemberContext } from '../../../http/handle';
import { recordHistory } from '../../history/record-history';
import { loadBatch } from '../batches/load-batch';
import { lockWorkshop } from '../lock-workshop';
import { storeRackStock } from '../rack/store-rack-stock';
import { loadPurchaseList } from './load-purchase-list';

/** Replaces the batch's previous order, so a surplus bar counts either there or on the rack, never on both. */
export async function markBatchOrdered(
  context: MemberContext,
  id: string,
  { contentHash, addsSurplusToRack }: Infer<typeof workshopRoutes.markBatchOrdered.body>,
): Promise<void> {
  await lockWorkshop(context);
  const batch = await loadBatch(context, id);
  const list = await loadPurchaseList(context, batch);
  if (list.contentHash !== contentHash) throw new ProblemError('purchase-list-changed');

  if (addsSurplusToRack) {
    await storeRackStock(
      context,
      listSurplusBars(list.order).map((line) => ({ ...line, isOffcut: false, count: Number(line.qty) })),
    );
  }
  await context.transaction
    .updateTable('batches')
    .set({
      orderedAt: context.now.toISOString(),
      orderedLines: JSON.stringify(list.items),
      hasPurchaseChanges: false,
    })
    .where('id', '=', id)
    .execute();
  await recordHistory(context, {
    action: 'batch.ordered',
    details: { number: batch.number, addsSurplusToRack },
  });
}
