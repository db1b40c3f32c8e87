import { defineTexts } from '@pergola/locale';

import type { ImportField } from '../catalog';

/** Also the headings of an exported price list, so the import recognises each of them. */
export const itemFieldTerms = defineTexts<ImportField>({
  code: { en: 'Code', he: 'מק״ט' },
  nameHe: { en: 'Hebrew name', he: 'שם בעברית' },
  nameEn: { en: 'English name', he: 'שם באנגלית' },
  category: { en: 'Category', he: 'קטגוריה' },
  unit: { en: 'Unit', he: 'יחידה' },
  stockLengthMm: { en: 'Bar length', he: 'אורך מוט' },
  otherStockLengthsMm: { en: 'Other bar lengths', he: 'אורכי מוט נוספים' },
  unitWeightKg: { en: 'Weight per unit', he: 'משקל ליחידה' },
  unitPrice: { en: 'Selling price', he: 'מחיר מכירה' },
  unitCost: { en: 'Cost', he: 'עלות' },
});
