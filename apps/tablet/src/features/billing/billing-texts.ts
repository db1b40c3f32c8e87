import { defineTexts } from '@pergola/locale';

export const billingTexts = defineTexts({
  subscription: { en: 'Subscription', he: 'מנוי' },
  apple: { en: 'the App Store', he: 'App\u00a0Store' },
  google: { en: 'Google Play', he: 'Google\u00a0Play' },

  startTitle: { en: 'Subscribe to get started', he: 'כדי להתחיל נדרש מנוי' },
  startSubtitle: {
    en: 'One subscription covers everyone at {{companyName}}.',
    he: 'מנוי אחד לכל הצוות של {{companyName}}.',
  },
  endedTitle: { en: 'The subscription has ended', he: 'המנוי הסתיים' },
  endedSubtitle: {
    en: '{{companyName}} was subscribed until {{date}}. All your projects and quotes are kept.',
    he: 'המנוי של {{companyName}} היה בתוקף עד {{date}}. כל הפרויקטים וההצעות שמורים.',
  },
  benefitDesign: {
    en: 'Design on site, and show it in 3D and AR',
    he: 'תכנון בשטח, עם הדמיה בתלת־ממד ובמציאות רבודה',
  },
  benefitQuotes: {
    en: 'Numbered PDF quotes in Hebrew and English',
    he: 'הצעות מחיר ממוספרות, בעברית ובאנגלית',
  },
  benefitWorkshop: { en: 'Cut lists and plans for the workshop', he: 'רשימות חיתוך ותוכניות ייצור למפעל' },
  benefitTeam: { en: 'The whole team, on every device', he: 'לכל הצוות, בכל מכשיר' },

  plans: { en: 'Plans', he: 'מסלולים' },
  monthly: { en: 'Monthly', he: 'חודשי' },
  yearly: { en: 'Yearly', he: 'שנתי' },
  monthlyPlan: { en: 'Monthly plan', he: 'מסלול חודשי' },
  yearlyPlan: { en: 'Yearly plan', he: 'מסלול שנתי' },
  monthlyPeriod: { en: 'a month', he: 'לחודש' },
  yearlyPeriod: { en: 'a year', he: 'לשנה' },
  monthlyBuy: { en: 'Buy the monthly plan', he: 'רכישת מסלול חודשי' },
  yearlyBuy: { en: 'Buy the yearly plan', he: 'רכישת מסלול שנתי' },
  saving: { en: 'Save {{percent}}%', he: '{{percent}}% הנחה' },
  trialOffer: { en: '7-day free trial', he: '7 ימי ניסיון בחינם' },
  trialTerms: {
    en: 'Free for 7 days, then {{price}} {{period}}. Renews automatically until you cancel in {{storeName}}. Cancel at least 24 hours before the trial ends and you pay nothing.',
    he: '7 ימים בחינם, ולאחר מכן {{price}} {{period}}. המנוי מתחדש אוטומטית עד לביטולו ב־{{storeName}}. ביטול עד 24 שעות לפני תום הניסיון אינו כרוך בתשלום.',
  },
  renewalTerms: {
    en: '{{price}} {{period}}, starting today. Renews automatically until you cancel in {{storeName}}.',
    he: 'החל מהיום, {{price}} {{period}}. המנוי מתחדש אוטומטית עד לביטולו ב־{{storeName}}.',
  },
  restore: { en: 'Restore purchase', he: 'שחזור רכישה' },
  terms: { en: 'Terms of use', he: 'תנאי שימוש' },
  privacy: { en: 'Privacy policy', he: 'מדיניות פרטיות' },

  subscribed: {
    en: 'The subscription is active. The app will open in a moment.',
    he: 'המנוי פעיל. האפליקציה תיפתח מיד.',
  },
  cancelled: { en: 'The purchase was cancelled. You were not charged.', he: 'הרכישה בוטלה. לא בוצע חיוב.' },
  pending: {
    en: 'The purchase is waiting for approval in {{storeName}}. The app opens as soon as it goes through.',
    he: 'הרכישה ממתינה לאישור ב־{{storeName}}. האפליקציה תיפתח מיד עם האישור.',
  },
  nothingToRestore: {
    en: 'This account has no active subscription in {{storeName}}. Check that the device is signed in to the account that paid.',
    he: 'לחשבון הזה אין מנוי פעיל ב־{{storeName}}. ודאו שהמכשיר מחובר לחשבון שממנו שילמתם.',
  },

  askOwner: { en: 'Ask your account owner', he: 'פנו לבעלי החשבון' },
  askOwnerExplanation: {
    en: 'Only the owner can subscribe. The app opens here as soon as they do.',
    he: 'רק בעלי החשבון יכולים לרכוש מנוי. מיד לאחר הרכישה האפליקציה תיפתח גם אצלכם.',
  },
  subscribeInApp: { en: 'Subscribe in the app', he: 'את המנוי רוכשים באפליקציה' },
  subscribeInAppExplanation: {
    en: 'Sign in to Pergola on an iPad, iPhone or Android device and choose a plan. To pay by invoice, contact whoever opened your company’s account.',
    he: 'היכנסו לפרגולה באייפד, באייפון או במכשיר אנדרואיד ובחרו מסלול. לתשלום בחשבונית, פנו למי שפתח את חשבון החברה.',
  },
  checkAgain: { en: 'Check again', he: 'בדיקה חוזרת' },
  stillInactive: { en: 'No active subscription was found.', he: 'לא נמצא מנוי פעיל.' },
  offline: {
    en: 'You are offline. Buying or checking a subscription needs a connection.',
    he: 'אין חיבור. לרכישת מנוי או לבדיקתו נדרש חיבור לרשת.',
  },
  unsentChanges: {
    en: '{{count}} changes are saved on this device, and will be sent once the subscription is active.',
    he: '{{count}} שינויים שמורים במכשיר הזה, ויישלחו כשהמנוי יחודש.',
  },
  unsentChanges_one: {
    en: '1 change is saved on this device, and will be sent once the subscription is active.',
    he: 'שינוי אחד שמור במכשיר הזה, ויישלח כשהמנוי יחודש.',
  },

  readOnlyExplanation: {
    en: 'You can view the projects on this device until {{time}}.',
    he: 'אפשר לצפות בפרויקטים שבמכשיר עד {{time}}.',
  },
  viewProjects: { en: 'View projects', he: 'צפייה בפרויקטים' },
  readOnlyUntil: { en: 'View only, until {{time}}', he: 'צפייה בלבד, עד {{time}}' },

  active: { en: 'Active', he: 'פעיל' },
  trial: { en: 'Free trial', he: 'תקופת ניסיון' },
  ended: { en: 'Ended', he: 'הסתיים' },
  renewsOn: { en: 'Renews on {{date}}', he: 'יתחדש ב־{{date}}' },
  firstPaymentOn: { en: 'First payment on {{date}}', he: 'החיוב הראשון ב־{{date}}' },
  validUntil: { en: 'Valid until {{date}}', he: 'בתוקף עד {{date}}' },
  endedOn: { en: 'Ended on {{date}}', he: 'הסתיים ב־{{date}}' },
  manage: { en: 'Manage in {{storeName}}', he: 'ניהול ב־{{storeName}}' },
  manageExplanation: { en: 'Payment details and cancellation', he: 'פרטי תשלום וביטול המנוי' },
  granted: { en: 'Billed outside the stores', he: 'חיוב ישיר, לא דרך החנות' },
  grantedExplanation: {
    en: 'To extend it, contact whoever opened your company’s account.',
    he: 'להארכת המנוי פנו למי שפתח את חשבון החברה.',
  },
});
