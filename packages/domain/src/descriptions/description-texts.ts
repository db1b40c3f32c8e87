import { defineTexts } from '@pergola/locale';

export const quantityTexts = defineTexts({
  pieces: { en: '{{pieces}} mm', he: '{{pieces}} מ״מ' },
  'piece-range': {
    en: '{{count}} pieces of {{minMm}} to {{maxMm}} mm',
    he: '{{count}} חלקים באורך {{minMm}} עד {{maxMm}} מ״מ',
  },
  bars: {
    en: '{{pieces}} → {{count}} bars of {{stockM}} m',
    he: '{{pieces}} ← {{count}} מוטות של {{stockM}} מ׳',
  },
  bars_one: { en: '{{pieces}} → 1 bar of {{stockM}} m', he: '{{pieces}} ← מוט אחד של {{stockM}} מ׳' },
  finish: { en: 'Coating of {{count}} whole bars', he: 'צביעה של {{count}} מוטות שלמים' },
  finish_one: { en: 'Coating of 1 whole bar', he: 'צביעה של מוט שלם אחד' },
  'by-area': {
    en: '{{areaM2}} m² at {{ratePerM2}} is {{price}}, less {{structureTotal}} of materials',
    he: '{{areaM2}} מ״ר לפי {{ratePerM2}} הם {{price}}, פחות חומרים בסך {{structureTotal}}',
  },
  'by-minimum': {
    en: 'The minimum price of {{price}}, less {{structureTotal}} of materials',
    he: 'מחיר מינימום {{price}}, פחות חומרים בסך {{structureTotal}}',
  },
  manual: { en: 'Entered by hand', he: 'הוזן ידנית' },
});

export const specificationTexts = defineTexts({
  length: { en: '{{length}} mm', he: '{{length}} מ״מ' },
  'frame-color': { en: 'Frame colour', he: 'גוון המסגרת' },
  'wall-count': { en: '{{count}} walls', he: '{{count}} קירות' },
});
