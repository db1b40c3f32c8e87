import type { DecimalString } from '@pergola/engine';
import type { Language } from '@pergola/locale';
import { deepEqual } from 'fast-equals';

/** `summary` prints a line per pergola and extra; `itemised` prints the bill of quantities. */
export const QUOTE_LAYOUTS = ['summary', 'itemised'] as const;
export type QuoteLayout = (typeof QUOTE_LAYOUTS)[number];

/** Enough for a discount to reach every amount of a subtotal under 10^10. */
export const MAX_DISCOUNT_DECIMAL_PLACES = 10;
export const MAX_PAYMENT_STAGE_COUNT = 8;
export const QUOTE_TEXT_LIMITS = { stageLabel: 80, paragraph: 3000 };

export interface PaymentStage {
  label: string;
  pct: DecimalString;
}

/** In one language. Texts may be empty, or hold several lines. */
export interface QuoteTerms {
  /** The percentages add up to 100. */
  paymentStages: PaymentStage[];
  deliveryWorkingDays: number;
  warranty: string;
  exclusions: string;
  otherTerms: string;
}

/** What the rep chooses in the quote editor. */
export interface QuoteSettings {
  discountPct: DecimalString;
  vatPct: DecimalString;
  validDays: number;
  notes: string;
  language: Language;
  layout: QuoteLayout;
  /** A snapshot of the project to print; null for the picture that is drawn from the assembly. */
  snapshotId: string | null;
  /** Terms that differ from the company's defaults. */
  termOverrides: Partial<QuoteTerms>;
}

type BilingualText = Record<Language, string>;

/** A company's starting point for every quote. */
export interface QuoteDefaults {
  validDays: number;
  layout: QuoteLayout;
  paymentStages: { label: BilingualText; pct: DecimalString }[];
  deliveryWorkingDays: number;
  warranty: BilingualText;
  exclusions: BilingualText;
  otherTerms: BilingualText;
}

export function getDefaultTerms(defaults: QuoteDefaults, language: Language): QuoteTerms {
  return {
    paymentStages: defaults.paymentStages.map(({ label, pct }) => ({
      label: label[language] || label.he || label.en,
      pct,
    })),
    deliveryWorkingDays: defaults.deliveryWorkingDays,
    warranty: defaults.warranty[language],
    exclusions: defaults.exclusions[language],
    otherTerms: defaults.otherTerms[language],
  };
}

export function findTermOverrides(terms: QuoteTerms, defaultTerms: QuoteTerms): Partial<QuoteTerms> {
  return Object.fromEntries(
    Object.entries(terms).filter(([key, value]) => !deepEqual(value, defaultTerms[key as keyof QuoteTerms])),
  );
}

export function createQuoteSettings(
  defaults: QuoteDefaults,
  defaultVatPct: DecimalString,
  language: Language,
): QuoteSettings {
  return {
    discountPct: '0',
    vatPct: defaultVatPct,
    validDays: defaults.validDays,
    notes: '',
    language,
    layout: defaults.layout,
    snapshotId: null,
    termOverrides: {},
  };
}
