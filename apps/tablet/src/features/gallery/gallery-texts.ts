import { defineTexts } from '@pergola/locale';

export const galleryTexts = defineTexts({
  title: { en: 'Gallery', he: 'גלריה' },
  addPhoto: { en: 'Add photo', he: 'הוספת תמונה' },
  takePhoto: { en: 'Take photo', he: 'צילום' },
  emptyTitle: { en: 'No pictures yet', he: 'עדיין אין תמונות' },
  emptyMessage: {
    en: 'Site photos, and pictures captured in 3D or AR, appear here and can go on the quote.',
    he: 'כאן נשמרים צילומים מהשטח והדמיות של הפרגולה. אפשר לצרף אותם להצעת המחיר.',
  },
  pending: { en: 'Waiting to upload', he: 'ממתינה להעלאה' },
  refused: { en: 'Not uploaded', he: 'לא הועלתה' },
  outdated: { en: 'Earlier design', he: 'תכנון ישן' },
  previous: { en: 'Previous picture', he: 'התמונה הקודמת' },
  next: { en: 'Next picture', he: 'התמונה הבאה' },
  position: { en: '{{position}} of {{pictureCount}}', he: '{{position}} מתוך {{pictureCount}}' },
  share: { en: 'Share', he: 'שיתוף' },
  deleteTitle: { en: 'Delete this picture?', he: 'למחוק את התמונה?' },
  deleteMessage: {
    en: 'It is removed from the gallery for everyone. Quotes that were already generated keep it.',
    he: 'התמונה תוסר מהגלריה אצל כל הצוות. בהצעות מחיר שכבר הופקו היא תישאר.',
  },
});
