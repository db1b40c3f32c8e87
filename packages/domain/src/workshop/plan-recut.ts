import { ProblemError } from '../problems';
import { getShapeKey } from './allocate-pieces';
import { createNewStock, createPieces, createRackStock, packPieces } from './pack-pieces';
import { getAvailableCount, listFittingRackItems, type RackItem } from './rack';
import type { BarPlan, SawBar } from './saw-bar';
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

/** Bars for the pieces of a recut `bar` that lost its rack item: from the shortest one that fits, or new. */
export function replanRecut(workOrder: RecutWorkOrder, bar: BarPlan, rackItems: RackItem[]): BarPlan[] {
  return workOrder.content.sawParts
    .map((part) => ({ ...part, count: bar.pieces.filter(({ mark }) => mark === part.mark).length }))
    .filter((part) => part.count > 0)
    .flatMap((part) => {
      const [rackItem] = listRecutSources(workOrder, part, rackItems);
      return planRecut(workOrder, part, { rackItems, rackItemId: rackItem?.id ?? null });
    });
}

function listPieceKeys(bar: BarPlan): string[] {
  return bar.pieces.map((piece) => `${piece.workOrderNumber}:${getShapeKey(bar, piece)}`);
}

/** The bars among `plannedRecuts` whose pieces `cutRecut` supplies. A recut bar's pieces are all of one part. */
export function listDuplicateRecuts(cutRecut: BarPlan, plannedRecuts: SawBar[]): SawBar[] {
  const cutKeys = new Set(listPieceKeys(cutRecut));
  const duplicates: SawBar[] = [];
  let remainingCount = cutRecut.pieces.length;
  for (const bar of plannedRecuts) {
    if (bar.pieces.length > remainingCount || !listPieceKeys(bar).every((key) => cutKeys.has(key))) continue;
    duplicates.push(bar);
    remainingCount -= bar.pieces.length;
  }
  return duplicates;
}
