export const KERF_MM = 4;
export const DEFAULT_MIN_OFFCUT_MM = 500;

export interface CutDemand {
  lengthMm: number;
  count: number;
}

export interface StockSupply {
  lengthMm: number;
  /** Bars available; unlimited when omitted. */
  count?: number;
}

export interface CuttingInput {
  parts: CutDemand[];
  stock: StockSupply[];
  kerfMm: number;
  /** Removed from each end of a new bar; 0 when omitted. */
  endTrimMm?: number;
}

export interface CutBar {
  stockMm: number;
  cutsMm: number[];
  offcutMm: number;
}

export interface CuttingPlan {
  bars: CutBar[];
}
