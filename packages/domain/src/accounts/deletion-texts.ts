import { defineTexts } from '@pergola/locale';

/** What a user is told before deleting their account, in the app and on the public page alike. */
export const accountDeletionTexts = defineTexts({
  effect: {
    en: 'Your name, email and password are erased for good, and you leave every company. Projects and quotes stay with their company.',
    he: 'השם, כתובת הדוא״ל והסיסמה יימחקו לצמיתות, והחשבון יוסר מכל החברות. הפרויקטים והצעות המחיר יישארו אצל החברה.',
  },
  subscription: {
    en: 'Deleting an account does not cancel a subscription. If you bought one, cancel it in the App Store or Google Play.',
    he: 'מחיקת חשבון אינה מבטלת מנוי. אם רכשתם מנוי, בטלו אותו ב־App Store או ב־Google Play.',
  },
});
