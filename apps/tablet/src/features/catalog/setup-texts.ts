import { defineTexts } from '@pergola/locale';

export const setupTexts = defineTexts({
  title: { en: 'Before your first quote', he: 'לפני הצעת המחיר הראשונה' },
  progress: { en: '{{done}} of {{total}} done', he: 'הושלמו {{done}} מתוך {{total}}' },
  logo: { en: 'Add your logo', he: 'הוספת לוגו' },
  logoDone: { en: 'No logo', he: 'בלי לוגו' },
  prices: { en: 'Set your rates and prices', he: 'עדכון התעריפים והמחירים' },
  pricesDone: { en: 'Confirm prices', he: 'אישור המחירים' },
  terms: { en: 'Check your quote terms', he: 'בדיקת תנאי ההצעה' },
  termsDone: { en: 'Confirm terms', he: 'אישור התנאים' },
  'quote-number': { en: 'Set the next quote number', he: 'קביעת מספר ההצעה הבאה' },
  'quote-numberDone': { en: 'Start from 1', he: 'התחלה מ־1' },
  starterPrices: {
    en: 'Prices are starter values until the workshop confirms them.',
    he: 'המחירים הם ערכי פתיחה, כל עוד העסק לא אישר אותם.',
  },
  reviewPrices: { en: 'Review prices', he: 'בדיקת המחירים' },
});
