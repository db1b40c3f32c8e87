import {
  createQuoteSettings,
  STARTER_QUOTE_DEFAULTS,
  type QuoteDocument,
  type QuoteSettings,
} from '@pergola/domain/quotes';
import { buildQuoteContent, priceQuote } from '@pergola/domain/quotes/content';
import type { ProjectContent } from '@pergola/domain/projects';
import { EMPTY_ADJUSTMENTS, type FreeLine } from '@pergola/engine';
import { createStarterPriceList } from '@pergola/engine/starter';

import { createSampleDesigns } from './sample-designs';

export const priceList = createStarterPriceList(() => crypto.randomUUID());
export const sampleDesigns = createSampleDesigns(priceList);

const COMPANY = {
  id: crypto.randomUUID(),
  name: 'אלומיניום השרון בע״מ',
  logoUrl: null,
  dealerNumber: '510000000',
  address: 'המלאכה 8, נתניה',
  phone: '09-0000000',
  currency: 'ILS',
  timeZone: 'Asia/Jerusalem',
  defaultVatPct: '18',
  nextQuoteNo: 42,
};

export function createFreeLines(names: string[]): FreeLine[] {
  return names.map((name) => ({ id: crypto.randomUUID(), name, unit: 'pc', qty: '2', unitPrice: '15.50' }));
}

/** Quote 41 for the standard pergola, built without a server. */
export function createQuoteDocument(
  settings: Partial<QuoteSettings> = {},
  projectChanges: Partial<ProjectContent> = {},
): QuoteDocument {
  const project = {
    name: 'פרגולה לחצר',
    customerName: 'דנה לוי',
    customerPhone: '+972-50-0000000',
    siteAddress: 'הזית 12, כפר סבא',
    designs: [sampleDesigns.standard],
    adjustments: EMPTY_ADJUSTMENTS,
    ...projectChanges,
  };
  const content = buildQuoteContent({
    project,
    pricing: priceQuote(project, priceList, null),
    company: COMPANY,
    defaults: STARTER_QUOTE_DEFAULTS,
    settings: { ...createQuoteSettings(STARTER_QUOTE_DEFAULTS, '18', 'en'), ...settings },
    order: null,
  });
  return {
    content,
    issue: { number: 41, issuedOn: '2027-01-07', validUntil: '2027-01-21' },
    linkUrl: 'https://pergola.example/q/0123456789abcdef0123456789abcdef',
    images: { logoDataUri: null, pictureDataUri: null },
  };
}
