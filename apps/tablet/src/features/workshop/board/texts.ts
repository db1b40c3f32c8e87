import { defineTexts } from '@pergola/locale';

export const boardTexts = defineTexts({
  title: { en: 'Workshop', he: 'ייצור' },
  rack: { en: 'Rack', he: 'מלאי' },
  cutTogether: { en: 'Cut together', he: 'סבב חיתוך חדש' },
  empty: { en: 'No jobs yet', he: 'עדיין אין עבודות' },
  emptyHint: {
    en: 'A job appears here as soon as its customer accepts a quote.',
    he: 'עבודה מופיעה כאן ברגע שהלקוח מאשר הצעת מחיר.',
  },
  'approved-empty': { en: 'Nothing is waiting for release.', he: 'אין עבודות שממתינות לשחרור.' },
  'in_production-empty': { en: 'Released jobs appear here.', he: 'עבודות ששוחררו לייצור יופיעו כאן.' },
  'done-empty': { en: 'Finished jobs appear here.', he: 'עבודות שהושלמו יופיעו כאן.' },
  stage: { en: 'Stage', he: 'שלב' },
  release: { en: 'Measure and release', he: 'מדידה ושחרור לייצור' },
  overdue: { en: 'Overdue', he: 'באיחור' },
  changeOrder: { en: 'Change order', he: 'שינוי הזמנה' },
  editDates: { en: 'Dates: {{name}}', he: 'מועדים: {{name}}' },
  piecesCut: {
    en: '{{cutPieceCount}} of {{pieceCount}} pieces cut',
    he: 'נחתכו {{cutPieceCount}} מתוך {{pieceCount}} חלקים',
  },
  openBatches: { en: 'At the saw', he: 'בחיתוך' },
  finishedBatches: { en: 'Finished batches', he: 'סבבים שהסתיימו' },
  chooseJobs: {
    en: 'Parts of the same profile and colour share bars, and the rack is used first. What it lacks goes on a purchase list.',
    he: 'חלקים מאותו פרופיל וגוון נחתכים מאותם מוטות, קודם כול מהמלאי. מה שחסר נכנס לרשימת הרכש.',
  },
  pieceCount: { en: '{{count}} pieces', he: '{{count}} חלקים' },
  pieceCount_one: { en: '1 piece', he: 'חלק אחד' },
  otherLengths: { en: 'Use other bar lengths too', he: 'שימוש גם באורכי מוט אחרים' },
  otherLengthsHint: {
    en: 'Every length in the price list, not only the quoted one.',
    he: 'כל האורכים שבמחירון, ולא רק האורך שבהצעה.',
  },
  chooseOne: { en: 'Choose from 1 to {{limit}} jobs.', he: 'יש לבחור בין 1 ל־{{limit}} עבודות.' },
  planBatch: { en: 'Plan the cuts', he: 'תכנון החיתוך' },
});
