import { defineTexts } from '@pergola/locale';

export const shareTexts = defineTexts({
  pdf: { en: 'Share', he: 'שיתוף' },
  link: { en: 'Send link', he: 'שליחת קישור' },
  manual: { en: 'Mark as sent', he: 'סימון כנשלחה' },
  whatsapp: { en: 'WhatsApp', he: 'וואטסאפ' },
  email: { en: 'Email', he: 'דוא״ל' },
  text: { en: 'Copy or share', he: 'העתקה או שיתוף' },
  linkExplanation: {
    en: 'With the link, the customer sees the quote and the pergola in 3D, and can sign on their phone.',
    he: 'בקישור הלקוח רואה את ההצעה ואת הפרגולה בתלת־ממד, ויכול לחתום מהטלפון.',
  },
  copied: { en: 'The link was copied.', he: 'הקישור הועתק.' },
  queued: {
    en: 'It will be marked as sent when the connection returns.',
    he: 'ההצעה תסומן כנשלחה כשהחיבור יחזור.',
  },
  modeLabel: { en: 'The customer already has quote {{numbers}}', he: 'ללקוח כבר נשלחה הצעה {{numbers}}' },
  replace: { en: 'Replace', he: 'החלפה' },
  option: { en: 'Add as an option', he: 'הוספה כאפשרות' },
  replaceHint: { en: 'Only the new quote can be accepted.', he: 'יהיה אפשר לאשר רק את ההצעה החדשה.' },
  optionHint: { en: 'The customer compares them and accepts one.', he: 'הלקוח ישווה בין ההצעות ויאשר אחת.' },
  subject: { en: '{{title}} from {{company}}', he: '{{title}} מאת {{company}}' },
  greeting: { en: 'Hello {{name}},', he: 'שלום {{name}},' },
  invitation: { en: 'View it in 3D and sign here:', he: 'לצפייה בתלת־ממד ולחתימה:' },
});
