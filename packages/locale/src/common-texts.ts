import { defineTexts } from './texts';

export const commonTexts = defineTexts({
  appName: { en: 'Pergola', he: 'פרגולה' },
  add: { en: 'Add', he: 'הוספה' },
  all: { en: 'All', he: 'הכול' },
  back: { en: 'Back', he: 'חזרה' },
  cancel: { en: 'Cancel', he: 'ביטול' },
  clear: { en: 'Clear', he: 'ניקוי' },
  close: { en: 'Close', he: 'סגירה' },
  delete: { en: 'Delete', he: 'מחיקה' },
  done: { en: 'Done', he: 'סיום' },
  edit: { en: 'Edit', he: 'עריכה' },
  loading: { en: 'Loading', he: 'בטעינה' },
  more: { en: 'More actions', he: 'פעולות נוספות' },
  remove: { en: 'Remove', he: 'הסרה' },
  retry: { en: 'Try again', he: 'ניסיון נוסף' },
  save: { en: 'Save', he: 'שמירה' },
  saved: { en: 'Saved', he: 'נשמר' },
  search: { en: 'Search', he: 'חיפוש' },
  choose: { en: 'Choose…', he: 'בחירה…' },
  needsConnection: { en: 'Needs a connection', he: 'נדרש חיבור לאינטרנט' },
  mm: { en: 'mm', he: 'מ״מ' },
});
