import type { ProblemDefinitions } from './problem-definition';

export const projectProblems = {
  /** Its details are a `ProjectConflict`. */
  'project-conflict': {
    status: 409,
    en: 'Someone else changed this project. Choose which version to keep.',
    he: 'מישהו אחר שינה את הפרויקט. יש לבחור איזו גרסה לשמור.',
  },
  'project-deleted': { status: 404, en: 'This project was deleted.', he: 'הפרויקט נמחק.' },
  /** The database was restored from a backup that is older than the client's cursor. */
  'change-cursor-expired': {
    status: 410,
    en: 'The project list has to be loaded again.',
    he: 'יש לטעון מחדש את רשימת הפרויקטים.',
  },
  /** Raised by the app when it cannot write to the device's storage. */
  'device-storage-full': {
    status: 507,
    en: 'Not saved: this device’s storage is full. Free some space, and keep the app open until it saves.',
    he: 'לא נשמר: האחסון במכשיר מלא. פנו מקום, והשאירו את האפליקציה פתוחה עד שהשמירה תושלם.',
  },
} satisfies ProblemDefinitions;
