import { defineTexts } from '@pergola/locale';

export const boqTexts = defineTexts({
  title: { en: 'Bill of quantities', he: 'כתב כמויות' },
  subtotal: { en: 'Subtotal before VAT', he: 'סה״כ לפני מע״מ' },
  engineVersion: { en: 'Engine {{version}}', he: 'מנוע חישוב {{version}}' },
  incomplete: {
    en: 'This list is incomplete until the problem is fixed',
    he: 'הרשימה חלקית עד לתיקון הבעיה',
  },
  openEditor: { en: 'Open the design', he: 'מעבר לתכנון' },
  quote: { en: 'Quote', he: 'הצעת מחיר' },

  qty: { en: 'Quantity', he: 'כמות' },
  unit: { en: 'Unit', he: 'יחידה' },
  unitPrice: { en: 'Unit price', he: 'מחיר ליחידה' },
  description: { en: 'Description', he: 'תיאור' },

  addLine: { en: 'Add a line', he: 'הוספת שורה' },
  freeLine: { en: 'Free line', he: 'שורה חופשית' },
  freeLineHint: { en: 'Your own description and price', he: 'תיאור ומחיר לבחירתכם' },

  overridden: { en: 'Overridden', he: 'שונה ידנית' },
  staleOverride: { en: 'Check override', he: 'שינוי ידני לבדיקה' },
  staleOverrideMessage: {
    en: 'The calculation has changed since this line was overridden. Save to keep your values, or reset them.',
    he: 'החישוב השתנה מאז שהשורה שונתה ידנית. שמרו כדי להשאיר את הערכים שלכם, או אפסו אותם.',
  },
  calculated: { en: 'Calculated: {{value}}', he: 'לפי החישוב: {{value}}' },
  overrideNote: {
    en: 'This changes the price only. The cut list still follows the design.',
    he: 'השינוי משפיע על המחיר בלבד. רשימת החיתוך נשארת לפי התכנון.',
  },
  reset: { en: 'Reset', he: 'איפוס' },

  rate: { en: 'Rate per m²', he: 'מחיר למ״ר' },
  rateNote: {
    en: 'Covers the bare structure, made and installed. Finishes, extras and other lines come on top.',
    he: 'כולל את המבנה הבסיסי, ייצור והתקנה. גימורים, תוספות ושורות אחרות מתומחרים בנפרד.',
  },
  listRate: { en: 'Price list: {{value}}', he: 'לפי המחירון: {{value}}' },
  noRate: { en: 'By materials', he: 'לפי חומרים' },
});
