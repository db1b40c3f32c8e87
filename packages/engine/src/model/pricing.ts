import type { PartScope } from './assembly';
import type { Coating } from './coating';
import type { CutDemand } from './cutting';
import type { Category, DecimalString, Unit } from './item';
import type { HardwareBasis } from './series';

/** A catalog item added to the project, such as a crane. */
export interface ServiceLine {
  id: string;
  itemId: string;
  qty: DecimalString;
}

export interface FreeLine {
  id: string;
  name: string;
  unit: Unit;
  qty: DecimalString;
  unitPrice: DecimalString;
}

export interface OverriddenValue {
  value: DecimalString;
  /** The calculated value at the time of the override. */
  replaced: DecimalString;
}

export interface LineOverride {
  lineKey: string;
  qty: OverriddenValue | null;
  unitPrice: OverriddenValue | null;
}

export interface RateOverride {
  designId: string;
  ratePerM2: DecimalString;
  /** The series' rate at the time of the override; null where it had none. */
  replaced: DecimalString | null;
}

/** A project's changes to its calculated price. They are kept apart from the price-free designs. */
export interface PricingAdjustments {
  services: ServiceLine[];
  freeLines: FreeLine[];
  lineOverrides: LineOverride[];
  rateOverrides: RateOverride[];
}

export const EMPTY_ADJUSTMENTS: PricingAdjustments = {
  services: [],
  freeLines: [],
  lineOverrides: [],
  rateOverrides: [],
};

export type LineScope = PartScope | 'fabrication' | 'finish' | 'service' | 'free';

export type QuantityExplanation =
  | { kind: 'bars'; pieces: CutDemand[]; barCount: number; stockMm: number }
  /** An item that is bought cut to size. */
  | { kind: 'pieces'; pieces: CutDemand[] }
  | { kind: 'hardware'; terms: { qty: DecimalString; per: HardwareBasis; basisCount: DecimalString }[] }
  | { kind: 'finish'; barCount: number }
  | {
      kind: 'fabrication';
      areaM2: DecimalString;
      ratePerM2: DecimalString;
      minimum: DecimalString;
      /** max(ratePerM2 × areaM2, minimum) */
      price: DecimalString;
      structureTotal: DecimalString;
    }
  | { kind: 'manual' };

/** A line of the bill of quantities without its price. */
export interface BoqQuantity {
  /** Unique in the project and stable across recalculation. For a service or a free line, its `id`. */
  key: string;
  /** Null for a service or a free line. */
  designId: string | null;
  scope: LineScope;
  /** Null for the fabrication line and free lines. */
  itemId: string | null;
  itemCode: string | null;
  nameHe: string;
  nameEn: string;
  category: Category;
  unit: Unit;
  coating: Coating | null;
  qty: DecimalString;
  explanation: QuantityExplanation;
}

interface AppliedOverride {
  calculatedQty: DecimalString;
  calculatedUnitPrice: DecimalString;
  /** Whether a replaced value has changed since the override was made. */
  isStale: boolean;
  /** On a fabrication line whose rate override is stale: that override as it is stored once it is kept. */
  keptRate?: RateOverride;
}

export interface BoqLine extends BoqQuantity {
  unitPrice: DecimalString;
  lineTotal: DecimalString;
  override: AppliedOverride | null;
}

export const MAX_DISCOUNT_PCT = 100;
export const MAX_VAT_PCT = 30;

export interface QuoteTotals {
  subtotal: DecimalString;
  discount: DecimalString;
  afterDiscount: DecimalString;
  vat: DecimalString;
  total: DecimalString;
}
