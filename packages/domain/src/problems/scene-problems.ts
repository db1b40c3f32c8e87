import type { ProblemDefinitions } from './problem-definition';

export const sceneProblems = {
  'gallery-full': {
    status: 409,
    en: 'A project holds up to {{limit}} pictures. Delete some to add more.',
    he: 'אפשר לשמור עד {{limit}} תמונות בפרויקט. מחקו תמונות כדי להוסיף חדשות.',
  },
  'model-link-expired': {
    status: 410,
    en: 'This link has expired. Open AR from the project again.',
    he: 'תוקף הקישור פג. פתחו שוב את המציאות הרבודה מתוך הפרויקט.',
  },
  'nothing-to-show': {
    status: 422,
    en: 'This pergola cannot be shown until its measurements are corrected.',
    he: 'אי אפשר להציג את הפרגולה לפני תיקון המידות.',
  },
  /** Raised by the app. */
  'graphics-unavailable': {
    status: 500,
    en: 'This browser cannot show 3D. Turn on graphics acceleration, or use another browser.',
    he: 'הדפדפן הזה לא מציג תלת־ממד. הפעילו האצת גרפיקה או עברו לדפדפן אחר.',
  },
  /** Raised by the app. */
  'capture-failed': {
    status: 500,
    en: 'The picture was not taken. Try again.',
    he: 'הצילום לא הצליח. נסו שוב.',
  },
} satisfies ProblemDefinitions;
