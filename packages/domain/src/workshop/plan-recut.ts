import { ProblemError } from '../problems';
import { createNewStock, createPieces, createRackStock, packPieces } from './pack-pieces';
import { getAvailableCount, listFittingRackItems, type RackItem } from './rack';
import type { BarPlan } from './saw-bar';
import type { SawPart, WorkOrder } from './work-order';

type RecutWorkOrder = Pick<WorkOrder, 'number' | 'content'>;

/** The rack items that can supply all `part.count` pieces, shortest first. */
export function listRecutSources(
  { number, content }: RecutWorkOrder,
  part: SawPart,
  rackItems: RackItem[],
): RackItem[] {
  const pieces = createPieces(part, number);
  return listFittingRackItems(rackItems, part, content.endTrimMm).filter(
    (item) => packPieces(pieces, createRackStock(item, content.endTrimMm)).length <= getAvailableCount(item),
  );
}

/** Bars for `part.count` replacement pieces, from a rack item or, when `rackItemId` is null, from new bars. */
export function planRecut(
  workOrder: RecutWorkOrder,
  part: SawPart,
  { rackItems, rackItemId }: { rackItems: RackItem[]; rackItemId: string | null },
): BarPlan[] {
  const { endTrimMm } = workOrder.content;
  const rackItem = listRecutSources(workOrder, part, rackItems).find(({ id }) => id === rackItemId);
  if (rackItemId !== null && rackItem === undefined) throw new ProblemError('rack-item-unavailable');
  const stock = rackItem
    ? createRackStock(rackItem, endTrimMm)
    : createNewStock(part, part.stockMm, endTrimMm);
  return packPieces(createPieces(part, workOrder.number), stock).map((bar) => ({ ...bar, isRecut: true }));
}
