import type { ImportField, PriceBasis } from '@pergola/domain/catalog';
import type { Category, Unit } from '@pergola/engine';
import { foldSearchText } from '@pergola/locale';

/** `name` is a name in either language, which its cells decide. */
export type HeadingField = ImportField | 'name';

export interface Heading {
  field: HeadingField;
  /** Among columns of one field, a heading that is not a fallback is preferred. */
  isFallback: boolean;
}

/** Lower-case words without punctuation, split at camelCase boundaries too. */
function foldWords(text: string): string {
  return foldSearchText(text.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[-־()]/g, ' '))
    .replace(/[^\p{Letter}\d]+/gu, ' ')
    .trim();
}

function foldSpelling(text: string): string {
  return foldWords(text).replaceAll(' ', '');
}

/** `spellings` are separated by commas. */
function createLookup<Key extends string>(
  spellingsByKey: Partial<Record<Key, string>>,
): (text: string) => Key | undefined {
  const keyBySpelling = new Map<string, Key>();
  for (const [key, spellings] of Object.entries(spellingsByKey) as [Key, string][]) {
    for (const spelling of [key, ...spellings.split(/,\s+/)]) {
      keyBySpelling.set(spelling, key).set(foldSpelling(spelling), key);
    }
  }
  return (text) => keyBySpelling.get(text) ?? keyBySpelling.get(foldSpelling(text));
}

/** Matches any of the comma-separated `phrases` as whole words of folded text. */
function createPhrasePattern(phrases: string, flags = ''): RegExp {
  return new RegExp(`(?<=^| )(${phrases.split(/,\s+/).map(foldWords).join('|')})(?= |$)`, flags);
}

export const findCategory = createLookup<Category>({
  profiles: 'profile, aluminium, aluminum, פרופילים, פרופיל, אלומיניום, פרופילי אלומיניום',
  accessories: 'accessory, hardware, fittings, אביזרים, אביזר, פרזול',
  fasteners: 'fastener, screws, fixings, ברגים, בורג, מחברים, קיבוע, ברגים ועוגנים, ברגים ומחברים, עוגנים',
  finishes: 'finish, coating, coatings, paint, גימורים, גימור, גמר, צבע, צביעה',
  services: 'service, labour, labor, שירותים, שירות, עבודה, עבודות',
});

/** `bar` is a metre item whose price is for a whole bar. */
export const findUnit = createLookup<Unit | 'bar'>({
  m: 'metre, metres, meter, meters, mtr, lm, linear metre, linear meter, מטר, מטרים, מ׳, מ״א, מטר אורך, מטר רץ',
  pc: 'pcs, piece, pieces, each, ea, unit, units, יח׳, יחידה, יחידות',
  set: 'sets, kit, kits, סט, סטים, ערכה, קיט, קומפלט, קומפ׳',
  m2: 'sqm, square metre, square meter, מ״ר, מ2, מטר רבוע, מטר מרובע',
  kg: 'kgs, kilo, kilogram, kilograms, ק״ג, קילו, קילוגרם',
  bar: 'bars, מוט, מוטות',
});

const findField = createLookup<HeadingField>({
  code: `sku, item code, product code, item no, item number, part no, part number, catalog no, catalog number,
    catalogue number, cat no, article, article no, מק״ט, מק״ט פריט, קוד, קוד פריט, קוד מוצר, מספר פריט,
    מס׳ פריט, מספר קטלוגי, מס׳ קטלוגי, מפתח פריט`,
  name: `description, desc, item name, item description, product name, product description, שם, שם פריט,
    שם הפריט, שם מוצר, שם המוצר, תיאור, תאור, תיאור פריט, תאור פריט, תיאור הפריט, תיאור מוצר, תאור מוצר`,
  nameHe: `hebrew, hebrew name, name hebrew, hebrew description, description hebrew, description he, עברית,
    שם בעברית, שם עברי, שם עברית, תיאור בעברית, תאור בעברית`,
  nameEn: `english, english name, name english, english description, description english, description en,
    אנגלית, שם באנגלית, שם אנגלית, שם לועזי, תיאור באנגלית, תאור באנגלית, תיאור לועזי, תאור לועזי`,
  category: 'קטגוריה, קטגורייה',
  unit: 'units, uom, u/m, unit of measure, יחידה, יחידות, יח׳, יחידת מידה, יח׳ מידה',
  stockLengthMm: 'stock length, bar length, length, אורך, אורך מוט, אורך המוט',
  otherStockLengthsMm: 'other bar lengths, other stock lengths, אורכי מוט נוספים, אורכים נוספים',
  unitWeightKg: 'weight, kg/m, kg per m, kg per metre, kg per meter, משקל, ק״ג/מ׳, ק״ג/מטר, ק״ג למטר',
  unitPrice: `price, prices, selling price, sell price, sale price, sales price, list price, retail price, מחיר,
    מחירים, מחיר מכירה, מחיר מחירון, מחיר ללקוח`,
  unitCost: `cost, cost price, purchase price, buying price, supplier price, עלות, מחיר עלות, מחיר קנייה,
    מחיר קניה, מחיר רכש, מחיר ספק`,
});

