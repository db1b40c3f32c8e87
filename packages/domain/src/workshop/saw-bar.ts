import type { Coating, Part } from '@pergola/engine';

/** One profile in one coating. Only pieces of the same material share a bar. */
export interface Material {
  itemId: string;
  coating: Coating | null;
}

/** One cut piece of a work order's part. */
export interface Piece extends Pick<Part, 'mark' | 'role' | 'lengthMm' | 'endAnglesDeg'> {
  workOrderNumber: number;
  /** Set on a cut piece that its work order no longer needs. It is never used again. */
  isScrap: boolean;
}

/** A bar to buy, a whole bar on the rack, or an offcut on the rack. */
type BarSource = 'new' | 'rack-bar' | 'rack-offcut';

/**
 * `settled` is cut and booked on the rack. `withdrawn` was replaced by another plan before it was cut; it is
 * kept because a device that was offline can still report it as cut.
 */
export type BarStatus = 'planned' | 'cut' | 'settled' | 'withdrawn';

export interface BarPlan extends Material {
  source: BarSource;
  /** Null for a new bar. */
  rackItemId: string | null;
  stockMm: number;
  endTrimMm: number;
  pieces: Piece[];
  /** Its pieces replace miscut ones, so they do not count toward a part's quantity. */
  isRecut: boolean;
}

/** One physical bar, on the list of either a work order or a batch. */
export interface SawBar extends BarPlan {
  id: string;
  status: BarStatus;
  /** Null for a bar on a work order's own list. */
  batchId: string | null;
}

export function isBarCut({ status }: SawBar): boolean {
  return status === 'cut' || status === 'settled';
}

/** Whether a batch or a reissue may move the bar's pieces to other bars. */
export function isBarReplaceable({ status, batchId, isRecut }: SawBar): boolean {
  return status === 'planned' && batchId === null && !isRecut;
}
