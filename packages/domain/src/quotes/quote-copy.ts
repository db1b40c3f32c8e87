import type {
  Assembly,
  BoqLine,
  DecimalString,
  Design,
  PriceList,
  PricingAdjustments,
  QuoteTotals,
} from '@pergola/engine';

import type { Company } from '../accounts';
import type { QuoteSettings, QuoteTerms } from './quote-settings';

export const QUOTE_COPY_FORMAT_VERSION = 1;

/** One difference between two quotes, as text. A null side means that the thing was added or removed. */
export interface QuoteChange {
  label: string;
  before: string | null;
  after: string | null;
}

/** The accepted quote that a change order replaces once it is accepted itself. */
export interface ReplacedOrder {
  quoteId: string;
  number: number;
  total: DecimalString;
  /** In the change order's language. */
  changes: QuoteChange[];
}

/** Everything that a quote says and is calculated from. It never holds a cost. */
export interface QuoteContent extends Omit<QuoteSettings, 'termOverrides'> {
  calcVersion: string;
  company: Omit<Company, 'id' | 'defaultVatPct' | 'nextQuoteNo'>;
  projectName: string;
  customer: { name: string; phone: string | null; siteAddress: string | null };
  designs: Design[];
  adjustments: PricingAdjustments;
  /** One for each design, in order. */
  assemblies: Assembly[];
  /** The designs' series and every item that they can use, so the quote can be recalculated with new sizes. */
  priceList: PriceList;
  lines: BoqLine[];
  totals: QuoteTotals;
  terms: QuoteTerms;
  /** Null unless the quote is a change order. */
  replacedOrder: ReplacedOrder | null;
}

/** What numbering adds. Dates are YYYY-MM-DD in the company's time zone. */
interface QuoteIssue {
  number: number;
  issuedOn: string;
  validUntil: string;
}

/** A numbered quote's frozen contents. */
export interface QuoteCopy {
  formatVersion: typeof QUOTE_COPY_FORMAT_VERSION;
  issue: QuoteIssue;
  content: QuoteContent;
}

/** The input of the PDF template. */
export interface QuoteDocument {
  content: QuoteContent;
  /** Null for a preview or an unnumbered draft. */
  issue: QuoteIssue | null;
  /** The customer's link, printed as a QR code. */
  linkUrl: string | null;
  images: { logoDataUri: string | null; pictureDataUri: string | null };
}
