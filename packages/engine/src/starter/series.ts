import type { HardwareBasis, PricedSeries, ProfileRole, SeriesRules } from '../model/series';
import type { StarterItemCode } from './items';

const PROFILES: Record<ProfileRole, StarterItemCode> = {
  post: 'PS-100',
  'front-beam': 'BM-120',
  'wall-beam': 'BM-120',
  'side-beam': 'BM-120',
  'cross-beam': 'BM-120',
  divider: 'BM-120',
  angle: 'AN-30',
  slat: 'SL-70',
  'louver-post': 'LV-PS',
  'louver-beam': 'LV-BM',
  'louver-gutter': 'LV-GT',
  blade: 'LV-200',
  'link-bar': 'LV-LB',
  infill: 'LV-FILL',
  batten: 'BT-40',
  riser: 'BT-40',
  sheet: 'SH-WV',
  flashing: 'FL-300',
  gutter: 'GT-120',
  downpipe: 'DP-60',
  'tie-rod': 'TR-16',
  'led-strip': 'LED-24',
  'screen-upright': 'UP-40',
  'screen-slat': 'SL-70',
  'zip-screen': 'ZIP-01',
};

const RULES: SeriesRules = {
  maxBayMm: 1200,
  maxMitreDeg: 60,
  postInsertionMm: 0,
  postFootAllowanceMm: 10,
  maxPostSpanMm: 4000,
  maxDividerSpanMm: 4000,
  maxSlatSpanMm: 1500,
  maxCantileverMm: 1000,
  wallAnchorSpacingMm: 500,
  tieRodSpacingMm: 2000,
  tieRodSlopePct: 50,
  defaultSlatGapMm: 20,
  slatClearanceMm: 10,
  angleClearanceMm: 15,
  bladePitchMm: 200,
  bladeClearanceMm: 40,
  bladeOpeningDeg: 130,
  maxBladeSpanMm: 4500,
  maxModuleLengthMm: 8000,
  battenSpacingMm: 500,
  sheetSlopePct: 5,
  sheetOverhangMm: 150,
  sheetLapMm: 45,
  sheetFixingSpacingMm: 230,
  areaPerDownpipeM2: 20,
  screenSlatGapMm: 20,
  maxZipScreenWidthMm: 5000,
  maxLedCircuitMm: 15_000,
};

const HARDWARE: [per: HardwareBasis, qty: number, code: StarterItemCode][] = [
  ['corner', 1, 'CL-01'],
  ['corner', 8, 'SC-FR'],
  ['joint', 1, 'JS-01'],
  ['joint', 8, 'SC-FR'],
  ['divider', 2, 'UB-40'],
  ['divider', 8, 'SC-FR'],
  ['slat', 2, 'SC-SL'],
  ['post', 1, 'PB-TOP'],
  ['post', 1, 'PB-FT'],
  ['post', 4, 'AK-10'],
  ['wall-anchor', 1, 'AK-10'],
  ['chemical-anchor', 1, 'AK-CH'],
  ['tie-rod', 1, 'TR-KIT'],
  ['blade', 2, 'LV-CAP'],
  ['blade', 2, 'LV-PIN'],
  ['blade', 2, 'LV-BSH'],
  ['blade-metre', 1, 'LV-SEAL'],
  ['module', 1, 'LV-MOT'],
  ['module', 1, 'LV-CTL'],
  ['module', 2, 'LV-DRN'],
  ['batten-fixing', 2, 'SC-FR'],
  ['sheet-fixing', 1, 'SC-SH'],
  ['flashing', 1, 'SE-01'],
  ['downpipe', 1, 'DP-KIT'],
  ['led', 1, 'LED-PS'],
  ['screen-upright', 2, 'UB-40'],
  ['screen-upright', 2, 'AK-10'],
  ['screen-slat', 2, 'SC-SL'],
];

export function createStarterSeries(
  createId: () => string,
  getItemId: (code: StarterItemCode) => string,
): PricedSeries[] {
  function createSeries(
    names: Pick<PricedSeries, 'code' | 'nameHe' | 'nameEn'>,
    frameCode: StarterItemCode,
    fixedRoofRatePerM2: string,
  ): PricedSeries {
    const codes = Object.entries({ ...PROFILES, 'front-beam': frameCode, 'side-beam': frameCode });
    const profiles = Object.fromEntries(codes.map(([role, code]) => [role, getItemId(code)]));
    return {
      id: createId(),
      ...names,
      isRetired: false,
      profiles: profiles as Record<ProfileRole, string>,
      slatItemIds: (['SL-40', 'SL-100'] as const).map(getItemId),
      sheetItemIds: (['SH-06', 'SH-08', 'SH-10', 'SH-16'] as const).map(getItemId),
      cutAllowancesMm: {},
      rules: { ...RULES },
      hardware: HARDWARE.map(([per, qty, code]) => ({ itemId: getItemId(code), qty: String(qty), per })),
      standardColorCodes: ['RAL 7016', 'RAL 9016', 'RAL 1013', 'RAL 9006', 'RAL 9005'],
      finishItemIds: { 'special-ral': getItemId('FN-RAL'), woodgrain: getItemId('FN-WOOD') },
      rates: {
        slats: { ratePerM2: fixedRoofRatePerM2, minimum: '5000.00' },
        louvers: { ratePerM2: '3400.00', minimum: '25000.00' },
        solid: { ratePerM2: fixedRoofRatePerM2, minimum: '5000.00' },
      },
    };
  }

  return [
    createSeries({ code: 'plain-120', nameHe: 'חלק 120', nameEn: 'Plain 120' }, 'BM-120', '850.00'),
    createSeries({ code: 'double-t-120', nameHe: 'דאבל טי 120', nameEn: 'Double-T 120' }, 'DT-120', '950.00'),
  ];
}
