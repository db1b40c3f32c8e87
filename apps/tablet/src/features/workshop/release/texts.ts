import { defineTexts } from '@pergola/locale';

export const releaseTexts = defineTexts({
  title: { en: 'Final measurements', he: 'מידות סופיות' },
  quote: { en: 'Quote {{number}}', he: 'הצעה {{number}}' },
  difference: { en: 'Difference from the quote', he: 'ההבדל מההצעה' },
  weight: { en: 'Weight, kg', he: 'משקל, ק״ג' },
  barCount: { en: 'Bars', he: 'מוטות' },
  partChanges: { en: 'Changes from revision {{revision}}', he: 'שינויים ממהדורה {{revision}}' },
  priceStays: { en: 'The price stays as agreed.', he: 'המחיר נשאר כפי שסוכם.' },
  agreedPrice: { en: 'Agreed price', he: 'המחיר שסוכם' },
  measuredPrice: { en: 'Price at these sizes', he: 'המחיר לפי המידות האלה' },
  depositPaid: { en: 'Deposit paid', he: 'המקדמה שולמה' },
  depositUnpaid: { en: 'Deposit not fully paid', he: 'המקדמה טרם שולמה במלואה' },
  depositUnpaidAmount: { en: 'Unpaid deposit: {{amount}}', he: 'יתרת מקדמה לתשלום: {{amount}}' },
  release: { en: 'Release to production', he: 'שחרור לייצור' },
  reissue: { en: 'Issue revision {{revision}}', he: 'הפקת מהדורה {{revision}}' },
  reset: { en: 'Undo my changes', he: 'ביטול השינויים שלי' },
});
