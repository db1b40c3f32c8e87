import { defineTexts } from '@pergola/locale';

export const accountPageTexts = defineTexts({
  email: { en: 'Email', he: 'דוא״ל' },
  name: { en: 'Full name', he: 'שם מלא' },
  nameRequired: { en: 'Enter your name', he: 'יש להזין שם' },
  password: { en: 'Password', he: 'סיסמה' },
  newPassword: { en: 'New password', he: 'סיסמה חדשה' },
  passwordRule: { en: 'At least {{limit}} characters', he: 'לפחות {{limit}} תווים' },
  openApp: { en: 'Open Pergola', he: 'מעבר לאפליקציה' },

  expiredTitle: { en: 'This link no longer works', he: 'הקישור כבר אינו פעיל' },
  expiredInvitation: {
    en: 'If you have already joined, sign in. Otherwise ask whoever invited you to send a new invitation.',
    he: 'אם כבר הצטרפתם, היכנסו לאפליקציה. אם לא, בקשו ממי שהזמין אתכם לשלוח הזמנה חדשה.',
  },
  expiredPasswordReset: {
    en: 'To get a new link, choose “Forgot your password?” on the sign-in screen.',
    he: 'לקבלת קישור חדש, בחרו ״שכחתי סיסמה״ במסך הכניסה.',
  },

  joinTitle: { en: 'Join {{company}}', he: 'הצטרפות לצוות של {{company}}' },
  role: { en: 'Your role:', he: 'התפקיד שלך:' },
  existingAccount: {
    en: '{{email}} already has an account. Its password stays as it is.',
    he: 'לכתובת {{email}} כבר יש חשבון. הסיסמה שלו לא תשתנה.',
  },
  join: { en: 'Join the team', he: 'הצטרפות לצוות' },
  joinedTitle: { en: 'You have joined {{company}}', he: 'הצטרפת לצוות של {{company}}' },
  signInHint: {
    en: 'Sign in as {{email}}, in the Pergola app or here in the browser.',
    he: 'היכנסו עם הכתובת {{email}}, באפליקציית פרגולה או כאן בדפדפן.',
  },
  switchCompanyHint: {
    en: 'If you belong to several companies, switch between them in Settings.',
    he: 'אם אתם חברים בכמה חברות, אפשר לעבור ביניהן בהגדרות.',
  },

  resetTitle: { en: 'Choose a new password', he: 'בחירת סיסמה חדשה' },
  resetEffect: { en: 'You will be signed out on all your devices.', he: 'החשבון ינותק מכל המכשירים.' },
  savePassword: { en: 'Save the password', he: 'שמירת הסיסמה' },
  passwordSavedTitle: { en: 'Your password has been changed', he: 'הסיסמה הוחלפה' },

  deletionTitle: { en: 'Delete your account', he: 'מחיקת החשבון' },
  deleteAccount: { en: 'Delete my account', he: 'מחיקת החשבון לצמיתות' },
  deletedTitle: { en: 'Your account has been deleted', he: 'החשבון נמחק' },
});
