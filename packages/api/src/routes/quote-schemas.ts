import {
  countSignaturePoints,
  LEDGER_ENTRY_KINDS,
  MAX_DISCOUNT_DECIMAL_PLACES,
  MAX_PAYMENT_STAGE_COUNT,
  QUOTE_LAYOUTS,
  QUOTE_STATUSES,
  QUOTE_TEXT_LIMITS,
  REJECTION_REASONS,
  SIGNATURE_BOX,
  SIGNATURE_LIMITS,
  sumStagePercentages,
  type Balance,
  type LedgerEntry,
  type Quote,
  type QuoteCopy,
  type QuoteDefaults,
  type QuoteDetails,
  type QuoteSettings,
  type QuoteTerms,
  type Signature,
  type Signer,
} from '@pergola/domain/quotes';
import { MAX_DISCOUNT_PCT, MAX_VAT_PCT } from '@pergola/engine/model';
import { LANGUAGES } from '@pergola/locale';
import Joi from 'joi';

import * as s from '../schema';

const validDays = s.integer(1, 365);
const deliveryWorkingDays = s.integer(1, 365);
const stagePct = s.decimal({ min: 0.01, max: 100 });
export const signedAmountSchema = s.decimal({ min: -999_999_999_999, max: 999_999_999_999 });
export const sha256Schema = s.fromJoi<string>(Joi.string().pattern(/^[0-9a-f]{64}$/));

function createBilingualTextSchema(maxLength: number): s.Schema<{ he: string; en: string }> {
  return s.object({ he: s.text(maxLength), en: s.text(maxLength) });
}

function createStageListSchema<Stage extends { pct: string }>(stage: s.Schema<Stage>): s.Schema<Stage[]> {
  return s
    .array(stage, MAX_PAYMENT_STAGE_COUNT)
    .custom((stages: Stage[], helpers) =>
      sumStagePercentages(stages) === '100'
        ? stages
        : helpers.message({ custom: '{{#label}} must have pct values that add up to 100' }),
    );
}

const termFields = {
  paymentStages: createStageListSchema(
    s.object({ label: s.text(QUOTE_TEXT_LIMITS.stageLabel), pct: stagePct }),
  ),
  deliveryWorkingDays,
  warranty: s.text(QUOTE_TEXT_LIMITS.paragraph),
  exclusions: s.text(QUOTE_TEXT_LIMITS.paragraph),
  otherTerms: s.text(QUOTE_TEXT_LIMITS.paragraph),
};

export const quoteTermsSchema = s.record<QuoteTerms>(termFields);

export const quoteSettingsFields = {
  discountPct: s.decimal({ max: MAX_DISCOUNT_PCT, decimalPlaces: MAX_DISCOUNT_DECIMAL_PLACES }),
  vatPct: s.decimal({ max: MAX_VAT_PCT }),
  validDays,
  notes: s.text(QUOTE_TEXT_LIMITS.paragraph),
  language: s.oneOf(LANGUAGES),
  layout: s.oneOf(QUOTE_LAYOUTS),
  snapshotId: s.nullable(s.uuid()),
  termOverrides: s.partial(termFields),
};

export const quoteSettingsSchema = s.record<QuoteSettings>(quoteSettingsFields);

export const quoteDefaultsFields = {
  validDays,
  layout: s.oneOf(QUOTE_LAYOUTS),
  paymentStages: createStageListSchema(
    s.object({ label: createBilingualTextSchema(QUOTE_TEXT_LIMITS.stageLabel), pct: stagePct }),
  ),
  deliveryWorkingDays,
  warranty: createBilingualTextSchema(QUOTE_TEXT_LIMITS.paragraph),
  exclusions: createBilingualTextSchema(QUOTE_TEXT_LIMITS.paragraph),
  otherTerms: createBilingualTextSchema(QUOTE_TEXT_LIMITS.paragraph),
};

export const quoteDefaultsSchema = s.record<QuoteDefaults>(quoteDefaultsFields);

const { maxStrokeCount, minPointCount, maxPointCount } = SIGNATURE_LIMITS;
const pointSchema = s.object({ x: s.integer(0, SIGNATURE_BOX.width), y: s.integer(0, SIGNATURE_BOX.height) });

export const MAX_SIGNER_NAME_LENGTH = 120;

const signerFields = {
  signerName: s.nonBlankText(MAX_SIGNER_NAME_LENGTH),
  signature: s
    .array(s.array(pointSchema, maxPointCount), maxStrokeCount)
    .custom((signature: Signature, helpers) => {
      const pointCount = countSignaturePoints(signature);
      return pointCount >= minPointCount && pointCount <= maxPointCount
        ? signature
        : helpers.message({ custom: `{{#label}} must have ${minPointCount} to ${maxPointCount} points` });
    }),
};

export const signerSchema = s.record<Signer>(signerFields);

export const ledgerEntrySchema = s.record<LedgerEntry>({
  id: s.uuid(),
  kind: s.oneOf(LEDGER_ENTRY_KINDS),
  date: s.calendarDate(),
  amount: s.decimal({ min: 0.01 }),
  reference: s.fromJoi(
    Joi.string()
      .max(60)
      .when('kind', { is: 'invoice', then: Joi.string().pattern(/\S/), otherwise: Joi.allow('') }),
  ),
  allocationNumber: s.nullable(s.fromJoi(Joi.string().pattern(/^\d{9}$/))),
});

const quoteFields = {
  id: s.uuid(),
  projectId: s.uuid(),
  projectName: s.text(200),
  customerName: s.text(200),
  number: s.nullable(s.integer(1)),
  status: s.oneOf(QUOTE_STATUSES),
  ...quoteSettingsFields,
  subtotal: signedAmountSchema,
  total: signedAmountSchema,
  contentHash: s.nullable(sha256Schema),
  expiresAt: s.nullable(s.timestamp()),
  validUntil: s.nullable(s.calendarDate()),
  replacesQuoteId: s.nullable(s.uuid()),
  pdfPath: s.nullable(s.text(200)),
  linkUrl: s.nullable(s.text(2000)),
  createdAt: s.timestamp(),
  sentAt: s.nullable(s.timestamp()),
  openedAt: s.nullable(s.timestamp()),
  acceptedAt: s.nullable(s.timestamp()),
  rejectedAt: s.nullable(s.timestamp()),
  rejectionReason: s.nullable(s.oneOf(REJECTION_REASONS)),
  rejectionNote: s.text(1000),
  balance: s.record<Balance>({
    agreed: signedAmountSchema,
    invoiced: signedAmountSchema,
    received: signedAmountSchema,
    owed: signedAmountSchema,
  }),
};

export const quoteSchema = s.record<Quote>(quoteFields);

export const quoteDetailsSchema = s.record<QuoteDetails>({
  ...quoteFields,
  copy: s.nullable(s.described<QuoteCopy>('The frozen designs, assemblies, prices, parties and terms')),
  signedAcceptance: s.nullable(s.object({ ...signerFields, pdfSha256: sha256Schema })),
  ledgerEntries: s.array(ledgerEntrySchema),
  hasDisplacedDesigns: s.boolean(),
});
