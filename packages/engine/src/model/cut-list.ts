import type { PartScope } from './assembly';
import type { Coating } from './coating';
import type { CutBar } from './cutting';
import type { DecimalString, Section } from './item';

export interface MarkedBar extends CutBar {
  /** The mark of the part that each of `cutsMm` makes. */
  marks: string[];
}

/** The bars of one item and coating, for the structure or one extra of one pergola. */
export interface CutGroup {
  /** Equal to the key of the BOQ line that bills these bars. */
  key: string;
  designId: string;
  scope: PartScope;
  itemId: string;
  itemCode: string;
  nameHe: string;
  nameEn: string;
  section: Section;
  coating: Coating | null;
  stockMm: number;
  endTrimMm: number;
  bars: MarkedBar[];
  /** The share of the bars' length that does not become parts, to one decimal place. */
  wastePct: DecimalString;
}

/** Identical bars, shown once. */
export interface FoldedBar<Bar> {
  bar: Bar;
  count: number;
}
