import { defineTexts, type Language } from '@pergola/locale';

import type { Quote } from './quote';

const texts = defineTexts({
  quote: { en: 'Quote {{number}}', he: 'הצעת מחיר {{number}}' },
  changeOrder: { en: 'Change order {{number}}', he: 'שינוי הזמנה {{number}}' },
  draft: { en: 'Draft quote', he: 'טיוטת הצעת מחיר' },
  changeOrderDraft: { en: 'Draft change order', he: 'טיוטת שינוי הזמנה' },
});

export function getQuoteTitle(
  { number, replacesQuoteId }: Pick<Quote, 'number' | 'replacesQuoteId'>,
  language: Language,
): string {
  if (number === null) return texts[language](replacesQuoteId === null ? 'draft' : 'changeOrderDraft');
  return texts[language](replacesQuoteId === null ? 'quote' : 'changeOrder', { number });
}
