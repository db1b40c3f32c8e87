import type { DecimalString } from '@pergola/engine';

import type { QuoteCopy } from './quote-copy';
import type { QuoteSettings } from './quote-settings';
import type { Signature } from './signature';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'rejected', 'invoiced'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

/** An order is the one quote of a project that has either status. */
export const ORDER_STATUSES: QuoteStatus[] = ['accepted', 'invoiced'];

export const REJECTION_REASONS = ['declined', 'replaced', 'cancelled'] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

/** Whether a newly sent quote closes the project's other sent quotes or stands beside them. */
export const SEND_MODES = ['replace', 'option'] as const;
export type SendMode = (typeof SEND_MODES)[number];

/** `expiring` is sent and valid for at most `EXPIRING_DAY_COUNT` more days; `owed` has money to collect or refund. */
export const QUOTE_FILTERS = [...QUOTE_STATUSES, 'expiring', 'owed'] as const;
export type QuoteFilter = (typeof QUOTE_FILTERS)[number];

export const EXPIRING_DAY_COUNT = 4;

export const LEDGER_ENTRY_KINDS = ['invoice', 'payment', 'refund'] as const;
export type LedgerEntryKind = (typeof LEDGER_ENTRY_KINDS)[number];

export interface LedgerEntry {
  id: string;
  kind: LedgerEntryKind;
  /** YYYY-MM-DD */
  date: string;
  /** Positive, with VAT. */
  amount: DecimalString;
  /** The accounting system's invoice number; for a payment or refund, an optional note. */
  reference: string;
  /** The tax authority's nine-digit number for an invoice. */
  allocationNumber: string | null;
}

export interface Balance {
  /** The total of an order; zero for any other quote. */
  agreed: DecimalString;
  invoiced: DecimalString;
  /** Payments less refunds. */
  received: DecimalString;
  /** Negative when the customer is due a refund. */
  owed: DecimalString;
}

export interface Quote extends QuoteSettings {
  id: string;
  projectId: string;
  projectName: string;
  customerName: string;
  /** Null until Generate. A numbered quote stays a draft until it is sent. */
  number: number | null;
  status: QuoteStatus;
  subtotal: DecimalString;
  total: DecimalString;
  /** Null until Generate, as are `expiresAt` and `validUntil`. */
  contentHash: string | null;
  /** The first instant after `validUntil` in the company's time zone. */
  expiresAt: string | null;
  validUntil: string | null;
  /** For a change order, the order that it changes. */
  replacesQuoteId: string | null;
  pdfPath: string | null;
  /** Null before Generate, and while the link is revoked. */
  linkUrl: string | null;
  createdAt: string;
  sentAt: string | null;
  /** When the customer first opened the link. */
  openedAt: string | null;
  acceptedAt: string | null;
  rejectedAt: string | null;
  rejectionReason: RejectionReason | null;
  rejectionNote: string;
  balance: Balance;
}

export interface Signer {
  signerName: string;
  signature: Signature;
}

export interface SignedAcceptance extends Signer {
  /** The SHA-256 of the PDF that was signed for, in hex. */
  pdfSha256: string;
}

export interface QuoteDetails extends Quote {
  copy: QuoteCopy | null;
  /** Null unless the customer signed. */
  signedAcceptance: SignedAcceptance | null;
  ledgerEntries: LedgerEntry[];
  /** Whether making this quote's designs the project's overwrote others, which can be restored. */
  hasDisplacedDesigns: boolean;
}

export function isOrder(quote: Pick<Quote, 'status'>): boolean {
  return ORDER_STATUSES.includes(quote.status);
}

type QuoteState = Pick<Quote, 'number' | 'status' | 'expiresAt'>;

/** Whether a quote awaits an answer. A numbered draft does: it can be signed on the tablet, or from its QR code. */
export function isQuoteOpen({ number, status }: QuoteState): boolean {
  return number !== null && (status === 'draft' || status === 'sent');
}

export function isQuoteExpired(quote: QuoteState, now: Date): boolean {
  return isQuoteOpen(quote) && quote.expiresAt !== null && now >= new Date(quote.expiresAt);
}

export function isQuoteAcceptable(quote: QuoteState, now: Date): boolean {
  return isQuoteOpen(quote) && !isQuoteExpired(quote, now);
}

export function getQuoteSettings(quote: QuoteSettings): QuoteSettings {
  const { discountPct, vatPct, validDays, notes, language, layout, snapshotId, termOverrides } = quote;
  return { discountPct, vatPct, validDays, notes, language, layout, snapshotId, termOverrides };
}

export type DisplayStatus = QuoteStatus | RejectionReason | 'expired' | 'opened';

/** The most specific word for where a quote stands. */
export function getDisplayStatus(quote: Quote, now: Date): DisplayStatus {
  if (isQuoteExpired(quote, now)) return 'expired';
  if (quote.status === 'sent' && quote.openedAt !== null) return 'opened';
  return quote.rejectionReason ?? quote.status;
}

/** The quote whose settings a project's next draft starts from. A rejected one is the last resort. */
export function findLatestQuote<Candidate extends Pick<Quote, 'status' | 'createdAt'>>(
  quotes: Candidate[],
): Candidate | undefined {
  const newestFirst = [...quotes].sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  return newestFirst.find((quote) => quote.status !== 'rejected') ?? newestFirst[0];
}
