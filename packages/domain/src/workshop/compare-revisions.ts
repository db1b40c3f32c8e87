import Big from 'big.js';

import { allocatePieces, getShapeKey, type Allocation } from './allocate-pieces';
import { groupByKey } from './group-by-key';
import { isBarCut } from './saw-bar';
import type { PartCount, RevisionChanges, WorkOrder, WorkOrderContent } from './work-order';

type ComparedContent = Pick<WorkOrderContent, 'assemblies' | 'quantities' | 'sawParts'>;

function listParts({ assemblies }: ComparedContent): PartCount[] {
  return assemblies.flatMap(({ parts }) =>
    parts.map(({ placements, section, scope, itemCode, ...part }) => part),
  );
}

/** The quantities of `parts` beyond those of the same shapes in `previousParts`. */
function listAddedParts(previousParts: PartCount[], parts: PartCount[]): PartCount[] {
  const countByShape = new Map<string, number>();
  for (const part of previousParts) {
    const key = getShapeKey(part, part);
    countByShape.set(key, (countByShape.get(key) ?? 0) + part.count);
  }
  return parts.flatMap((part) => {
    const key = getShapeKey(part, part);
    const previousCount = countByShape.get(key) ?? 0;
    countByShape.set(key, Math.max(0, previousCount - part.count));
    return part.count > previousCount ? { ...part, count: part.count - previousCount } : [];
  });
}

function listAddedHardware(
  previous: ComparedContent,
  next: ComparedContent,
): RevisionChanges['addedHardware'] {
  const signedQuantities = [
    ...next.quantities,
    ...previous.quantities.map((quantity) => ({ ...quantity, qty: new Big(quantity.qty).neg().toFixed() })),
  ].filter(({ explanation }) => explanation.kind === 'hardware');
  return groupByKey(signedQuantities, ({ itemId }) => String(itemId)).flatMap((group) => {
    const [{ nameHe, nameEn, unit }] = group;
    const addedQty = group.reduce((sum, { qty }) => sum.plus(qty), new Big(0));
    return addedQty.gt(0) ? { nameHe, nameEn, unit, qty: addedQty.toFixed() } : [];
  });
}

function countPieces(allocations: Allocation[]): RevisionChanges['relabelledParts'] {
  return groupByKey(allocations, ({ piece, part }) => `${piece.mark}:${part?.mark}`).map((group) => {
    const [{ bar, piece, part }] = group;
    const { mark, role, lengthMm, endAnglesDeg } = part ?? piece;
    const { itemId, coating } = bar;
    return {
      mark,
      previousMark: piece.mark,
      role,
      itemId,
      coating,
      lengthMm,
      endAnglesDeg,
      count: group.length,
    };
  });
}

/** What reissuing `workOrder` with `content` keeps, adds and scraps. */
export function compareRevisions(
  workOrder: Pick<WorkOrder, 'number' | 'bars' | 'content'>,
  content: ComparedContent,
): RevisionChanges {
  const { allocations } = allocatePieces(workOrder.bars.filter(isBarCut), workOrder.number, content.sawParts);
  const kept = allocations.filter(({ bar, part }) => part !== null && !bar.isRecut);
  return {
    keptPieceCount: kept.length,
    addedParts: listAddedParts(listParts(workOrder.content), listParts(content)),
    addedHardware: listAddedHardware(workOrder.content, content),
    scrapParts: countPieces(allocations.filter(({ part }) => part === null)),
    relabelledParts: countPieces(kept.filter(({ piece, part }) => piece.mark !== part?.mark)),
  };
}
