import type { DecimalString } from './item';
import type { RoofType } from './design';

/** The roles for which a series names a profile or sheet. A louver roof has its own posts and beams. */
export const PROFILE_ROLES = [
  'post',
  'front-beam',
  'wall-beam',
  'side-beam',
  'cross-beam',
  'divider',
  'angle',
  'slat',
  'louver-post',
  'louver-beam',
  'louver-gutter',
  'blade',
  'link-bar',
  'infill',
  'batten',
  'riser',
  'sheet',
  'flashing',
  'gutter',
  'downpipe',
  'tie-rod',
  'led-strip',
  'screen-upright',
  'screen-slat',
  'zip-screen',
] as const;
export type ProfileRole = (typeof PROFILE_ROLES)[number];

/** The keys of a series' whole-number rules, by subject. */
export const SERIES_RULE_GROUPS = {
  frame: ['maxBayMm', 'maxMitreDeg', 'postInsertionMm', 'postFootAllowanceMm'],
  spans: ['maxPostSpanMm', 'maxDividerSpanMm', 'maxSlatSpanMm', 'maxCantileverMm'],
  walls: ['wallAnchorSpacingMm', 'tieRodSpacingMm', 'tieRodSlopePct'],
  slats: ['defaultSlatGapMm', 'slatClearanceMm', 'angleClearanceMm'],
  louvers: ['bladePitchMm', 'bladeClearanceMm', 'bladeOpeningDeg', 'maxBladeSpanMm', 'maxModuleLengthMm'],
  sheet: ['battenSpacingMm', 'sheetSlopePct', 'sheetOverhangMm', 'sheetLapMm', 'sheetFixingSpacingMm'],
  extras: ['areaPerDownpipeM2', 'screenSlatGapMm', 'maxZipScreenWidthMm', 'maxLedCircuitMm'],
} as const;
export type SeriesRuleGroup = keyof typeof SERIES_RULE_GROUPS;
export type SeriesRuleKey = (typeof SERIES_RULE_GROUPS)[SeriesRuleGroup][number];
export type SeriesRules = Record<SeriesRuleKey, number>;

/** What a hardware rule counts. `metre` is a metre of perimeter, and `m2` a square metre of roof. */
export const HARDWARE_BASES = [
  'pergola',
  'metre',
  'm2',
  'corner',
  'joint',
  'post',
  'divider',
  'slat',
  'wall-anchor',
  'chemical-anchor',
  'tie-rod',
  'blade',
  'blade-metre',
  'module',
  'batten-fixing',
  'sheet-fixing',
  'flashing',
  'downpipe',
  'led',
  'screen-upright',
  'screen-slat',
  'zip-screen',
] as const;
export type HardwareBasis = (typeof HARDWARE_BASES)[number];

export interface HardwareRule {
  itemId: string;
  qty: DecimalString;
  per: HardwareBasis;
}

export const FINISH_SURCHARGES = ['special-ral', 'woodgrain'] as const;
type FinishSurcharge = (typeof FINISH_SURCHARGES)[number];

/** How a workshop builds with one profile system. */
export interface Series {
  id: string;
  code: string;
  nameHe: string;
  nameEn: string;
  /** A retired series still calculates, but is not offered for new designs. */
  isRetired: boolean;
  /** Item ids; null where the series does not offer the role. */
  profiles: Record<ProfileRole, string | null>;
  /** The slats and sheets that a design may choose besides those in `profiles`. */
  slatItemIds: string[];
  sheetItemIds: string[];
  /** Added to the cut length of every piece of a role; may be negative. */
  cutAllowancesMm: Partial<Record<ProfileRole, number>>;
  rules: SeriesRules;
  hardware: HardwareRule[];
  /** RAL colours without a surcharge. */
  standardColorCodes: string[];
  finishItemIds: Record<FinishSurcharge, string | null>;
}

export interface RoofRate {
  ratePerM2: DecimalString;
  minimum: DecimalString;
}

export interface PricedSeries extends Series {
  /** Null where the roof type sells for the sum of its materials. */
  rates: Record<RoofType, RoofRate | null>;
}
