import { defineTexts } from '@pergola/locale';

export const ledgerTexts = defineTexts({
  title: { en: 'Invoices and payments', he: 'חשבוניות ותשלומים' },
  invoice: { en: 'Invoice', he: 'חשבונית' },
  payment: { en: 'Payment', he: 'תשלום' },
  refund: { en: 'Refund', he: 'החזר' },
  invoiceAction: { en: 'Record an invoice', he: 'רישום חשבונית' },
  paymentAction: { en: 'Record a payment', he: 'רישום תשלום' },
  refundAction: { en: 'Record a refund', he: 'רישום החזר' },
  refundDue: { en: 'To refund', he: 'להחזר ללקוח' },
  invoiceNumber: { en: 'Invoice number', he: 'מספר חשבונית' },
  invoiceNumberHint: { en: 'From your accounting system.', he: 'מתוכנת הנהלת החשבונות.' },
  note: { en: 'Method or reference (optional)', he: 'אמצעי תשלום או אסמכתה (לא חובה)' },
  date: { en: 'Date', he: 'תאריך' },
  amount: { en: 'Amount with VAT', he: 'סכום כולל מע״מ' },
  stageAmount: { en: "Use a payment stage's amount", he: 'סכום לפי שלב תשלום' },
  allocationNumber: { en: 'Allocation number (9 digits, optional)', he: 'מספר הקצאה (9 ספרות, לא חובה)' },
  allocation: { en: 'Allocation {{number}}', he: 'הקצאה {{number}}' },
  remove: { en: 'Remove {{name}}', he: 'הסרת {{name}}' },
  removeMessage: {
    en: 'Do this only for an entry made in error. The history keeps it.',
    he: 'מיועד רק לרישום שנעשה בטעות. הפעולה נשמרת בהיסטוריה.',
  },
});
