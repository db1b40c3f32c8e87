import { groupByKey } from './group-by-key';
import { getMaterialKey } from './materials';
import { isBarCut, isBarReplaceable, type Material, type Piece, type SawBar } from './saw-bar';
import type { SawPart } from './work-order';

export interface Allocation {
  bar: SawBar;
  piece: Piece;
  /** The part that the piece serves as; null when no part needs it. */
  part: SawPart | null;
}

/** Pieces with the same key are interchangeable, whatever their marks. */
export function getShapeKey(material: Material, cut: Pick<Piece, 'lengthMm' | 'endAnglesDeg'>): string {
  return `${getMaterialKey(material)}:${cut.lengthMm}:${cut.endAnglesDeg.join()}`;
}

/**
 * Matches a work order's pieces on `bars` to `parts`: cut pieces first, then those in batches, then those on
 * its own list. `missingParts` holds the quantities that no piece covers.
 */
export function allocatePieces(
  bars: SawBar[],
  workOrderNumber: number,
  parts: SawPart[],
): { allocations: Allocation[]; missingParts: SawPart[] } {
  const openParts = parts.map((part) => ({ ...part }));
  const shapeGroups = groupByKey(openParts, (part) => getShapeKey(part, part));
  const partsByShape = new Map(shapeGroups.map((group) => [getShapeKey(group[0], group[0]), group]));
  const allocations = bars.flatMap((bar) =>
    bar.pieces
      .filter((piece) => piece.workOrderNumber === workOrderNumber && !piece.isScrap)
      .map((piece): Allocation => ({ bar, piece, part: null })),
  );

  function assignPart(allocation: Allocation, isAcceptable: (part: SawPart) => boolean): void {
    const { bar, piece } = allocation;
    const part = partsByShape
      .get(getShapeKey(bar, piece))
      ?.find((candidate) => isAcceptable(candidate) && (bar.isRecut || candidate.count > 0));
    if (part === undefined || allocation.part !== null) return;
    allocation.part = part;
    if (!bar.isRecut) part.count -= 1;
  }

  const priorityGroups = [
    allocations.filter(({ bar }) => isBarCut(bar)),
    allocations.filter(({ bar }) => !isBarCut(bar) && !isBarReplaceable(bar)),
    allocations.filter(({ bar }) => isBarReplaceable(bar)),
  ];
  for (const group of priorityGroups) {
    // A piece keeps its mark where it can, so that its printed label stays right.
    for (const allocation of group) assignPart(allocation, (part) => part.mark === allocation.piece.mark);
    for (const allocation of group) assignPart(allocation, () => true);
  }
  return { allocations, missingParts: openParts.filter((part) => part.count > 0) };
}
