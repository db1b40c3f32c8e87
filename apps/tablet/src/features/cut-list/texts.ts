import { defineTexts } from '@pergola/locale';

export const cutListTexts = defineTexts({
  title: { en: 'Cut list and plans', he: 'רשימת חיתוך ותוכניות' },
  notReleased: { en: 'Not released', he: 'טרם שוחרר לייצור' },
  notReleasedHint: { en: 'Cut only from a work order.', he: 'חותכים רק לפי הוראת עבודה.' },
  release: { en: 'Release', he: 'שחרור לייצור' },
  show: { en: 'Show', he: 'תצוגה' },
  bars: { en: 'Bars', he: 'מוטות' },
  parts: { en: 'Parts', he: 'חלקים' },
  plans: { en: 'Plans', he: 'תוכניות' },
  hardware: { en: 'Hardware', he: 'פרזול' },
  cuts: { en: 'Pieces', he: 'חלקים' },
  waste: { en: 'Waste', he: 'פחת' },
  drawing: { en: 'Drawing', he: 'שרטוט' },
  barNumber: { en: 'Bar {{number}}, {{groupName}}', he: 'מוט {{number}}, {{groupName}}' },
  allBars: { en: 'All {{count}} bars, {{groupName}}', he: 'הכול: {{count}} מוטות, {{groupName}}' },
  exportPdf: { en: 'Export PDF', he: 'ייצוא PDF' },
  exportDxf: { en: 'DXF', he: 'DXF' },
  pdfNeedsConnection: { en: 'The PDF needs a connection.', he: 'להפקת PDF נדרש חיבור לאינטרנט.' },
  blocked: {
    en: 'There is no cut list until the design is fixed',
    he: 'רשימת החיתוך תוצג לאחר תיקון התכנון',
  },
  openEditor: { en: 'Open the design', he: 'פתיחת התכנון' },
});
