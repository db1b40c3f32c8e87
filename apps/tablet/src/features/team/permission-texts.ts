import type { Permission, PermissionArea } from '@pergola/domain/permissions';
import { defineTexts } from '@pergola/locale';

export const permissionTexts = defineTexts<Permission | PermissionArea>({
  project: { en: 'Projects', he: 'פרויקטים' },
  'project.view': { en: 'See and open projects', he: 'צפייה בפרויקטים' },
  'project.create': { en: 'Create and duplicate projects', he: 'יצירה ושכפול של פרויקטים' },
  'project.edit': { en: 'Edit the name, customer and photos', he: 'עריכת השם, פרטי הלקוח והתמונות' },
  'project.delete': { en: 'Delete projects', he: 'מחיקת פרויקטים' },
  'project.archive': { en: 'Archive and restore projects', he: 'העברה לארכיון ושחזור ממנו' },

  design: { en: 'Design', he: 'תכנון' },
  'design.view': { en: 'See designs and 3D', he: 'צפייה בתכנון ובתלת־ממד' },
  'design.create': { en: 'Add a pergola to a project', he: 'הוספת פרגולה לפרויקט' },
  'design.edit': { en: 'Change a pergola’s design', he: 'שינוי התכנון של פרגולה' },
  'design.delete': { en: 'Remove a pergola or a snapshot', he: 'הסרת פרגולה או צילום' },
  'design.ar': { en: 'Show a pergola in AR', he: 'הצגה במציאות רבודה' },

  boq: { en: 'Quantities and prices', he: 'כתב כמויות ומחירים' },
  'boq.view': { en: 'See the bill of quantities and prices', he: 'צפייה בכתב הכמויות ובמחירון' },
  'boq.create': { en: 'Add a free line', he: 'הוספת שורה חופשית' },
  'boq.edit': { en: 'Change a line or the rate per m²', he: 'שינוי שורה או המחיר למ״ר' },
  'boq.delete': { en: 'Remove a free line', he: 'הסרת שורה חופשית' },
  'boq.pricelist': { en: 'Edit the price list and see costs', he: 'עריכת המחירון וצפייה בעלויות' },

  quotes: { en: 'Quotes', he: 'הצעות מחיר' },
  'quotes.view': { en: 'See quotes and their PDFs', he: 'צפייה בהצעות מחיר' },
  'quotes.create': { en: 'Draft, generate and send quotes', he: 'הכנה, הפקה ושליחה של הצעות' },
  'quotes.edit': { en: 'Accept, reject or revoke a link', he: 'אישור, דחייה וביטול קישור ללקוח' },
  'quotes.delete': { en: 'Delete draft quotes', he: 'מחיקת טיוטות' },
  'quotes.invoice': { en: 'Record invoices and payments', he: 'רישום חשבוניות ותשלומים' },

  manufacturing: { en: 'Manufacturing', he: 'ייצור' },
  'manufacturing.view': { en: 'See cut lists and plans', he: 'צפייה ברשימות חיתוך ובתוכניות' },
  'manufacturing.create': { en: 'Make batches and purchase lists', he: 'יצירת סבבי חיתוך ורשימות רכש' },
  'manufacturing.edit': {
    en: 'Record progress and offcuts, finish jobs',
    he: 'עדכון התקדמות ושאריות, סיום עבודה',
  },
  'manufacturing.delete': { en: 'Cancel a batch', he: 'ביטול סבב חיתוך' },
  'manufacturing.release': { en: 'Release a job to production', he: 'שחרור עבודה לייצור' },

  team: { en: 'Team and company', he: 'צוות וחברה' },
  'team.view': { en: 'See members and the subscription', he: 'צפייה בחברי הצוות ובמצב המנוי' },
  'team.create': { en: 'Invite members', he: 'הזמנת חברי צוות' },
  'team.edit': { en: 'Assign roles', he: 'שיוך תפקידים' },
  'team.delete': { en: 'Remove members', he: 'הסרת חברי צוות' },
  'team.manage': { en: 'Manage roles and the company profile', he: 'ניהול תפקידים ופרטי החברה' },
});
