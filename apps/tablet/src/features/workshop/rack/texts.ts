import { defineTexts } from '@pergola/locale';

export const rackTexts = defineTexts({
  title: { en: 'Rack', he: 'מלאי' },
  subtitle: { en: 'Offcuts are kept from {{minOffcutMm}} mm', he: 'שאריות נשמרות מאורך {{minOffcutMm}} מ״מ' },
  add: { en: 'Add to the rack', he: 'הוספה למלאי' },
  empty: { en: 'The rack is empty', he: 'המלאי ריק' },
  emptyHint: {
    en: 'Finished batches and jobs put their offcuts here. Add what you already have, and batches will use it first.',
    he: 'שאריות של סבבים ועבודות שהסתיימו נכנסות לכאן. הוסיפו את מה שכבר יש לכם, והסבבים ינצלו אותו קודם.',
  },
  noMatches: { en: 'Nothing on the rack matches', he: 'לא נמצא פריט מתאים במלאי' },
  search: { en: 'Search by profile or colour', he: 'חיפוש לפי פרופיל או גוון' },
  profile: { en: 'Profile', he: 'פרופיל' },
  isCoated: { en: 'Coated', he: 'צבוע' },
  color: { en: 'Colour', he: 'גוון' },
  kind: { en: 'Kind', he: 'סוג' },
  offcut: { en: 'Offcut', he: 'שארית' },
  wholeBar: { en: 'Whole bar', he: 'מוט שלם' },
  length: { en: 'Length', he: 'אורך' },
  count: { en: 'Count', he: 'כמות' },
  countHint: { en: 'Zero removes it from the rack.', he: 'כמות 0 מסירה את הפריט מהמלאי.' },
  reserved: { en: '{{reservedCount}} reserved', he: 'שמור לחיתוך: {{reservedCount}}' },
  settings: { en: 'Rack settings', he: 'הגדרות המלאי' },
  minOffcut: { en: 'Keep offcuts from', he: 'שמירת שאריות מאורך' },
  minOffcutHint: { en: 'A shorter leftover is scrap.', he: 'שארית קצרה יותר נחשבת פחת.' },
});
