import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { catalogRoutes } from '@pergola/api/routes/catalog';
import { projectRoutes } from '@pergola/api/routes/projects';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { LedgerEntryKind, Quote, QuoteSettings } from '@pergola/domain/quotes';
import { calculateProject } from '@pergola/engine';
import Big from 'big.js';
import { subDays } from 'date-fns/subDays';

interface DemoSale {
  daysAgo: number;
  /** One sent option for each. */
  options: Partial<QuoteSettings>[];
  /** The customer's answer to the first option. */
  answer?: 'accepted' | 'declined';
  /** The share of the total that is invoiced and paid. */
  paidPct?: number;
}

const DEMO_SALES: DemoSale[] = [
  { daysAgo: 125, options: [{ discountPct: '5' }], answer: 'accepted', paidPct: 100 },
  { daysAgo: 95, options: [{}], answer: 'declined' },
  { daysAgo: 65, options: [{ layout: 'itemised' }], answer: 'accepted', paidPct: 50 },
  { daysAgo: 35, options: [{ discountPct: '7' }], answer: 'accepted', paidPct: 50 },
  { daysAgo: 12, options: [{}] },
  { daysAgo: 4, options: [{ discountPct: '3' }], answer: 'accepted' },
  {
    daysAgo: 1,
    options: [
      {},
      { discountPct: '6', termOverrides: { paymentStages: [{ label: 'תשלום מלא מראש', pct: '100' }] } },
    ],
  },
];

async function sendOption(
  api: ApiClient,
  projectId: string,
  settings: Partial<QuoteSettings>,
): Promise<Quote> {
  const id = randomUUID();
  await api.call(quoteRoutes.saveQuoteDraft, { body: { id, projectId, language: 'he', ...settings } });
  const { quote } = await api.call(quoteRoutes.numberQuote, { body: { quoteId: id } });
  await api.call(quoteRoutes.sendQuote, { params: { id }, body: { mode: 'option' } });
  return quote;
}

async function recordEntry(api: ApiClient, quote: Quote, kind: LedgerEntryKind, pct: number): Promise<void> {
  await api.call(quoteRoutes.addLedgerEntry, {
    params: { id: quote.id },
    body: {
      id: randomUUID(),
      kind,
      date: quote.createdAt.slice(0, 10),
      amount: new Big(quote.total).times(pct).div(100).toFixed(2),
      reference: kind === 'invoice' ? `2${quote.number}` : 'העברה בנקאית',
      allocationNumber: null,
    },
  });
}

export async function seedSale(
  api: ApiClient,
  projectId: string,
  { options, answer, paidPct }: DemoSale,
): Promise<void> {
  const [firstOption = {}, ...otherOptions] = options;
  const quote = await sendOption(api, projectId, firstOption);
  for (const settings of otherOptions) await sendOption(api, projectId, settings);

  const params = { id: quote.id };
  if (answer === 'declined')
    await api.call(quoteRoutes.rejectQuote, { params, body: { note: 'השיפוץ נדחה לשנה הבאה' } });
  if (answer === 'accepted') await api.call(quoteRoutes.acceptQuote, { params, body: {} });
  if (paidPct !== undefined) {
    await recordEntry(api, quote, 'invoice', paidPct);
    await recordEntry(api, quote, 'payment', paidPct);
  }
}

/**
 * Quotes the oldest projects that have no problem. `api` is the owner's. `setServerTime` moves the server's
 * clock (null for the real time), which spreads the quotes over the months of the chart.
 */
export async function seedQuotes(api: ApiClient, setServerTime: (time: Date | null) => void): Promise<void> {
  const priceList = await api.call(catalogRoutes.getPriceList);
  const { items } = await api.call(projectRoutes.listProjects, { query: {} });
  const projects = items.filter((project) => calculateProject(project, priceList).problems.length === 0);

  for (const sale of DEMO_SALES) {
    const project = projects.pop();
    if (project === undefined) break;
    setServerTime(subDays(new Date(), sale.daysAgo));
    await seedSale(api, project.id, sale);
  }
  setServerTime(null);
}
