import { defineTexts } from '@pergola/locale';

export const accountTexts = defineTexts({
  title: { en: 'Your account', he: 'החשבון שלי' },
  changeName: { en: 'Change your name', he: 'שינוי השם' },
  name: { en: 'Full name', he: 'שם מלא' },

  changePassword: { en: 'Change password', he: 'שינוי סיסמה' },
  currentPassword: { en: 'Current password', he: 'הסיסמה הנוכחית' },
  newPassword: { en: 'New password', he: 'סיסמה חדשה' },
  passwordRule: { en: 'At least {{limit}} characters', he: 'לפחות {{limit}} תווים' },
  passwordChanged: { en: 'Your password has been changed', he: 'הסיסמה הוחלפה' },
  otherDevicesSignedOut: { en: 'Your other devices have been signed out.', he: 'החשבון נותק משאר המכשירים.' },

  switchCompany: { en: 'Switch company', he: 'מעבר לחברה אחרת' },

  exportData: { en: 'Download all company data', he: 'הורדת כל נתוני החברה' },
  exportExplanation: {
    en: 'One ZIP file with every project, quote, price, PDF and picture. It holds your customers’ details and your costs, so keep it safe.',
    he: 'קובץ ZIP אחד עם כל הפרויקטים, ההצעות, המחירים, המסמכים והתמונות. יש בו פרטי לקוחות ועלויות, לכן שמרו אותו במקום בטוח.',
  },
  download: { en: 'Download', he: 'הורדה' },

  signOut: { en: 'Sign out', he: 'יציאה' },
  signOutExplanation: {
    en: 'You will need a connection and your password to sign in again.',
    he: 'כדי להיכנס שוב תצטרכו חיבור לאינטרנט ואת הסיסמה.',
  },
  signOutEverywhere: { en: 'Sign out everywhere', he: 'יציאה מכל המכשירים' },
  signOutEverywhereExplanation: {
    en: 'Every tablet, phone and browser is signed out, including this one. A device with no signal is signed out when it next connects.',
    he: 'החשבון ינותק מכל טאבלט, טלפון ודפדפן, כולל המכשיר הזה. מכשיר בלי קליטה ינותק כשיתחבר שוב.',
  },
  unsentChanges: { en: '{{count}} changes have not been sent', he: '{{count}} שינויים עדיין לא נשלחו' },
  unsentChanges_one: { en: '1 change has not been sent', he: 'שינוי אחד עדיין לא נשלח' },
  unsentWorkIsKept: {
    en: 'Unsent work stays on this device. Your team will not see it until you are back in this company here, with a connection.',
    he: 'מה שלא נשלח נשמר במכשיר הזה. הצוות יראה אותו רק כשתחזרו לחברה הזו מאותו מכשיר, עם חיבור לאינטרנט.',
  },
  unsentWorkIsLost: { en: 'Unsent work will be lost.', he: 'מה שלא נשלח יאבד.' },

  deleteAccount: { en: 'Delete account', he: 'מחיקת החשבון' },
});
