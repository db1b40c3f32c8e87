import { defineTexts } from '@pergola/locale';

export const setupTexts = defineTexts({
  title: { en: 'Before your first quote', he: 'לפני הצעת המחיר הראשונה' },
  progress: { en: '{{done}} of {{total}} done', he: 'הושלמו {{done}} מתוך {{total}}' },
  logo: { en: 'Add your logo and company details', he: 'הוספת לוגו ופרטי החברה' },
  'logo-hint': {
    en: 'They head every quote. No logo? Tick this off.',
    he: 'הם מופיעים בראש כל הצעה. אין לוגו? סמנו כבוצע.',
  },
  prices: { en: 'Set your rates and prices', he: 'עדכון התעריפים והמחירים' },
  'prices-hint': { en: 'Then confirm them in the price list.', he: 'לאחר מכן אשרו אותם במחירון.' },
  terms: { en: 'Check your quote terms', he: 'בדיקת תנאי ההצעה' },
  'terms-hint': { en: 'Payment stages, delivery time and warranty.', he: 'שלבי תשלום, זמן אספקה ואחריות.' },
  'quote-number': { en: 'Set the next quote number', he: 'קביעת מספר ההצעה הבאה' },
  'quote-number-hint': { en: 'Starting from 1? Tick this off.', he: 'מתחילים מ־1? סמנו כבוצע.' },
  confirmPrices: { en: 'Confirm prices', he: 'אישור המחירים' },
  starterPrices: {
    en: 'Prices are starter values until the workshop confirms them.',
    he: 'המחירים הם ערכי פתיחה, כל עוד העסק לא אישר אותם.',
  },
  reviewPrices: { en: 'Review prices', he: 'בדיקת המחירים' },
});
