import { defineTexts } from '@pergola/locale';

export const companyTexts = defineTexts({
  title: { en: 'Company profile', he: 'פרטי החברה' },
  subtitle: {
    en: 'Numbered quotes do not change',
    he: 'הצעות שכבר הופקו אינן משתנות',
  },
  letterhead: { en: 'On your quotes', he: 'בראש הצעת המחיר' },
  logoHint: {
    en: 'PNG, JPEG or WebP. A transparent background looks best.',
    he: 'תמונה מסוג PNG,‏ JPEG או WebP, עדיף על רקע שקוף.',
  },
  addLogo: { en: 'Add a logo', he: 'הוספת לוגו' },
  replaceLogo: { en: 'Replace logo', he: 'החלפת הלוגו' },
  removeLogo: { en: 'Remove logo', he: 'הסרת הלוגו' },
  name: { en: 'Company name', he: 'שם החברה' },
  dealerNumber: { en: 'Dealer number', he: 'מספר עוסק / ח״פ' },
  phone: { en: 'Phone', he: 'טלפון' },
  address: { en: 'Address', he: 'כתובת' },
  pricing: { en: 'VAT, numbering and region', he: 'מע״מ, מספור ואזור' },
  defaultVat: { en: 'Default VAT', he: 'מע״מ ברירת מחדל' },
  nextQuoteNo: { en: 'Next quote number', he: 'מספר ההצעה הבאה' },
  nextQuoteNoHint: { en: 'It can only go up.', he: 'אפשר רק להגדיל אותו.' },
  currency: { en: 'Currency', he: 'מטבע' },
  currencyWarning: {
    en: 'Prices are not converted: the price list keeps its figures, in the new currency. The currency can change only until the first quote is generated.',
    he: 'המחירים אינם מומרים: הסכומים במחירון יישארו כפי שהם, במטבע החדש. אפשר לשנות מטבע רק עד להפקת ההצעה הראשונה.',
  },
  timeZone: { en: 'Time zone', he: 'אזור זמן' },
  timeZoneHint: {
    en: 'Quotes are dated, and expire, by this clock.',
    he: 'לפיו נקבעים תאריך ההצעה וסוף התוקף שלה.',
  },
  israel: { en: 'Israel', he: 'ישראל (ירושלים)' },
});
