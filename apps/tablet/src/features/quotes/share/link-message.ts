import { getQuoteTitle, type Quote } from '@pergola/domain/quotes';

import { shareTexts } from './share-texts';

interface LinkMessage {
  text: string;
  whatsappUrl: string;
  emailUrl: string;
}

const ISRAELI_MOBILE = /^0(5\d{8})$/;

/** The digits with their country code; empty when that is unknown, so that WhatsApp asks for a contact. */
function toInternationalDigits(phone: string): string {
  const compact = phone.replace(/[^\d+]/g, '');
  if (/^\+\d{8,15}$/.test(compact)) return compact.slice(1);
  return ISRAELI_MOBILE.test(compact) ? compact.replace(ISRAELI_MOBILE, '972$1') : '';
}

/** In the quote's language. */
export function buildLinkMessage(
  quote: Pick<Quote, 'number' | 'replacesQuoteId' | 'language' | 'linkUrl' | 'customerName'>,
  companyName: string,
  customerPhone: string,
): LinkMessage {
  const t = shareTexts[quote.language];
  const subject = t('subject', { title: getQuoteTitle(quote, quote.language), company: companyName });
  const greeting = quote.customerName === '' ? [] : [t('greeting', { name: quote.customerName })];
  const text = [...greeting, subject, t('invitation'), quote.linkUrl].join('\n');
  return {
    text,
    whatsappUrl: `https://wa.me/${toInternationalDigits(customerPhone)}?text=${encodeURIComponent(text)}`,
    emailUrl: `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`,
  };
}
