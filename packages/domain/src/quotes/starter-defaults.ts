import type { QuoteDefaults } from './quote-settings';

/** Used until a company saves its own. */
export const STARTER_QUOTE_DEFAULTS: QuoteDefaults = {
  validDays: 14,
  layout: 'summary',
  paymentStages: [
    { label: { he: 'מקדמה באישור ההזמנה', en: 'Deposit on order' }, pct: '50' },
    { label: { he: 'בתחילת ההתקנה', en: 'At the start of installation' }, pct: '40' },
    { label: { he: 'בסיום העבודה', en: 'On completion' }, pct: '10' },
  ],
  deliveryWorkingDays: 30,
  warranty: {
    he: 'חמש שנים על הקונסטרוקציה והצבע, ושנה על מנועים ותאורה.',
    en: 'Five years on the structure and coating, and one year on motors and lighting.',
  },
  exclusions: {
    he: 'עבודות חשמל, היתרים, אישור מהנדס ומנוף, אלא אם צוינו בהצעה.',
    en: "Electrical work, permits, an engineer's approval and a crane, unless listed in this quote.",
  },
  otherTerms: {
    he: 'המידות הסופיות ייקבעו במדידה לפני הייצור.',
    en: 'Final sizes are measured on site before production.',
  },
};
