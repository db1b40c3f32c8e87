import { defineTexts, isolateText, type Language } from '@pergola/locale';

import type { ImportProblem, ImportProblemCode } from '../catalog';
import { itemFieldTerms } from './item-field-terms';

const texts = defineTexts<ImportProblemCode | 'row'>({
  row: { en: 'Row {{rowNumber}}', he: 'שורה {{rowNumber}}' },
  'no-rows': { en: 'The file has no items.', he: 'אין בקובץ פריטים.' },
  'missing-column': {
    en: 'No column was recognised as “{{field}}”. Choose it under Columns.',
    he: 'לא זוהתה עמודת {{field}}. בחרו אותה ברשימת העמודות.',
  },
  'ambiguous-column': {
    en: 'Several columns could be “{{field}}”: {{value}}. Choose one under Columns.',
    he: 'כמה עמודות מתאימות לשדה {{field}}: {{value}}. בחרו אחת ברשימת העמודות.',
  },
  'vat-included': {
    en: 'The heading “{{value}}” says that prices include VAT. Choose whether they do.',
    he: 'לפי הכותרת ״{{value}}״ המחירים כוללים מע״מ. בחרו אם אכן כך.',
  },
  'mixed-price-terms': {
    en: 'The price columns differ in unit or in VAT: {{value}}. Under Columns, import one of them at a time.',
    he: 'עמודות המחיר שונות זו מזו ביחידה או במע״מ: {{value}}. ברשימת העמודות, ייבאו כל אחת בנפרד.',
  },
  'other-currency': {
    en: '“{{value}}” is not in the company’s currency. Convert it in the file.',
    he: '״{{value}}״ אינו במטבע של העסק. המירו את הסכום בקובץ.',
  },
  'other-sheets': {
    en: 'One sheet is imported at a time. There are also items in: {{value}}.',
    he: 'בכל פעם מיובא גיליון אחד. יש פריטים גם בגיליונות: {{value}}.',
  },
  'incomplete-rows': {
    en: '“{{field}}” is missing or not recognised for some items, starting at row {{value}}.',
    he: 'בחלק מהפריטים השדה {{field}} חסר או לא זוהה, החל משורה {{value}}.',
  },
  'extra-cells': {
    en: 'There are more cells than headings, so values may have shifted. Check “{{value}}”.',
    he: 'יש יותר תאים מכותרות, וייתכן שהערכים זזו. בדקו את ״{{value}}״.',
  },
  'missing-value': { en: '“{{field}}” is empty.', he: 'השדה {{field}} ריק.' },
  'invalid-value': {
    en: '“{{value}}” is not valid for “{{field}}”.',
    he: 'הערך ״{{value}}״ אינו תקין בשדה {{field}}.',
  },
  'value-too-long': {
    en: '“{{field}}” is longer than {{value}} characters.',
    he: 'בשדה {{field}} יש יותר מ־{{value}} תווים.',
  },
  'ambiguous-number': {
    en: '“{{value}}” is ambiguous: it could be thousands or a decimal. Choose the decimal separator.',
    he: 'לא ברור אם ״{{value}}״ מציין אלפים או שבר עשרוני. בחרו את הסימן העשרוני.',
  },
  'ambiguous-length': {
    en: 'The bar length “{{value}}” is ambiguous. Write its unit: mm, cm or m.',
    he: 'לא ברור באיזו יחידה אורך המוט ״{{value}}״. ציינו מ״מ, ס״מ או מטר.',
  },
  'duplicate-code': {
    en: 'The code “{{value}}” appears more than once, with different values.',
    he: 'המק״ט ״{{value}}״ מופיע יותר מפעם אחת, עם ערכים שונים.',
  },
  'altered-code': {
    en: 'The spreadsheet seems to have turned the code “{{value}}” into a number or a date, as when it drops leading zeros. Format the column as text.',
    he: 'נראה שהגיליון הפך את המק״ט ״{{value}}״ למספר או לתאריך, למשל בהשמטת אפסים מובילים. עצבו את העמודה כטקסט.',
  },
  'unit-in-use': {
    en: 'A series uses “{{value}}”, so an import cannot change its unit.',
    he: 'הפריט ״{{value}}״ בשימוש בסדרה, ולכן אי אפשר לשנות בייבוא את היחידה שלו.',
  },
});

export function describeImportProblem(problem: ImportProblem, language: Language): string {
  const t = texts[language];
  const { code, rowNumber, field, value } = problem;
  const message = t(code, {
    field: field === null ? '' : itemFieldTerms[language](field),
    value: language === 'he' ? isolateText(value) : value,
  });
  return rowNumber === null ? message : `${t('row', { rowNumber })}: ${message}`;
}
