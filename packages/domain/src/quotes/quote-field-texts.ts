import type { DecimalString } from '@pergola/engine';
import { defineTexts, formatDecimal } from '@pergola/locale';

export function formatPct(pct: DecimalString): string {
  return `${formatDecimal(pct, 2)}%`;
}

/** Labels of a quote's fields, for forms, comparisons and exports. */
export const quoteFieldTexts = defineTexts({
  projectName: { en: 'Project', he: 'פרויקט' },
  customer: { en: 'Customer', he: 'לקוח' },
  company: { en: 'Company details', he: 'פרטי העסק' },
  logo: { en: 'Logo', he: 'לוגו' },
  picture: { en: 'Picture', he: 'תמונה' },
  plan: { en: 'Plan', he: 'תכנון' },
  lines: { en: 'Bill of quantities', he: 'כתב כמויות' },
  subtotal: { en: 'Subtotal', he: 'סכום ביניים' },
  discount: { en: 'Discount', he: 'הנחה' },
  afterDiscount: { en: 'Before VAT', he: 'לפני מע״מ' },
  vat: { en: 'VAT', he: 'מע״מ' },
  total: { en: 'Total with VAT', he: 'סה״כ כולל מע״מ' },
  validDays: { en: 'Valid for (days)', he: 'תוקף (ימים)' },
  notes: { en: 'Notes', he: 'הערות' },
  language: { en: 'Quote language', he: 'שפת ההצעה' },
  he: { en: 'עברית', he: 'עברית' },
  en: { en: 'English', he: 'English' },
  layout: { en: 'Level of detail', he: 'רמת פירוט' },
  summary: { en: 'Summary', he: 'מרוכזת' },
  itemised: { en: 'Itemised', he: 'מפורטת' },
  paymentStages: { en: 'Payment stages', he: 'שלבי תשלום' },
  deliveryWorkingDays: { en: 'Delivery (working days)', he: 'אספקה (ימי עבודה)' },
  warranty: { en: 'Warranty', he: 'אחריות' },
  exclusions: { en: 'Not included', he: 'המחיר אינו כולל' },
  otherTerms: { en: 'Other terms', he: 'תנאים נוספים' },
  agreed: { en: 'Agreed', he: 'סוכם' },
  invoiced: { en: 'Invoiced', he: 'חויב בחשבוניות' },
  received: { en: 'Received', he: 'התקבל' },
  owed: { en: 'Owed', he: 'יתרה לתשלום' },
  changed: { en: 'Changed', he: 'עודכן' },
});

export const quoteStatusTexts = defineTexts({
  draft: { en: 'Draft', he: 'טיוטה' },
  sent: { en: 'Sent', he: 'נשלחה' },
  accepted: { en: 'Accepted', he: 'אושרה' },
  rejected: { en: 'Rejected', he: 'נדחתה' },
  invoiced: { en: 'Invoiced', he: 'הופקה חשבונית' },
  declined: { en: 'Declined', he: 'נדחתה' },
  replaced: { en: 'Replaced', he: 'הוחלפה' },
  cancelled: { en: 'Cancelled', he: 'בוטלה' },
  expired: { en: 'Expired', he: 'פג תוקף' },
  opened: { en: 'Opened', he: 'נצפתה' },
});
