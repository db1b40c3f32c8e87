import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@pergola/api';
import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { LedgerEntry, QuoteSettings, SendMode, Signer } from '@pergola/domain/quotes';
import { EMPTY_ADJUSTMENTS } from '@pergola/engine';
import Big from 'big.js';

import { createTestProject } from './projects';

export const TEST_SIGNER: Signer = {
  signerName: 'Dana Cohen',
  signature: [
    [
      { x: 100, y: 300 },
      { x: 300, y: 80 },
      { x: 500, y: 320 },
      { x: 800, y: 120 },
    ],
  ],
};

/** A project with one 4000 × 2500 pergola, whose rate for its 10 m² gives `subtotal`. */
export function createProjectWithSubtotal(
  api: ApiClient,
  subtotal: string,
  content: Parameters<typeof createTestProject>[1] = {},
) {
  const designId = randomUUID();
  const rateOverrides = [{ designId, ratePerM2: new Big(subtotal).div(10).toFixed(), replaced: '850.00' }];
  return createTestProject(api, {
    design: { id: designId, widthMm: 4000, depthMm: 2500 },
    adjustments: { ...EMPTY_ADJUSTMENTS, rateOverrides },
    ...content,
  });
}

export function getQuote(api: ApiClient, id: string) {
  return api.call(quoteRoutes.getQuote, { params: { id } });
}

export async function listProjectQuotes(api: ApiClient, projectId: string) {
  return (await api.call(quoteRoutes.listQuotes, { query: { projectId } })).items;
}

export function createDraft(api: ApiClient, projectId: string, settings: Partial<QuoteSettings> = {}) {
  return api.call(quoteRoutes.saveQuoteDraft, { body: { id: randomUUID(), projectId, ...settings } });
}

export async function createNumberedQuote(
  api: ApiClient,
  projectId: string,
  settings?: Partial<QuoteSettings>,
) {
  const draft = await createDraft(api, projectId, settings);
  return (await api.call(quoteRoutes.numberQuote, { body: { quoteId: draft.id } })).quote;
}

export async function createSentQuote(
  api: ApiClient,
  projectId: string,
  { mode, ...settings }: Partial<QuoteSettings> & { mode?: SendMode } = {},
) {
  const { id } = await createNumberedQuote(api, projectId, settings);
  await api.call(quoteRoutes.sendQuote, { params: { id }, body: { mode } });
  return getQuote(api, id);
}

/** Without a `signer`, no PDF is rendered. */
export function acceptQuote(api: ApiClient, id: string, signer?: Signer) {
  return api.call(quoteRoutes.acceptQuote, { params: { id }, body: { signer } });
}

export async function createOrder(api: ApiClient, projectId: string, settings?: Partial<QuoteSettings>) {
  const { id } = await createSentQuote(api, projectId, settings);
  await acceptQuote(api, id);
  return getQuote(api, id);
}

/** Returns the entry's id. */
export async function addLedgerEntry(
  api: ApiClient,
  quoteId: string,
  entry: Pick<LedgerEntry, 'kind' | 'amount'> & Partial<LedgerEntry>,
) {
  const id = randomUUID();
  const body = { id, date: '2027-01-08', reference: id.slice(0, 8), allocationNumber: null, ...entry };
  await api.call(quoteRoutes.addLedgerEntry, { params: { id: quoteId }, body });
  return id;
}

/** Bytes with a PDF's header and trailer, as a device's upload. */
export function createPdfBytes(text: string) {
  return new TextEncoder().encode(`%PDF-1.4\n% ${text}\nstartxref\n0\n%%EOF\n`);
}
