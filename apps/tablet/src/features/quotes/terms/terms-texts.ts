import { defineTexts } from '@pergola/locale';

export const termsTexts = defineTexts({
  defaultsTitle: { en: 'Quote defaults', he: 'ברירות מחדל להצעות' },
  defaultsSubtitle: {
    en: 'Quotes that already have a number do not change.',
    he: 'הצעות שכבר קיבלו מספר לא ישתנו.',
  },
  starter: {
    en: 'These are starter terms. Make them yours and save.',
    he: 'אלה תנאים התחלתיים. התאימו אותם לעסק ושמרו.',
  },
  terms: { en: 'Payment and terms', he: 'תשלום ותנאים' },
  textLanguage: { en: 'Wording for quotes in', he: 'נוסח להצעות בשפה' },
  stageLabel: { en: 'Stage {{position}}', he: 'שלב {{position}}' },
  stagePct: { en: 'Stage {{position}} share', he: 'אחוז שלב {{position}}' },
  removeStage: { en: 'Remove stage {{position}}', he: 'הסרת שלב {{position}}' },
  addStage: { en: 'Add a stage', he: 'הוספת שלב' },
  stageSum: { en: 'The stages must add up to 100%.', he: 'סכום השלבים חייב להיות 100%.' },
  forThisQuote: { en: 'Changes apply to this quote only.', he: 'השינויים חלים על ההצעה הזו בלבד.' },
  useDefaults: { en: 'Use the defaults', he: 'חזרה לברירת המחדל' },
  overridden: { en: 'Changed', he: 'הותאמו' },
  workingDays: { en: '{{days}} working days', he: '{{days}} ימי עבודה' },
});
