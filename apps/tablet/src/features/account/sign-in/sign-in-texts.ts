import { defineTexts } from '@pergola/locale';

export const signInTexts = defineTexts({
  title: { en: 'From the yard to the saw', he: 'מהחצר ועד המסור' },
  subtitle: {
    en: 'Design, quote and cut aluminium pergolas from one drawing.',
    he: 'תכנון, הצעת מחיר ורשימת חיתוך לפרגולה, הכול משרטוט אחד.',
  },
  password: { en: 'Password', he: 'סיסמה' },
  signIn: { en: 'Sign in', he: 'כניסה' },
  forgotPassword: { en: 'Forgot your password?', he: 'שכחתי סיסמה' },
  noAccount: {
    en: 'No account yet? Ask your company’s owner for an invitation.',
    he: 'עדיין אין לכם חשבון? בקשו הזמנה מבעלי העסק.',
  },
  resetTitle: { en: 'Reset your password', he: 'איפוס סיסמה' },
  resetInstruction: {
    en: 'We will email you a link for choosing a new one.',
    he: 'נשלח לכם בדוא״ל קישור לבחירת סיסמה חדשה.',
  },
  sendLink: { en: 'Send the link', he: 'שליחת הקישור' },
  linkSentTitle: { en: 'Check your email', he: 'בדקו את תיבת הדוא״ל' },
  linkSent: {
    en: 'If this address has an account, a link is on its way. It works for one hour.',
    he: 'אם יש חשבון בכתובת הזו, הקישור כבר בדרך. הוא תקף לשעה.',
  },
  backToSignIn: { en: 'Back to sign-in', he: 'חזרה למסך הכניסה' },
});
