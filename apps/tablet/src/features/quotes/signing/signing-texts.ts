import { defineTexts } from '@pergola/locale';

export const signingTexts = defineTexts({
  sign: { en: 'Sign now', he: 'החתמת הלקוח' },
  readQuote: { en: 'Read the quote', he: 'קריאת ההצעה' },
  openQuote: { en: 'Open the quote', he: 'מעבר להצעה' },
  signerName: { en: 'Full name', he: 'שם מלא' },
  signature: { en: 'Signature', he: 'חתימה' },
  signatureHint: { en: 'Sign with a finger inside the frame.', he: 'חתמו באצבע בתוך המסגרת.' },
  accept: { en: 'Accept and sign', he: 'אישור וחתימה' },
});