const findFallbackField = createLookup<HeadingField>({
  code: 'id, ref, reference, supplier code, מק״ט ספק, מק״ט יצרן, דגם',
  name: 'item, product, פריט, מוצר, פרטים',
  category: 'type, group, family, סוג, קבוצה, משפחה',
  unitPrice: 'rate, תעריף, מחירון',
});

const WITH_VAT = createPhrasePattern(
  'incl vat, inc vat, including vat, with vat, vat included, vat incl, incl tax, כולל מע״מ, עם מע״מ, אחרי מע״מ',
);
const WITHOUT_VAT = createPhrasePattern('not including vat, לא כולל מע״מ, אינו כולל מע״מ');
const PER_KG = createPhrasePattern('kg, kilo, ק״ג, לק״ג, לקילו');
const PER_BAR = createPhrasePattern('bar, מוט, למוט');
const LENGTH_UNIT = createPhrasePattern('mm, cm, m, metres, meters, מ״מ, ס״מ, מ׳, מטר, מטרים');

/** Words that qualify a heading without changing its field: units, currencies and VAT. */
const QUALIFIERS = createPhrasePattern(
  `per, in, unit, each, m, mm, cm, metre, metres, meter, meters, kg, kilo, ils, nis, usd, eur, gbp, net, vat, tax,
  before, not, ex, excl, excluding, without, inc, incl, including, included, with, יחידה, ליחידה, יח׳, ליח׳,
  מטר, מטרים, למטר, מ׳, למ׳, למ״א, מ״מ, ס״מ, ק״ג, בק״ג, לק״ג, לקילו, ש״ח, בש״ח, דולר, יורו, אירו, נטו, מע״מ,
  לפני, אחרי, ללא, לא, אינו, כולל, עם`,
  'g',
);
const TOTAL_LABEL = /^((grand |sub)?totals?|sum|סה["״]?כ|סך הכו?ל):?$/i;
const MAX_HEADING_LENGTH = 80;

export function recogniseHeading(text: string): Heading | null {
  if (text === '' || text.length > MAX_HEADING_LENGTH) return null;
  const words = foldWords(text);
  const subject = words.replace(QUALIFIERS, '');
  const field = findField(words) ?? findField(subject);
  const isFallback = mentionsIncludedVat(text);
  if (field !== undefined) return { field, isFallback };

  // Only a price may be per bar: a weight per bar is not a weight per unit.
  const perBarField = findField(subject.replace(PER_BAR, ''));
  if (perBarField === 'unitPrice' || perBarField === 'unitCost') return { field: perBarField, isFallback };

  const fallbackField = findFallbackField(subject);
  return fallbackField === undefined ? null : { field: fallbackField, isFallback: true };
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(text);
}

export function getPriceBasis(priceHeading: string): PriceBasis {
  const words = foldWords(priceHeading);
  if (PER_KG.test(words)) return 'kg';
  return PER_BAR.test(words) ? 'bar' : 'unit';
}

export function mentionsIncludedVat(priceHeading: string): boolean {
  const words = foldWords(priceHeading);
  return WITH_VAT.test(words) && !WITHOUT_VAT.test(words);
}

/** The length unit that a heading names, as `parseLength` reads it. */
export function findLengthUnit(lengthHeading: string): string | undefined {
  return LENGTH_UNIT.exec(foldWords(lengthHeading))?.[0];
}
