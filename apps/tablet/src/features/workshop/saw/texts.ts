import { defineTexts } from '@pergola/locale';

export const sawTexts = defineTexts({
  barsCut: { en: '{{cutCount}} of {{count}} bars cut', he: 'נחתכו {{cutCount}} מתוך {{count}} מוטות' },
  barsCut_one: { en: '{{cutCount}} of 1 bar cut', he: 'מוטות שנחתכו: {{cutCount}} מתוך 1' },
  pdf: { en: 'PDF', he: 'PDF' },
  labelRange: { en: 'Labels {{first}} to {{last}}', he: 'מדבקות {{first}} עד {{last}}' },
  finishMessage: {
    en: 'Offcuts that are long enough go on the rack. This cannot be undone.',
    he: 'שאריות ארוכות מספיק ייכנסו למלאי. אי אפשר לבטל את הפעולה.',
  },
  unticked: {
    en: '{{count}} bars are not ticked. Finishing records them as cut.',
    he: '{{count}} מוטות לא סומנו. הסיום ירשום אותם כחתוכים.',
  },
  unticked_one: {
    en: '1 bar is not ticked. Finishing records it as cut.',
    he: 'מוט אחד לא סומן. הסיום ירשום אותו כחתוך.',
  },
});
