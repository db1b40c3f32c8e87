import type { ProblemDefinitions } from './problem-definition';

export const billingProblems = {
  'store-not-configured': {
    status: 422,
    en: 'Purchases from this store are not set up. Contact whoever opened your company’s account.',
    he: 'הרכישה מהחנות הזו לא הוגדרה. פנו למי שפתח את חשבון החברה.',
  },
  'store-unavailable': {
    status: 503,
    en: 'The store is not answering. Try again in a few minutes.',
    he: 'החנות אינה זמינה כרגע. נסו שוב בעוד כמה דקות.',
  },
  'receipt-invalid': {
    status: 422,
    en: 'The store did not confirm this purchase.',
    he: 'החנות לא אישרה את הרכישה הזו.',
  },
  'receipt-unknown-product': {
    status: 422,
    en: 'This purchase is not one of the app’s plans.',
    he: 'הרכישה הזו אינה אחד ממסלולי האפליקציה.',
  },
  'receipt-pending': {
    status: 422,
    en: 'The store is still waiting for the payment.',
    he: 'החנות עדיין ממתינה לתשלום.',
  },
  'receipt-expired': { status: 422, en: 'This subscription has expired.', he: 'תוקף המנוי הזה פג.' },
  'receipt-revoked': {
    status: 422,
    en: 'This purchase was refunded or withdrawn.',
    he: 'הרכישה הזו זוכתה או בוטלה.',
  },
  'receipt-sandbox': {
    status: 422,
    en: 'Test purchases do not count for this company.',
    he: 'רכישות בדיקה אינן תקפות בחברה הזו.',
  },
  'receipt-other-company': {
    status: 409,
    en: 'This store account’s subscription belongs to another company. Use a different store account.',
    he: 'המנוי של חשבון החנות הזה שייך לחברה אחרת. השתמשו בחשבון חנות אחר.',
  },
  /** Raised by the app, with the message of the device's store. */
  'store-refused': { status: 422, en: 'The store says: {{message}}', he: 'הודעת החנות: {{message}}' },
  /** Raised by the app when the store has charged and the server has not answered. */
  'purchase-unconfirmed': {
    status: 503,
    en: 'The purchase went through, but we could not confirm it yet. Tap Restore; you will not pay twice.',
    he: 'הרכישה בוצעה, אך עוד לא הצלחנו לאמת אותה. הקישו על שחזור רכישה; לא תחויבו פעמיים.',
  },
} satisfies ProblemDefinitions;
