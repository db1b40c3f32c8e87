import { QUOTE_FILTERS, SEND_MODES, type QuoteSettingsEdit } from '@pergola/domain/quotes';
import { LANGUAGES } from '@pergola/locale';

import { defineRoute } from '../route';
import * as s from '../schema';
import { createEditSchema } from './edit-schema';
import {
  signedAmountSchema,
  ledgerEntrySchema,
  quoteDefaultsFields,
  quoteDefaultsSchema,
  quoteDetailsSchema,
  quoteSchema,
  quoteSettingsFields,
  quoteSettingsSchema,
  sha256Schema,
  signerSchema,
} from './quote-schemas';

const params = s.object({ id: s.uuid() });
const cursorSchema = s.integer(1, Number.MAX_SAFE_INTEGER);

const draftSchema = s.fromJoi<{ id: string; projectId: string } & QuoteSettingsEdit>(
  s
    .partial({
      id: s.uuid(),
      projectId: s.uuid(),
      ...quoteSettingsFields,
      base: quoteSettingsSchema.description(
        'The settings that were edited. Only fields that differ from them are written.',
      ),
      overwrite: s
        .boolean()
        .description('Write a field that has changed since `base`, instead of answering 409.'),
    })
    .fork(['id', 'projectId'], (field) => field.required()),
);

const selectionFields = {
  projectId: s.optional(s.uuid()),
  filter: s.optional(s.oneOf(QUOTE_FILTERS)),
  search: s.optional(s.text(100)).description('A quote number, or part of a project or customer name.'),
};

const historyEntrySchema = s.object({
  id: cursorSchema,
  action: s.text(100),
  userName: s.nullable(s.text(120)),
  details: s.described<Record<string, unknown>>('Facts that depend on the action'),
  createdAt: s.timestamp(),
});
export type HistoryEntry = s.Infer<typeof historyEntrySchema>;

const monthlyTotalSchema = s.object({
  month: s.text(7).description('YYYY-MM'),
  quoted: signedAmountSchema,
  won: signedAmountSchema,
});
export type MonthlyTotal = s.Infer<typeof monthlyTotalSchema>;

