import { randomUUID } from 'node:crypto';

import { deriveProjectStatus } from '@pergola/domain/projects';
import {
  calculateBalance,
  createQuoteSettings,
  findLatestQuote,
  getQuoteSettings,
  isOrder,
  STARTER_QUOTE_DEFAULTS,
  type Quote,
  type QuoteContent,
  type QuoteDetails,
  type QuoteStatus,
} from '@pergola/domain/quotes';
import { buildQuoteContent, priceQuote } from '@pergola/domain/quotes/content';

import type { CallContext } from './handler';
import { getProject, saveNextVersion } from './project-rows';
import { type QuoteRow } from './tables';

function listProjectQuotes({ tables }: CallContext, projectId: string): QuoteRow[] {
  return tables.quotes.filter((quote) => quote.projectId === projectId);
}

export function insertDraft(context: CallContext, id: string, projectId: string): QuoteRow {
  const { tables, user } = context;
  const settingsSource =
    findLatestQuote(listProjectQuotes(context, projectId)) ??
    createQuoteSettings(STARTER_QUOTE_DEFAULTS, tables.company.defaultVatPct, user.language);
  const draft: QuoteRow = {
    ...getQuoteSettings(settingsSource),
    id,
    projectId: getProject(context, projectId).id,
    status: 'draft',
    createdAt: new Date().toISOString(),
    number: null,
    copy: null,
    contentHash: null,
    expiresAt: null,
    validUntil: null,
    replacesQuoteId: null,
    pdfPath: null,
    linkUrl: null,
    sentAt: null,
    openedAt: null,
    acceptedAt: null,
    rejectedAt: null,
    rejectionReason: null,
    rejectionNote: '',
    signedAcceptance: null,
    ledgerEntries: [],
    hasDisplacedDesigns: false,
  };
  tables.quotes.unshift(draft);
  return draft;
}

/** Gives a project with a sent or accepted quote one unnumbered draft. */
export function ensureDraft(context: CallContext, projectId: string): void {
  const quotes = listProjectQuotes(context, projectId);
  const hasIssuedQuote = quotes.some((quote) => quote.status === 'sent' || isOrder(quote));
  if (hasIssuedQuote && quotes.every((quote) => quote.number !== null))
    insertDraft(context, randomUUID(), projectId);
}

export function buildDraftContent(context: CallContext, draft: QuoteRow): QuoteContent {
  const { company, priceList } = context.tables;
  const project = getProject(context, draft.projectId);
  const orderRow = listProjectQuotes(context, project.id).find(isOrder);
  const order = orderRow?.copy ? { id: orderRow.id, copy: orderRow.copy } : null;
  const pricing = priceQuote(project, priceList, order);
  const settings = getQuoteSettings(draft);
  return buildQuoteContent({ project, pricing, company, defaults: STARTER_QUOTE_DEFAULTS, settings, order });
}

export function toQuoteDetails(context: CallContext, row: QuoteRow): QuoteDetails {
  const { name: projectName, customerName } = getProject(context, row.projectId);
  const { subtotal, total } = (row.copy?.content ?? buildDraftContent(context, row)).totals;
  const balance = calculateBalance({ status: row.status, total }, row.ledgerEntries);
  return { ...row, projectName, customerName, subtotal, total, balance };
}

export function toQuote(context: CallContext, row: QuoteRow): Quote {
  const { copy, signedAcceptance, ledgerEntries, hasDisplacedDesigns, ...quote } = toQuoteDetails(
    context,
    row,
  );
  return quote;
}

/** Rejects the other numbered quotes of `quote`'s project that have one of `statuses`. */
export function replaceOtherQuotes(context: CallContext, quote: QuoteRow, statuses: QuoteStatus[]): void {
  for (const other of listProjectQuotes(context, quote.projectId)) {
    if (other === quote || other.number === null || !statuses.includes(other.status)) continue;
    Object.assign(other, {
      status: 'rejected',
      rejectionReason: 'replaced',
      rejectedAt: new Date().toISOString(),
    });
  }
}

export function refreshProjectStatus(context: CallContext, projectId: string): void {
  const project = getProject(context, projectId);
  const status = deriveProjectStatus(project.status, listProjectQuotes(context, projectId));
  if (status !== project.status) saveNextVersion(context, { ...project, status });
}
