import { defineTexts } from '@pergola/locale';

export const problemTexts = defineTexts({
  'out-of-range': {
    en: '{{field}} must be between {{min}} and {{max}}',
    he: '{{field}}: יש להזין בין {{min}} ל־{{max}}',
  },
  'length-out-of-range': {
    en: '{{field}} must be between {{min}} and {{max}} mm',
    he: '{{field}}: יש להזין בין {{min}} ל־{{max}} מ״מ',
  },
  'post-height': { en: 'Post height', he: 'גובה העמוד' },
  'impossible-outline': {
    en: 'These measurements do not make a frame that can be built. Check the sides and the diagonal.',
    he: 'המידות האלה לא יוצרות מסגרת שאפשר לבנות. בדקו את הצלעות ואת האלכסון.',
  },
  'too-few-posts': {
    en: 'A freestanding pergola needs at least {{min}} posts',
    he: 'פרגולה עומדת צריכה לפחות {{min}} עמודים',
  },
  'no-wall': {
    en: 'Choose at least one wall, or make the pergola freestanding',
    he: 'בחרו לפחות קיר אחד, או עברו לפרגולה עומדת',
  },
  'post-without-position': { en: 'Enter the position of every post', he: 'הזינו מיקום לכל עמוד' },
  'posts-overlap': {
    en: 'Two posts stand too close together. Move or remove one.',
    he: 'שני עמודים קרובים מדי זה לזה. הזיזו או הסירו אחד מהם.',
  },
  'unknown-series': {
    en: 'The series is not in the price list. Choose another.',
    he: 'הסדרה לא נמצאת במחירון. בחרו סדרה אחרת.',
  },
  'unknown-item': {
    en: '{{field}}: an item is missing from the price list. Choose another.',
    he: '{{field}}: פריט חסר במחירון. בחרו אחר.',
  },
  'missing-profile': {
    en: '{{role}}: the series has no profile with a section for this part. Set one in the series, or choose another series.',
    he: '{{role}}: אין בסדרה פרופיל עם חתך לחלק הזה. הגדירו אותו בסדרה, או בחרו סדרה אחרת.',
  },
  'missing-weight': {
    en: 'Item {{itemCode}} has no weight, which a price per kg needs. Enter it in the price list.',
    he: 'לפריט {{itemCode}} אין משקל, והוא נדרש לתמחור לפי ק״ג. הזינו אותו במחירון.',
  },
  'too-many-pieces': {
    en: 'The pergola would have more than {{max}} pieces. Check the sections in the series.',
    he: 'הפרגולה תכלול יותר מ־{{max}} חלקים. בדקו את חתכי הפרופילים בסדרה.',
  },
  'part-too-short': {
    en: '{{role}}: there is no room for this part. Check the sizes and the clearances of the series.',
    he: '{{role}}: אין מקום לחלק הזה. בדקו את המידות ואת ההפחתות בסדרה.',
  },
  'part-exceeds-stock': {
    en: 'Part exceeds stock bar: {{role}} {{mark}} is {{lengthMm}} mm, and the bar is {{stockMm}} mm',
    he: 'החלק ארוך מהמוט: {{role}} {{mark}} באורך {{lengthMm}} מ״מ, והמוט באורך {{stockMm}} מ״מ',
  },
  'end-trim': {
    en: '{{problem}} less a trim of {{endTrimMm}} mm at each end',
    he: '{{problem}} פחות יישור של {{endTrimMm}} מ״מ בכל קצה',
  },
});

export const fixTexts = defineTexts({
  'add-joints': { en: 'Add joints', he: 'הוספת חיבורים' },
  'add-joints-with': { en: 'Add joints and {{additions}}', he: 'הוספת חיבורים עם {{additions}}' },
  'add-supports': { en: 'Add {{additions}}', he: 'הוספת {{additions}}' },
  both: { en: '{{first}} with {{second}}', he: '{{first}} ועוד {{second}}' },
  posts: { en: '{{count}} posts', he: '{{count}} עמודים' },
  posts_one: { en: 'a post', he: 'עמוד' },
  'cross-beams': { en: '{{count}} cross beams', he: '{{count}} קורות ביניים' },
  'cross-beams_one': { en: 'a cross beam', he: 'קורת ביניים' },
  'use-longer-bar': {
    en: 'Use {{stockMm}} mm bars of {{itemCode}}',
    he: 'מעבר למוט {{itemCode}} באורך {{stockMm}} מ״מ',
  },
  'set-value': { en: '{{field}}: set to {{value}}', he: '{{field}}: שינוי ל־{{value}}' },
  'reset-field': { en: '{{field}}: use the default', he: '{{field}}: חזרה לברירת המחדל' },
  'reset-posts': { en: 'Put a post at each corner', he: 'הצבת עמוד בכל פינה' },
});

export const adviceTexts = defineTexts({
  'post-span': {
    en: 'A beam spans {{spanMm}} mm between supports; the series allows {{limitMm}}.',
    he: 'מפתח קורה של {{spanMm}} מ״מ בין תמיכות; המרבי בסדרה הוא {{limitMm}}.',
  },
  'divider-span': {
    en: 'A divider spans {{spanMm}} mm; the series allows {{limitMm}}.',
    he: 'מפתח חציץ של {{spanMm}} מ״מ; המרבי בסדרה הוא {{limitMm}}.',
  },
  'slat-span': {
    en: 'A slat spans {{spanMm}} mm; the series allows {{limitMm}}.',
    he: 'מפתח שלב של {{spanMm}} מ״מ; המרבי בסדרה הוא {{limitMm}}.',
  },
  'unsupported-corner': {
    en: 'An open corner has no post within {{limitMm}} mm, and no tie rod near it.',
    he: 'יש פינה פתוחה בלי עמוד בטווח {{limitMm}} מ״מ ובלי מותחן לידה.',
  },
  'steep-mitre': {
    en: '{{role}} {{mark}} has a cut of {{angleDeg}}°, and the saw reaches {{limitDeg}}°. It needs a jig or a hand cut.',
    he: '{{role}} {{mark}}: חיתוך של {{angleDeg}}°, והמסור מגיע עד {{limitDeg}}°. נדרשת שבלונה או חיתוך ידני.',
  },
  'extra-omitted': {
    en: '{{extra}} is left out of the pergola and its price, because it needs an open edge.',
    he: 'התוספת {{extra}} לא נכללת בפרגולה ובמחיר, כי אין לה צלע פתוחה.',
  },
  'permit-area': {
    en: 'The roof is {{areaM2}} m², above the {{limitM2}} m² permit threshold. A permit may be needed.',
    he: 'שטח הגג {{areaM2}} מ״ר, מעל סף הפטור של {{limitM2}} מ״ר. ייתכן שיידרש היתר.',
  },
  'permit-open-share': {
    en: 'The roof is {{openPct}}% open, below the {{limitPct}}% permit threshold. A permit may be needed.',
    he: '{{openPct}}% מהגג פתוח, פחות מסף הפטור של {{limitPct}}%. ייתכן שיידרש היתר.',
  },
  'passing-gap': {
    en: '{{advice}} A gap of {{passingGapMm}} mm reaches the threshold.',
    he: '{{advice}} מרווח של {{passingGapMm}} מ״מ יגיע לסף.',
  },
  'materials-exceed-rate': {
    en: 'Materials come to {{structureTotal}}, more than the {{price}} that the rate gives. Nothing is charged for fabrication.',
    he: 'מחיר החומרים {{structureTotal}}, יותר מהמחיר לפי מ״ר ({{price}}). לא נותר חיוב על ייצור והתקנה.',
  },
});
