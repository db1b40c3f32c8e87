import { defineTexts } from '@pergola/locale';

export const syncTexts = defineTexts({
  project: { en: 'Project', he: 'פרויקט' },
  projectNotFound: {
    en: 'This project was not found. It may have been deleted.',
    he: 'הפרויקט לא נמצא. ייתכן שנמחק.',
  },
  allProjects: { en: 'All projects', he: 'לכל הפרויקטים' },
  saving: { en: 'Saving', he: 'בשמירה' },
  saved: { en: 'Saved', he: 'נשמר' },
  'disk-full': { en: 'Not saved', he: 'לא נשמר' },
  notSynced: { en: 'Not synced', he: 'לא סונכרן' },
  offline: { en: 'Offline', he: 'אין חיבור' },
  sending: { en: 'Sending', he: 'בסנכרון' },
  keepWorking: { en: 'You can keep working', he: 'אפשר להמשיך לעבוד' },
  outOfDate: { en: 'Projects may be out of date', he: 'ייתכן שהפרויקטים אינם מעודכנים' },
  pullFailed: { en: 'Updating failed. The app keeps trying.', he: 'העדכון נכשל. האפליקציה תנסה שוב.' },
  pending: { en: '{{count}} changes pending', he: '{{count}} שינויים ממתינים לסנכרון' },
  pending_one: { en: '1 change pending', he: 'שינוי 1 ממתין לסנכרון' },
  failed: { en: '{{count}} changes need your attention', he: '{{count}} שינויים דורשים טיפול' },
  failed_one: { en: '1 change needs your attention', he: 'שינוי אחד דורש טיפול' },
  details: { en: 'Details', he: 'פרטים' },
});
