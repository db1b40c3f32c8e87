import { defineTexts } from '@pergola/locale';

export const snapshotTexts = defineTexts({
  ar: { en: 'AR snapshot', he: 'הדמיה בשטח' },
  '3d': { en: '3D picture', he: 'הדמיית תלת־ממד' },
  photo: { en: 'Site photo', he: 'צילום מהשטח' },
  addedChange: { en: 'A picture for {{project}}', he: 'תמונה לפרויקט {{project}}' },
  deletedChange: { en: 'Deleting a picture from {{project}}', he: 'מחיקת תמונה מהפרויקט {{project}}' },
  notLoaded: { en: 'The picture has not loaded', he: 'התמונה לא נטענה' },
});
