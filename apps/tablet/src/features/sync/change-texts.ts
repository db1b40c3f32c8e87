import { defineTexts } from '@pergola/locale';

export const changeTexts = defineTexts({
  title: { en: 'Unsent changes', he: 'שינויים שטרם סונכרנו' },
  waitingHint: {
    en: 'These are saved on this device, and are sent automatically as soon as possible.',
    he: 'השינויים האלה שמורים במכשיר, ויישלחו אוטומטית ברגע שיהיה אפשר.',
  },
  reload: { en: 'Reload', he: 'טעינה מחדש' },
  overwrite: { en: 'Overwrite', he: 'שמירת השינויים שלי' },
  conflictHint: {
    en: 'Reload discards your changes. Overwrite saves only the fields that you changed, and keeps the rest.',
    he: '״טעינה מחדש״ מבטלת את מה ששיניתם. ״שמירת השינויים שלי״ מעדכנת רק את השדות ששיניתם.',
  },
  discard: { en: 'Discard', he: 'ביטול השינוי' },
  saveAsNew: { en: 'Save as a new project', he: 'שמירה כפרויקט חדש' },
  localVersion: { en: 'On this device', he: 'במכשיר הזה' },
  remoteVersion: { en: 'On the server', he: 'בשרת' },
  changedByYou: { en: 'Changed by you', he: 'השינוי שלי' },
  changedBy: { en: 'Changed by {{name}}', he: 'שונה על ידי {{name}}' },
  changedOnServer: { en: 'Changed on the server', he: 'שונה בשרת' },

  create: { en: 'New project', he: 'פרויקט חדש' },
  delete: { en: 'Deletion', he: 'מחיקה' },
  archive: { en: 'Move to the archive', he: 'העברה לארכיון' },
  restore: { en: 'Restore from the archive', he: 'שחזור מהארכיון' },

  services: { en: 'Service', he: 'שירות' },
  freeLines: { en: 'Free line', he: 'שורה חופשית' },
  lineOverrides: { en: 'Overridden line', he: 'שורה ששונתה ידנית' },
  rateOverrides: { en: 'Rate per m²', he: 'מחיר למ״ר' },
  quantity: { en: 'Quantity {{value}}', he: 'כמות {{value}}' },
  unitPrice: { en: 'Unit price {{value}}', he: 'מחיר ליחידה {{value}}' },
  edge: { en: 'Edge {{number}}', he: 'צלע {{number}}' },
  post: {
    en: 'Beam {{beam}} at {{offset}}, height {{height}}',
    he: 'קורה {{beam}} במרחק {{offset}}, גובה {{height}}',
  },
  sameAsFrame: { en: 'Same as the frame', he: 'כמו המסגרת' },
  notInPriceList: { en: 'Not in the price list', he: 'לא במחירון' },
  seriesDefault: { en: 'As in the series', he: 'לפי הסדרה' },
  yes: { en: 'Yes', he: 'כן' },
  no: { en: 'No', he: 'לא' },
  none: { en: 'None', he: 'אין' },
});
