import { defineTexts } from '@pergola/locale';

export const marginTexts = defineTexts({
  show: { en: 'Show cost and margin', he: 'הצגת עלות ורווח' },
  hide: { en: 'Hide', he: 'הסתרה' },
  title: { en: 'Cost and margin', he: 'עלות ורווח' },
  revenue: { en: 'Price before VAT', he: 'מחיר לפני מע״מ' },
  cost: { en: 'Cost, without labour', he: 'עלות, ללא עבודה' },
  margin: { en: 'Margin', he: 'רווח גולמי' },
  uncostedLines: {
    en: '{{count}} lines have no cost, so the real margin is lower.',
    he: 'ל־{{count}} שורות אין עלות, ולכן הרווח בפועל נמוך יותר.',
  },
  uncostedLines_one: {
    en: 'One line has no cost, so the real margin is lower.',
    he: 'לשורה אחת אין עלות, ולכן הרווח בפועל נמוך יותר.',
  },
});
