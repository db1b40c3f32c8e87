import { allocatePieces, type Allocation } from './allocate-pieces';
import { groupByKey } from './group-by-key';
import { getMaterialKey } from './materials';
import { packParts } from './pack-pieces';
import { isBarCut, isBarReplaceable, type BarPlan, type Piece, type SawBar } from './saw-bar';
import type { WorkOrderContent } from './work-order';

export type SawDemand = Pick<WorkOrderContent, 'sawParts' | 'endTrimMm'>;

export interface Reconciliation {
  /** Existing bars whose pieces or status change. */
  changedBars: SawBar[];
  /** New bars for the work order's own list. */
  addedBars: BarPlan[];
  /** New bars for the pieces that are still needed from withdrawn batch bars. */
  batchRemainders: { batchId: string; bars: BarPlan[] }[];
}

interface BarChange {
  bar: SawBar;
  /** The pieces of a withdrawn `bar` that are still needed. */
  remainingPieces: Piece[];
}

/** The uncut own bars of every material that has too few or too many pieces, or another bar length or trim. */
function listOutdatedBars(
  bars: SawBar[],
  workOrderNumber: number,
  { sawParts, endTrimMm }: SawDemand,
): SawBar[] {
  const { allocations, missingParts } = allocatePieces(bars, workOrderNumber, sawParts);
  const surplusBars = allocations.filter(({ part }) => part === null).map(({ bar }) => bar);
  const wrongStockBars = allocations
    .filter(({ bar, part }) => bar.stockMm !== part?.stockMm || bar.endTrimMm !== endTrimMm)
    .map(({ bar }) => bar)
    .filter(isBarReplaceable);
  const materialKeys = new Set([...missingParts, ...surplusBars, ...wrongStockBars].map(getMaterialKey));
  return bars.filter((bar) => isBarReplaceable(bar) && materialKeys.has(getMaterialKey(bar)));
}

function withdrawBar(bar: SawBar): SawBar {
  return { ...bar, status: 'withdrawn' };
}

/**
 * Returns the bars that change. An unneeded piece becomes scrap if it is cut. Otherwise its bar is withdrawn
 * with all its pieces, so that a late tick records what was really cut, and the needed ones become a remainder.
 */
function applyAllocations(allocations: Allocation[]): BarChange[] {
  const changes = allocations.filter(
    ({ piece, part }) => piece.mark !== part?.mark || piece.role !== part.role,
  );
  const partByPiece = new Map(changes.map(({ piece, part }) => [piece, part]));
  return [...new Set(changes.map(({ bar }) => bar))].map((bar) => {
    const pieces = bar.pieces.flatMap((piece) => {
      const part = partByPiece.get(piece);
      // Copied, because `partByPiece` tells pieces apart by identity and a remainder must not share them.
      if (part === undefined) return { ...piece };
      if (part !== null) return { ...piece, mark: part.mark, role: part.role };
      return isBarCut(bar) ? { ...piece, isScrap: true } : [];
    });
    return pieces.length < bar.pieces.length
      ? { bar: withdrawBar(bar), remainingPieces: pieces }
      : { bar: { ...bar, pieces }, remainingPieces: [] };
  });
}

function listBatchRemainders(changes: BarChange[]): Reconciliation['batchRemainders'] {
  const remainders = changes.flatMap(({ bar: { id, status, batchId, ...plan }, remainingPieces }) =>
    batchId !== null && remainingPieces.length > 0
      ? { batchId, bar: { ...plan, pieces: remainingPieces } }
      : [],
  );
  return groupByKey(remainders, ({ batchId }) => batchId).map((group) => ({
    batchId: group[0].batchId,
    bars: group.map(({ bar }) => bar),
  }));
}

/**
 * Returns the changes after which every piece of `demand` is on exactly one bar. `bars` are all the bars that
 * hold a piece of the work order and are not withdrawn.
 */
export function reconcileBars(bars: SawBar[], workOrderNumber: number, demand: SawDemand): Reconciliation {
  const outdatedBars = new Set(listOutdatedBars(bars, workOrderNumber, demand));
  const keptBars = bars.filter((bar) => !outdatedBars.has(bar));
  const { allocations, missingParts } = allocatePieces(keptBars, workOrderNumber, demand.sawParts);
  const changes = applyAllocations(allocations);
  return {
    changedBars: [...[...outdatedBars].map(withdrawBar), ...changes.map(({ bar }) => bar)],
    addedBars: packParts(missingParts, workOrderNumber, demand.endTrimMm),
    batchRemainders: listBatchRemainders(changes),
  };
}
