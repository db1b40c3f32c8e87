import { defineTexts } from '@pergola/locale';

export const projectListTexts = defineTexts({
  title: { en: 'Projects', he: 'פרויקטים' },
  newProject: { en: 'New project', he: 'פרויקט חדש' },
  search: { en: 'Search by name, phone or address', he: 'חיפוש לפי שם, לקוח, טלפון או כתובת' },
  status: { en: 'Status', he: 'סטטוס' },
  archived: { en: 'Archived', he: 'ארכיון' },
  pergolaCount: { en: '{{count}} pergolas', he: '{{count}} פרגולות' },
  unsent: { en: 'Not synced', he: 'ממתין לסנכרון' },
  failed: { en: 'Needs attention', he: 'דורש טיפול' },
  empty: { en: 'No projects yet — create your first', he: 'עדיין אין פרויקטים — צרו את הראשון' },
  emptyHint: {
    en: 'Enter the measurements, and get the drawing, the parts and the price.',
    he: 'מזינים מידות, ומקבלים שרטוט, רשימת חלקים ומחיר.',
  },
  createFirst: { en: 'Create a project', he: 'יצירת פרויקט' },
  emptyForViewer: { en: 'No projects yet', he: 'עדיין אין פרויקטים' },
  emptyForViewerHint: {
    en: 'Your team’s projects appear here when they are ready for you.',
    he: 'הפרויקטים של הצוות יופיעו כאן כשיגיעו לטיפולכם.',
  },
  noMatches: { en: 'No matching projects', he: 'לא נמצאו פרויקטים מתאימים' },
  clearFilters: { en: 'Show all projects', he: 'הצגת כל הפרויקטים' },
  showArchived: { en: 'Show {{count}} in the archive', he: 'הצגת {{count}} בארכיון' },
  archive: { en: 'Archive', he: 'העברה לארכיון' },
  restore: { en: 'Restore from archive', he: 'שחזור מהארכיון' },
  delete: { en: 'Delete project', he: 'מחיקת הפרויקט' },
  deleteTitle: { en: 'Delete this project?', he: 'למחוק את הפרויקט?' },
  deleteMessage: {
    en: '“{{name}}” will be deleted for everyone, with its quotes and photos. This cannot be undone.',
    he: '״{{name}}״ יימחק אצל כולם, יחד עם הצעות המחיר והתמונות שלו. אי אפשר לבטל את המחיקה.',
  },
  archiveOnly: {
    en: 'A project with an accepted quote can only be archived.',
    he: 'פרויקט עם הצעת מחיר שאושרה אפשר רק להעביר לארכיון.',
  },
});
