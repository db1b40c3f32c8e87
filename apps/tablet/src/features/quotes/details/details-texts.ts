import { defineTexts } from '@pergola/locale';

export const detailsTexts = defineTexts({
  title: { en: 'Quote', he: 'הצעת מחיר' },
  contents: { en: 'In this quote', he: 'פרטי ההצעה' },
  followsProject: {
    en: 'This draft has no number yet. It follows the project until you generate it.',
    he: 'לטיוטה הזו עדיין אין מספר. היא מתעדכנת לפי הפרויקט עד להפקה.',
  },
  continueDraft: { en: 'Continue the draft', he: 'המשך עריכה' },
  newQuote: { en: 'New quote', he: 'הצעה חדשה' },
  changeOrder: { en: 'Change order', he: 'שינוי הזמנה' },
  otherQuotes: { en: 'Other quotes in this project', he: 'הצעות נוספות בפרויקט' },
  comparison: { en: 'What changed', he: 'מה השתנה' },
  comparedWith: { en: 'Compared with quote', he: 'בהשוואה להצעה' },
  progress: { en: 'Progress', he: 'מעקב' },
  generated: { en: 'Generated', he: 'הופקה' },
  validUntil: { en: 'Valid until', he: 'בתוקף עד' },
  signedBy: { en: 'Signed by {{name}}', he: 'נחתמה על ידי {{name}}' },
  pdfHash: { en: 'Fingerprint of the signed PDF (SHA-256)', he: 'טביעת האצבע של קובץ ה־PDF שנחתם (SHA-256)' },
  linkRevoked: { en: "The customer's link is revoked.", he: 'הקישור של הלקוח בוטל.' },
  displacedDesigns: {
    en: "This quote's design replaced another one in the project.",
    he: 'התכנון של ההצעה הזו החליף תכנון אחר בפרויקט.',
  },
  restoreDisplaced: { en: 'Restore the other design', he: 'שחזור התכנון הקודם' },
  viewDocument: { en: 'View the document', he: 'הצגת המסמך' },
  call: { en: 'Call the customer', he: 'חיוג ללקוח' },
  cannotCall: { en: 'This device cannot make calls', he: 'אי אפשר לחייג מהמכשיר הזה' },
  history: { en: 'Project history', he: 'היסטוריית הפרויקט' },

  accept: { en: 'Mark as accepted', he: 'סימון כמאושרת' },
  acceptMessage: {
    en: "Its design becomes the project's, and the project's other quotes close.",
    he: 'התכנון שבה יהפוך לתכנון הפרויקט, ושאר ההצעות בפרויקט ייסגרו.',
  },
  restoreQuoted: { en: 'Use this design in the project', he: 'החזרת התכנון הזה לפרויקט' },
  restoreQuotedMessage: {
    en: "It replaces the project's current design, which you can restore from this page.",
    he: 'הוא יחליף את התכנון הנוכחי בפרויקט. יהיה אפשר לשחזר אותו מהדף הזה.',
  },
  revokeLink: { en: 'Revoke the link', he: 'ביטול הקישור' },
  revokeLinkMessage: {
    en: 'The link that was sent and the QR code on the PDF stop working for good.',
    he: 'הקישור שנשלח וקוד ה־QR שבמסמך יפסיקו לפעול לצמיתות.',
  },
  createLink: { en: 'Create a new link', he: 'יצירת קישור חדש' },
  createLinkMessage: {
    en: 'The old link and the QR code on the PDF stay revoked.',
    he: 'הקישור הישן וקוד ה־QR שבמסמך יישארו מבוטלים.',
  },
  delete: { en: 'Delete the draft', he: 'מחיקת הטיוטה' },
  deleteMessage: { en: 'This cannot be undone.', he: 'אי אפשר לבטל את המחיקה.' },
  decline: { en: 'Mark as declined', he: 'דחיית ההצעה' },
  declineMessage: { en: 'It can no longer be accepted.', he: 'אחרי הדחייה הלקוח לא יוכל לאשר אותה.' },
  cancel: { en: 'Cancel the order', he: 'ביטול ההזמנה' },
  cancelMessage: {
    en: 'The job leaves production. Its invoices and payments stay on record.',
    he: 'העבודה תצא מהייצור. החשבוניות והתשלומים יישארו רשומים.',
  },
  reason: { en: 'Reason', he: 'סיבה' },
});
