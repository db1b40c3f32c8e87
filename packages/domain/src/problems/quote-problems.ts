import type { ProblemDefinitions } from './problem-definition';

export const quoteProblems = {
  'app-update-required': {
    status: 409,
    en: 'Update the app before you quote. Your work is saved.',
    he: 'יש לעדכן את האפליקציה לפני הפקת הצעה. העבודה שלכם שמורה.',
  },
  'project-not-quotable': {
    status: 422,
    en: 'The design has a problem. Fix it before you quote.',
    he: 'יש בעיה בתכנון. תקנו אותה לפני הפקת ההצעה.',
  },
  'quote-overrides-stale': {
    status: 409,
    en: 'A line that was changed by hand has been recalculated. Keep or reset it first.',
    he: 'שורה ששונתה ידנית חושבה מחדש. יש להשאיר או לאפס אותה תחילה.',
  },
  /** `details.content` is what the server would have numbered. */
  'quote-content-changed': {
    status: 409,
    en: 'The quote has changed since it was shown. Check it again.',
    he: 'ההצעה השתנתה מאז שהוצגה. בדקו אותה שוב.',
  },
  'quote-frozen': {
    status: 409,
    en: 'A numbered quote cannot be changed. Generate a new one.',
    he: 'אי אפשר לשנות הצעה ממוספרת. הפיקו הצעה חדשה.',
  },
  'quote-not-numbered': { status: 409, en: 'Generate the quote first.', he: 'יש להפיק את ההצעה תחילה.' },
  'quote-not-open': {
    status: 409,
    en: 'This quote has already been answered or replaced.',
    he: 'ההצעה הזו כבר נענתה או הוחלפה.',
  },
  'quote-expired': {
    status: 409,
    en: 'This quote has expired. A new one is needed.',
    he: 'תוקף ההצעה פג. נדרשת הצעה חדשה.',
  },
  'quote-not-draft': { status: 409, en: 'Only a draft can be deleted.', he: 'אפשר למחוק רק טיוטה.' },
  'quote-not-accepted': {
    status: 409,
    en: 'This needs an accepted quote.',
    he: 'הפעולה אפשרית רק בהצעה שאושרה.',
  },
  'quote-project-archived': {
    status: 409,
    en: 'The project is archived. Restore it first.',
    he: 'הפרויקט בארכיון. יש לשחזר אותו תחילה.',
  },
  'invalid-pdf': { status: 422, en: 'The file is not a complete PDF.', he: 'הקובץ אינו PDF שלם.' },
  'project-has-order': {
    status: 409,
    en: 'A project with an accepted quote can only be archived.',
    he: 'פרויקט עם הצעה שאושרה אפשר רק להעביר לארכיון.',
  },
  'invoice-already-recorded': {
    status: 409,
    en: 'Invoice {{reference}} is already recorded for this job.',
    he: 'חשבונית {{reference}} כבר רשומה בעבודה הזו.',
  },
  'refund-exceeds-payments': {
    status: 422,
    en: 'Refunds cannot exceed the payments received.',
    he: 'סכום ההחזרים לא יכול לעלות על התשלומים שהתקבלו.',
  },
  'too-many-quotes': {
    status: 422,
    en: 'An export holds up to {{limit}} quotes. Choose a filter first.',
    he: 'אפשר לייצא עד {{limit}} הצעות. בחרו סינון תחילה.',
  },
} satisfies ProblemDefinitions;
