import { packParts } from './pack-pieces';
import type { BarPlan } from './saw-bar';
import type { WorkOrder } from './work-order';

/** The new bars that the pieces on `bars` would take on the own lists of `workOrders`. No piece may be scrap. */
export function packSeparately(
  bars: BarPlan[],
  workOrders: Pick<WorkOrder, 'number' | 'content'>[],
): BarPlan[] {
  const countByPart = new Map<string, number>();
  for (const { workOrderNumber, mark } of bars.flatMap((bar) => bar.pieces)) {
    const key = `${workOrderNumber}:${mark}`;
    countByPart.set(key, (countByPart.get(key) ?? 0) + 1);
  }
  return workOrders.flatMap(({ number, content }) => {
    const parts = content.sawParts
      .map((part) => ({ ...part, count: countByPart.get(`${number}:${part.mark}`) ?? 0 }))
      .filter((part) => part.count > 0);
    return packParts(parts, number, content.endTrimMm);
  });
}
