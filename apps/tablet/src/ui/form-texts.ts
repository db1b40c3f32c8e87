import { defineTexts } from '@pergola/locale';

export const formTexts = defineTexts({
  required: { en: 'Fill in this field', he: 'יש למלא שדה זה' },
  invalid: { en: 'This value is not valid', he: 'הערך אינו תקין' },
  tooLong: { en: 'Up to {{limit}} characters', he: 'עד {{limit}} תווים' },
  tooShort: { en: 'At least {{limit}} characters', he: 'לפחות {{limit}} תווים' },
  tooSmall: { en: 'Enter {{limit}} or more', he: 'יש להזין {{limit}} או יותר' },
  tooLarge: { en: 'Enter {{limit}} or less', he: 'יש להזין {{limit}} או פחות' },
  invalidEmail: { en: 'Enter a valid email address', he: 'יש להזין כתובת דוא״ל תקינה' },
  invalidInteger: { en: 'Enter a whole number', he: 'יש להזין מספר שלם' },
  invalidDecimal: {
    en: 'Enter a number with up to {{limit}} decimal places',
    he: 'יש להזין מספר עם עד {{limit}} ספרות אחרי הנקודה',
  },
  ambiguousDecimal: {
    en: 'The comma is ambiguous. Use a point for decimals, or leave it out.',
    he: 'לא ברור מה מציין הפסיק. השתמשו בנקודה עשרונית, או השמיטו אותו.',
  },
  invalidLength: {
    en: 'Enter a length such as 4200, 420 cm or 4.2 m',
    he: 'יש להזין אורך, למשל 4200 או 420 ס״מ או 4.2 מ׳',
  },
  convertedLength: { en: '= {{lengthMm}} mm', he: '= {{lengthMm}} מ״מ' },
  increase: { en: 'Increase', he: 'הגדלה' },
  decrease: { en: 'Decrease', he: 'הקטנה' },
  invalidDate: { en: 'Enter a date as day/month/year', he: 'יש להזין תאריך: יום/חודש/שנה' },
  datePlaceholder: { en: 'dd/mm/yyyy', he: 'יום/חודש/שנה' },
  calendar: { en: 'Calendar', he: 'לוח שנה' },
  noMatches: { en: 'Nothing matches. Try other words.', he: 'לא נמצאו תוצאות. נסו מילים אחרות.' },
  moreMatches: { en: 'Search to see the rest.', he: 'חפשו כדי לראות תוצאות נוספות.' },
  discardTitle: { en: 'Discard your changes?', he: 'לוותר על השינויים?' },
  discardMessage: { en: 'They have not been saved.', he: 'השינויים עדיין לא נשמרו.' },
  discard: { en: 'Discard', he: 'יציאה בלי לשמור' },
});
