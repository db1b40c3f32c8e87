import { ProblemError } from '@pergola/domain/problems';
import type { QuoteSettings } from '@pergola/domain/quotes';
import type { Selectable, SelectQueryBuilder } from 'kysely';

import type { Transaction } from '../../db/database';
import type { Tables } from '../../db/tables';

/** Every column but the large JSON ones. */
const ROW_COLUMNS = [
  'id',
  'projectId',
  'sequence',
  'status',
  'createdAt',
  'discountPct',
  'vatPct',
  'validDays',
  'notes',
  'language',
  'layout',
  'snapshotId',
  'termOverrides',
  'number',
  'contentHash',
  'subtotal',
  'total',
  'validUntil',
  'expiresAt',
  'replacesQuoteId',
  'picturePath',
  'repUserId',
  'linkToken',
  'pdfPath',
  'pdfSha256',
  'sentAt',
  'openedAt',
  'acceptedAt',
  'rejectedAt',
  'rejectionReason',
  'rejectionNote',
] as const;

export type QuoteRow = Pick<Selectable<Tables['quotes']>, (typeof ROW_COLUMNS)[number]>;

/** Newest first. */
export function selectQuoteRows(transaction: Transaction): SelectQueryBuilder<Tables, 'quotes', QuoteRow> {
  return transaction.selectFrom('quotes').select(ROW_COLUMNS).orderBy('sequence', 'desc');
}

export async function loadQuoteRow(transaction: Transaction, quoteId: string): Promise<QuoteRow> {
  const row = await selectQuoteRows(transaction).where('id', '=', quoteId).executeTakeFirst();
  if (row === undefined) throw new ProblemError('not-found');
  return row;
}

export function toSettingsColumns(
  settings: QuoteSettings,
): Omit<QuoteSettings, 'termOverrides'> & { termOverrides: string } {
  return { ...settings, termOverrides: JSON.stringify(settings.termOverrides) };
}
