import { defineTexts } from '@pergola/locale';

export const batchTexts = defineTexts({
  title: { en: 'Batch', he: 'סבב חיתוך' },
  planning: { en: 'Planning', he: 'בתכנון' },
  failed: { en: 'Planning failed', he: 'התכנון נכשל' },
  ready: { en: 'Ready to cut', he: 'מוכן לחיתוך' },
  finished: { en: 'Finished', he: 'הסתיים' },
  cancelled: { en: 'Cancelled', he: 'בוטל' },
  planningTitle: { en: 'Finding the fewest bars', he: 'מחפשים את החיתוך החסכוני ביותר' },
  planningHint: { en: 'You can leave this screen. Planning goes on.', he: 'אפשר לצאת מהמסך. התכנון ממשיך.' },
  failedHint: {
    en: 'No part was moved. Cancel this batch and start a new one.',
    he: 'אף חלק לא שובץ. בטלו את הסבב והתחילו סבב חדש.',
  },
  cancelledHint: {
    en: 'Uncut parts are back on their work orders, and unused offcuts are free on the rack.',
    he: 'חלקים שלא נחתכו חזרו להוראות העבודה, והשאריות שלא נוצלו חזרו למלאי.',
  },
  cancel: { en: 'Cancel batch', he: 'ביטול הסבב' },
  cancelMessage: {
    en: 'Ticked bars stay cut. The other parts return to their work orders, and their offcuts to the rack.',
    he: 'מוטות שסומנו נשארים חתוכים. שאר החלקים יחזרו להוראות העבודה, והשאריות שלהם למלאי.',
  },
  finish: { en: 'Finish batch', he: 'סיום הסבב' },
  bars: { en: 'Bars', he: 'מוטות' },
  jobs: { en: 'Jobs', he: 'עבודות' },
  jobsHint: {
    en: 'Open a work order to see its plans, recut a part or finish the job.',
    he: 'פתחו הוראת עבודה כדי לראות תוכניות, לחתוך חלק מחדש או לסיים את העבודה.',
  },
  purchases: { en: 'To buy', he: 'רכש' },
  newBars: { en: 'New bars', he: 'מוטות חדשים' },
  fromRack: { en: 'From the rack', he: 'מהמלאי' },
  barsSaved: { en: 'Bars saved', he: 'מוטות שנחסכו' },
  kgSaved: { en: 'kg saved', he: 'ק״ג שנחסכו' },
  costSaved: { en: 'Saved, at cost', he: 'חיסכון לפי עלות' },
  partialCostSaved: { en: 'Saved; some items have no cost', he: 'חיסכון; לחלק מהפריטים אין עלות' },
  'proven-bars': { en: 'Fewest bars possible', he: 'מינימום המוטות האפשרי' },
  'proven-length': { en: 'Least aluminium possible', he: 'מינימום האלומיניום האפשרי' },
  comparison: {
    en: 'Whole bars if cut job by job: {{barCount}}',
    he: 'מוטות שלמים בחיתוך כל עבודה בנפרד: {{barCount}}',
  },
  replanned: {
    en: 'The uncut parts of this batch were planned again. Replace any printed list and labels.',
    he: 'החלקים שטרם נחתכו בסבב תוכננו מחדש. יש להחליף רשימות ומדבקות שכבר הודפסו.',
  },
  changeOrder: {
    en: 'Work order {{number}} has a change order. Do not cut its parts until it is reissued.',
    he: 'להוראת עבודה {{number}} יש שינוי הזמנה. אין לחתוך את חלקיה עד להפקת מהדורה חדשה.',
  },
  width: { en: 'Width {{widthMm}}', he: 'רוחב {{widthMm}}' },
  kg: { en: '{{weightKg}} kg', he: '{{weightKg}} ק״ג' },
  purchaseHint: {
    en: "What the rack lacks. A job's sheets and hardware are listed with its first batch.",
    he: 'מה שחסר במלאי. לוחות ופרזול של עבודה מופיעים בסבב הראשון שלה.',
  },
  nothingToBuy: { en: 'Nothing to buy', he: 'אין צורך ברכש' },
  'export-pdf': { en: 'Purchase list PDF', he: 'רשימת רכש PDF' },
  'export-xlsx': { en: 'Excel', he: 'Excel' },
});
