import { sumDecimals } from '@pergola/engine';
import Big from 'big.js';

import { allocatePieces, getShapeKey, type Allocation } from './allocate-pieces';
import { groupByKey } from './group-by-key';
import { getPanelWidthMm } from './materials';
import { isBarCut } from './saw-bar';
import type { RevisionChanges, WorkOrder, WorkOrderContent } from './work-order';

type ComparedContent = Pick<WorkOrderContent, 'assemblies' | 'quantities' | 'sawParts'>;

type ListedParts = RevisionChanges['addedParts'];

function listParts({ assemblies }: ComparedContent): ListedParts {
  return assemblies
    .flatMap((assembly) => assembly.parts)
    .map((part) => {
      const { placements, section, scope, itemCode, ...partCount } = part;
      return { ...partCount, widthMm: getPanelWidthMm(part) };
    });
}

function getSizeKey(part: ListedParts[number]): string {
  return `${getShapeKey(part, part)}:${part.widthMm}`;
}

/** The quantities of `parts` beyond those of the same shapes in `previousParts`. */
function listAddedParts(previousParts: ListedParts, parts: ListedParts): ListedParts {
  const countByShape = new Map<string, number>();
  for (const part of previousParts) {
    const key = getSizeKey(part);
    countByShape.set(key, (countByShape.get(key) ?? 0) + part.count);
  }
  return parts.flatMap((part) => {
    const key = getSizeKey(part);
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
  return groupByKey(signedQuantities, ({ itemId, nameEn, unit }) => itemId ?? `${nameEn}:${unit}`).flatMap(
    (group) => {
      const [{ nameHe, nameEn, unit }] = group;
      const addedQty = sumDecimals(group.map(({ qty }) => qty));
      return addedQty.gt(0) ? { nameHe, nameEn, unit, qty: addedQty.toFixed() } : [];
    },
  );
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
