import { defineTexts } from '@pergola/locale';

import type { ImportField } from '../catalog';

/** Also the headings of an exported price list, so the import recognises each of them. */
export const itemFieldTerms = defineTexts<ImportField>({
  code: { en: 'Code', he: 'מק״ט' },
  nameHe: { en: 'Hebrew name', he: 'שם בעברית' },
  nameEn: { en: 'English name', he: 'שם באנגלית' },
  category: { en: 'Category', he: 'קטגוריה' },
  unit: { en: 'Unit', he: 'יחידה' },
  stockLengthMm: { en: 'Bar length (mm)', he: 'אורך מוט (מ״מ)' },
  otherStockLengthsMm: { en: 'Other bar lengths (mm)', he: 'אורכי מוט נוספים (מ״מ)' },
  unitWeightKg: { en: 'Weight per unit (kg)', he: 'משקל ליחידה (ק״ג)' },
  unitPrice: { en: 'Selling price', he: 'מחיר מכירה' },
  unitCost: { en: 'Cost', he: 'עלות' },
});
