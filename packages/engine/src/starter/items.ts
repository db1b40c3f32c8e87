import Big from 'big.js';

import type { Category, DecimalString, PricedItem, Section, SectionShape, Unit } from '../model/item';

export type StarterItem = Omit<PricedItem, 'id' | 'code'> & { unitCost: DecimalString };
type Names = [nameEn: string, nameHe: string];

const ALUMINIUM_COST_PER_KG = 26;
const SELLING_MARKUP = '1.5';

function createSection(shape: SectionShape, widthMm: number, heightMm: number, wall: DecimalString): Section {
  return { shape, widthMm, heightMm, wallThicknessMm: wall, webWidthMm: null };
}

function createItem(
  category: Category,
  [nameEn, nameHe]: Names,
  unit: Unit,
  cost: Big.BigSource,
): StarterItem {
  return {
    nameHe,
    nameEn,
    category,
    unit,
    stockLengthMm: null,
    otherStockLengthsMm: [],
    section: null,
    unitWeightKg: null,
    isRetired: false,
    unitCost: new Big(cost).toFixed(2),
    unitPrice: new Big(cost).times(SELLING_MARKUP).toFixed(2),
  };
}

function createProfile(names: Names, section: Section, unitWeightKg: DecimalString): StarterItem {
  return {
    ...createItem('profiles', names, 'm', new Big(unitWeightKg).times(ALUMINIUM_COST_PER_KG)),
    stockLengthMm: 6000,
    otherStockLengthsMm: [6500, 7000],
    section,
    unitWeightKg,
  };
}

function createBox(
  [nameEn, nameHe]: Names,
  [widthMm, heightMm]: [number, number],
  wall: DecimalString,
  unitWeightKg: DecimalString,
): StarterItem {
  const size = `${widthMm}×${heightMm}`;
  const section = createSection('box', widthMm, heightMm, wall);
  return createProfile([`${nameEn} ${size}`, `${nameHe} ${size}`], section, unitWeightKg);
}

function createAccessory(names: Names, unit: Unit, cost: string, fields?: Partial<StarterItem>): StarterItem {
  return { ...createItem('accessories', names, unit, cost), ...fields };
}

function createSheet(
  names: Names,
  thicknessMm: number,
  unitWeightKg: DecimalString,
  cost: string,
): StarterItem {
  return createAccessory(names, 'm2', cost, {
    section: createSection('sheet', 1045, thicknessMm, '1'),
    unitWeightKg,
  });
}

function createMultiwallSheet(thicknessMm: number, unitWeightKg: DecimalString, cost: string): StarterItem {
  const names: Names = [`Polycarbonate ${thicknessMm} mm`, `פוליקרבונט ${thicknessMm} מ״מ`];
  return createSheet(names, thicknessMm, unitWeightKg, cost);
}

function createFastener(names: Names, cost: string): StarterItem {
  return createItem('fasteners', names, 'pc', cost);
}

const SLAT: Names = ['Slat', 'שלב הצללה'];
const BEAM: Names = ['Beam', 'קורה'];
const POST: Names = ['Post', 'עמוד'];

