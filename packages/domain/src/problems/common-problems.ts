import type { ProblemDefinitions } from './problem-definition';

export const commonProblems = {
  'invalid-request': {
    status: 400,
    en: 'Some details are not valid. Check them and try again.',
    he: 'חלק מהפרטים אינם תקינים. בדקו אותם ונסו שוב.',
  },
  unauthenticated: { status: 401, en: 'Sign in again to continue.', he: 'יש להתחבר מחדש כדי להמשיך.' },
  'subscription-required': {
    status: 402,
    en: 'The company has no active subscription.',
    he: 'לחברה אין מנוי פעיל.',
  },
  'not-permitted': { status: 403, en: 'Not permitted', he: 'אין הרשאה' },
  'no-membership': { status: 403, en: 'An active account is required', he: 'נדרש חשבון פעיל' },
  'company-required': { status: 400, en: 'Choose a company first.', he: 'יש לבחור חברה תחילה.' },
  'not-found': {
    status: 404,
    en: 'This was not found. It may have been deleted.',
    he: 'הפריט לא נמצא. ייתכן שנמחק.',
  },
  'already-exists': { status: 409, en: 'This already exists.', he: 'הפריט כבר קיים.' },
  /** The same body with `overwrite: true` is accepted. */
  'edit-conflict': {
    status: 409,
    en: 'The same details were changed on another device. Reload to take those changes, or overwrite them with yours.',
    he: 'אותם פרטים שונו במכשיר אחר. טענו מחדש כדי לקבל את השינויים משם, או שמרו את השינויים שלכם במקומם.',
  },
  'idempotency-key-reused': {
    status: 422,
    en: 'This change was already sent with other contents.',
    he: 'השינוי הזה כבר נשלח עם תוכן אחר.',
  },
  'too-large': {
    status: 413,
    en: 'This is too large. The limit is {{limitMb}} MB.',
    he: 'הגודל חורג מהמותר. המגבלה היא {{limitMb}} מגה־בייט.',
  },
  'too-many-requests': {
    status: 429,
    en: 'Too many attempts. Wait a few minutes and try again.',
    he: 'יותר מדי ניסיונות. המתינו כמה דקות ונסו שוב.',
  },
  'internal-error': { status: 500, en: 'Something went wrong. Try again.', he: 'משהו השתבש. נסו שוב.' },
  /** Raised by the client when the server is unreachable or the request times out. */
  offline: {
    status: 503,
    en: 'No connection to the server. Try again when you have a signal.',
    he: 'אין חיבור לשרת. נסו שוב כשתהיה קליטה.',
  },
  'storage-unavailable': {
    status: 507,
    en: 'The server could not store the file. Try again later.',
    he: 'השרת לא הצליח לשמור את הקובץ. נסו שוב מאוחר יותר.',
  },
} satisfies ProblemDefinitions;
