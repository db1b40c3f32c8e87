import { DESIGN_LIMITS, type Limits } from '../design/limits';
import type { CatalogSettings } from '../model/catalog';
import type { SeriesRuleKey } from '../model/series';

/** The lower limits of spacings also bound the number of pieces, and so the calculation time. */
export const SERIES_RULE_LIMITS: Record<SeriesRuleKey, Limits> = {
  maxBayMm: { min: 400, max: 12_000 },
  maxMitreDeg: { min: 45, max: 85 },
  postInsertionMm: { min: 0, max: 1000 },
  postFootAllowanceMm: { min: 0, max: 200 },
  maxPostSpanMm: { min: 1000, max: 12_000 },
  maxDividerSpanMm: { min: 1000, max: 12_000 },
  maxSlatSpanMm: { min: 400, max: 12_000 },
  maxCantileverMm: { min: 300, max: 2000 },
  wallAnchorSpacingMm: { min: 100, max: 3000 },
  tieRodSpacingMm: { min: 500, max: 6000 },
  tieRodSlopePct: { min: 25, max: 150 },
  defaultSlatGapMm: DESIGN_LIMITS.slatGapMm,
  slatClearanceMm: { min: 0, max: 100 },
  angleClearanceMm: { min: 0, max: 200 },
  bladePitchMm: { min: 50, max: 500 },
  bladeClearanceMm: { min: 0, max: 200 },
  bladeOpeningDeg: { min: 45, max: 180 },
  maxBladeSpanMm: { min: 1000, max: 12_000 },
  maxModuleLengthMm: { min: 1000, max: 12_000 },
  battenSpacingMm: { min: 200, max: 3000 },
  sheetSlopePct: { min: 0, max: 20 },
  sheetOverhangMm: { min: 0, max: 300 },
  sheetLapMm: { min: 0, max: 300 },
  sheetFixingSpacingMm: { min: 50, max: 2000 },
  areaPerDownpipeM2: { min: 5, max: 200 },
  screenSlatGapMm: DESIGN_LIMITS.slatGapMm,
  maxZipScreenWidthMm: { min: 1000, max: 12_000 },
  maxLedCircuitMm: { min: 1000, max: 200_000 },
};

export const CUT_ALLOWANCE_LIMITS: Limits = { min: -200, max: 200 };
export const STOCK_LENGTH_LIMITS: Limits = { min: 500, max: 20_000 };

export const CATALOG_SETTING_LIMITS: Record<keyof CatalogSettings, Limits> = {
  endTrimMm: { min: 0, max: 100 },
  permitMaxAreaM2: { min: 1, max: 1000 },
  permitMinOpenPct: { min: 0, max: 90 },
};
