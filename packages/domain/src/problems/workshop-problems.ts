import type { ProblemDefinitions } from './problem-definition';

export const workshopProblems = {
  'no-order': {
    status: 409,
    en: 'This project has no accepted quote to build from.',
    he: 'לפרויקט אין הצעה מאושרת שאפשר לייצר לפיה.',
  },
  'release-blocked': {
    status: 422,
    en: 'The pergola cannot be built to these measurements. Fix the marked problem first.',
    he: 'אי אפשר לייצר את הפרגולה במידות האלה. יש לתקן תחילה את הבעיה המסומנת.',
  },
  'release-needs-change-order': {
    status: 422,
    en: 'This changes what the customer ordered, so it needs a change order.',
    he: 'השינוי הזה חורג ממה שהלקוח הזמין, ולכן נדרש שינוי הזמנה.',
  },
  'work-order-changed': {
    status: 409,
    en: 'The order or its work order has just changed. Go back, open it again and check it.',
    he: 'ההזמנה או הוראת העבודה עודכנו זה עתה. חזרו אחורה, פתחו מחדש ובדקו.',
  },
  'work-order-closed': {
    status: 409,
    en: 'Work order {{number}} is no longer in production.',
    he: 'הוראת עבודה {{number}} כבר אינה בייצור.',
  },
  'work-order-needs-reissue': {
    status: 409,
    en: 'The customer accepted a change order. Reissue work order {{number}} first.',
    he: 'הלקוח אישר שינוי הזמנה. יש להפיק תחילה מהדורה חדשה של הוראת עבודה {{number}}.',
  },
  'work-order-in-batch': {
    status: 409,
    en: 'Batch {{batchNumber}} still has parts of work order {{number}} to cut.',
    he: 'בסבב חיתוך {{batchNumber}} נותרו חלקים של הוראת עבודה {{number}}.',
  },
  'nothing-to-batch': {
    status: 409,
    en: 'Every part of work order {{number}} is already cut or in a batch.',
    he: 'כל החלקים של הוראת עבודה {{number}} כבר נחתכו או שובצו בסבב.',
  },
  'batch-too-large': {
    status: 422,
    en: 'A batch holds up to {{limit}} pieces. Choose fewer jobs.',
    he: 'סבב חיתוך מכיל עד {{limit}} חלקים. בחרו פחות עבודות.',
  },
  'batch-changed': {
    status: 409,
    en: 'This batch has been planned again. Check its list before you finish it.',
    he: 'הסבב תוכנן מחדש. בדקו את הרשימה לפני הסיום.',
  },
  'batch-not-ready': {
    status: 409,
    en: 'This batch has no cutting plan.',
    he: 'לסבב הזה אין תוכנית חיתוך.',
  },
  'batch-finished': {
    status: 409,
    en: 'This batch is already finished.',
    he: 'הסבב הזה כבר הסתיים.',
  },
  'batch-order-unconfirmed': {
    status: 409,
    en: 'Batch {{batchNumber}} was ordered and then cancelled. Open it and confirm its purchase changes first, so that nothing is ordered twice.',
    he: 'סבב חיתוך {{batchNumber}} בוטל אחרי שהרכש שלו הוזמן. פתחו אותו ואשרו תחילה את שינויי הרכש, כדי שלא להזמין פעמיים.',
  },
  'purchase-list-changed': {
    status: 409,
    en: 'The purchase list has just changed. Close this window and compare the list with what you ordered.',
    he: 'רשימת הרכש השתנתה זה עתה. סגרו את החלון והשוו את הרשימה למה שהזמנתם.',
  },
  'bar-settled': {
    status: 409,
    en: 'This list is finished, so its bars count as cut. Recut any part that is missing.',
    he: 'הרשימה הסתיימה, והמוטות שבה נחשבים חתוכים. לחלק חסר בצעו חיתוך חוזר.',
  },
  'rack-item-unavailable': {
    status: 409,
    en: 'That piece is no longer free on the rack. Choose another, or a new bar.',
    he: 'הפריט כבר אינו פנוי במלאי. בחרו פריט אחר או מוט חדש.',
  },
  'rack-item-reserved': {
    status: 409,
    en: 'Reserved for cutting: {{reservedCount}}. Cancel the batch or recut before lowering the count.',
    he: 'שמורים לחיתוך: {{reservedCount}}. כדי להפחית את הכמות יש לבטל תחילה את הסבב או את החיתוך החוזר.',
  },
  'rack-item-not-profile': {
    status: 422,
    en: 'Only a profile that is cut from bars can go on the rack.',
    he: 'אפשר להוסיף למלאי רק פרופיל שנחתך ממוטות.',
  },
} satisfies ProblemDefinitions;
