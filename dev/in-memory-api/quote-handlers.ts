import { quoteRoutes } from '@pergola/api/routes/quotes';
import { ProblemError } from '@pergola/domain/problems';
import {
  getQuoteSettings,
  isQuoteOpen,
  mergeQuoteSettings,
  ORDER_STATUSES,
  QUOTE_COPY_FORMAT_VERSION,
  STARTER_QUOTE_DEFAULTS,
} from '@pergola/domain/quotes';
import { hashQuoteContent } from '@pergola/domain/quotes/content';
import { calculateValidity } from '@pergola/domain/quotes/dates';
import { assembleProject } from '@pergola/engine';

import { handle, type CallContext } from './handler';
import { getProject } from './project-rows';
import {
  buildDraftContent,
  insertDraft,
  refreshProjectStatus,
  replaceOtherQuotes,
  toQuote,
  toQuoteDetails,
} from './quote-rows';
import { getRow, type QuoteRow } from './tables';

function numberDraft(context: CallContext, draft: QuoteRow, expectedHash: string | undefined): number {
  const { company, priceList } = context.tables;
  const { problems } = assembleProject(getProject(context, draft.projectId).designs, priceList);
  if (problems.length > 0) throw new ProblemError('project-not-quotable', { problems });
  const content = buildDraftContent(context, draft);
  const contentHash = hashQuoteContent(content);
  if (expectedHash !== undefined && expectedHash !== contentHash) {
    throw new ProblemError('quote-content-changed', { content });
  }

  const number = company.nextQuoteNo;
  company.nextQuoteNo += 1;
  const { expiresAt, ...dates } = calculateValidity(new Date(), draft.validDays, company.timeZone);
  Object.assign(draft, {
    number,
    contentHash,
    expiresAt,
    validUntil: dates.validUntil,
    replacesQuoteId: content.replacedOrder?.quoteId ?? null,
    linkUrl: `https://pergola.test/q/${draft.id}`,
    copy: { formatVersion: QUOTE_COPY_FORMAT_VERSION, issue: { number, ...dates }, content },
  } satisfies Partial<QuoteRow>);
  return number;
}

function getNumberedQuote({ tables }: CallContext, quoteId: string): QuoteRow {
  const quote = getRow(tables.quotes, quoteId);
  if (quote.number === null) throw new ProblemError('quote-not-numbered');
  return quote;
}

export const quoteHandlers = [
  handle(quoteRoutes.getQuoteDefaults, () => ({ defaults: STARTER_QUOTE_DEFAULTS, isStarter: true })),

  handle(quoteRoutes.listQuotes, (context) => {
    const { projectId } = context.query;
    const rows = context.tables.quotes.filter(
      (row) => projectId === undefined || row.projectId === projectId,
    );
    return { items: rows.map((row) => toQuote(context, row)), nextCursor: null };
  }),

  handle(quoteRoutes.getQuote, (context) =>
    toQuoteDetails(context, getRow(context.tables.quotes, context.params.id)),
  ),

  handle(quoteRoutes.saveQuoteDraft, (context) => {
    const { id, projectId, ...edit } = context.body;
    const draft = context.tables.quotes.find((row) => row.id === id) ?? insertDraft(context, id, projectId);
    if (draft.number !== null) throw new ProblemError('quote-frozen');
    return toQuote(context, Object.assign(draft, mergeQuoteSettings(getQuoteSettings(draft), edit)));
  }),

  handle(quoteRoutes.numberQuote, (context) => {
    const row = getRow(context.tables.quotes, context.body.quoteId);
    const number = row.number ?? numberDraft(context, row, context.body.contentHash);
    return { number, quote: toQuoteDetails(context, row) };
  }),

  handle(quoteRoutes.uploadQuotePdf, (context) => {
    const quote = getNumberedQuote(context, context.params.id);
    if (quote.pdfPath !== null) return { isStored: false };
    quote.pdfPath = `${context.tables.company.id}/quotes/${quote.id}.pdf`;
    context.tables.files.set(quote.pdfPath, context.file);
    return { isStored: true };
  }),

  handle(quoteRoutes.getQuotePdf, (context) => {
    const { pdfPath } = getNumberedQuote(context, context.params.id);
    const bytes = pdfPath && context.tables.files.get(pdfPath);
    if (!bytes) throw new ProblemError('not-found');
    return { bytes, contentType: 'application/pdf' };
  }),

  handle(quoteRoutes.sendQuote, (context) => {
    const quote = getNumberedQuote(context, context.params.id);
    if (quote.status !== 'draft') return;
    Object.assign(quote, { status: 'sent', sentAt: new Date().toISOString() });
    if (context.body.mode !== 'option') replaceOtherQuotes(context, quote, ['sent']);
    refreshProjectStatus(context, quote.projectId);
  }),

  handle(quoteRoutes.acceptQuote, (context) => {
    const quote = getNumberedQuote(context, context.params.id);
    if (!isQuoteOpen(quote)) throw new ProblemError('quote-not-open');
    Object.assign(quote, { status: 'accepted', acceptedAt: new Date().toISOString() });
    replaceOtherQuotes(context, quote, ['draft', 'sent', ...ORDER_STATUSES]);
    refreshProjectStatus(context, quote.projectId);
  }),
];