/** Starter items by code. Prices are in shekels before VAT. */
export const STARTER_ITEMS = {
  'SL-40': createBox(SLAT, [20, 40], '1.15', '0.383'),
  'SL-70': createBox(SLAT, [20, 70], '0.8', '0.411'),
  'SL-100': createBox(SLAT, [20, 100], '0.9', '0.608'),
  'BM-100': createBox(BEAM, [40, 100], '1.8', '1.372'),
  'BM-120': createBox(BEAM, [40, 120], '1.8', '1.632'),
  'BM-150': createBox(BEAM, [50, 150], '2', '2.388'),
  'BM-200': createBox(BEAM, [50, 200], '3', '4.248'),
  'BM-300': createBox(BEAM, [100, 300], '3', '7.176'),
  'DT-120': createProfile(
    ['Double-T 120', 'דאבל טי 120'],
    { ...createSection('double-t', 70, 120, '2'), webWidthMm: 40 },
    '2.314',
  ),
  'DV-LED': createBox(['LED divider', 'חציץ לד'], [40, 120], '1.8', '1.892'),
  'AN-30': createProfile(['Angle 30×30', 'זווית 30×30'], createSection('angle', 30, 30, '2'), '0.353'),
  'PS-80': createBox(POST, [80, 80], '2', '1.912'),
  'PS-100': createBox(POST, [100, 100], '2', '2.242'),
  'PS-130': createBox(POST, [130, 130], '2', '2.932'),
  'PS-150': createBox(POST, [150, 150], '2.5', '4.256'),
  'BT-40': createBox(['Batten', 'לייסט'], [20, 40], '1.15', '0.383'),
  'UP-40': createBox(['Screen upright', 'ניצב למסתור'], [40, 40], '1.5', '0.66'),
  'GT-120': {
    ...createProfile(['Gutter beam 120', 'קורת מרזב 120'], createSection('gutter', 170, 120, '2.2'), '2.6'),
    // Its price includes labour, so it does not follow the price of aluminium as profiles do.
    category: 'accessories',
    unitPrice: '300.00',
  },
  'DP-60': createBox(['Downpipe', 'צינור ניקוז'], [60, 60], '1.2', '0.81'),
  'LV-PS': createBox(['Louver post', 'עמוד לפרגולת רפפות'], [164, 164], '3', '5.6'),
  'LV-BM': createBox(['Louver beam', 'קורה לפרגולת רפפות'], [60, 280], '3', '5.9'),
  'LV-GT': createProfile(
    ['Louver gutter', 'מרזב פנימי לרפפות'],
    createSection('gutter', 100, 70, '1.6'),
    '1.1',
  ),
  'LV-200': createProfile(['Louver blade 200', 'רפפה 200'], createSection('blade', 210, 40, '1.6'), '2.8'),
  'LV-LB': createBox(['Link bar', 'מוט הנעה'], [10, 20], '2', '0.3'),

  'SH-WV': createSheet(['Corrugated polycarbonate', 'לוח סנטף גלי'], 18, '1.2', '48'),
  'SH-06': createMultiwallSheet(6, '1.3', '52'),
  'SH-08': createMultiwallSheet(8, '1.5', '60'),
  'SH-10': createMultiwallSheet(10, '1.7', '70'),
  'SH-16': createMultiwallSheet(16, '2.7', '110'),
  'FL-300': createAccessory(['Wall flashing, 3 m', 'פלשונג לקיר, 3 מ׳'], 'pc', '60', {
    section: createSection('sheet', 150, 1, '1'),
    stockLengthMm: 3000,
    unitWeightKg: '0.4',
  }),
  'TR-16': createAccessory(['Tie rod 16', 'מותחן 16'], 'm', '45', {
    section: createSection('rod', 16, 16, '8'),
    unitWeightKg: '1.58',
  }),
  'LED-24': createAccessory(['LED strip in channel, installed', 'פס לד בתעלה, כולל התקנה'], 'm', '70', {
    section: createSection('box', 16, 8, '1'),
    unitWeightKg: '0.15',
    unitPrice: '200.00',
  }),
  'ZIP-01': createAccessory(['Zip screen', 'מסך זיפ'], 'm2', '480', {
    section: createSection('sheet', 1000, 30, '1'),
    unitWeightKg: '2.5',
  }),
  'CL-01': createAccessory(['Corner cleat', 'עכביש פינה'], 'pc', '12'),
  'JS-01': createAccessory(['Joint sleeve', 'שרוול חיבור'], 'pc', '24'),
  'UB-40': createAccessory(['U bracket', 'תושבת לחציץ'], 'pc', '6'),
  'PB-TOP': createAccessory(['Post top bracket', 'תושבת עליונה לעמוד'], 'pc', '20'),
  'PB-FT': createAccessory(['Post foot bracket', 'בסיס לעמוד'], 'pc', '36'),
  'TR-KIT': createAccessory(['Tie rod brackets', 'ערכת תושבות למותחן'], 'set', '90'),
  'SE-01': createAccessory(['Sealant cartridge', 'שפופרת חומר איטום'], 'pc', '24'),
  'LV-FILL': createAccessory(['Aluminium infill plate', 'פח השלמה מאלומיניום'], 'm2', '240', {
    section: createSection('sheet', 3000, 3, '3'),
    unitWeightKg: '8.1',
  }),
  'LV-CAP': createAccessory(['Blade end cap', 'פקק לרפפה'], 'pc', '10'),
  'LV-PIN': createAccessory(['Blade pin', 'ציר לרפפה'], 'pc', '6'),
  'LV-BSH': createAccessory(['Blade bush', 'תותב לרפפה'], 'pc', '2'),
  'LV-SEAL': createAccessory(['Blade seal', 'אטם לרפפה'], 'm', '3'),
  'LV-MOT': createAccessory(['Louver motor', 'מנוע לרפפות'], 'pc', '1200'),
  'LV-CTL': createAccessory(['Controller and remote', 'בקר ושלט'], 'set', '500'),
  'LV-DRN': createAccessory(['Louver drain', 'נקז לפרגולת רפפות'], 'pc', '40'),
  'DP-KIT': createAccessory(['Downpipe outlet and clips', 'יציאה וחבקים לצינור ניקוז'], 'set', '40'),
  'LED-PS': createAccessory(['LED power supply', 'ספק כוח לתאורת לד'], 'pc', '120'),

  'SC-FR': createFastener(['Frame screw', 'בורג למסגרת'], '0.3'),
  'SC-SL': createFastener(['Slat screw', 'בורג לשלב'], '0.16'),
  'SC-SH': createFastener(['Gasketed screw', 'בורג עם אטם'], '0.6'),
  'AK-10': createFastener(['Expansion anchor', 'עוגן ג׳מבו'], '3'),
  'AK-CH': createFastener(['Chemical anchor', 'עוגן כימי'], '14'),

  'FN-RAL': createItem('finishes', ['Special RAL colour', 'צביעה בגוון מיוחד'], 'kg', '4'),
  'FN-WOOD': createItem('finishes', ['Wood-grain finish', 'גימור דמוי עץ'], 'kg', '10'),

  'SV-CRANE': createItem('services', ['Crane', 'מנוף'], 'pc', '700'),
  'SV-DELIV': createItem('services', ['Long-distance delivery', 'הובלה לאזור מרוחק'], 'pc', '300'),
  'SV-REMOVE': createItem(
    'services',
    ['Removal of an old pergola', 'פירוק ופינוי פרגולה קיימת'],
    'pc',
    '600',
  ),
  'SV-ENG': createItem('services', ["Engineer's approval", 'אישור מהנדס'], 'pc', '1000'),
} satisfies Record<string, StarterItem>;

export type StarterItemCode = keyof typeof STARTER_ITEMS;
