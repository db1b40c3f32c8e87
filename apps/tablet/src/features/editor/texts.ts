import { defineTexts } from '@pergola/locale';

export const editorTexts = defineTexts({
  customer: { en: 'Customer', he: 'לקוח' },
  specification: { en: 'Specification', he: 'מפרט' },
  archived: { en: 'Archived', he: 'בארכיון' },

  pergolas: { en: 'Pergolas', he: 'פרגולות' },
  addPergola: { en: 'Add a pergola', he: 'הוספת פרגולה' },
  duplicatePergola: { en: 'Duplicate this pergola', he: 'שכפול הפרגולה' },
  removePergola: { en: 'Remove this pergola', he: 'הסרת הפרגולה' },
  removePergolaMessage: {
    en: '“{{name}}” will be removed from the project and its price.',
    he: 'הפרגולה „{{name}}” תוסר מהפרויקט ומהמחיר.',
  },
  pergolaName: { en: 'Pergola name', he: 'שם הפרגולה' },
  pergolaNameExample: { en: 'For example, Balcony', he: 'למשל: מרפסת' },
  alreadyAccepted: {
    en: 'The workshop builds the accepted quote. Changes here need a change order.',
    he: 'הייצור נעשה לפי ההצעה שאושרה. שינויים כאן מחייבים שינוי הזמנה.',
  },
  duplicateProject: { en: 'Duplicate project', he: 'שכפול הפרויקט' },
  copyName: { en: 'Copy of {{name}}', he: 'עותק של {{name}}' },

  view: { en: 'View', he: 'תצוגה' },
  plan: { en: 'Plan', he: 'תוכנית' },
  model: { en: '3D', he: 'תלת־ממד' },
  noPicture: {
    en: 'The drawing appears once the problem is fixed.',
    he: 'השרטוט יופיע לאחר תיקון הבעיה.',
  },
  openShare: { en: 'open', he: 'פתוח' },
  problems: { en: 'Problems', he: 'בעיות' },
  allProblems: { en: 'All {{problemCount}} problems', he: 'כל הבעיות ({{problemCount}})' },
  showPergola: { en: 'Show that pergola', he: 'מעבר לפרגולה' },
  openBoq: { en: 'Open the bill of quantities', he: 'מעבר לכתב הכמויות' },
  advice: { en: 'Advice', he: 'המלצות' },
  adviceNote: {
    en: 'Advice does not block a quote, and does not replace an engineer or the local authority.',
    he: 'ההמלצות אינן מונעות הפקת הצעה, ואינן תחליף למהנדס או לרשות המקומית.',
  },

  ar: { en: 'AR', he: 'AR' },
  gallery: { en: 'Gallery', he: 'גלריה' },
  boq: { en: 'BOQ', he: 'כמויות' },
  cutList: { en: 'Cut list', he: 'חיתוך' },
  history: { en: 'History', he: 'היסטוריה' },
  quotes: { en: 'Quotes', he: 'הצעות מחיר' },
  quote: { en: 'Quote', he: 'הצעת מחיר' },
  plusVat: { en: '+ VAT', he: '+ מע״מ' },
  withVat: { en: 'with VAT', he: 'כולל מע״מ' },
  noPrice: { en: 'No price until the problem is fixed', he: 'המחיר יוצג לאחר תיקון הבעיה' },
});
