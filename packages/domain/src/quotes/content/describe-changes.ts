import { formatMoney, formatPct, getPergolaName, isolateText, type Language } from '@pergola/locale';
import { deepEqual } from 'fast-equals';

import { getSummaryLines } from '../prices';
import type { QuoteChange, QuoteContent } from '../quote-copy';
import { quoteFieldTexts } from '../quote-field-texts';
import { compareFacts, listDesignFacts, type Fact } from './compare-facts';

type FieldKey = Parameters<typeof quoteFieldTexts.en>[0];

function toFacts(values: Partial<Record<FieldKey, string>>, language: Language): Fact[] {
  return Object.entries(values).map(([key, value]) => ({
    key,
    label: quoteFieldTexts[language](key as FieldKey),
    value,
  }));
}

function joinTexts(...texts: (string | null)[]): string {
  return texts.flatMap((text) => (text ? [isolateText(text)] : [])).join(', ');
}

function listPriceFacts(content: QuoteContent, language: Language): Fact[] {
  const { currency } = content.company;
  return [
    ...getSummaryLines(content, language).map((line) => ({
      key: line.key,
      label: line.name,
      value: formatMoney(line.lineTotal, currency),
    })),
    ...toFacts({ discount: formatPct(content.discountPct), vat: formatPct(content.vatPct) }, language),
  ];
}

function listTermFacts({ terms }: QuoteContent, language: Language): Fact[] {
  return toFacts(
    {
      ...terms,
      paymentStages: joinTexts(...terms.paymentStages.map(({ label, pct }) => `${label} ${formatPct(pct)}`)),
      deliveryWorkingDays: String(terms.deliveryWorkingDays),
    },
    language,
  );
}

function listDocumentFacts(content: QuoteContent, language: Language): Fact[] {
  const { company, customer } = content;
  const t = quoteFieldTexts[language];
  return toFacts(
    {
      projectName: content.projectName,
      customer: joinTexts(customer.name, customer.phone, customer.siteAddress),
      company: joinTexts(company.name, company.dealerNumber, company.address, company.phone),
      validDays: String(content.validDays),
      notes: content.notes,
      language: t(content.language),
      layout: t(content.layout),
      total: formatMoney(content.totals.total, company.currency),
    },
    language,
  );
}

/** Added and removed pergolas appear among the price lines instead. */
function describeDesignChanges(before: QuoteContent, after: QuoteContent, language: Language): QuoteChange[] {
  const t = quoteFieldTexts[language];

  return after.designs.flatMap((design) => {
    const previousDesign = before.designs.find(({ id }) => id === design.id);
    if (previousDesign === undefined || deepEqual(previousDesign, design)) return [];
    const changes = compareFacts(
      listDesignFacts(previousDesign, before.priceList, language),
      listDesignFacts(design, after.priceList, language),
    );
    if (changes.length === 0) changes.push({ label: t('plan'), before: null, after: t('changed') });
    const prefix =
      after.designs.length === 1 ? '' : `${getPergolaName(after.designs, design.id, language)}: `;
    return changes.map((change) => ({ ...change, label: prefix + change.label }));
  });
}

/** What a change order alters in the work, its price and its terms. */
export function describeOrderChanges(
  before: QuoteContent,
  after: QuoteContent,
  language: Language,
): QuoteChange[] {
  return [
    ...describeDesignChanges(before, after, language),
    ...compareFacts(listPriceFacts(before, language), listPriceFacts(after, language)),
    ...compareFacts(listTermFacts(before, language), listTermFacts(after, language)),
  ];
}

/** Every difference between two quotes, in `language`. */
export function describeQuoteChanges(
  before: QuoteContent,
  after: QuoteContent,
  language: Language,
): QuoteChange[] {
  const t = quoteFieldTexts[language];
  const changes = [
    ...describeOrderChanges(before, after, language),
    ...compareFacts(listDocumentFacts(before, language), listDocumentFacts(after, language)),
  ];
  function addChange(key: FieldKey): void {
    changes.push({ label: t(key), before: null, after: t('changed') });
  }
  if (before.company.logoUrl !== after.company.logoUrl) addChange('logo');
  if (before.snapshotId !== after.snapshotId) addChange('picture');
  if (changes.length === 0 && !deepEqual(before.lines, after.lines)) addChange('lines');
  return changes;
}