export const quoteRoutes = {
  getQuoteDefaults: defineRoute({
    method: 'GET',
    path: '/quote-defaults',
    summary: "The company's default validity, payment stages and terms",
    access: { anyOf: ['quotes.view', 'team.manage'] },
    response: s.object({ defaults: quoteDefaultsSchema, isStarter: s.boolean() }),
  }),
  saveQuoteDefaults: defineRoute({
    method: 'PATCH',
    path: '/quote-defaults',
    summary: "Change the company's quote defaults",
    access: 'team.manage',
    body: createEditSchema(quoteDefaultsFields),
  }),
  listQuotes: defineRoute({
    method: 'GET',
    path: '/quotes',
    summary: 'Quotes across projects, newest first',
    access: 'quotes.view',
    query: s.object({
      ...selectionFields,
      cursor: s.optional(cursorSchema),
      limit: s.optional(s.integer(1, 200)),
    }),
    response: s.object({
      items: s.array(quoteSchema),
      nextCursor: s.nullable(cursorSchema),
    }),
  }),
  getQuoteOverview: defineRoute({
    method: 'GET',
    path: '/quotes/overview',
    summary: 'Quoted and won in the last six months, and how many quotes need attention',
    access: 'quotes.view',
    response: s.object({
      months: s.array(monthlyTotalSchema),
      expiringCount: s.integer(),
      uninvoicedCount: s.integer(),
    }),
  }),
  exportQuotes: defineRoute({
    method: 'GET',
    path: '/quotes/export',
    summary: 'The matching quotes as an xlsx workbook',
    access: 'quotes.view',
    maxRequestsPerMinute: 30,
    query: s.object({ ...selectionFields, language: s.oneOf(LANGUAGES) }),
    response: 'file',
  }),
  saveQuoteDraft: defineRoute({
    method: 'POST',
    path: '/quotes',
    summary: 'Create a draft, or change the given settings of the unnumbered draft with this id',
    access: 'quotes.create',
    acceptsIdempotencyKey: true,
    body: draftSchema,
    response: quoteSchema,
  }),
  numberQuote: defineRoute({
    method: 'POST',
    path: '/quotes/next-number',
    summary: 'Number a draft and freeze its contents; a numbered quote answers with its own number',
    access: 'quotes.create',
    body: s.object({
      quoteId: s.uuid(),
      contentHash: s.optional(sha256Schema).description('Refuses contents that differ from those shown.'),
      calcVersion: s.optional(s.nonBlankText(40)).description("Refuses an engine older than the server's."),
    }),
    response: s.object({ number: s.integer(1), quote: quoteDetailsSchema }),
  }),
  getQuote: defineRoute({
    method: 'GET',
    path: '/quotes/:id',
    summary: 'A quote with its copy, signature, invoices and payments',
    access: 'quotes.view',
    params,
    response: quoteDetailsSchema,
  }),
  deleteQuote: defineRoute({
    method: 'DELETE',
    path: '/quotes/:id',
    summary: 'Delete a quote that was never sent',
    access: 'quotes.delete',
    params,
  }),
  getQuotePdf: defineRoute({
    method: 'GET',
    path: '/quotes/:id/pdf',
    summary: "A numbered quote's PDF, which the server renders if no device has uploaded one",
    access: 'quotes.view',
    params,
    response: 'file',
  }),
  getQuotePicture: defineRoute({
    method: 'GET',
    path: '/quotes/:id/picture',
    summary: "The picture in a numbered quote's PDF, as a JPEG",
    access: 'quotes.view',
    params,
    response: 'file',
  }),
  uploadQuotePdf: defineRoute({
    method: 'PUT',
    path: '/quotes/:id/pdf',
    summary: "Store a device's PDF unless the quote has one, and say whether the stored PDF is this one",
    access: 'quotes.create',
    maxUploadBytes: 20 * 1024 * 1024,
    params,
    response: s.object({ isStored: s.boolean() }),
  }),
  sendQuote: defineRoute({
    method: 'POST',
    path: '/quotes/:id/send',
    summary: "Mark a quote as sent, replacing the project's sent quotes (the default) or as another option",
    access: 'quotes.create',
    params,
    body: s.object({
      mode: s.optional(s.oneOf(SEND_MODES)),
      lastKnownNumber: s.optional(s.integer(1)).description('Quotes with a higher number are not replaced.'),
    }),
  }),
  acceptQuote: defineRoute({
    method: 'POST',
    path: '/quotes/:id/accept',
    summary: "Record the customer's acceptance, with their signature if they signed",
    access: 'quotes.edit',
    params,
    body: s.object({ signer: s.optional(signerSchema) }),
  }),
  rejectQuote: defineRoute({
    method: 'POST',
    path: '/quotes/:id/reject',
    summary: 'Record that the customer declined',
    access: 'quotes.edit',
    params,
    body: s.object({ note: s.text(1000) }),
  }),
  cancelOrder: defineRoute({
    method: 'POST',
    path: '/quotes/:id/cancel',
    summary: 'Cancel an accepted quote, with the reason',
    access: 'quotes.edit',
    params,
    body: s.object({ note: s.nonBlankText(1000) }),
  }),
  restoreQuoteDesigns: defineRoute({
    method: 'POST',
    path: '/quotes/:id/restore-designs',
    summary: "Give the project this quote's designs, or those that they displaced",
    access: 'quotes.edit',
    params,
    body: s.object({ source: s.oneOf(['quoted', 'displaced']) }),
  }),
  revokeQuoteLink: defineRoute({
    method: 'DELETE',
    path: '/quotes/:id/link',
    summary: "Stop the customer's link, and its QR code, from working",
    access: 'quotes.edit',
    params,
  }),
  createQuoteLink: defineRoute({
    method: 'POST',
    path: '/quotes/:id/link',
    summary: 'Give a quote whose link was revoked a new one',
    access: 'quotes.edit',
    params,
  }),
  addLedgerEntry: defineRoute({
    method: 'POST',
    path: '/quotes/:id/ledger',
    summary: 'Record an invoice, a payment or a refund',
    access: 'quotes.invoice',
    acceptsIdempotencyKey: true,
    params,
    body: ledgerEntrySchema,
  }),
  removeLedgerEntry: defineRoute({
    method: 'DELETE',
    path: '/quotes/:id/ledger/:entryId',
    summary: 'Remove an invoice, payment or refund that was recorded in error',
    access: 'quotes.invoice',
    params: s.object({ id: s.uuid(), entryId: s.uuid() }),
  }),
  listProjectHistory: defineRoute({
    method: 'GET',
    path: '/projects/:id/history',
    summary: 'Who did what in a project, newest first',
    access: 'project.view',
    params,
    query: s.object({ cursor: s.optional(cursorSchema) }),
    response: s.object({
      items: s.array(historyEntrySchema),
      nextCursor: s.nullable(cursorSchema),
    }),
  }),
};
