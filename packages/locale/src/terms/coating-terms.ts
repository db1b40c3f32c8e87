import { defineTexts } from '../texts';

export const finishTerms = defineTexts({
  aluminum: { en: 'Powder-coated aluminium', he: 'אלומיניום צבוע בתנור' },
  woodgrain: { en: 'Wood grain', he: 'דמוי עץ' },
});

export const finishSurchargeTerms = defineTexts({
  'special-ral': { en: 'Special RAL colour', he: 'גוון מיוחד' },
  woodgrain: { en: 'Wood grain', he: 'דמוי עץ' },
});

/** The names of the swatches, by colour code. */
export const colorTerms = defineTexts({
  'RAL 9016': { en: 'White', he: 'לבן' },
  'RAL 1013': { en: 'Cream', he: 'שמנת' },
  'RAL 9006': { en: 'Silver', he: 'כסוף' },
  'RAL 7016': { en: 'Anthracite', he: 'אפור פחם' },
  'RAL 9005': { en: 'Black', he: 'שחור' },
  'RAL 7035': { en: 'Light grey', he: 'אפור בהיר' },
  'RAL 1019': { en: 'Mocha', he: 'מוקה' },
  'RAL 7039': { en: 'Quartz grey', he: 'אפור קוורץ' },
  'RAL 8017': { en: 'Chocolate brown', he: 'חום שוקולד' },
  'RAL 6005': { en: 'Moss green', he: 'ירוק בקבוק' },
  'RAL 5011': { en: 'Steel blue', he: 'כחול פלדה' },
  'RAL 3009': { en: 'Oxide red', he: 'אדום חמרה' },
  oak: { en: 'Oak', he: 'אלון' },
  pine: { en: 'Pine', he: 'אורן' },
  teak: { en: 'Teak', he: 'טיק' },
  walnut: { en: 'Walnut', he: 'אגוז' },
});
