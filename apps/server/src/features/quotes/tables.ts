import type {
  LedgerEntry,
  QuoteCopy,
  QuoteDefaults,
  QuoteSettings,
  QuoteStatus,
  RejectionReason,
  SignedAcceptance,
} from '@pergola/domain/quotes';
import type { DecimalString, ProjectInput } from '@pergola/engine';
import type { Generated } from 'kysely';

import type { JsonColumn } from '../../db/column-types';

export interface QuoteTables {
  quoteDefaults: { companyId: string; defaults: JsonColumn<QuoteDefaults> };
  quotes: Omit<QuoteSettings, 'termOverrides'> & {
    companyId: string;
    id: string;
    projectId: string;
    sequence: Generated<number>;
    status: Generated<QuoteStatus>;
    createdAt: string;
    isAutomatic: Generated<boolean>;
    termOverrides: JsonColumn<QuoteSettings['termOverrides']>;
    number: number | null;
    copy: JsonColumn<QuoteCopy | null>;
    contentHash: string | null;
    subtotal: DecimalString | null;
    total: DecimalString | null;
    validUntil: string | null;
    expiresAt: string | null;
    replacesQuoteId: string | null;
    picturePath: string | null;
    repUserId: string | null;
    linkToken: string | null;
    pdfPath: string | null;
    pdfSha256: string | null;
    sentAt: string | null;
    openedAt: string | null;
    acceptedAt: string | null;
    signedAcceptance: JsonColumn<SignedAcceptance | null>;
    displacedDesigns: JsonColumn<ProjectInput | null>;
    rejectedAt: string | null;
    rejectionReason: RejectionReason | null;
    rejectionNote: Generated<string>;
  };
  ledgerEntries: LedgerEntry & { companyId: string; quoteId: string; createdAt: Generated<string> };
}
