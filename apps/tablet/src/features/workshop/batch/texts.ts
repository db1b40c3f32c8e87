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
  barWeight: { en: '{{weightKg}} kg of bars', he: '{{weightKg}} ק״ג מוטות' },
  markOrdered: { en: 'Mark as ordered', he: 'סימון כהוזמן' },
  markOrderedMessage: {
    en: 'Have you ordered everything on this list? Once it is marked, any change is flagged on the board, with what to add or cancel.',
    he: 'הזמנתם את כל מה שברשימה? לאחר הסימון, כל שינוי יופיע בלוח הייצור, עם מה שיש להוסיף או לבטל.',
  },
  orderedHint: {
    en: 'Ordered on {{date}}. Do not add these bars to the rack by hand.',
    he: 'הוזמן בתאריך {{date}}. אין להוסיף את המוטות האלה למלאי ידנית.',
  },
  replannedBeforeOrder: {
    en: 'This batch was planned again. If you ordered from an earlier list, compare it with this one.',
    he: 'הסבב תוכנן מחדש. אם הזמנתם לפי רשימה קודמת, השוו אותה לרשימה הזו.',
  },
  purchaseChanges: { en: 'Purchases changed', he: 'הרכש השתנה' },
  purchaseChangesMessage: {
    en: 'The purchase list has changed since it was ordered.',
    he: 'רשימת הרכש השתנתה מאז ההזמנה.',
  },
  showChanges: { en: 'Show changes', he: 'הצגת השינויים' },
  confirmChanges: { en: 'Confirm changes', he: 'אישור השינויים' },
  confirmChangesMessage: {
    en: 'The order on record will be updated to what the batch needs now.',
    he: 'ההזמנה הרשומה תעודכן למה שהסבב צריך עכשיו.',
  },
  orderMissingFirst: {
    en: 'Confirm only after ordering everything under "Still to order".',
    he: 'אשרו רק אחרי שהזמנתם את כל מה שמופיע תחת ״נותר להזמין״.',
  },
  addSurplus: { en: 'Add the spare bars to the rack', he: 'הוספת המוטות העודפים למלאי' },
  addSurplusHint: {
    en: 'The next batch uses them first. Switch this off if you cancelled them with the supplier.',
    he: 'הסבב הבא ישתמש בהם קודם. כבו את האפשרות אם ביטלתם אותם אצל הספק.',
  },
  cancelOrderedMessage: {
    en: 'Its purchases are already ordered. After cancelling, you can add the spare bars to the rack.',
    he: 'הרכש של הסבב כבר הוזמן. לאחר הביטול תוכלו להוסיף את המוטות העודפים למלאי.',
  },
  cancelledAfterOrder: {
    en: "This batch was cancelled after it was ordered. Its jobs' sheets and hardware stay on this list.",
    he: 'הסבב בוטל אחרי שהרכש הוזמן. הלוחות והפרזול של העבודות שבו נשארים ברשימה הזו.',
  },
  nothingToBuy: { en: 'Nothing to buy', he: 'אין צורך ברכש' },
  'export-pdf': { en: 'PDF', he: 'PDF' },
  'export-xlsx': { en: 'Excel', he: 'Excel' },
});
