import type { ExtraKind, PartRole } from './assembly';
import type { Design, DesignField } from './design';
import type { DecimalString } from './item';
import type { ProfileRole } from './series';

type FixDetails =
  | { kind: 'add-joints'; addedPostCount: number; addedCrossBeamCount: number }
  | { kind: 'use-longer-bar'; itemCode: string; stockMm: number }
  | { kind: 'add-supports'; addedPostCount: number; addedCrossBeamCount: number }
  | { kind: 'set-value'; field: DesignField; value: number }
  /** Returns the field to its automatic or default value. */
  | { kind: 'reset-field'; field: DesignField };

/** A one-tap change to a design; see `applyFix`. */
export type Fix = FixDetails & { designId: string; changes: Partial<Design> };

export type DesignProblemDetails =
  | { code: 'out-of-range'; min: number; max: number }
  | { code: 'impossible-outline' }
  | { code: 'too-few-posts'; min: number }
  | { code: 'no-wall' }
  | { code: 'post-without-position' }
  | { code: 'posts-overlap' }
  | { code: 'unknown-series' }
  | { code: 'unknown-item' }
  | { code: 'missing-profile'; role: ProfileRole }
  | { code: 'missing-weight'; itemCode: string }
  | { code: 'too-many-pieces'; max: number }
  | { code: 'part-too-short'; role: PartRole }
  | {
      code: 'part-exceeds-stock';
      /** The longest such part of its role and item. */
      mark: string;
      role: PartRole;
      itemCode: string;
      lengthMm: number;
      stockMm: number;
      endTrimMm: number;
    };

/** Something that blocks quoting. */
export type DesignProblem = DesignProblemDetails & {
  /** Null for a problem in the pricing adjustments. */
  designId: string | null;
  /** The field beside which to show it, if any. */
  field: DesignField | null;
  fixes: Fix[];
};

type AdviceDetails =
  | { code: 'post-span' | 'divider-span' | 'slat-span'; spanMm: number; limitMm: number }
  | { code: 'unsupported-corner'; limitMm: number }
  /** The part with the steepest cut, which is measured from square. */
  | { code: 'steep-mitre'; mark: string; role: PartRole; angleDeg: number; limitDeg: number }
  | { code: 'extra-omitted'; extra: ExtraKind }
  | { code: 'permit-area'; areaM2: DecimalString; limitM2: number }
  /** `passingGapMm` is null when no slat gap would reach `limitPct`. */
  | { code: 'permit-open-share'; openPct: DecimalString; limitPct: number; passingGapMm: number | null }
  | { code: 'materials-exceed-rate'; structureTotal: DecimalString; price: DecimalString };

/** Something that the user should know. It never blocks quoting. */
export type Advice = AdviceDetails & { designId: string; fixes: Fix[] };
