import { allocatePieces, type Allocation } from './allocate-pieces';
import { getMaterialKey } from './materials';
import { packParts } from './pack-pieces';
import { isBarCut, isBarReplaceable, type BarPlan, type SawBar } from './saw-bar';
import type { WorkOrderContent } from './work-order';

export type SawDemand = Pick<WorkOrderContent, 'sawParts' | 'endTrimMm'>;

export interface Reconciliation {
  /** Existing bars whose pieces or status change. */
  changedBars: SawBar[];
  /** New bars for the work order's own list. */
  addedBars: BarPlan[];
}

/** The uncut own bars of every material that has too few or too many pieces. */
function listOutdatedBars(bars: SawBar[], workOrderNumber: number, { sawParts }: SawDemand): SawBar[] {
  const { allocations, missingParts } = allocatePieces(bars, workOrderNumber, sawParts);
  const surplusBars = allocations.filter(({ part }) => part === null).map(({ bar }) => bar);
  const materialKeys = new Set([...missingParts, ...surplusBars].map(getMaterialKey));
  return bars.filter((bar) => isBarReplaceable(bar) && materialKeys.has(getMaterialKey(bar)));
}

function withdrawBar(bar: SawBar): SawBar {
  return { ...bar, status: 'withdrawn' };
}

/** Returns the bars that change. An unneeded piece becomes scrap if it is cut, and is otherwise removed. */
function applyAllocations(allocations: Allocation[]): SawBar[] {
  const changes = allocations.filter(
    ({ piece, part }) => piece.mark !== part?.mark || piece.role !== part.role,
  );
  const partByPiece = new Map(changes.map(({ piece, part }) => [piece, part]));
  return [...new Set(changes.map(({ bar }) => bar))].map((bar) => {
    const pieces = bar.pieces.flatMap((piece) => {
      const part = partByPiece.get(piece);
      if (part === undefined) return piece;
      if (part !== null) return { ...piece, mark: part.mark, role: part.role };
      return isBarCut(bar) ? { ...piece, isScrap: true } : [];
    });
    return pieces.length === 0 ? withdrawBar(bar) : { ...bar, pieces };
  });
}

/**
 * Returns the changes after which every piece of `demand` is on exactly one bar. `bars` are all the bars that
 * hold a piece of the work order and are not withdrawn.
 */
export function reconcileBars(bars: SawBar[], workOrderNumber: number, demand: SawDemand): Reconciliation {
  const outdatedBars = new Set(listOutdatedBars(bars, workOrderNumber, demand));
  const keptBars = bars.filter((bar) => !outdatedBars.has(bar));
  const { allocations, missingParts } = allocatePieces(keptBars, workOrderNumber, demand.sawParts);
  return {
    changedBars: [...[...outdatedBars].map(withdrawBar), ...applyAllocations(allocations)],
    addedBars: packParts(missingParts, workOrderNumber, demand.endTrimMm),
  };
}
